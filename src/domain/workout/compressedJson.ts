/** @file JSON compressed with zlib, as base64 text. */

import { fromByteArray, toByteArray } from 'base64-js';
import { Deflate, Inflate } from 'pako';

import { runSteps, type Steps } from '../computation/computationSteps';

const INPUT_BYTES_PER_STEP = 4096;
/** Each call allocates at least one chunk, and most series are far below pako's default of 64 KB. */
const OUTPUT_CHUNK_BYTE_COUNT = 8192;

function* pushInSteps(stream: Deflate | Inflate, bytes: Uint8Array): Steps<void> {
  for (let start = 0; start < bytes.length; start += INPUT_BYTES_PER_STEP) {
    const end = start + INPUT_BYTES_PER_STEP;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
    yield;
  }
}

export function* compressJsonInSteps(value: unknown): Steps<string> {
  const compressor = new Deflate();
  yield* pushInSteps(compressor, new TextEncoder().encode(JSON.stringify(value)));
  return fromByteArray(compressor.result);
}

export function compressJson(value: unknown): string {
  return runSteps(compressJsonInSteps(value));
}

export function* decompressJsonInSteps(text: string): Steps<unknown> {
  const decompressor = new Inflate({ chunkSize: OUTPUT_CHUNK_BYTE_COUNT });
  yield* pushInSteps(decompressor, toByteArray(text));
  if (decompressor.err) throw new Error(`text is not valid zlib data: ${decompressor.msg}`);
  return JSON.parse(new TextDecoder().decode(decompressor.result));
}

export function decompressJson(text: string): unknown {
  return runSteps(decompressJsonInSteps(text));
}
