/** @file JSON compressed with zlib, as base64 text. */

import { fromByteArray, toByteArray } from 'base64-js';
import { DecodeUTF8, strToU8, Unzlib, zlibSync } from 'fflate';

import { runSteps, type Steps } from './steps';

const COMPRESSED_BYTES_PER_STEP = 4096;

export function compressJson(value: unknown): string {
  return fromByteArray(zlibSync(strToU8(JSON.stringify(value))));
}

export function* decompressJsonInSteps(text: string): Steps<unknown> {
  const bytes = toByteArray(text);
  let json = '';
  const decoder = new DecodeUTF8((part) => (json += part));
  const decompressor = new Unzlib((chunk, isFinal) => decoder.push(chunk, isFinal));
  for (let start = 0; start < bytes.length; start += COMPRESSED_BYTES_PER_STEP) {
    const end = start + COMPRESSED_BYTES_PER_STEP;
    decompressor.push(bytes.subarray(start, end), end >= bytes.length);
    yield;
  }
  return JSON.parse(json);
}

export function decompressJson(text: string): unknown {
  return runSteps(decompressJsonInSteps(text));
}
