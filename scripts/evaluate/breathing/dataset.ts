/** @file Reads the recordings of a breathing evaluation. */

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { z } from 'zod';

export function readRecordings<Recording>(
  subdirectory: string,
  fileNamePrefix: string,
  schema: z.ZodType<Recording>,
): Recording[] {
  const dataDirectory = process.argv[2];
  if (!dataDirectory) throw new Error('the dataDirectory argument is required');
  const directory = join(dataDirectory, 'datasets', 'breathing', subdirectory);
  return readdirSync(directory)
    .filter((fileName) => fileName.startsWith(fileNamePrefix) && fileName.endsWith('.json'))
    .sort()
    .map((fileName) => schema.parse(JSON.parse(readFileSync(join(directory, fileName), 'utf8'))));
}
