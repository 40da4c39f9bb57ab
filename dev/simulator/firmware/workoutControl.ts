/** @file Workout control (`77`) and the live frames (`78`). */

import { MS_PER_SECOND } from '../../../src/domain/time/units';
import { createCommandPacket, encodeBigEndian, encodeLittleEndian, type Packet } from '../packets';
import { getSensedState, type Measurement, type OpticalSensor } from './opticalSensor';
import type { RingContext } from './RingContext';
import type { RingWorkout } from './ringState';
import {
  endWorkout,
  findActiveWorkout,
  getElapsedSec,
  hasWorkoutEnded,
  pauseWorkout,
  resumeWorkout,
  startWorkout,
  WORKOUT_WARM_UP_SEC,
} from './workoutState';

const ACTIONS = { start: 0x01, pause: 0x02, resume: 0x03, end: 0x04 };
const STATUS_CODES = { running: 0x01, paused: 0x02, ended: 0x03 };
const DUPLICATE_INTERVAL_SEC = 10;

const createEndNotification = (): Packet => createCommandPacket(0x73, 0x07);

function createLiveMeasurement(context: RingContext, workout: RingWorkout): Measurement {
  let hasEnded = false;
  return {
    kind: 'workout',
    intervalMs: MS_PER_SECOND,
    createFrames(ts) {
      if (hasEnded) return null;
      hasEnded = hasWorkoutEnded(workout, ts);
      const status = hasEnded ? 'ended' : workout.status;
      const elapsedSec = getElapsedSec(workout, ts);
      const { isWorn, heartRate } = getSensedState(context, ts);
      const bpm = isWorn && elapsedSec > WORKOUT_WARM_UP_SEC ? Math.round(heartRate) : 0;
      const frame = createCommandPacket(
        0x78,
        workout.sportType,
        STATUS_CODES[status],
        ...encodeBigEndian(elapsedSec, 2),
        bpm,
      );
      if (hasEnded) return [frame, createEndNotification()];
      return status === 'running' && elapsedSec % DUPLICATE_INTERVAL_SEC === 0
        ? [frame, frame]
        : [frame];
    },
  };
}

/** After a reconnect, the live frames start again only with the resume action. */
export function handleWorkoutControl(
  context: RingContext,
  sensor: OpticalSensor,
  payload: DataView,
): Packet[] {
  const acknowledgement = createCommandPacket(0x77, 0x00);
  switch (payload.getUint8(0)) {
    case ACTIONS.start: {
      const workout = startWorkout(context, payload.getUint8(1));
      sensor.start(createLiveMeasurement(context, workout));
      return [
        createCommandPacket(0x77, 0x01, 0x00, ...encodeLittleEndian(workout.ringTimestamp, 4)),
      ];
    }
    case ACTIONS.pause:
      pauseWorkout(context);
      return [acknowledgement];
    case ACTIONS.resume: {
      resumeWorkout(context);
      const workout = findActiveWorkout(context);
      if (workout) sensor.start(createLiveMeasurement(context, workout));
      return [acknowledgement];
    }
    case ACTIONS.end:
      if (!findActiveWorkout(context)) return [acknowledgement];
      endWorkout(context);
      sensor.stop('workout');
      return [acknowledgement, createEndNotification()];
    default:
      return [];
  }
}
