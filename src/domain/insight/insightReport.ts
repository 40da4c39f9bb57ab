/** @file The schema of the wearer's report of a summary or an answer. */

import { z } from 'zod';

import { answerSourceSchema, MAX_ANSWER_LENGTH } from './insight';

export const REPORT_REASONS = ['inaccurate', 'harmful', 'offensive', 'unhelpful'] as const;

export const insightReportSchema = z.object({
  id: z.string(),
  reason: z.enum(REPORT_REASONS),
  /** A copy, because a new summary replaces the reported one. */
  text: z.string().max(MAX_ANSWER_LENGTH),
  source: answerSourceSchema,
  ts: z.number(),
});

export type InsightReport = z.infer<typeof insightReportSchema>;
export type ReportReason = InsightReport['reason'];
export type ReportableAnswer = Pick<InsightReport, 'id' | 'text' | 'source'>;

/** `answerId` is the `requestId` of an answer or the `summaryId` of an insight. */
export function createReportId(sleepSessionId: string, answerId: string): string {
  return `${sleepSessionId}_${answerId}`;
}
