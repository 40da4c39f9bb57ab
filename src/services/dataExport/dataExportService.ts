/** @file Exports every uploaded collection as a ZIP of CSV and JSON through the share sheet. */

import { runStepsAsync } from '../../domain/computation/computationSteps';
import type { AppendChunk } from '../../platform/FileSharing';
import { createYieldPoint } from '../../utils/timeSlicing';
import { getToday } from '../../utils/today';
import type { AccountSyncService } from '../accountSync/AccountSyncService';
import type { Lifecycle, UserContext } from '../UserContext';
import { listDerivedPageReaders } from './derivedEntries';
import { createEntryWriter } from './entryWriter';
import { createRecordEntry } from './exportEntry';
import { createZipWriter, type ZipWriter } from './zipWriter';

export type ExportOptions = {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
};

/** `partial` means that the account was unreachable, so the file has only the phone's data. */
export type ExportStatus = 'complete' | 'partial' | 'cancelled';

export type DataExportService = Required<Lifecycle> & {
  exportData: (options: ExportOptions) => Promise<ExportStatus>;
};

export function createDataExportService(
  context: Pick<UserContext, 'platform' | 'language' | 'store'>,
  { accountSync }: { accountSync: Pick<AccountSyncService, 'readAllRecords'> },
): DataExportService {
  const { platform, language, store } = context;
  const { clock, fileSharing } = platform;

  async function writeReadme(zip: ZipWriter, isComplete: boolean): Promise<void> {
    const { t } = language.i18n;
    const paragraphs = [
      t('privacy.export.readme.title', { time: new Date(clock.getNow()).toISOString() }),
      ...(isComplete ? [] : [t('privacy.export.partial.message')]),
      ...t('privacy.export.readme.paragraphs', { returnObjects: true }),
    ];
    const file = zip.openFile('README.txt');
    await file.appendText(`${paragraphs.join('\n\n')}\n`);
    await file.close();
  }

  async function writeArchive(
    appendChunk: AppendChunk,
    { signal, onProgress }: ExportOptions,
  ): Promise<ExportStatus> {
    const yieldIfDue = createYieldPoint(clock);
    const replica = store.getReplica();

    async function finishStep(): Promise<void> {
      await yieldIfDue();
      if (signal.aborted) throw new Error('signal was aborted during the export');
      // After a withdrawal the remaining pages are empty, and the archive would pass as complete.
      replica?.assertOpen();
    }

    const zip = createZipWriter({ appendChunk, modifiedAt: clock.getNow(), onStep: finishStep });
    const entryWriter = createEntryWriter(zip);

    const { isComplete } = await accountSync.readAllRecords(async (page) => {
      for (const record of page.records) {
        const entry = await runStepsAsync(createRecordEntry(page.collection, record), finishStep);
        await entryWriter.writeEntry(entry);
      }
      onProgress(page.progress);
    });
    for (const readPage of await listDerivedPageReaders(context)) {
      const entries = await readPage();
      await finishStep();
      for (const entry of entries) await entryWriter.writeEntry(entry);
    }
    await entryWriter.closeFiles();
    await writeReadme(zip, isComplete);
    await zip.finish();
    return isComplete ? 'complete' : 'partial';
  }

  return {
    // Removes the copies that an interrupted process left, and leaves none for the next user.
    start: fileSharing.deleteSharedFiles,
    dispose: fileSharing.deleteSharedFiles,

    async exportData(options) {
      let status: ExportStatus = 'cancelled';
      try {
        await fileSharing.shareStreamedFile({
          name: `dawnring-${getToday(clock)}.zip`,
          mimeType: 'application/zip',
          async writeContent(appendChunk) {
            status = await writeArchive(appendChunk, options);
          },
        });
      } catch (error) {
        if (!options.signal.aborted) throw error;
      }
      return status;
    },
  };
}
