/** @file Decodes the vectors of the history logs and the stored workouts. */

import type { LoggedSleep } from '../../../src/domain/ring/ringLog';
import { MS_PER_MINUTE } from '../../../src/domain/time/units';
import type { LogDay } from '../../../src/ring/protocol/daySlots';
import { createHeartRateLogRequest } from '../../../src/ring/protocol/heartRateLog';
import { createSleepLogRequest, decodeSleepMessage } from '../../../src/ring/protocol/sleepLog';
import { createSpo2LogRequest } from '../../../src/ring/protocol/spo2Log';
import { createStepsLogRequest } from '../../../src/ring/protocol/stepsLog';
import {
  createWorkoutListRequest,
  createWorkoutSeriesRequest,
} from '../../../src/ring/protocol/storedWorkouts';
import { createTemperatureLogRequest } from '../../../src/ring/protocol/temperatureLog';
import { createVariabilityLogRequest } from '../../../src/ring/protocol/variabilityLog';
import {
  convertToSmallCalories,
  decodeReply,
  formatWallTime,
  listMessages,
  type Vector,
  type VectorDecoders,
} from './vector';

const getRingDate = ({ referenceLocalTime }: Vector): string => referenceLocalTime.slice(0, 10);
const formatTimeOfDay = (wallTs: number): string => formatWallTime(wallTs, 'minute').slice(11);

function formatLogDay(day: LogDay | null): unknown {
  if (!day) return { noData: true };
  const samples = day.slots.map(({ wallTs, value }) => [formatTimeOfDay(wallTs), value]);
  return { date: day.date, slotMinutes: day.slotMinutes, samples };
}

function formatSleeps(sleeps: LoggedSleep[]): unknown {
  return {
    sessions: sleeps.map((sleep) => ({
      start: formatWallTime(sleep.start, 'minute'),
      end: formatWallTime(sleep.end, 'minute'),
      stages: sleep.stages.map(({ stage, start, end }) => [stage, (end - start) / MS_PER_MINUTE]),
    })),
  };
}

/** A vector omits its request, so the requested day is taken from the echo in frame 1. */
function findEcho(vector: Vector): Buffer {
  const frame = listMessages(vector).find((message) => message[1] === 1);
  return frame ? Buffer.from(frame.subarray(2)) : Buffer.alloc(4);
}

function decodeVariabilityLog(type: 'stress' | 'hrv', vector: Vector): unknown {
  const request = createVariabilityLogRequest(
    type,
    findEcho(vector).readUInt8(),
    getRingDate(vector),
  );
  return formatLogDay(decodeReply(vector, request));
}

export const HISTORY_DECODERS: VectorDecoders = {
  heartRateLog(vector) {
    const date = formatWallTime(findEcho(vector).readUInt32LE() * 1000, 'minute').slice(0, 10);
    return formatLogDay(decodeReply(vector, createHeartRateLogRequest(date)));
  },

  stressLog: (vector) => decodeVariabilityLog('stress', vector),
  hrvLog: (vector) => decodeVariabilityLog('hrv', vector),

  stepsLog(vector) {
    const rows = decodeReply(vector, createStepsLogRequest(0)).map((row) => ({
      start: formatWallTime(row.wallTs, 'minute'),
      steps: row.steps,
      distanceMeters: row.distanceM,
      smallCalories: convertToSmallCalories(row.activeKcal),
    }));
    return rows.length > 0 ? { rows } : { noData: true };
  },

  sleep: (vector) =>
    formatSleeps(decodeReply(vector, createSleepLogRequest(6, getRingDate(vector)))),

  nap: (vector) =>
    formatSleeps(
      listMessages(vector).flatMap((message) => decodeSleepMessage(message, getRingDate(vector))),
    ),

  spo2Log: (vector) => ({
    days: decodeReply(vector, createSpo2LogRequest(getRingDate(vector))).map(({ date, slots }) => ({
      date,
      // The app keeps one value per hour, so a vector passes only if its minimum equals its maximum.
      samples: slots.map(({ wallTs, value }) => [formatTimeOfDay(wallTs), value, value]),
    })),
  }),

  temperatureLog: (vector) => ({
    days: decodeReply(vector, createTemperatureLogRequest(6, getRingDate(vector))).map(
      formatLogDay,
    ),
  }),

  workoutList: (vector) => ({
    workouts: decodeReply(vector, createWorkoutListRequest(0)).map((workout) => ({
      sportType: workout.sportType,
      start: formatWallTime(workout.ringTimestamp * 1000, 'second'),
      durationSeconds: workout.durationSec,
      distanceMeters: workout.distanceM ?? undefined,
      smallCalories: workout.activeKcal && convertToSmallCalories(workout.activeKcal),
      averageHeartRate: workout.avgHr,
      minimumHeartRate: workout.minHr,
      maximumHeartRate: workout.maxHr,
      steps: workout.steps ?? undefined,
    })),
  }),

  workoutSeries(vector) {
    const series = decodeReply(
      vector,
      createWorkoutSeriesRequest({ sportType: 0, ringTimestamp: 0 }),
    );
    return { sampleSeconds: series.sampleIntervalSec, heartRates: series.heartRates };
  },
};
