/** @file Persists a recording's events in fixed-size chunks, so that a write never grows with the workout. */

import { Mutex } from 'async-mutex';
import { range } from 'd3-array';
import { z } from 'zod';

import type { LocalStore, StoredValue } from '../../data/store/localStore';
import { bodySchema } from '../../domain/workout/body';
import { compressJson, decompressJson } from '../../domain/workout/compressedJson';
import { recordingEventSchema, type RecordingEvent } from '../../domain/workout/recordingEvent';
import { workoutHeaderSchema } from '../../domain/workout/workout';
import type { LogError } from '../../platform/Platform';

const EVENTS_PER_CHUNK = 200;

const manifestSchema = z.object({
  header: workoutHeaderSchema,
  body: bodySchema,
  chunkCount: z.int(),
});
const eventsSchema = z.array(recordingEventSchema);
const chunkSchema = z.object({
  workoutId: z.string(),
  savedAt: z.number(),
  /** A chunk is compressed once, when it is full. */
  events: z.union([z.string(), eventsSchema]),
});

type Manifest = z.infer<typeof manifestSchema>;
type Chunk = z.infer<typeof chunkSchema>;

export type Checkpoint = Manifest & {
  events: readonly RecordingEvent[];
  /** The last time at which the recording is known to have been running. */
  savedAt: number;
};

export type CheckpointWriter = {
  appendEvent: (event: RecordingEvent) => void;
  /** A failed flush is repeated by the next one. */
  flushEvents: (now: number) => Promise<void>;
  /** Makes the next flush write everything, after the store has switched between memory and disk. */
  invalidateChunks: () => void;
  waitForFlush: () => Promise<void>;
};

function getManifestValue(store: LocalStore): StoredValue<Manifest> {
  return store.getValue({
    name: 'workoutCheckpoint/manifest',
    schema: manifestSchema,
    requiresConsent: true,
  });
}

function getChunkValue(store: LocalStore, index: number): StoredValue<Chunk> {
  return store.getValue({
    name: `workoutCheckpoint/${index}`,
    schema: chunkSchema,
    requiresConsent: true,
  });
}

/** An unreadable chunk is skipped, which leaves a gap in the workout. */
function parseEvents({ events }: Chunk, logError: LogError): RecordingEvent[] {
  if (Array.isArray(events)) return events;
  try {
    return eventsSchema.parse(decompressJson(events));
  } catch (error) {
    logError('read workout checkpoint', error);
    return [];
  }
}

export async function readCheckpoint(
  store: LocalStore,
  logError: LogError,
): Promise<Checkpoint | null> {
  const manifest = await getManifestValue(store).read();
  if (!manifest) return null;
  const { header, body, chunkCount } = manifest;
  const events: RecordingEvent[] = [];
  let savedAt = header.start;
  // Sequential reads put the decompression of each chunk in a task of its own.
  for (const index of range(chunkCount)) {
    const chunk = await getChunkValue(store, index).read();
    if (chunk?.workoutId !== header.id) continue;
    events.push(...parseEvents(chunk, logError));
    savedAt = Math.max(savedAt, chunk.savedAt);
  }
  return { header, body, events, savedAt, chunkCount };
}

export async function removeCheckpoint(store: LocalStore): Promise<void> {
  const manifest = await getManifestValue(store).read();
  for (const index of range(manifest?.chunkCount ?? 0)) await getChunkValue(store, index).remove();
  await getManifestValue(store).remove();
}

/** Appends chunks after the `storedChunkCount` that an earlier process wrote. */
export function createCheckpointWriter(
  store: LocalStore,
  { header, body, chunkCount: storedChunkCount }: Manifest,
): CheckpointWriter {
  const mutex = new Mutex();
  const events: RecordingEvent[] = [];
  let written = { eventCount: 0, chunkCount: 0 };

  async function writeChunks(savedAt: number): Promise<void> {
    const eventCount = events.length;
    const chunkCount = Math.floor(eventCount / EVENTS_PER_CHUNK) + 1;
    // The manifest is written first, so that no chunk exists that `removeCheckpoint` would miss.
    if (chunkCount > written.chunkCount)
      await getManifestValue(store).write({
        header,
        body,
        chunkCount: storedChunkCount + chunkCount,
      });
    for (const index of range(Math.floor(written.eventCount / EVENTS_PER_CHUNK), chunkCount)) {
      const chunkEvents = events.slice(index * EVENTS_PER_CHUNK, (index + 1) * EVENTS_PER_CHUNK);
      await getChunkValue(store, storedChunkCount + index).write({
        workoutId: header.id,
        savedAt,
        events: chunkEvents.length === EVENTS_PER_CHUNK ? compressJson(chunkEvents) : chunkEvents,
      });
    }
    written = { eventCount, chunkCount };
  }

  return {
    appendEvent: (event) => void events.push(event),
    flushEvents: (now) => mutex.runExclusive(() => writeChunks(now)),
    invalidateChunks: () =>
      void mutex.runExclusive(() => (written = { eventCount: 0, chunkCount: 0 })),
    waitForFlush: () => mutex.runExclusive(() => undefined),
  };
}
