/** @file Frame `73`: the ring's unsolicited notifications. */

import type { RingLogType } from '../../domain/ring/ringLog';
import { readBatteryLevel, type BatteryLevel } from './battery';
import { readByte, readUintBE } from './bytes';
import { CALORIES_PER_KCAL, type ActivityTotals } from './todayTotals';

const OPCODE = 0x73;
const SUBTYPES = { workoutEnded: 0x07, battery: 0x0c, totals: 0x12 };
const LOG_TYPES_BY_SUBTYPE: Record<number, RingLogType> = {
  0x01: 'hr',
  0x03: 'spo2',
  0x04: 'steps',
  0x27: 'temp',
  0x2c: 'stress',
};

export type RingNotification = { subtype: number } & (
  | { kind: 'logUpdated'; logType: RingLogType }
  | { kind: 'battery'; level: BatteryLevel }
  | { kind: 'totals'; totals: ActivityTotals }
  | { kind: 'workoutEnded' | 'unknown' }
);

export function decodeNotification(frame: Uint8Array): RingNotification | null {
  if (frame[0] !== OPCODE) return null;
  const subtype = readByte(frame, 1);
  switch (subtype) {
    case SUBTYPES.workoutEnded:
      return { subtype, kind: 'workoutEnded' };
    case SUBTYPES.battery: {
      const level = readBatteryLevel(frame, 2);
      return level && { subtype, kind: 'battery', level };
    }
    case SUBTYPES.totals: {
      const totals = {
        steps: readUintBE(frame, 2, 3),
        activeKcal: readUintBE(frame, 5, 3) / CALORIES_PER_KCAL,
        distanceM: readUintBE(frame, 8, 3),
      };
      return { subtype, kind: 'totals', totals };
    }
    default: {
      const logType = LOG_TYPES_BY_SUBTYPE[subtype];
      return logType ? { subtype, kind: 'logUpdated', logType } : { subtype, kind: 'unknown' };
    }
  }
}
