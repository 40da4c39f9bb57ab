/** @file Runs every captured vector through the production framing and codecs. */

import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

import { DEVICE_DECODERS } from './ring/deviceDecoders';
import { HISTORY_DECODERS } from './ring/historyDecoders';
import { encodeRequest } from './ring/requestEncoder';
import { vectorSchema, type Vector } from './ring/vector';
import { readDataFile } from './support/dataset';

/** The app never sends `3c` or `a1`, and never reads `2f`. */
const UNUSED_KINDS = ['deviceSupport', 'rawSensor', 'packetSize'];
const DECODERS = { ...DEVICE_DECODERS, ...HISTORY_DECODERS };

function assertVector(vector: Vector): void {
  const isRequest = vector.kind === 'request';
  const convert = isRequest ? encodeRequest : DECODERS[vector.kind];
  if (!convert) throw new Error(`no decoder for kind=${vector.kind}`);
  // Serialization drops the fields that are undefined.
  const actualJson = JSON.stringify(convert(vector));
  if (!isDeepStrictEqual(JSON.parse(actualJson), isRequest ? vector.packetsHex : vector.expected)) {
    throw new Error(`unexpected result ${actualJson}`);
  }
}

function isPassing(vector: Vector): boolean {
  try {
    assertVector(vector);
    return true;
  } catch (error) {
    console.error(`${vector.id}: ${String(error)}`);
    return false;
  }
}

const vectors = readDataFile('ring/captures.json', z.array(vectorSchema));
const usedVectors = vectors.filter(({ kind }) => !UNUSED_KINDS.includes(kind));
const failedIds = usedVectors.filter((vector) => !isPassing(vector)).map(({ id }) => id);

console.log(
  JSON.stringify({
    vectorCount: vectors.length,
    passedCount: usedVectors.length - failedIds.length,
    skippedCount: vectors.length - usedVectors.length,
    failedIds,
  }),
);
process.exitCode = failedIds.length > 0 ? 1 : 0;
