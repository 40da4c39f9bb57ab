/** @file Checks the exported phone bundles: no development code, and bytecode within the size limit. */

import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { z } from 'zod';

const MAX_BYTECODE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\/|^\/?src\/.*__tests__/;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function verifyBundle(platform: string): number {
  const [bundlePath] = globSync(`build/bundles/_expo/static/js/${platform}/*.hbc`);
  assert(bundlePath, `no bundle was exported for platform=${platform}`);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  assert(
    sources.some((source) => /^\/?src\/app\/index\.tsx$/.test(source)),
    'sources must be relative to the project root',
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  assert(
    size < MAX_BYTECODE_BYTES,
    `${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes, received ${size}`,
  );
  return size;
}

console.log(
  JSON.stringify({
    androidBytecodeBytes: verifyBundle('android'),
    iosBytecodeBytes: verifyBundle('ios'),
  }),
);
