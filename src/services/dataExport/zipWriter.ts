/** @file Streams text files into a ZIP archive. */

import { Zip, ZipDeflate } from 'fflate';

import type { AppendChunk } from '../../platform/FileSharing';
import { concatenateBytes } from '../../utils/bytes';

/** Compression runs in JavaScript, so speed matters more than size. */
const DEFLATE_OPTIONS = { level: 1, mem: 3 } as const;
/** The input that is compressed between two calls of `onStep`. */
const STEP_BYTE_COUNT = 8192;

export type ZipFile = {
  appendText: (text: string) => Promise<void>;
  close: () => Promise<void>;
};

export type ZipWriter = {
  /** A file's compressed bytes stay in memory until every file opened before it is closed. */
  openFile: (path: string) => ZipFile;
  finish: () => Promise<void>;
};

type Options = { appendChunk: AppendChunk; modifiedAt: number; onStep: () => Promise<void> };

export function createZipWriter({ appendChunk, modifiedAt, onStep }: Options): ZipWriter {
  const textEncoder = new TextEncoder();
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    if (pendingChunks.length > 0) await appendChunk(concatenateBytes(pendingChunks.splice(0)));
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
            await flushChunks();
          }
        },

        close() {
          stream.push(new Uint8Array(), true);
          return flushChunks();
        },
      };
    },

    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
