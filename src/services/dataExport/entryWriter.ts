/** @file Appends export entries to the CSV and JSON files of an archive. */

import { BYTE_ORDER_MARK, formatCsvRows, formatJson } from '../../domain/dataExport/exportFormats';
import type { Table } from '../../domain/dataExport/recordTables';
import type { ExportEntry } from './exportEntry';
import type { ZipFile, ZipWriter } from './zipWriter';

const ROWS_PER_STEP = 100;

export type EntryWriter = {
  /** Entries with the same `fileName` must be consecutive: a new name closes the previous files. */
  writeEntry: (entry: ExportEntry) => Promise<void>;
  closeFiles: () => Promise<void>;
};

function* splitIntoBatches<Item>(items: Iterable<Item>, batchSize: number): Generator<Item[]> {
  const batch: Item[] = [];
  for (const item of items) {
    batch.push(item);
    if (batch.length === batchSize) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

export function createEntryWriter(zip: ZipWriter): EntryWriter {
  const openFilesByPath = new Map<string, { file: ZipFile; footer: string }>();
  let openFileName: string | null = null;

  /** `footer` is appended when the file is closed. */
  function getOrOpenFile(path: string, footer: string): ZipFile {
    const file = openFilesByPath.get(path)?.file ?? zip.openFile(path);
    openFilesByPath.set(path, { file, footer });
    return file;
  }

  async function appendTable(path: string, { columns, rows }: Table): Promise<void> {
    for (const batch of splitIntoBatches(rows, ROWS_PER_STEP)) {
      const header = openFilesByPath.has(path) ? '' : BYTE_ORDER_MARK + formatCsvRows([columns]);
      await getOrOpenFile(path, '').appendText(header + formatCsvRows(batch));
    }
  }

  function appendJsonRecord(path: string, record: unknown): Promise<void> {
    const prefix = openFilesByPath.has(path) ? ',\n' : '[\n';
    return getOrOpenFile(path, '\n]\n').appendText(prefix + formatJson(record));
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
      if (jsonRecord) await appendJsonRecord(`json/${fileName}.json`, jsonRecord);
    },
  };
}
