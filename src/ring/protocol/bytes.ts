/** @file Bounds-checked integer fields. */

import { RingError } from '../RingError';

export function readBytes(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  if (length < 0 || offset + length > bytes.length) {
    throw new RingError(
      'invalid-reply',
      `offset=${offset} and length=${length} must lie within bytes.length=${bytes.length}`,
    );
  }
  return bytes.subarray(offset, offset + length);
}

export function readUintLE(bytes: Uint8Array, offset: number, length: number): number {
  return readBytes(bytes, offset, length).reduceRight((value, byte) => value * 256 + byte, 0);
}

export function readUintBE(bytes: Uint8Array, offset: number, length: number): number {
  return readBytes(bytes, offset, length).reduce((value, byte) => value * 256 + byte, 0);
}

export function readByte(bytes: Uint8Array, offset: number): number {
  return readUintBE(bytes, offset, 1);
}

export function readInt16LE(bytes: Uint8Array, offset: number): number {
  const value = readUintLE(bytes, offset, 2);
  return value < 0x8000 ? value : value - 0x10000;
}

export function readBcd(bytes: Uint8Array, offset: number): number {
  const byte = readByte(bytes, offset);
  return (byte >> 4) * 10 + (byte & 0x0f);
}

export function encodeBcd(value: number): number {
  return (Math.floor(value / 10) << 4) | (value % 10);
}

export function encodeUintLE(value: number, length: number): number[] {
  return Array.from({ length }, (_, index) => (value >>> (8 * index)) & 0xff);
}
