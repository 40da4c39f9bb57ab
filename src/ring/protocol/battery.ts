/** @file Command `03`: the battery level. */

import { RingError } from '../RingError';
import { readByte } from './bytes';
import { createCommandRequest, type RingRequest } from './request';

const OPCODE = 0x03;

export type BatteryLevel = { percent: number; isCharging: boolean };

/** Null if the percentage is out of range. */
export function readBatteryLevel(frame: Uint8Array, offset: number): BatteryLevel | null {
  const percent = readByte(frame, offset);
  return percent <= 100 ? { percent, isCharging: frame[offset + 1] === 1 } : null;
}

export function createBatteryRequest(): RingRequest<BatteryLevel> {
  return createCommandRequest([OPCODE], (frame) => {
    const level = readBatteryLevel(frame, 1);
    if (level) return level;
    throw new RingError('invalid-reply', `percent must be at most 100, received ${frame[1]}`);
  });
}
