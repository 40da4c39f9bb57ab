/** @file Command `77` and frame `78`: workout control and the live heart rate stream. */

import { readByte, readUintBE, readUintLE } from './bytes';
import { createCommandRequest, type RingRequest } from './request';

const CONTROL_OPCODE = 0x77;
const STREAM_OPCODE = 0x78;
const ACTION_CODES = { start: 0x01, pause: 0x02, resume: 0x03, end: 0x04 };
const STATES_BY_CODE: Record<number, WorkoutFrame['state']> = {
  1: 'running',
  2: 'paused',
  3: 'ended',
};

export const SPORT_TYPES = { walk: 0x04, run: 0x07, cycle: 0x09, other: 0x0a };

export type WorkoutAction = keyof typeof ACTION_CODES;

export type WorkoutFrame = {
  sportType: number;
  state: 'running' | 'paused' | 'ended';
  /** The ring sends every tenth value twice. */
  elapsedSec: number;
  /** Null during warm-up. */
  bpm: number | null;
};

/** The reply to `start` is the workout's ring timestamp in seconds; to any other action, null. */
export function createWorkoutControlRequest(
  action: WorkoutAction,
  sportType: number,
): RingRequest<number | null> {
  return {
    ...createCommandRequest([CONTROL_OPCODE, ACTION_CODES[action], sportType], (frame) =>
      frame[1] === ACTION_CODES.start ? readUintLE(frame, 3, 4) : null,
    ),
    // A second start resets the ring's workout.
    isRetryable: action !== 'start',
  };
}

export function decodeWorkoutFrame(frame: Uint8Array): WorkoutFrame | null {
  const state = STATES_BY_CODE[readByte(frame, 2)];
  if (frame[0] !== STREAM_OPCODE || !state) return null;
  return {
    sportType: readByte(frame, 1),
    state,
    elapsedSec: readUintBE(frame, 3, 2),
    bpm: readByte(frame, 5) || null,
  };
}
