/** @file Commands `69` and `6a`: an on-demand measurement. */

import { readByte, readUintLE } from './bytes';
import { createCommandRequest, createWriteOnlyRequest, type RingRequest } from './request';

export const MEASUREMENT_OPCODE = 0x69;
const STOP_OPCODE = 0x6a;
/** Some firmware does not answer the stop command. */
const STOP_REPLY_TIMEOUT_MS = 1000;

const MEASUREMENTS = {
  hr: { type: 'hr', code: 0x01, startParameter: 0x00 },
  spo2: { type: 'spo2', code: 0x03, startParameter: 0x25 },
  stress: { type: 'stress', code: 0x08, startParameter: 0x25 },
} as const;

type MeasurementType = keyof typeof MEASUREMENTS;

export type SpotCheckFrame = {
  type: MeasurementType;
  /** 0: none; 1: not worn or poor contact; 2: temporary. */
  errorCode: number;
  /** Null during warm-up. */
  value: number | null;
  /** Offsets 6-7, whose meaning is unknown. */
  auxiliary: number;
};

/** The readings follow as frames for `decodeSpotCheckFrame`. */
export function createSpotCheckStartRequest(type: MeasurementType): RingRequest<null> {
  const { code, startParameter } = MEASUREMENTS[type];
  return createWriteOnlyRequest([MEASUREMENT_OPCODE, code, startParameter]);
}

/** The reply is the last value, if any. The R08 reports its result only here. */
export function createSpotCheckStopRequest(type: MeasurementType): RingRequest<number | null> {
  return {
    ...createCommandRequest(
      [STOP_OPCODE, MEASUREMENTS[type].code],
      (frame) => readByte(frame, 2) || null,
      2,
    ),
    openEnded: { timeoutMs: STOP_REPLY_TIMEOUT_MS, decodeReply: () => null },
  };
}

export function decodeSpotCheckFrame(frame: Uint8Array): SpotCheckFrame | null {
  if (frame[0] !== MEASUREMENT_OPCODE) return null;
  const measurement = Object.values(MEASUREMENTS).find(({ code }) => code === frame[1]);
  if (!measurement) return null;
  return {
    type: measurement.type,
    errorCode: readByte(frame, 2),
    value: readByte(frame, 3) || null,
    auxiliary: readUintLE(frame, 6, 2),
  };
}
