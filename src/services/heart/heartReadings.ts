/** @file Loads one day's samples and the latest readings. */

import type { SampleRepository } from '../../data/repositories/sampleRepository';
import type { Sample } from '../../domain/samples/sample';
import { addDays, type LocalDate } from '../../domain/time/localDate';
import { getDayRange, type TimeRange } from '../../domain/time/timeZone';

const READING_TYPES = ['hr', 'stress', 'temp'] as const;

type ReadingType = (typeof READING_TYPES)[number];

export type HeartDay = Record<ReadingType, Sample[]> & { date: LocalDate; range: TimeRange };
export type LatestReadings = Record<ReadingType, Sample | null>;

export async function loadHeartDay(
  samples: SampleRepository,
  date: LocalDate,
  timeZone: string,
): Promise<HeartDay> {
  const range = getDayRange(date, timeZone);
  return { date, range, ...(await samples.list(READING_TYPES, range)) };
}

/** The latest sample of each type since the start of the day before `today`. */
export async function loadLatestReadings(
  samples: SampleRepository,
  today: LocalDate,
  timeZone: string,
): Promise<LatestReadings> {
  const { hr, stress, temp } = await samples.list(READING_TYPES, {
    start: getDayRange(addDays(today, -1), timeZone).start,
    end: getDayRange(today, timeZone).end,
  });
  return { hr: hr.at(-1) ?? null, stress: stress.at(-1) ?? null, temp: temp.at(-1) ?? null };
}
