/** @file Collects the reply to one request, under an inactivity timeout. */

import type { Clock } from '../platform/Clock';
import { decodeErrorFrame } from './protocol/frame';
import type { RingChannel, RingRequest } from './protocol/request';
import { RingError } from './RingError';

/** The first reply of a connection can take 4 s. */
export const INACTIVITY_TIMEOUT_MS = 5000;

export type ReplyCollector<Reply> = {
  channel: RingChannel;
  reply: Promise<Reply>;
  addMessage: (message: Uint8Array) => void;
  restartTimeout: () => void;
  failRequest: (error: unknown) => void;
};

export function createReplyCollector<Reply>(
  request: RingRequest<Reply>,
  clock: Clock,
): ReplyCollector<Reply> {
  const { channel, bytes, openEnded } = request;
  const opcode = channel === 'command' ? bytes[0] : bytes[1];
  const description = `${channel} request with opcode=${opcode}`;
  const timeoutMs = openEnded?.timeoutMs ?? INACTIVITY_TIMEOUT_MS;
  const messages: Uint8Array[] = [];
  let isSettled = false;
  let resolveReply: (reply: Reply) => void;
  let rejectReply: (error: unknown) => void;
  const reply = new Promise<Reply>((resolve, reject) => {
    resolveReply = resolve;
    rejectReply = reject;
  });
  let cancelTimer = clock.setTimer(handleTimeout, timeoutMs);

  function markSettled(): void {
    isSettled = true;
    cancelTimer();
  }

  function failRequest(error: unknown): void {
    markSettled();
    rejectReply(error);
  }

  function resolveIfComplete(decodeReply: RingRequest<Reply>['decodeReply']): void {
    try {
      const decoded = decodeReply(messages);
      if (decoded === undefined) return;
      markSettled();
      resolveReply(decoded);
    } catch (error) {
      failRequest(error);
    }
  }

  function handleTimeout(): void {
    if (openEnded) resolveIfComplete(openEnded.decodeReply);
    else failRequest(new RingError('timeout', `${description} exceeded timeoutMs=${timeoutMs}`));
  }

  function restartTimeout(): void {
    cancelTimer();
    if (!isSettled) cancelTimer = clock.setTimer(handleTimeout, timeoutMs);
  }

  function addMessage(message: Uint8Array): void {
    if (isSettled) return;
    if (channel === 'command' && decodeErrorFrame(message)?.opcode === opcode) {
      failRequest(new RingError('rejected', `ring rejected the ${description}`));
    } else if (request.isReply(message)) {
      messages.push(message);
      restartTimeout();
      resolveIfComplete(request.decodeReply);
    }
  }

  // A write-only request is complete without any message.
  resolveIfComplete(request.decodeReply);
  return { channel, reply, addMessage, restartTimeout, failRequest };
}
