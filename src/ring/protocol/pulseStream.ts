/** @file Command `69 0d`: the timed 25 Hz stream of optical and acceleration samples. */

import { encodeUintLE, readByte, readInt16LE, readUintLE } from './bytes';
import { CHECKSUM_OFFSET } from './frame';
import { createWriteOnlyRequest, type RingRequest } from './request';
import { MEASUREMENT_OPCODE } from './spotCheck';

const STREAM_TYPE = 0x0d;
const MIN_DURATION_SEC = 10;
const MAX_DURATION_SEC = 0xffff;

export type PulseFrame = {
  /** Wraps at 256. */
  sequence: number;
  /** 0 while the sensor settles. */
  status: number;
  opticalA: number;
  opticalB: number;
  /** 256 per g. The axis order differs by model. */
  acceleration: [number, number, number];
};

export function createPulseStreamStartRequest(durationSec: number): RingRequest<null> {
  if (durationSec < MIN_DURATION_SEC || durationSec > MAX_DURATION_SEC) {
    throw new RangeError(
      `durationSec must be from ${MIN_DURATION_SEC} to ${MAX_DURATION_SEC}, received ${durationSec}`,
    );
  }
  return createWriteOnlyRequest([MEASUREMENT_OPCODE, STREAM_TYPE, ...encodeUintLE(durationSec, 2)]);
}

/** Command `6a` does not stop this stream. */
export function createPulseStreamStopRequest(): RingRequest<null> {
  return createWriteOnlyRequest([MEASUREMENT_OPCODE, 0x06, 0x04]);
}

/** Also null for a frame with an error code, and for the all-zero frame that acknowledges the start. */
export function decodePulseFrame(frame: Uint8Array): PulseFrame | null {
  if (frame[0] !== MEASUREMENT_OPCODE || frame[1] !== STREAM_TYPE || frame[2] !== 0) return null;
  if (frame.subarray(3, CHECKSUM_OFFSET).every((byte) => byte === 0)) return null;
  return {
    sequence: readByte(frame, 3),
    status: readByte(frame, 4),
    opticalA: readUintLE(frame, 5, 2),
    opticalB: readUintLE(frame, 7, 2),
    acceleration: [readInt16LE(frame, 9), readInt16LE(frame, 11), readInt16LE(frame, 13)],
  };
}
