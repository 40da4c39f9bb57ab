/** @file Schedules the breathing disturbances that appear in a sleeping wearer's pulse. */

import type { TimeRange } from '../../../src/domain/time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../../src/domain/time/units';
import type { Random } from './random';

export type DisturbanceSchedule = {
  /** The mean rate, at most 40, of disturbances that occur in trains. */
  disturbancesPerHour?: number;
  /** An exact number of disturbances, evenly spaced over the range. */
  disturbanceCount?: number;
};

/** A pause in breathing, then an arousal. `progress` runs from 0 to 1 in each phase. */
export type Disturbance = { phase: 'pause' | 'arousal'; progress: number; surgeBpm: number };

const PAUSE_MS = 25 * MS_PER_SECOND;
const AROUSAL_MS = 20 * MS_PER_SECOND;
const DISTURBANCE_MS = PAUSE_MS + AROUSAL_MS;
const DEFAULT_DISTURBANCES_PER_HOUR = 2;

// A train holds one disturbance per minute and starts a block of MAX_TRAIN_LENGTH minutes.
const MIN_TRAIN_LENGTH = 5;
const MAX_TRAIN_LENGTH = 15;

function findStartInTrain(
  random: Random,
  ts: number,
  rangeStart: number,
  disturbancesPerHour: number,
): number | null {
  const meanTrainLength = (MIN_TRAIN_LENGTH + MAX_TRAIN_LENGTH) / 2;
  const trainsPerBlock =
    (disturbancesPerHour / meanTrainLength) * (MAX_TRAIN_LENGTH / MINUTES_PER_HOUR);
  const elapsedMin = Math.floor((ts - rangeStart) / MS_PER_MINUTE);
  const blockIndex = Math.floor(elapsedMin / MAX_TRAIN_LENGTH);
  const hasTrain =
    Math.round((blockIndex + 1) * trainsPerBlock) > Math.round(blockIndex * trainsPerBlock);

  const firstMinute = Math.floor(rangeStart / MS_PER_MINUTE);
  const trainLength = Math.floor(
    random.getUniform(
      'trainLength',
      firstMinute + blockIndex,
      MIN_TRAIN_LENGTH,
      MAX_TRAIN_LENGTH + 1,
    ),
  );
  if (!hasTrain || elapsedMin % MAX_TRAIN_LENGTH >= trainLength) return null;
  const jitterMs = random.getUniform(
    'jitter',
    firstMinute + elapsedMin,
    0,
    MS_PER_MINUTE - DISTURBANCE_MS,
  );
  return rangeStart + elapsedMin * MS_PER_MINUTE + jitterMs;
}

/** Each disturbance is centred in its share of the range. */
function findEvenlySpacedStart(
  ts: number,
  { start, end }: TimeRange,
  count: number,
): number | null {
  if (count === 0) return null;
  const intervalMs = (end - start) / count;
  return start + (Math.floor((ts - start) / intervalMs) + 0.5) * intervalMs - DISTURBANCE_MS / 2;
}

export function findDisturbance(
  random: Random,
  ts: number,
  schedule: TimeRange & DisturbanceSchedule,
): Disturbance | null {
  const { disturbanceCount, disturbancesPerHour = DEFAULT_DISTURBANCES_PER_HOUR } = schedule;
  const start =
    disturbanceCount === undefined
      ? findStartInTrain(random, ts, schedule.start, disturbancesPerHour)
      : findEvenlySpacedStart(ts, schedule, disturbanceCount);
  if (start === null || ts < start || ts >= start + DISTURBANCE_MS) return null;

  const elapsedMs = ts - start;
  const surgeBpm = random.getUniform('surge', Math.floor(start / MS_PER_MINUTE), 10, 20);
  return elapsedMs < PAUSE_MS
    ? { phase: 'pause', progress: elapsedMs / PAUSE_MS, surgeBpm }
    : { phase: 'arousal', progress: (elapsedMs - PAUSE_MS) / AROUSAL_MS, surgeBpm };
}
