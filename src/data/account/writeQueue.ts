/** @file The durable, ordered list of the records that the account lacks. It holds no content. */

import { group } from 'd3-array';
import { z } from 'zod';

import type { Clock } from '../../platform/Clock';
import type { Collection } from '../store/collection';
import type { Replica } from '../store/replica';
import { MAX_UPLOAD_DELAY_MS, SYNC_UPLOAD_DELAY_MS } from './uploadedCollection';

const SEQUENCE_DIGIT_COUNT = 10;
const LAST_EDIT_TIME_KEY = 'lastEditedAt';

const entrySchema = z.object({
  /** A zero-padded sequence number. */
  id: z.string(),
  collectionName: z.string(),
  recordId: z.string(),
  editedAt: z.number(),
  dueAt: z.number(),
  /** Without it, an absent record means that the process ended before the record was written. */
  isDeletion: z.boolean(),
  /** A refused entry is not sent again. It remains to mark its record as not uploaded. */
  status: z.enum(['pending', 'refused', 'dismissed']),
});

export type QueueEntry = z.infer<typeof entrySchema>;

const entryCollection: Collection<QueueEntry> = {
  name: 'writeQueue',
  schema: entrySchema,
  requiresConsent: true,
  // A shard holds up to 100 entries, so an edit does not rewrite a long queue.
  getShardKey: (id) => id.slice(0, -2),
};

/** `editedAt` defaults to the present. */
type QueuedChange = { recordId: string; delayMs: number; isDeletion: boolean; editedAt?: number };

/** The asynchronous methods must run under the replica's write lock. */
export type WriteQueue = {
  find: (collectionName: string, recordId: string) => QueueEntry | undefined;
  list: (status: QueueEntry['status']) => QueueEntry[];
  /** The time until the first entry is due, or null without a pending entry. */
  getDueDelayMs: () => number | null;
  /** Once an entry is due: every pending entry that is due within the hour, in queue order. */
  listDue: () => QueueEntry[];
  /** A record that is already queued moves to the end and keeps its earlier due time. */
  enqueue: (collectionName: string, changes: QueuedChange[]) => Promise<void>;
  /** `remove` and `setStatus` ignore an entry that a later edit has replaced. */
  remove: (entries: readonly QueueEntry[]) => Promise<void>;
  setStatus: (entries: readonly QueueEntry[], status: QueueEntry['status']) => Promise<void>;
  /** Makes every later edit newer than `editedAt`, even if this phone's clock is behind. */
  observeEditTime: (editedAt: number) => Promise<void>;
};

function getRecordKey(entry: Pick<QueueEntry, 'collectionName' | 'recordId'>): string {
  return `${entry.collectionName}/${entry.recordId}`;
}

export async function openWriteQueue(
  replica: Replica,
  clock: Clock,
  onChange: (queue: WriteQueue) => void,
): Promise<WriteQueue> {
  const table = replica.getTable(entryCollection);
  const storedEntries = await table.list();
  /** In queue order. */
  const entriesByRecordKey = new Map<string, QueueEntry>();
  /** Entries that are still stored although a later one replaced them. */
  let replacedEntries: QueueEntry[] = [];
  let lastSequence = Number(storedEntries.at(-1)?.id ?? 0);
  let storedEditTime = (await replica.jsonStore.read(LAST_EDIT_TIME_KEY, z.number())) ?? 0;
  let lastEditTime = storedEditTime;

  function appendEntry(entry: QueueEntry): void {
    const replacedEntry = entriesByRecordKey.get(getRecordKey(entry));
    if (replacedEntry) replacedEntries.push(replacedEntry);
    entriesByRecordKey.delete(getRecordKey(entry));
    entriesByRecordKey.set(getRecordKey(entry), entry);
    lastEditTime = Math.max(lastEditTime, entry.editedAt);
  }

  function isCurrent(entry: QueueEntry): boolean {
    return entriesByRecordKey.get(getRecordKey(entry))?.id === entry.id;
  }

  async function mutateEntries(
    entries: readonly QueueEntry[],
    getNext: (entry: QueueEntry) => QueueEntry | null,
  ): Promise<void> {
    const mutations = entries.map((entry) => ({ id: entry.id, getNext: () => getNext(entry) }));
    for (const shard of group(mutations, ({ id }) => entryCollection.getShardKey(id))) {
      await table.mutateShard(...shard);
    }
  }

  async function deleteReplacedEntries(): Promise<void> {
    await mutateEntries(replacedEntries, () => null);
    replacedEntries = [];
  }

  /** A delay above the maximum means that the clock was set back. */
  function getDelayMs({ dueAt }: QueueEntry, now: number): number {
    return dueAt - now > MAX_UPLOAD_DELAY_MS ? 0 : Math.max(0, dueAt - now);
  }

  const queue: WriteQueue = {
    find: (collectionName, recordId) =>
      entriesByRecordKey.get(getRecordKey({ collectionName, recordId })),

    list: (status) => [...entriesByRecordKey.values()].filter((entry) => entry.status === status),

    getDueDelayMs() {
      const now = clock.getNow();
      const delaysMs = queue.list('pending').map((entry) => getDelayMs(entry, now));
      return delaysMs.length > 0 ? delaysMs.reduce((a, b) => Math.min(a, b)) : null;
    },

    listDue() {
      if (queue.getDueDelayMs() !== 0) return [];
      const now = clock.getNow();
      return queue
        .list('pending')
        .filter((entry) => getDelayMs(entry, now) <= SYNC_UPLOAD_DELAY_MS);
    },

    async enqueue(collectionName, changes) {
      const now = clock.getNow();
      const entries = changes.map(({ recordId, delayMs, isDeletion, editedAt }): QueueEntry => {
        const replacedEntry = queue.find(collectionName, recordId);
        const replacedDueAt = replacedEntry?.status === 'pending' ? replacedEntry.dueAt : Infinity;
        lastSequence += 1;
        return {
          id: String(lastSequence).padStart(SEQUENCE_DIGIT_COUNT, '0'),
          collectionName,
          recordId,
          editedAt: editedAt ?? Math.max(now, lastEditTime + 1),
          dueAt: Math.min(now + delayMs, replacedDueAt),
          isDeletion: isDeletion || (replacedEntry?.isDeletion ?? false),
          status: 'pending',
        };
      });
      await mutateEntries(entries, (entry) => entry);
      entries.forEach(appendEntry);
      onChange(queue);
      await deleteReplacedEntries();
    },

    async remove(entries) {
      const currentEntries = entries.filter(isCurrent);
      await queue.observeEditTime(lastEditTime);
      await deleteReplacedEntries();
      await mutateEntries(currentEntries, () => null);
      currentEntries.forEach((entry) => entriesByRecordKey.delete(getRecordKey(entry)));
      onChange(queue);
    },

    async setStatus(entries, status) {
      const nextEntries = entries.filter(isCurrent).map((entry) => ({ ...entry, status }));
      await mutateEntries(nextEntries, (entry) => entry);
      nextEntries.forEach((entry) => entriesByRecordKey.set(getRecordKey(entry), entry));
      onChange(queue);
    },

    async observeEditTime(editedAt) {
      if (editedAt <= storedEditTime) return;
      await replica.jsonStore.write(LAST_EDIT_TIME_KEY, editedAt);
      storedEditTime = editedAt;
      lastEditTime = Math.max(lastEditTime, editedAt);
    },
  };

  storedEntries.forEach(appendEntry);
  return queue;
}
