/** @file Appends export entries to the CSV and JSON files of an archive. */

import { BYTE_ORDER_MARK, formatCsvRows, formatJson } from '../../domain/dataExport/exportFormats';
import type { Table } from '../../domain/dataExport/recordTables';
import type { ExportEntry } from './exportEntry';
import type { ZipFile, ZipWriter } from './zipWriter';

const ROWS_PER_STEP = 250;

/** The text before a file's first part, between two parts, and after the last part. */
type Framing = { header: string; separator: string; footer: string };

const JSON_ARRAY_FRAMING: Framing = { header: '[\n', separator: ',\n', footer: '\n]\n' };

export type EntryWriter = {
  /** Entries with the same `fileName` must be consecutive: a new name closes the previous files. */
  writeEntry: (entry: ExportEntry) => Promise<void>;
  closeFiles: () => Promise<void>;
};

export function createEntryWriter(zip: ZipWriter): EntryWriter {
  const openFilesByPath = new Map<string, { file: ZipFile; footer: string }>();
  let openFileName: string | null = null;

  async function appendPart(path: string, text: string, framing: Framing): Promise<void> {
    const openFile = openFilesByPath.get(path);
    if (openFile) return openFile.file.appendText(framing.separator + text);

    const file = zip.openFile(path);
    openFilesByPath.set(path, { file, footer: framing.footer });
    return file.appendText(framing.header + text);
  }

  async function appendTable(path: string, { columns, rows }: Table): Promise<void> {
    const framing = {
      header: BYTE_ORDER_MARK + formatCsvRows([columns]),
      separator: '',
      footer: '',
    };
    for (let index = 0; index < rows.length; index += ROWS_PER_STEP) {
      await appendPart(path, formatCsvRows(rows.slice(index, index + ROWS_PER_STEP)), framing);
    }
  }

  async function closeFiles(): Promise<void> {
    for (const { file, footer } of openFilesByPath.values()) {
      await file.appendText(footer);
      await file.close();
    }
    openFilesByPath.clear();
  }

  return {
    closeFiles,

    async writeEntry({ fileName, tables, jsonRecord }) {
      if (fileName !== openFileName) await closeFiles();
      openFileName = fileName;
      for (const table of tables) await appendTable(`csv/${fileName}${table.suffix}.csv`, table);
      if (jsonRecord) {
        await appendPart(`json/${fileName}.json`, formatJson(jsonRecord), JSON_ARRAY_FRAMING);
      }
    },
  };
}
