/** @file The schema of one sleep: a night, a daytime sleep or a nap. */

import { z } from 'zod';

import { localDateSchema } from '../time/localDate';

export const SLEEP_STAGES = ['awake', 'rem', 'light', 'deep'] as const;

const stageSegmentSchema = z.object({
  stage: z.enum(SLEEP_STAGES),
  start: z.number(),
  end: z.number(),
});

const pointsSchema = z.int().min(0).max(100);

const scoreComponentsSchema = z.object({
  duration: pointsSchema,
  efficiency: pointsSchema,
  deep: pointsSchema,
  rem: pointsSchema,
  latency: pointsSchema,
  restfulness: pointsSchema,
});

export const sleepSessionSchema = z.object({
  id: z.string(),
  /** The local wake date. */
  date: localDateSchema,
  utcOffsetMin: z.int(),
  start: z.number(),
  end: z.number(),
  stages: z.array(stageSegmentSchema),
  /** `score` and `components` are null for a nap. */
  score: pointsSchema.nullable(),
  components: scoreComponentsSchema.nullable(),
  // The vitals describe the corrected range; the fields above are as the ring recorded them.
  avgHr: z.number().nullable(),
  lowestHr: z.number().nullable(),
  avgHrv: z.number().nullable(),
  avgSpo2: z.number().nullable(),
  avgResp: z.number().nullable(),
});

export type SleepStage = (typeof SLEEP_STAGES)[number];
export type StageSegment = z.infer<typeof stageSegmentSchema>;
export type ScoreComponents = z.infer<typeof scoreComponentsSchema>;
export type SleepSession = z.infer<typeof sleepSessionSchema>;

/** A sleep or nap as the ring reports it, converted to UTC instants. */
export type SleepRecord = Pick<SleepSession, 'start' | 'end' | 'stages' | 'utcOffsetMin'>;
