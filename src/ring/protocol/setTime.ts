/** @file Command `01`: sets the ring's wall clock. The reply holds its capabilities. */

import type { RingCapabilities } from '../../domain/ring/ring';
import type { WallTs } from '../../domain/ring/ringClock';
import { encodeBcd, readByte } from './bytes';
import { createCommandRequest, type RingRequest } from './request';

const OPCODE = 0x01;
const LANGUAGE_ENGLISH = 0x01;

function decodeCapabilities(frame: Uint8Array): RingCapabilities {
  const hasFlag = (offset: number, mask: number): boolean => (readByte(frame, offset) & mask) !== 0;
  return {
    temperature: hasFlag(1, 0x01),
    spo2: hasFlag(4, 0x02),
    bulkSleep: hasFlag(9, 0x01),
    stress: hasFlag(14, 0x10),
    hrv: hasFlag(14, 0x20),
  };
}

export function createSetTimeRequest(wallTs: WallTs): RingRequest<RingCapabilities> {
  const time = new Date(wallTs);
  const fields = [
    time.getUTCFullYear() % 100,
    time.getUTCMonth() + 1,
    time.getUTCDate(),
    time.getUTCHours(),
    time.getUTCMinutes(),
    time.getUTCSeconds(),
  ];
  return createCommandRequest(
    [OPCODE, ...fields.map(encodeBcd), LANGUAGE_ENGLISH],
    decodeCapabilities,
  );
}
