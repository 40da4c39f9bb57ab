/** @file Collects the replies that consist of a header frame and numbered data frames. */

import { range } from 'd3-array';
import isEqual from 'fast-deep-equal';

import { RingError } from '../RingError';
import { readByte } from './bytes';
import { CHECKSUM_OFFSET, encodeFrame } from './frame';
import type { RingRequest } from './request';

export const NO_DATA_MARKER = 0xff;

type IndexLayout = { indexOffset: number; firstIndex: number; lastIndex: number };

/**
 * Returns one frame per index, or undefined until the last index has arrived. Failing no earlier
 * than that keeps the remaining frames of a broken reply out of the retry.
 */
export function orderFrames(
  frames: readonly Uint8Array[],
  { indexOffset, firstIndex, lastIndex }: IndexLayout,
): Uint8Array[] | undefined {
  if (lastIndex < firstIndex) return [];
  if (!frames.some((frame) => frame[indexOffset] === lastIndex)) return undefined;
  return range(firstIndex, lastIndex + 1).map((index) => {
    const [frame, ...duplicates] = frames.filter((candidate) => candidate[indexOffset] === index);
    if (frame && duplicates.every((duplicate) => isEqual(duplicate, frame))) return frame;
    throw new RingError(
      'invalid-reply',
      `frame with index=${index} is missing or has conflicting copies`,
    );
  });
}

/** The reply layout that the heart rate, stress and HRV logs share. Null is the no-data reply. */
export function createIndexedLogRequest<Log>(
  bytes: readonly number[],
  decodePayload: (payload: Uint8Array, slotMinutes: number) => Log,
): RingRequest<Log | null> {
  return {
    channel: 'command',
    bytes: encodeFrame(bytes),
    isReply: (frame) => frame[0] === bytes[0],

    decodeReply(frames) {
      const header = frames.find((frame) => frame[1] === 0 || frame[1] === NO_DATA_MARKER);
      if (!header) return undefined;
      if (header[1] === NO_DATA_MARKER) return null;
      const dataFrames = orderFrames(frames.slice(frames.indexOf(header)), {
        indexOffset: 1,
        firstIndex: 1,
        lastIndex: readByte(header, 2) - 1,
      });
      const payload = dataFrames?.flatMap((frame) => [...frame.subarray(2, CHECKSUM_OFFSET)]);
      return payload && decodePayload(Uint8Array.from(payload), readByte(header, 3));
    },
  };
}
