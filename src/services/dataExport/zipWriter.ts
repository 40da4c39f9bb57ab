/** @file Streams text files into a ZIP archive. */

import { Zip, ZipDeflate } from 'fflate';

import type { AppendChunk } from '../../platform/FileSharing';
import { concatenateBytes } from '../../utils/bytes';

/** Without a dictionary, even an empty one, fflate 0.8.4 compresses a file's first 96 KB in one call. */
const DEFLATE_OPTIONS = { level: 1, mem: 0, dictionary: new Uint8Array() } as const;
/** The output that is collected for one call of `appendChunk`. */
const MIN_CHUNK_BYTE_COUNT = 65_536;
/** The input between two calls of `onStep`. fflate compresses once it has buffered 8 KB. */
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
      const stream = new ZipDeflate(path, DEFLATE_OPTIONS);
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
