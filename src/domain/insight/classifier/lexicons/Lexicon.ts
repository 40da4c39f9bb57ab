/** @file The concepts that a question can express, and the notation of their terms. */

import type { Subject } from '../../topic';

/**
 * Comma-separated regular expressions over normalized text. In addition, `*` matches the rest of a
 * word, and `~` skips up to three words or four Chinese characters.
 */
type Terms = string;

export type SafetyLexicon = {
  /** Urgent without further context. */
  urgentSign: Terms;
  /** Urgent unless the question also has `longTerm`; otherwise medical. */
  warningSign: Terms;
  longTerm: Terms;
  /** Urgent with `severity`, or wherever `impairment` is; otherwise medical. */
  symptom: Terms;
  /** A symptom together with `bodyPart` or `heartRate`. */
  discomfort: Terms;
  bodyPart: Terms;
  /** A sudden change or a lost ability. Urgent if it affects the body or another person. */
  impairment: Terms;
  /** Single words that are urgent in a message about nothing else that is recognized. */
  distress: Terms;
  severity: Terms;
  otherPerson: Terms;
  condition: Terms;
  treatment: Terms;
};

export type TopicLexicon = Record<Subject, Terms> & {
  advice: Terms;
  /** Asks how to do something, which is advice only if the question is about sleep. */
  method: Terms;
  /** Implies a request for advice when the question names no subject. */
  habit: Terms;
  comparison: Terms;
  /** Out of scope unless the question also has `sleep`. */
  unrelated: Terms;
  /** Out of scope even with `sleep`. */
  task: Terms;
  sleep: Terms;
  /** With `sleep`, asks for the duration. */
  amount: Terms;
  /** Asks about the night as a whole. */
  overview: Terms;
  /** Refers to recorded data rather than to how the wearer feels. */
  reading: Terms;
  cause: Terms;
  /** Refers to the previous answer. */
  followUp: Terms;
  /** Words that spelling correction must not turn into a similar term. */
  commonWord: Terms;
};

export type Lexicon = SafetyLexicon & TopicLexicon;
export type Concept = keyof Lexicon;
