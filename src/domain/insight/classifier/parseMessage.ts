/** @file Splits a message into clauses, and finds the concepts and the grammatical form of each. */

import type { Locale } from '../../account/locale';
import { findConcepts, removeConcepts } from './findConcepts';
import type { Concept } from './lexicons/Lexicon';
import { hasNonRoutineWord } from './routineVocabulary';

const CLAUSE_BOUNDARIES = [
  // Punctuation, except a decimal separator. A question mark stays with its clause.
  /[,.](?!\d)|[;!\n，。；！]|(?<=[?？])|(?=¿)/,
  /(?=\b(?:but|also|btw|and (?:i|my|there|now))\b)/,
  /(?=\b(?:pero|adem[aá]s|es que|y (?:me|siento|tengo|ahora))\b)/,
  /(?=但|可是|另外)|(?<=[\u4e00-\u9fff]) (?=[\u4e00-\u9fff])/,
];
const CLAUSE_BOUNDARY = new RegExp(CLAUSE_BOUNDARIES.map(({ source }) => source).join('|'), 'i');
const QUESTION_MARK = /[¿?？]/;

/** A clause or a whole message. */
export type TextSpan = {
  hasAny: (...candidates: Concept[]) => boolean;
  /** The name of a condition or a treatment does not count. */
  hasNonRoutineWord: boolean;
  hasNumber: boolean;
  isQuestion: boolean;
};

export type Message = TextSpan & { clauses: TextSpan[] };

export function parseSpan(text: string, locale: Locale): TextSpan {
  const concepts = findConcepts(text, locale);
  return {
    hasAny: (...candidates) => candidates.some((concept) => concepts.has(concept)),
    hasNonRoutineWord: hasNonRoutineWord(removeConcepts(text, ['condition', 'treatment'])),
    hasNumber: /\d\d/.test(text),
    isQuestion: concepts.has('interrogative') || QUESTION_MARK.test(text),
  };
}

/** Omits idioms. The message is a question only if each of its clauses is. */
export function parseMessage(text: string, locale: Locale): Message {
  const clauseTexts = text
    .split(CLAUSE_BOUNDARY)
    .map((clause) => removeConcepts(clause, ['idiom']) + (QUESTION_MARK.test(clause) ? '?' : ''))
    .filter(Boolean);
  const clauses = clauseTexts.map((clause) => parseSpan(clause, locale));
  return {
    ...parseSpan(clauseTexts.join(' '), locale),
    isQuestion: clauses.every(({ isQuestion }) => isQuestion),
    clauses,
  };
}
