/** @file Finds ten-minute episodes of a high or low heart rate, and decides which become alerts. */

import { pairs } from 'd3-array';
import { z } from 'zod';

import type { ReminderSettings } from '../reminders/reminderSettings';
import type { Sample } from '../samples/sample';
import { getMinuteOfDay, getUtcOffsetMin, type TimeRange } from '../time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';

export const EPISODE_DURATION_MS = 10 * MS_PER_MINUTE;
/** A wearer with fewer steps than this is at rest. */
export const RESTING_STEP_LIMIT = 10;
const ALERT_COOLDOWN_MS = MS_PER_HOUR;
const READING_INTERVAL_MS = 5 * MS_PER_MINUTE;
const READING_INTERVAL_TOLERANCE_MS = MS_PER_MINUTE;

export const heartRateAlertSchema = z.object({
  /** `end` in ISO 8601 form, so that id order is time order. */
  id: z.string(),
  kind: z.enum(['high', 'low']),
  /** The first and the last reading of the episode. */
  start: z.number(),
  end: z.number(),
  utcOffsetMin: z.int(),
  meanBpm: z.int(),
  thresholdBpm: z.int(),
});

export type HeartRateAlert = z.infer<typeof heartRateAlertSchema>;
export type Episode = Omit<HeartRateAlert, 'id' | 'utcOffsetMin'>;

type Thresholds = Pick<ReminderSettings, 'hrHigh' | 'hrLow'>;

function classifyReading({ value }: Sample, { hrHigh, hrLow }: Thresholds): Episode['kind'] | null {
  if (value > hrHigh) return 'high';
  return value < hrLow ? 'low' : null;
}

/**
 * Returns one episode for each two consecutive readings beyond the same threshold. Ten minutes hold
 * two readings at any phase of the ring's schedule, so a third would miss the shortest episodes.
 */
export function listEpisodes(readings: readonly Sample[], thresholds: Thresholds): Episode[] {
  return pairs(readings).flatMap(([first, second]) => {
    const kind = classifyReading(first, thresholds);
    const isConsecutive =
      Math.abs(second.ts - first.ts - READING_INTERVAL_MS) <= READING_INTERVAL_TOLERANCE_MS;
    if (!kind || !isConsecutive || classifyReading(second, thresholds) !== kind) return [];
    return {
      kind,
      start: first.ts,
      end: second.ts,
      meanBpm: Math.round((first.value + second.value) / 2),
      thresholdBpm: kind === 'high' ? thresholds.hrHigh : thresholds.hrLow,
    };
  });
}

/**
 * The ring logs no row for an hour without steps. A missing row therefore means rest, provided that
 * the stored history, which starts at `historyStart`, includes the start of that hour.
 */
export function isInRestingHour(
  { start }: Episode,
  hourlySteps: readonly Sample[],
  { historyStart, timeZone }: { historyStart: number; timeZone: string },
): boolean {
  const hourStart = start - (getMinuteOfDay(start, timeZone) % MINUTES_PER_HOUR) * MS_PER_MINUTE;
  return (
    historyStart <= hourStart &&
    hourlySteps
      .filter(({ ts }) => ts + MS_PER_HOUR > start && ts < start + EPISODE_DURATION_MS)
      .every(({ value }) => value < RESTING_STEP_LIMIT)
  );
}

/** Omits the episodes that overlap a workout or are within the cooldown of another alert. */
export function selectAlertEpisodes(
  episodes: readonly Episode[],
  { workouts, alertTimes }: { workouts: readonly TimeRange[]; alertTimes: readonly number[] },
): Episode[] {
  const selected: Episode[] = [];
  for (const episode of episodes) {
    const isInWorkout = workouts.some(
      ({ start, end }) => start <= episode.end && end >= episode.start,
    );
    const isInCooldown = [...alertTimes, ...selected.map(({ end }) => end)].some(
      (ts) => Math.abs(episode.end - ts) < ALERT_COOLDOWN_MS,
    );
    if (!isInWorkout && !isInCooldown) selected.push(episode);
  }
  return selected;
}

export function createHeartRateAlert(episode: Episode, timeZone: string): HeartRateAlert {
  const { end } = episode;
  return {
    ...episode,
    id: new Date(end).toISOString(),
    utcOffsetMin: getUtcOffsetMin(end, timeZone),
  };
}
