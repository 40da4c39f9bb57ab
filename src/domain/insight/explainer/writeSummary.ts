/** @file Writes the built-in explainer's summary of a night. */

import type { InsightContext } from '../insightContext';
import type { TextFormat } from '../insightRequest';
import {
  COMPONENT_SUBJECTS,
  findAdverseFinding,
  findWeakestComponent,
  getFindingSubject,
  listFindings,
  type Finding,
} from './findings';
import { createSentenceWriter, type SentenceWriter } from './sentenceWriter';

export const SUMMARY_FINDING_COUNT = 2;

/** The weakest component explains the suggestion when no finding does. */
function needsWeakestComponent(context: InsightContext, findings: readonly Finding[]): boolean {
  const component = findWeakestComponent(context);
  if (!component || findAdverseFinding(findings)) return false;
  return !findings.map(getFindingSubject).includes(COMPONENT_SUBJECTS[component]);
}

export function writeFindings(writer: SentenceWriter, findings: readonly Finding[]): string[] {
  const { context, phrases, writeFinding, writeSentence } = writer;
  if (findings.length > 0) return findings.map(writeFinding);
  const hasBaseline = Boolean(context.facts.asleep?.comparison);
  return [hasBaseline ? writeSentence(phrases.nothingUnusual) : phrases.noBaseline];
}

export function writeSummary(context: InsightContext, format: TextFormat): string {
  const writer = createSentenceWriter(context, format);
  const findings = listFindings(context, SUMMARY_FINDING_COUNT);
  const explanation = writer.joinSentences([
    writer.writeVerdict(),
    writer.writeSentence(writer.phrases.totals),
    ...writeFindings(writer, findings),
    needsWeakestComponent(context, findings) ? writer.writeWeakestComponent() : null,
  ]);
  return `${explanation}\n\n${writer.writeSuggestion(findings)}`;
}
