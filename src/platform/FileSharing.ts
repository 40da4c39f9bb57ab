/** @file Hands a generated file to the system share sheet. */

export type SharedFile = { name: string; mimeType: string; content: Uint8Array | string };

export type FileSharing = {
  shareFile: (file: SharedFile) => Promise<void>;
  /** Renders `html` to an A4 PDF and shares it as `name`. */
  sharePdf: (document: { name: string; html: string }) => Promise<void>;
  /** Deletes the temporary copies that earlier calls created. */
  deleteSharedFiles: () => Promise<void>;
};
