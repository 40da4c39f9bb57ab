/** @file The bounded log behind "What left this phone". It holds no record content. */

import { z } from 'zod';

import { MS_PER_MINUTE } from '../../domain/time/units';
import type { Platform } from '../../platform/Platform';
import type { ValueDefinition } from '../store/collection';
import type { LocalStore } from '../store/localStore';

const MAX_ENTRY_COUNT = 300;
/** The batches of one upload form one entry per kind. */
const COALESCING_WINDOW_MS = MS_PER_MINUTE;

const entrySchema = z.object({
  /** The name of an uploaded collection, or the kind of another request, such as `consent`. */
  kind: z.string(),
  count: z.int(),
  ts: z.number(),
});

export type UploadLogEntry = z.infer<typeof entrySchema>;

export const uploadLogValue: ValueDefinition<UploadLogEntry[]> = {
  name: 'uploadLog',
  schema: z.array(entrySchema),
  requiresConsent: false,
};

export type UploadLog = {
  /** Call it before the request, so that a request without a response is logged too. It never rejects. */
  record: (kind: string, count?: number) => Promise<void>;
  /** Newest first. */
  list: () => Promise<UploadLogEntry[]>;
};

function addEntry(entries: UploadLogEntry[], entry: UploadLogEntry): UploadLogEntry[] {
  const recentEntry = entries.find(
    ({ kind, ts }) => kind === entry.kind && Math.abs(entry.ts - ts) < COALESCING_WINDOW_MS,
  );
  return [
    { ...entry, count: entry.count + (recentEntry?.count ?? 0) },
    ...entries.filter((other) => other !== recentEntry),
  ].slice(0, MAX_ENTRY_COUNT);
}

export function createUploadLog(
  store: LocalStore,
  { clock, logError }: Pick<Platform, 'clock' | 'logError'>,
): UploadLog {
  const storedEntries = store.getValue(uploadLogValue);

  return {
    record: (kind, count = 1) =>
      storedEntries
        .update((entries) => addEntry(entries ?? [], { kind, count, ts: clock.getNow() }))
        .catch((error) => logError('record upload', error)),

    list: async () => (await storedEntries.read()) ?? [],
  };
}
