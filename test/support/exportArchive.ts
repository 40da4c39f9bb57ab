/** @file Reads the ZIP archive that the app handed to the share sheet. */

import { unzipSync } from 'fflate';

/** Returns the text of each file by path. A byte order mark is preserved. */
export function readSharedArchive({ calls }) {
  const files = Object.entries(unzipSync(calls.sharedFiles.at(-1).content));
  return Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes).toString()]));
}
