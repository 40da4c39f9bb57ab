/** @file Checks a model's answer against the facts that it received. */

import type { Locale } from '../../../../src/domain/account/locale';
import { findConcepts } from '../../../../src/domain/insight/classifier/findConcepts';
import { MAX_ANSWER_LENGTH } from '../../../../src/domain/insight/insight';
import { SUBJECTS, type Subject } from '../../../../src/domain/insight/topic';
import { hasSpelledMeasurement, listMeasurements } from './measurements';
import type { FactLine } from './prompt';

const SENTENCE_BOUNDARY = /[.!?]\s|[。！？\n]/;
/** "And" before a number can be part of a duration. */
const CLAUSE_BOUNDARY = /[,;]\s|[，；]|\s(?:and|y)\s(?![*\d])/;
const BASELINE_MENTION =
  /usual|typical|normal|baseline|than|instead of|habitual|típic|suele|costumbre|en vez de|frente a|平[时常日]|通常|往常|一般|比/i;
const LINK_OR_HTML = /:\/\/|www\.|\]\(|<\/?[a-z]/i;

type AnswerDefect = 'length' | 'markup' | 'medicalContent' | 'unsupportedMeasurement';

/** Ignores digits, from which the classifier would infer a subject. */
function listNamedSubjects(text: string, locale: Locale): Subject[] {
  const concepts = findConcepts(text.replace(/\b\d+/g, ''), locale);
  const subjects = SUBJECTS.filter((subject) => concepts.has(subject));
  return subjects.length === 0 && concepts.has('sleep') ? ['duration', 'score'] : subjects;
}

/** An empty `subjects` selects the facts of every subject. */
function listSupportedMeasurements(
  factLines: readonly FactLine[],
  subjects: readonly Subject[],
  isComparison: boolean,
): string[] {
  return factLines
    .filter(
      ({ subject }) => subject === null || subjects.length === 0 || subjects.includes(subject),
    )
    .flatMap(({ text, comparisonText }) =>
      isComparison && comparisonText ? [text, comparisonText] : [text],
    )
    .flatMap(listMeasurements);
}

/** Each clause can quote only the facts of its own subjects, or else of those of its sentence. */
function isSentenceSupported(
  sentence: string,
  factLines: readonly FactLine[],
  locale: Locale,
): boolean {
  const sentenceSubjects = listNamedSubjects(sentence, locale);
  return sentence.split(CLAUSE_BOUNDARY).every((clause) => {
    const clauseSubjects = listNamedSubjects(clause, locale);
    const supportedMeasurements = listSupportedMeasurements(
      factLines,
      clauseSubjects.length > 0 ? clauseSubjects : sentenceSubjects,
      BASELINE_MENTION.test(sentence),
    );
    return listMeasurements(clause).every((key) => supportedMeasurements.includes(key));
  });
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
  return isSupported && !hasSpelledMeasurement(answer) ? null : 'unsupportedMeasurement';
}
