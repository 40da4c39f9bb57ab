/** @file The sentences that each language supplies. They are Markdown with `{name}` placeholders. */

import type { RangePosition } from '../../../baseline/baseline';
import type { ScoreBand, ScoreComponent } from '../../../sleep/sleepScore';
import type { Subject } from '../../topic';

/** Interchangeable wordings. */
export type Variants = readonly [string, ...string[]];

export type FindingName =
  'asleep' | 'onset' | 'deep' | 'rem' | 'awake' | 'restingHr' | 'hrv' | 'spo2' | 'resp' | 'temp';

export type SummaryPhrases = {
  sentenceSeparator: string;
  /** Corrects the grammar that depends on an inserted value. */
  correctGrammar?: (sentence: string) => string;
  units: Record<
    | 'oneMinute'
    | 'minutes'
    | 'hours'
    | 'hoursMinutes'
    | 'points'
    | 'percent'
    | 'bpm'
    | 'ms'
    | 'breathsPerMin',
    string
  >;
  verdicts: Record<ScoreBand, Variants>;
  totals: Variants;
  /** These take `{value}`, `{usual}` and `{difference}`; most others take the names of facts. */
  findings: Record<FindingName, Record<'above' | 'below', Variants>>;
  nothingUnusual: Variants;
  noBaseline: string;
  strengths: Variants;
  weakestComponents: Record<ScoreComponent, Variants>;
  suggestions: Record<Subject | 'keepRoutine', Variants>;
};

export type AnswerPhrases = {
  /** `causes` are general: the ring cannot measure why a value changed. */
  subjects: Record<Subject, { facts: string; meaning: string; causes: string }>;
  unmeasured: Partial<Record<Subject, string>>;
  ranges: Record<RangePosition, string>;
  noRange: string;
  restingHr: string;
  awakenings: Record<
    'none' | 'one' | 'few' | 'many' | 'item' | 'separator' | 'lastSeparator',
    string
  >;
  comparison: string;
  generalAdvice: string;
  medical: string;
  emergency: string;
  outOfScope: string;
  /** Ends each answer for which an emergency cannot be excluded. */
  emergencyDirection: string;
};
