/** @file Arranges a conversation as its summary and one row per message. */

import type { Insight } from '../insight/insight';
import type { Table } from './recordTables';

function removeBoldMarkers(markdown: string): string {
  return markdown.replaceAll('**', '');
}

export function listInsightTables({
  sleepSessionId,
  summary,
  summarySource,
  messages,
}: Insight): Table[] {
  return [
    {
      suffix: '',
      columns: ['sleepId', 'summary', 'source'],
      rows: [[sleepSessionId, removeBoldMarkers(summary), summarySource]],
    },
    {
      suffix: '.messages',
      columns: ['sleepId', 'time', 'role', 'text'],
      rows: messages.map(({ ts, role, text }) => [
        sleepSessionId,
        ts,
        role,
        removeBoldMarkers(text),
      ]),
    },
  ];
}
