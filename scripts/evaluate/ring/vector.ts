/** @file A captured vector, and its passage through the production framing. */

import { z } from 'zod';

import { createBulkAssembler } from '../../../src/ring/protocol/bulkMessage';
import { isValidFrame } from '../../../src/ring/protocol/frame';
import { CHANNELS } from '../../../src/ring/protocol/gatt';
import type { RingRequest } from '../../../src/ring/protocol/request';

export const vectorSchema = z.object({
  id: z.string(),
  kind: z.string(),
  characteristic: z.string(),
  referenceLocalTime: z.string().default('2000-01-01T00:00:00'),
  packetsHex: z.array(z.string()),
  expected: z.record(z.string(), z.unknown()),
});

export type Vector = z.infer<typeof vectorSchema>;

/** By vector kind. Each returns the production result under the field names of `expected`. */
export type VectorDecoders = Record<string, (vector: Vector) => unknown>;

export function listPackets({ packetsHex }: Vector): Uint8Array[] {
  return packetsHex.map((hex) => Uint8Array.from(Buffer.from(hex, 'hex')));
}

export function listMessages(vector: Vector): Uint8Array[] {
  return vector.characteristic === CHANNELS.bulk.notify.uuid
    ? listPackets(vector).flatMap(createBulkAssembler().addPacket)
    : listPackets(vector).filter(isValidFrame);
}

export function decodeReply<Reply>(vector: Vector, request: RingRequest<Reply>): Reply {
  const messages = listMessages(vector).filter(request.isReply);
  const reply = request.decodeReply(messages);
  if (reply !== undefined) return reply;
  if (request.openEnded) return request.openEnded.decodeReply(messages);
  throw new Error('packetsHex does not complete the request');
}

export function decodeFrames<Value>(
  vector: Vector,
  decodeFrame: (frame: Uint8Array) => Value | null,
): Value[] {
  return listMessages(vector)
    .map(decodeFrame)
    .filter((value) => value !== null);
}

export function formatWallTime(wallTs: number, precision: 'minute' | 'second'): string {
  return new Date(wallTs).toISOString().slice(0, precision === 'minute' ? 16 : 19);
}

export function convertToSmallCalories(kcal: number): number {
  return Math.round(kcal * 1000);
}
