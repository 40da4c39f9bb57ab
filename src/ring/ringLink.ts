/** @file One open connection: validates incoming packets and runs one request at a time. */

import { Mutex } from 'async-mutex';

import type { BleConnection } from '../platform/BleTransport';
import type { Clock } from '../platform/Clock';
import { applyTimeout } from '../utils/timers';
import { createBulkAssembler } from './protocol/bulkMessage';
import { isValidFrame } from './protocol/frame';
import {
  CHANNELS,
  decodeDeviceText,
  FIRMWARE_REVISION,
  REQUIRED_SERVICE_UUIDS,
} from './protocol/gatt';
import type { RingRequest } from './protocol/request';
import { createReplyCollector, INACTIVITY_TIMEOUT_MS, type ReplyCollector } from './replyCollector';
import type { RingClient } from './RingClient';
import { isRingError, RingError } from './RingError';

export type RingLink = Pick<RingClient, 'send'> & { readFirmware: () => Promise<string> };

function createDisconnectedError(): RingError {
  return new RingError('disconnected', 'connection closed before the operation completed');
}

function assertSupported({ serviceUuids }: BleConnection): void {
  const missingUuid = REQUIRED_SERVICE_UUIDS.find((uuid) => !serviceUuids.includes(uuid));
  if (missingUuid)
    throw new RingError('unsupported-ring', `serviceUuids must include ${missingUuid}`);
}

/** `onFrame` receives every valid command frame, whether or not it answers a request. */
export async function openRingLink(
  connection: BleConnection,
  clock: Clock,
  onFrame: (frame: Uint8Array) => void,
): Promise<RingLink> {
  assertSupported(connection);
  const mutex = new Mutex();
  const assembler = createBulkAssembler();
  let collector: ReplyCollector<unknown> | null = null;
  let isOpen = true;

  function handleCommandPacket(packet: Uint8Array): void {
    if (!isValidFrame(packet)) return;
    if (collector?.channel === 'command') collector.addMessage(packet);
    onFrame(packet);
  }

  function handleBulkPacket(packet: Uint8Array): void {
    if (collector?.channel !== 'bulk') return;
    collector.restartTimeout();
    assembler.addPacket(packet).forEach(collector.addMessage);
  }

  /** A GATT failure on an open link leaves the request unanswered, so it counts as a timeout. */
  async function runGattOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (!isOpen) throw createDisconnectedError();
    try {
      return await applyTimeout(operation(), clock, INACTIVITY_TIMEOUT_MS);
    } catch (error) {
      throw isOpen
        ? new RingError('timeout', `GATT operation failed with ${String(error)}`)
        : createDisconnectedError();
    }
  }

  async function runRequest<Reply>(request: RingRequest<Reply>): Promise<Reply> {
    const requestCollector = createReplyCollector(request, clock);
    collector = requestCollector;
    assembler.clear();
    const writing = runGattOperation(() =>
      connection.write(CHANNELS[request.channel].write, request.bytes),
    );
    // The reply can arrive before the write resolves; the next operation must wait for both.
    await Promise.allSettled([writing.catch(requestCollector.failRequest), requestCollector.reply]);
    collector = null;

    const [, reply] = await Promise.all([writing, requestCollector.reply]);
    if (assembler.hasUnusedBytes()) {
      throw new RingError('invalid-reply', 'bulk reply contains a corrupt or incomplete message');
    }
    return reply;
  }

  async function runRequestWithRetry<Reply>(request: RingRequest<Reply>): Promise<Reply> {
    try {
      return await runRequest(request);
    } catch (error) {
      const isTemporary = isRingError(error, 'timeout') || isRingError(error, 'invalid-reply');
      if (!isTemporary || request.isRetryable === false) throw error;
      return runRequest(request);
    }
  }

  connection.onDisconnect(() => {
    isOpen = false;
    collector?.failRequest(createDisconnectedError());
  });
  await runGattOperation(() => connection.subscribe(CHANNELS.command.notify, handleCommandPacket));
  await runGattOperation(() => connection.subscribe(CHANNELS.bulk.notify, handleBulkPacket));
  if (!isOpen) throw createDisconnectedError();

  return {
    send: (request) => mutex.runExclusive(() => runRequestWithRetry(request)),
    readFirmware: () =>
      mutex.runExclusive(async () =>
        decodeDeviceText(await runGattOperation(() => connection.read(FIRMWARE_REVISION))),
      ),
  };
}
