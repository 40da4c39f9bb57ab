/** @file Reads what the ring has stored about the period of a workout. */

import { sum } from 'd3-array';

import { getDateAtOffset, listDates } from '../../domain/time/localDate';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time/units';
import type { HeartRateReading } from '../../domain/workout/heartRates';
import type { RingWorkoutHistory } from '../../domain/workout/savedBackfill';
import type { Workout } from '../../domain/workout/workout';
import { createHeartRateLogRequest } from '../../ring/protocol/heartRateLog';
import {
  createWorkoutListRequest,
  createWorkoutSeriesRequest,
} from '../../ring/protocol/storedWorkouts';
import type { RingClient } from '../../ring/RingClient';
import { RingError } from '../../ring/RingError';

type WorkoutPeriod = Pick<Workout, 'start' | 'end' | 'utcOffsetMin'>;

/** The ring's clock can lag behind the phone's. */
const CLOCK_TOLERANCE_SEC = 120;

async function readStoredWorkouts(
  client: RingClient,
  { start, end, utcOffsetMin }: WorkoutPeriod,
): Promise<RingWorkoutHistory> {
  const offsetMs = utcOffsetMin * MS_PER_MINUTE;
  const getRingTimestamp = (ts: number): number => Math.floor((ts + offsetMs) / MS_PER_SECOND);
  const laterWorkouts = await client.send(
    createWorkoutListRequest(getRingTimestamp(start) - CLOCK_TOLERANCE_SEC),
  );
  const workouts = laterWorkouts.filter(
    ({ ringTimestamp }) => ringTimestamp < getRingTimestamp(end),
  );

  const readings: HeartRateReading[] = [];
  for (const workout of workouts) {
    const { heartRates, sampleIntervalSec } = await client.send(
      createWorkoutSeriesRequest(workout),
    );
    const seriesEnd = (workout.ringTimestamp + workout.durationSec) * MS_PER_SECOND - offsetMs;
    heartRates.forEach((bpm, index) => {
      const ts = seriesEnd - (heartRates.length - 1 - index) * sampleIntervalSec * MS_PER_SECOND;
      if (bpm > 0) readings.push({ ts, bpm, source: 'stream' });
    });
  }
  const stepCount = sum(workouts, ({ steps }) => steps);
  const totalSec = sum(workouts, ({ durationSec }) => durationSec);
  return { readings, stepsPerSec: stepCount > 0 && totalSec > 0 ? stepCount / totalSec : null };
}

async function readLoggedHeartRates(
  client: RingClient,
  { start, end, utcOffsetMin }: WorkoutPeriod,
): Promise<HeartRateReading[]> {
  const readings: HeartRateReading[] = [];
  const dates = listDates({
    from: getDateAtOffset(start, utcOffsetMin),
    to: getDateAtOffset(end, utcOffsetMin),
  });
  for (const date of dates) {
    const day = await client.send(createHeartRateLogRequest(date));
    for (const { wallTs, value } of day?.slots ?? []) {
      readings.push({ ts: wallTs - utcOffsetMin * MS_PER_MINUTE, bpm: value, source: 'log' });
    }
  }
  return readings;
}

/** The ring stores a workout only once it has ended, and not every firmware lists them; the log covers the rest. */
export async function readRingHistory(
  client: RingClient,
  period: WorkoutPeriod,
): Promise<RingWorkoutHistory> {
  const stored = await readStoredWorkouts(client, period).catch((error: unknown) => {
    if (error instanceof RingError && error.code !== 'disconnected')
      return { readings: [], stepsPerSec: null };
    throw error;
  });
  return {
    ...stored,
    readings: [...stored.readings, ...(await readLoggedHeartRates(client, period))],
  };
}
