/** @file JSON compressed with zlib, as base64 text. */

import { fromByteArray, toByteArray } from 'base64-js';
import { deflate, Inflate } from 'pako';

import { runSteps, type Steps } from './steps';

const COMPRESSED_BYTES_PER_STEP = 4096;
/** Each call allocates at least one chunk, and most series are far below pako's default of 64 KB. */
const OUTPUT_CHUNK_BYTE_COUNT = 8192;

export function compressJson(value: unknown): string {
  return fromByteArray(deflate(JSON.stringify(value)));
}

export function* decompressJsonInSteps(text: string): Steps<unknown> {
  const bytes = toByteArray(text);
  const decompressor = new Inflate({ chunkSize: OUTPUT_CHUNK_BYTE_COUNT });
  for (let start = 0; start < bytes.length; start += COMPRESSED_BYTES_PER_STEP) {
    const end = start + COMPRESSED_BYTES_PER_STEP;
    decompressor.push(bytes.subarray(start, end), end >= bytes.length);
    yield;
  }
  if (decompressor.err) throw new Error(`text is not valid zlib data: ${decompressor.msg}`);
  return JSON.parse(new TextDecoder().decode(decompressor.result));
}

export function decompressJson(text: string): unknown {
  return runSteps(decompressJsonInSteps(text));
}
