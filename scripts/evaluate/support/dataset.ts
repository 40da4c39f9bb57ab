/** @file Reads JSON files from the data directory, which is an evaluation's first argument. */

import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { z } from 'zod';

function getDataDirectory(): string {
  const dataDirectory = process.argv[2];
  if (!dataDirectory)
    throw new Error('dataDirectory is required: npm run evaluate -- <suite> <dataDirectory>');
  return dataDirectory;
}

export function readDataFile<Data>(relativePath: string, schema: z.ZodType<Data>): Data {
  return schema.parse(JSON.parse(readFileSync(join(getDataDirectory(), relativePath), 'utf8')));
}

/** Reads the files that match the glob `pattern`, in path order. */
export function readDataFiles<Data>(pattern: string, schema: z.ZodType<Data>): Data[] {
  const dataDirectory = getDataDirectory();
  const relativePaths = globSync(pattern, { cwd: dataDirectory }).sort();
  if (relativePaths.length === 0)
    throw new Error(`pattern=${pattern} matches no file in dataDirectory=${dataDirectory}`);
  return relativePaths.map((relativePath) => readDataFile(relativePath, schema));
}
