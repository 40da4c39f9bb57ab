/** @file Converts stored data to health store records. An interval that is open at `now` is omitted. */

import { groups } from 'd3-array';

import type { Sample } from '../samples/sample';
import { listMainSleeps, type Sleep } from '../sleep/resolveSleeps';
import type { DailySummary } from '../summary/dailySummary';
import { MS_PER_HOUR, MS_PER_SECOND } from '../time/units';
import { getActiveSec, type Workout } from '../workout/workout';
import type { ExportType } from './dataTypes';
import type { ExportRecord, Measurement } from './healthRecord';

export type SampleExportType = 'steps' | 'distance' | 'calories' | 'hr' | 'spo2';

/** A recording that starts within this time of a sleep's end continues that sleep. */
const SLEEP_CLOSING_DELAY_MS = MS_PER_HOUR;

/** Changing this format would duplicate every record that is exported again. */
function createClientId(type: ExportType, key: string | number): string {
  return `dawnring/${type}/${key}`;
}

/** A spot check and a periodic reading can share a second. */
function listDistinctReadings(samples: readonly Sample[]): Measurement[] {
  return [...new Map(samples.map(({ ts, value }) => [ts, { ts, value }])).values()];
}

function convertReadings(type: SampleExportType, readings: Measurement[]): ExportRecord[] {
  if (type === 'hr') {
    return groups(readings, ({ ts }) => ts - (ts % MS_PER_HOUR)).map(([start, hourReadings]) => ({
      type,
      clientId: createClientId(type, start),
      start,
      end: start + MS_PER_HOUR,
      readings: hourReadings,
    }));
  }
  return readings.map(({ ts, value }) => ({
    type,
    clientId: createClientId(type, ts),
    start: ts,
    end: type === 'spo2' ? ts : ts + MS_PER_HOUR,
    value,
  }));
}

/** A zero is omitted, because the ring also reports it while it is not worn. */
export function createSampleRecords(
  type: SampleExportType,
  samples: readonly Sample[],
  now: number,
): ExportRecord[] {
  const readings = listDistinctReadings(samples).filter(({ value }) => value > 0);
  return convertReadings(type, readings).filter(({ end }) => end <= now);
}

function isSleepClosed({ end }: Sleep, now: number): boolean {
  return end + SLEEP_CLOSING_DELAY_MS <= now;
}

export function createSleepRecords(sleeps: readonly Sleep[], now: number): ExportRecord[] {
  return sleeps
    .filter((sleep) => isSleepClosed(sleep, now))
    .map(({ id, start, end, stages }) => ({
      type: 'sleep',
      clientId: createClientId('sleep', id),
      start,
      end,
      stages,
    }));
}

/** A date's resting heart rate is placed at the end of its main sleep. */
export function createRestingHeartRateRecords(
  summaries: readonly DailySummary[],
  sleeps: readonly Sleep[],
  now: number,
): ExportRecord[] {
  const mainSleepsByDate = new Map(listMainSleeps(sleeps).map((sleep) => [sleep.date, sleep]));
  return summaries.flatMap(({ id: date, restingHr }) => {
    const sleep = mainSleepsByDate.get(date);
    if (restingHr === null || !sleep || !isSleepClosed(sleep, now)) return [];
    return {
      type: 'restingHr',
      clientId: createClientId('restingHr', date),
      start: sleep.end,
      end: sleep.end,
      value: Math.round(restingHr),
    };
  });
}

/**
 * Neither library writes pauses, so `end` moves earlier by the paused time, which keeps the duration
 * and pace correct. Calories are omitted: they include resting energy, and HealthKit expects active energy.
 */
export function createWorkoutRecords(workouts: readonly Workout[], now: number): ExportRecord[] {
  return workouts
    .filter((workout) => getActiveSec(workout) > 0 && workout.end <= now)
    .map((workout) => ({
      type: 'workouts',
      clientId: createClientId('workouts', workout.id),
      start: workout.start,
      end: workout.start + getActiveSec(workout) * MS_PER_SECOND,
      workoutType: workout.type,
      distanceM: workout.distanceM,
    }));
}
