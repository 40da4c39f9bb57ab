/** @file A request as data: the bytes to write, and pure functions that read the reply. */

import { encodeBulkMessage } from './bulkMessage';
import { encodeFrame } from './frame';

export type RingChannel = 'command' | 'bulk';

export type RingRequest<Reply> = {
  channel: RingChannel;
  bytes: Uint8Array;
  /** Whether a frame or bulk message on `channel` belongs to the reply. */
  isReply: (message: Uint8Array) => boolean;
  /** Receives all messages so far. Returns undefined until they are complete; throws if they are invalid. */
  decodeReply: (messages: readonly Uint8Array[]) => Reply | undefined;
  /** For a reply without a reliable last message: it also ends after `timeoutMs` of inactivity. */
  openEnded?: { timeoutMs: number; decodeReply: (messages: readonly Uint8Array[]) => Reply };
  /** False if a repeated write is harmful or the caller has its own fallback. */
  isRetryable?: boolean;
};

/** A command answered by one frame that repeats the first `echoLength` bytes. */
export function createCommandRequest<Reply>(
  bytes: readonly number[],
  decodeFrame: (frame: Uint8Array) => Reply,
  echoLength = 1,
): RingRequest<Reply> {
  return {
    channel: 'command',
    bytes: encodeFrame(bytes),
    isReply: (frame) => bytes.slice(0, echoLength).every((byte, index) => frame[index] === byte),
    decodeReply: ([frame]) => (frame ? decodeFrame(frame) : undefined),
  };
}

/** A command that is complete once it is written. */
export function createWriteOnlyRequest(bytes: readonly number[]): RingRequest<null> {
  return {
    channel: 'command',
    bytes: encodeFrame(bytes),
    isReply: () => false,
    decodeReply: () => null,
  };
}

export function createBulkRequest<Reply>(
  type: number,
  body: readonly number[],
  reply: Omit<RingRequest<Reply>, 'channel' | 'bytes'>,
): RingRequest<Reply> {
  return { channel: 'bulk', bytes: encodeBulkMessage(type, body), ...reply };
}
