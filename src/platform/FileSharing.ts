/** @file Hands a generated file to the system share sheet. */

export type SharedFile = { name: string; mimeType: string; content: Uint8Array | string };

/** Each call must settle before the next one starts. */
export type AppendChunk = (chunk: Uint8Array) => Promise<void>;

/** A file that is written in chunks. If `writeContent` rejects, nothing is shared or kept. */
export type StreamedFile = Omit<SharedFile, 'content'> & {
  writeContent: (appendChunk: AppendChunk) => Promise<void>;
};

export type FileSharing = {
  shareFile: (file: SharedFile) => Promise<void>;
  shareStreamedFile: (file: StreamedFile) => Promise<void>;
  /** Renders `html` to an A4 PDF and shares it as `name`. */
  sharePdf: (document: { name: string; html: string }) => Promise<void>;
  /** Deletes the temporary copies that earlier calls created. */
  deleteSharedFiles: () => Promise<void>;
};
