/** @file The schema of a breathing study: three counted nights and their result. */

import { z } from 'zod';

import { localDateSchema } from '../time/localDate';

export const STUDY_NIGHT_COUNT = 3;
export const BREATHING_BANDS = ['normal', 'mild', 'elevated'] as const;

const studyNightSchema = z.object({
  /** The local wake date. */
  date: localDateSchema,
  outcome: z.enum(['counted', 'shortSleep', 'lowBattery', 'poorSignal', 'notRecorded']),
  sleepMin: z.number().min(0),
  /** Minutes that were both asleep and analysed. */
  usableMin: z.number().min(0),
  eventCount: z.int().min(0),
});

export const breathingStudySchema = z.object({
  /** An ISO 8601 instant. Id order is start order. */
  id: z.string(),
  startedAt: z.number(),
  startDate: localDateSchema,
  state: z.enum(['active', 'complete', 'cancelled']),
  nightsDone: z.int().min(0).max(STUDY_NIGHT_COUNT),
  /** In date order, including the most recent nights that did not count. */
  nights: z.array(studyNightSchema),
  /** The events of the counted nights. */
  events: z.array(z.object({ ts: z.number(), kind: z.string() })),
  /** `eventsPerHour` and `band` are null unless `state` is `complete`. */
  eventsPerHour: z.number().nullable(),
  band: z.enum(BREATHING_BANDS).nullable(),
});

export type BreathingBand = (typeof BREATHING_BANDS)[number];
export type StudyNight = z.infer<typeof studyNightSchema>;
export type BreathingStudy = z.infer<typeof breathingStudySchema>;
