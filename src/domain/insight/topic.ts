/** @file The topics of follow-up questions. */

/** The topics that facts answer. A question that names several gets the first. */
export const SUBJECTS = [
  'hrv',
  'spo2',
  'breathing',
  'heartRate',
  'temperature',
  'rem',
  'deep',
  'stages',
  'score',
  'latency',
  'awakenings',
  'duration',
] as const;

export const TOPICS = [
  ...SUBJECTS,
  'comparison',
  'advice',
  'medical',
  'emergency',
  'outOfScope',
] as const;

export type Subject = (typeof SUBJECTS)[number];
export type Topic = (typeof TOPICS)[number];

/** These get fixed answers. A model never receives their questions, not even as history. */
export const SAFETY_TOPICS: readonly Topic[] = ['emergency', 'medical'];
