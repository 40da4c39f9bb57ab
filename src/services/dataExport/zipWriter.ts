/** @file Streams text files into a ZIP archive. */

import { Zip } from 'fflate';

import type { AppendChunk } from '../../platform/FileSharing';
import { concatenateBytes } from '../../utils/bytes';
import { DeflatedZipEntry } from './DeflatedZipEntry';

/** The output that is collected for one call of `appendChunk`. */
const MIN_CHUNK_BYTE_COUNT = 65_536;
/** The input that is compressed between two calls of `onStep`. */
const STEP_BYTE_COUNT = 4096;

export type ZipFile = {
  appendText: (text: string) => Promise<void>;
  close: () => Promise<void>;
};

export type ZipWriter = {
  /** A file's bytes stay in memory until every file opened before it is closed. */
  openFile: (path: string) => ZipFile;
  finish: () => Promise<void>;
};

type Options = { appendChunk: AppendChunk; modifiedAt: number; onStep: () => Promise<void> };

export function createZipWriter({ appendChunk, modifiedAt, onStep }: Options): ZipWriter {
  const textEncoder = new TextEncoder();
  const pendingChunks: Uint8Array[] = [];
  let pendingByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    pendingByteCount += chunk.length;
  });

  function flushChunks(): Promise<void> {
    pendingByteCount = 0;
    return appendChunk(concatenateBytes(pendingChunks.splice(0)));
  }

  async function finishStep(): Promise<void> {
    if (pendingByteCount >= MIN_CHUNK_BYTE_COUNT) await flushChunks();
    await onStep();
  }

  return {
    openFile(path) {
      const stream = new DeflatedZipEntry(path);
      stream.mtime = modifiedAt;
      zip.add(stream);

      return {
        async appendText(text) {
          const bytes = textEncoder.encode(text);
          for (let offset = 0; offset < bytes.length; offset += STEP_BYTE_COUNT) {
            stream.push(bytes.subarray(offset, offset + STEP_BYTE_COUNT));
            await finishStep();
          }
        },

        close() {
          stream.push(new Uint8Array(), true);
          return finishStep();
        },
      };
    },

    async finish() {
      zip.end();
      await flushChunks();
      await onStep();
    },
  };
}
