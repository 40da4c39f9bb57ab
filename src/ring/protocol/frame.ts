/** @file The 16-byte frames of the command channel. */

const FRAME_LENGTH = 16;
export const CHECKSUM_OFFSET = 15;
const ERROR_FLAG = 0x80;
const REJECTED_ERROR_CODE = 0xee;

function computeChecksum(frame: Uint8Array): number {
  return frame.subarray(0, CHECKSUM_OFFSET).reduce((sum, byte) => sum + byte, 0) % 256;
}

/** `bytes` is the opcode followed by at most 14 payload bytes. */
export function encodeFrame(bytes: readonly number[]): Uint8Array {
  const frame = new Uint8Array(FRAME_LENGTH);
  frame.set(bytes);
  frame[CHECKSUM_OFFSET] = computeChecksum(frame);
  return frame;
}

export function isValidFrame(packet: Uint8Array): boolean {
  return packet.length === FRAME_LENGTH && packet[CHECKSUM_OFFSET] === computeChecksum(packet);
}

/** Decodes the reply to a rejected command; null for any other frame. */
export function decodeErrorFrame(frame: Uint8Array): { opcode: number; errorCode: number } | null {
  const [flaggedOpcode = 0, errorCode] = frame;
  if (flaggedOpcode < ERROR_FLAG || errorCode !== REJECTED_ERROR_CODE) return null;
  return { opcode: flaggedOpcode - ERROR_FLAG, errorCode };
}
