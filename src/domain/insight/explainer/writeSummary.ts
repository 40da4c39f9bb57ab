/** @file Writes the built-in explainer's summary of a night. */

import type { InsightContext } from '../insightContext';
import type { TextFormat } from '../insightRequest';
import {
  COMPONENT_SUBJECTS,
  findAdverseFinding,
  findWeakestComponent,
  getFindingSubject,
  hasBaseline,
  listFindings,
  type Finding,
} from './findings';
import { createSentenceWriter, type SentenceWriter } from './sentenceWriter';

export const SUMMARY_FINDING_COUNT = 2;

/** The weakest component explains the suggestion when no finding does. An excellent night omits it. */
export function writeScoreDetail(
  writer: SentenceWriter,
  findings: readonly Finding[],
): string | null {
  if (writer.isExcellent) {
    return findings.length === 0 ? writer.writeSentence(writer.phrases.strengths) : null;
  }
  const component = findWeakestComponent(writer.context);
  if (!component || findAdverseFinding(findings)) return null;
  const isMentioned = findings.map(getFindingSubject).includes(COMPONENT_SUBJECTS[component]);
  return isMentioned ? null : writer.writeWeakestComponent();
}

export function writeFindings(writer: SentenceWriter, findings: readonly Finding[]): string[] {
  const { context, phrases, writeFinding, writeSentence } = writer;
  const isUsualNight = findings.length === 0 && hasBaseline(context);
  return isUsualNight ? [writeSentence(phrases.nothingUnusual)] : findings.map(writeFinding);
}

export function writeSummary(context: InsightContext, format: TextFormat): string {
  const writer = createSentenceWriter(context, format);
  const findings = listFindings(context, SUMMARY_FINDING_COUNT);
  const explanation = writer.joinSentences([
    writer.writeVerdict(),
    writer.writeSentence(writer.phrases.totals),
    ...writeFindings(writer, findings),
    writeScoreDetail(writer, findings),
    hasBaseline(context) ? null : writer.phrases.noBaseline,
  ]);
  return `${explanation}\n\n${writer.writeSuggestion(findings)}`;
}
