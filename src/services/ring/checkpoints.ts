/** @file Loads the sync checkpoint of the current pairing and consent, and applies the import choice. */

import { syncCheckpointValue } from '../../data/collections/ring';
import type { SyncCheckpoint } from '../../domain/ring/syncCheckpoint';
import { MS_PER_HOUR } from '../../domain/time/units';
import { getBufferStart } from '../../ring/syncPlanner';
import type { RingContext } from './RingContext';
import { findLatestRecord } from './ringRecords';

/** The longest slot. The one that was open at the previous pairing's last sync is read again. */
const RESUME_OVERLAP_MS = MS_PER_HOUR;

export async function saveCheckpoint(
  { store, state }: RingContext,
  checkpoint: SyncCheckpoint,
): Promise<SyncCheckpoint> {
  await store.getValue(syncCheckpointValue).write(checkpoint);
  state.setState({ isImportChoicePending: checkpoint.isImportChoicePending });
  return checkpoint;
}

/**
 * A new pairing or consent starts its history now, until the wearer chooses to import. Without
 * consent the checkpoint is held in memory, so each launch starts a new history.
 */
export async function loadCheckpoint(context: RingContext): Promise<SyncCheckpoint> {
  const stored = await context.store.getValue(syncCheckpointValue).read();
  const pairingId = context.pairingStore.get().id;
  const consentVersion = context.getConsentVersion();
  const now = context.platform.clock.getNow();

  if (stored?.pairingId === pairingId && stored.consentVersion === consentVersion) {
    context.state.setState({ isImportChoicePending: stored.isImportChoicePending });
    return { ...stored, historyStartAt: Math.min(stored.historyStartAt, now) };
  }
  return saveCheckpoint(context, {
    pairingId,
    consentVersion,
    historyStartAt: now,
    isImportChoicePending: consentVersion !== null,
    cursors: {},
  });
}

/** An import continues from what the account already holds; otherwise it takes the whole buffer. */
async function findImportStart(
  context: RingContext,
  { pairingId, consentVersion }: SyncCheckpoint,
): Promise<number> {
  const previous = await findLatestRecord(
    context,
    ({ id, lastSyncAt, syncConsentVersion }) =>
      id !== pairingId && lastSyncAt !== null && syncConsentVersion === consentVersion,
  );
  const now = context.platform.clock.getNow();
  if (previous?.lastSyncAt && previous.lastSyncAt <= now) {
    return Math.max(previous.historyStartAt, previous.lastSyncAt - RESUME_OVERLAP_MS);
  }
  return getBufferStart({ clockPeriods: context.pairingStore.get().clockPeriods, now });
}

export async function applyImportChoice(
  context: RingContext,
  shouldImport: boolean,
): Promise<void> {
  const checkpoint = await loadCheckpoint(context);
  if (!checkpoint.isImportChoicePending) return;
  const changes = shouldImport
    ? { historyStartAt: await findImportStart(context, checkpoint), cursors: {} }
    : {};
  await saveCheckpoint(context, { ...checkpoint, ...changes, isImportChoicePending: false });
}
