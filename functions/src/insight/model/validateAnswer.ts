/** @file Checks a model's answer against the facts that it received. */

import type { Locale } from '../../../../src/domain/account/locale';
import { findConcepts } from '../../../../src/domain/insight/classifier/findConcepts';
import { MAX_ANSWER_LENGTH } from '../../../../src/domain/insight/insight';
import { SUBJECTS } from '../../../../src/domain/insight/topic';
import { hasSpelledMeasurement, listMeasurements } from './measurements';
import type { FactLine } from './prompt';

const SENTENCE_BOUNDARY = /[.!?]\s|[。！？\n]/;
const LINK_OR_HTML = /:\/\/|www\.|\]\(|<\/?[a-z]/i;

type AnswerDefect = 'length' | 'markup' | 'medicalContent' | 'unsupportedMeasurement';

/** A sentence that names subjects can quote only their facts, so swapped values are rejected too. */
function isSentenceSupported(
  sentence: string,
  factLines: readonly FactLine[],
  locale: Locale,
): boolean {
  const concepts = findConcepts(sentence, locale);
  const namesSubject = SUBJECTS.some((subject) => concepts.has(subject));
  const supportedMeasurements = factLines
    .filter(({ subject }) => !namesSubject || subject === null || concepts.has(subject))
    .flatMap(({ text }) => listMeasurements(text));
  return (
    !hasSpelledMeasurement(sentence) &&
    listMeasurements(sentence).every((measurement) => supportedMeasurements.includes(measurement))
  );
}

/** Returns null for an answer that can be shown. */
export function findAnswerDefect(
  answer: string,
  factLines: readonly FactLine[],
  locale: Locale,
): AnswerDefect | null {
  if (answer.length === 0 || answer.length > MAX_ANSWER_LENGTH) return 'length';
  if (LINK_OR_HTML.test(answer)) return 'markup';
  const concepts = findConcepts(answer, locale);
  if (concepts.has('condition') || concepts.has('treatment')) return 'medicalContent';
  const isSupported = answer
    .split(SENTENCE_BOUNDARY)
    .every((sentence) => isSentenceSupported(sentence, factLines, locale));
  return isSupported ? null : 'unsupportedMeasurement';
}
