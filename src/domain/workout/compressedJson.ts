/** @file JSON compressed with zlib, as base64 text. */

import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';

export function compressJson(value: unknown): string {
  return fromByteArray(zlibSync(strToU8(JSON.stringify(value))));
}

export function decompressJson(text: string): unknown {
  return JSON.parse(strFromU8(unzlibSync(toByteArray(text))));
}
