/** @file Reads the bundled basemap from disk, as the phone's asset system would. */

import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export async function readBasemap() {
  return new Uint8Array(await readFile(join(__dirname, '../../assets/basemap.zip')));
}
