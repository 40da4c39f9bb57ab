/** @file Exports every uploaded collection as a ZIP of CSV and JSON through the share sheet. */

import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import type { LocalStore } from '../../data/store/localStore';
import { addDays } from '../../domain/time/localDate';
import { getLocalDate } from '../../domain/time/timeZone';
import type { Clock } from '../../platform/Clock';
import type { AppendChunk } from '../../platform/FileSharing';
import { waitForDelay } from '../../utils/timers';
import type { AccountSyncService } from '../accountSync/AccountSync';
import { readSleeps } from '../sleep/sleepReader';
import type { Lifecycle, UserContext } from '../UserContext';
import { createEntryWriter, type EntryWriter } from './entryWriter';
import { createRecordEntry, createSleepEntry } from './exportEntry';
import { createZipWriter, type ZipWriter } from './zipWriter';

/** After this much uninterrupted work, the export yields to the event loop. */
const TIME_SLICE_MS = 10;
const SLEEP_PAGE_DAY_COUNT = 14;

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

/** The returned function yields when its time slice has elapsed, and rejects after cancellation. */
function createYieldPoint(clock: Clock, signal: AbortSignal): () => Promise<void> {
  let sliceStartTs = clock.getNow();
  return async () => {
    if (Math.abs(clock.getNow() - sliceStartTs) >= TIME_SLICE_MS) {
      await waitForDelay(clock, 0);
      sliceStartTs = clock.getNow();
    }
    if (signal.aborted) throw new Error('signal was aborted during the export');
  };
}

async function writeSleeps(store: LocalStore, entryWriter: EntryWriter): Promise<void> {
  const repository = store.getRepository(sleepSessionCollection);
  const [first] = await repository.list({ limit: 1 });
  const [last] = await repository.list({ limit: 1, order: 'descending' });
  if (!first || !last) return;

  // A correction can move a wake date by one day.
  const lastDate = addDays(last.date, 1);
  let from = addDays(first.date, -1);
  while (from <= lastDate) {
    const to = addDays(from, SLEEP_PAGE_DAY_COUNT - 1);
    for (const sleep of await readSleeps(store, { from, to })) {
      await entryWriter.writeEntry(createSleepEntry(sleep));
    }
    from = addDays(to, 1);
  }
}

export function createDataExportService(
  { platform, language, store }: Pick<UserContext, 'platform' | 'language' | 'store'>,
  { accountSync }: { accountSync: Pick<AccountSyncService, 'readAllRecords'> },
): DataExportService {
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
    const onStep = createYieldPoint(clock, signal);
    const zip = createZipWriter({ appendChunk, modifiedAt: clock.getNow(), onStep });
    const entryWriter = createEntryWriter(zip);

    const { isComplete } = await accountSync.readAllRecords(async (page) => {
      for (const record of page.records) {
        await entryWriter.writeEntry(createRecordEntry(page.collection, record));
      }
      onProgress(page.progress);
    });
    await writeSleeps(store, entryWriter);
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
          name: `dawnring-${getLocalDate(clock.getNow(), clock.getTimeZone())}.zip`,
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
