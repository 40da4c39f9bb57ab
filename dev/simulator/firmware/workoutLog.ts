/** @file Encodes the stored workouts (bulk `41` to `45`). */

import { MS_PER_SECOND } from '../../../src/domain/time/units';
import { createBulkPacket, encodeLittleEndian, splitIntoChunks, type Packet } from '../packets';
import type { RingContext } from './RingContext';
import type { RingWorkout } from './ringState';
import { getStepTotals } from './stepsLog';
import { getElapsedSec, listStoredWorkouts, WORKOUT_WARM_UP_SEC } from './workoutState';

const SAMPLES_PER_MESSAGE = 500;
const HEART_RATE_LAYOUT = [0x01, 0x11];
const FIELD_TAGS = {
  start: 1,
  seconds: 2,
  metres: 3,
  smallCalories: 4,
  averageBpm: 7,
  minBpm: 8,
  maxBpm: 9,
  steps: 19,
};

/** The series omits the warm-up and pauses, and its last sample is at the workout's end. */
function readHeartRates({ wearer, model }: RingContext, { segments }: RingWorkout): number[] {
  const instants = segments
    .flatMap(({ start, end }) =>
      Array.from(
        { length: Math.floor((end - start) / MS_PER_SECOND) },
        (_, second) => start + second * MS_PER_SECOND,
      ),
    )
    .slice(WORKOUT_WARM_UP_SEC);
  return instants
    .filter((_, index) => (instants.length - 1 - index) % model.workoutSampleIntervalSec === 0)
    .map((ts) => wearer.getState(ts))
    .map(({ isWorn, heartRate }) => (isWorn ? Math.round(heartRate) : 0));
}

function encodeField(name: keyof typeof FIELD_TAGS, value: number, byteCount: number): number[] {
  return [byteCount + 2, FIELD_TAGS[name], ...encodeLittleEndian(value, byteCount)];
}

function encodeHeartRateFields(heartRates: number[]): number[] {
  if (heartRates.length === 0) return [];
  const averageBpm = heartRates.reduce((sum, bpm) => sum + bpm) / heartRates.length;
  return [
    ...encodeField('averageBpm', Math.round(averageBpm), 1),
    ...encodeField('minBpm', Math.min(...heartRates), 1),
    ...encodeField('maxBpm', Math.max(...heartRates), 1),
  ];
}

function encodeWorkout(context: RingContext, workout: RingWorkout): number[] {
  const { steps, distanceM, smallCalories } = getStepTotals(
    workout.segments.reduce((sum, segment) => sum + context.wearer.countSteps(segment), 0),
  );
  const fields = [
    ...encodeField('start', workout.ringTimestamp, 4),
    ...encodeField('seconds', getElapsedSec(workout, context.clock.getNow()), 2),
    ...encodeField('metres', distanceM, 2),
    ...encodeField('smallCalories', smallCalories, 4),
    ...encodeHeartRateFields(readHeartRates(context, workout).filter((bpm) => bpm > 0)),
    ...encodeField('steps', steps, 4),
  ];
  return [fields.length + 2, workout.sportType, ...fields];
}

export function handleWorkoutList(context: RingContext, payload: DataView): Packet[] {
  const records = listStoredWorkouts(context)
    .filter(({ ringTimestamp }) => ringTimestamp > payload.getUint32(0, true))
    .map((workout) => encodeWorkout(context, workout));
  return [createBulkPacket(0x42, [records.length, ...records.flat()])];
}

export function handleWorkoutSeries(context: RingContext, payload: DataView): Packet[] {
  const workout = listStoredWorkouts(context).find(
    ({ sportType, ringTimestamp }) =>
      sportType === payload.getUint8(0) && ringTimestamp === payload.getUint32(1, true),
  );
  const chunks = splitIntoChunks(
    workout ? readHeartRates(context, workout) : [],
    SAMPLES_PER_MESSAGE,
  );
  const { workoutSampleIntervalSec } = context.model;
  return [
    createBulkPacket(0x44, [
      0x00,
      chunks.length,
      0x00,
      workoutSampleIntervalSec,
      ...HEART_RATE_LAYOUT,
    ]),
    ...chunks.map((chunk, index) => createBulkPacket(0x45, [index + 1, 0x00, ...chunk])),
  ];
}
