/** @file The schema of the facts about one night. It is the allow-list of what an answer can use. */

import { z } from 'zod';

import { SCORE_COMPONENTS } from '../sleep/sleepScore';

export const FACT_UNITS = {
  score: 'points',
  asleep: 'minutes',
  onset: 'minuteOfDay',
  wake: 'minuteOfDay',
  latency: 'minutes',
  efficiency: 'percent',
  deep: 'minutes',
  rem: 'minutes',
  light: 'minutes',
  awake: 'minutes',
  restingHr: 'bpm',
  avgHr: 'bpm',
  lowestHr: 'bpm',
  hrv: 'ms',
  spo2: 'percent',
  resp: 'breathsPerMin',
  temp: 'celsius',
} as const;

export type FactName = keyof typeof FACT_UNITS;
export type FactUnit = (typeof FACT_UNITS)[FactName];

export const FACT_NAMES = Object.keys(FACT_UNITS) as FactName[];

const comparisonSchema = z.object({
  /** The median of the previous 14 days. */
  usual: z.number(),
  difference: z.number(),
  /** The magnitude of `difference` in robust standard deviations. */
  spreadCount: z.number(),
  position: z.enum(['below', 'usual', 'above']),
});

const factSchema = z.object({ value: z.number(), comparison: comparisonSchema.nullable() });

export const insightContextSchema = z.object({
  /** A fact or component that was not measured is null. */
  facts: z.record(z.enum(FACT_NAMES), factSchema.nullable()),
  components: z.record(z.enum(SCORE_COMPONENTS), z.int().nullable()),
  awakenings: z.array(z.object({ minuteOfDay: z.int(), durationMin: z.int() })),
  baselineNightCount: z.int(),
});

export type Comparison = z.infer<typeof comparisonSchema>;
export type Fact = z.infer<typeof factSchema>;
export type InsightContext = z.infer<typeof insightContextSchema>;
