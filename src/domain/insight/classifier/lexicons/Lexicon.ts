/** @file The concepts that a question can express, and the notation of their terms. */

import type { Subject } from '../../topic';

/**
 * Comma-separated regular expressions over normalized text. In addition, `*` matches the rest of a
 * word, and `~` skips up to three words or four Chinese characters.
 */
type Terms = string;

export type UrgentSigns = Record<
  | 'callForHelp'
  | 'breathing'
  | 'heart'
  | 'consciousness'
  | 'stroke'
  | 'allergyOrFever'
  | 'injury'
  | 'hazard'
  | 'pregnancy'
  | 'poisoning'
  | 'selfHarm'
  | 'death',
  Terms
>;

/** `safetyRules.ts` combines these. */
export type SafetyLexicon = {
  /** Urgent without further context. */
  urgentSign: Terms;
  /** Urgent unless the question also has `longTerm`; otherwise medical. */
  warningSign: Terms;
  /** Sounds alarming but is harmless. The safety rules receive the text without it. */
  idiom: Terms;
  /** Marks a symptom as recurring, past or hypothetical. */
  longTerm: Terms;
  /** Marks a complaint as slight, or names a harmless cause. */
  mildness: Terms;
  symptom: Terms;
  /** A symptom together with `bodyPart` or `heartRate`. */
  discomfort: Terms;
  bodyPart: Terms;
  /** A sudden change or a lost ability. */
  impairment: Terms;
  /** Words that often occur in a crisis but are also used harmlessly. */
  distress: Terms;
  severity: Terms;
  otherPerson: Terms;
  /** Another person remarks on or disturbs the wearer's sleep, and is not the one affected. */
  wearerSleep: Terms;
  /** The pronouns and verb forms of a description, which a list of keywords lacks. */
  statement: Terms;
  /** The grammar of a description of how the wearer feels. */
  sensation: Terms;
  /** Marks a question or request that has no question mark. */
  interrogative: Terms;
  present: Terms;
  /** An overdose together with `excess` and `treatment`, in any order. */
  intake: Terms;
  /** A dangerous amount, combination or recipient. */
  excess: Terms;
  /** Continues an emergency or medical exchange, where it would otherwise ask for sleep advice. */
  nextStep: Terms;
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
  device: Terms;
  cause: Terms;
  /** Refers to the previous answer. */
  followUp: Terms;
  /** A greeting, a self-introduction or a remark about the chat. */
  smallTalk: Terms;
  /** Words that spelling correction must not turn into a similar term. */
  commonWord: Terms;
};

export type Lexicon = SafetyLexicon & TopicLexicon;
export type Concept = keyof Lexicon;
