/** @file The variable-length messages of the bulk channel, and their reassembly from packets. */

import crc16modbus from 'crc/calculators/crc16modbus';

import { encodeUintLE, readUintLE } from './bytes';

const MAGIC_BYTE = 0xbc;
const HEADER_LENGTH = 6;

export type BulkAssembler = {
  /** Returns the messages, with their headers, that `packet` completes and whose CRC is valid. */
  addPacket: (packet: Uint8Array) => Uint8Array[];
  /** Whether any byte since the last `clear` was discarded or is still unassembled. */
  hasUnusedBytes: () => boolean;
  clear: () => void;
};

export function encodeBulkMessage(type: number, body: readonly number[]): Uint8Array {
  const crc = crc16modbus(Uint8Array.from(body));
  return Uint8Array.of(
    MAGIC_BYTE,
    type,
    ...encodeUintLE(body.length, 2),
    ...encodeUintLE(crc, 2),
    ...body,
  );
}

export function getBulkType(message: Uint8Array): number | undefined {
  return message[1];
}

export function getBulkBody(message: Uint8Array): Uint8Array {
  return message.subarray(HEADER_LENGTH);
}

export function createBulkAssembler(): BulkAssembler {
  let buffer = new Uint8Array();
  let hasDiscardedBytes = false;

  function clearBuffer(): void {
    buffer = new Uint8Array();
    hasDiscardedBytes = false;
  }

  function discardBuffer(): null {
    buffer = new Uint8Array();
    hasDiscardedBytes = true;
    return null;
  }

  function takeMessage(): Uint8Array | null {
    if (buffer.length > 0 && buffer[0] !== MAGIC_BYTE) return discardBuffer();
    if (buffer.length < HEADER_LENGTH) return null;
    const messageLength = HEADER_LENGTH + readUintLE(buffer, 2, 2);
    if (buffer.length < messageLength) return null;
    const message = buffer.slice(0, messageLength);
    if (crc16modbus(getBulkBody(message)) !== readUintLE(message, 4, 2)) return discardBuffer();
    buffer = buffer.slice(messageLength);
    return message;
  }

  return {
    clear: clearBuffer,
    hasUnusedBytes: () => hasDiscardedBytes || buffer.length > 0,

    addPacket(packet) {
      buffer = Uint8Array.from([...buffer, ...packet]);
      const messages: Uint8Array[] = [];
      for (let message = takeMessage(); message; message = takeMessage()) messages.push(message);
      return messages;
    },
  };
}
