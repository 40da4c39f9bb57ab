/** @file A ZIP entry that pako compresses. fflate's compressor allocates over 100 KB for each push. */

import { ZipPassThrough } from 'fflate';
import { Deflate, Z_OK } from 'pako';

const ZIP_METHOD_DEFLATE = 8;
/** A low `memLevel` also shortens the blocks, each of which is encoded within one push. */
const DEFLATE_OPTIONS = { raw: true, level: 1, memLevel: 6, chunkSize: 8192 };

export class DeflatedZipEntry extends ZipPassThrough {
  /** Null after the last chunk, because `Zip` retains each entry and a copy of its public fields. */
  #compressor: Deflate | null;

  constructor(path: string) {
    super(path);
    this.compression = ZIP_METHOD_DEFLATE;
    this.#compressor = new Deflate(DEFLATE_OPTIONS);
    this.#compressor.onData = (chunk) => this.ondata(null, chunk, false);
    this.#compressor.onEnd = (status) => {
      if (status !== Z_OK) throw new Error(`deflate of path=${path} ended with status=${status}`);
      this.#compressor = null;
      this.ondata(null, new Uint8Array(), true);
    };
  }

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    this.#compressor?.push(chunk, isFinal);
  }
}
