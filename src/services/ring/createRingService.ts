/** @file Connects the ring's modules, and decides when a sync runs. */

import { ringCollection } from '../../data/collections/ring';
import type { Consent } from '../../domain/account/consent';
import { RING_LOG_TYPES } from '../../domain/ring/ringLog';
import { MS_PER_HOUR } from '../../domain/time/units';
import { createFindRingRequest } from '../../ring/protocol/findRing';
import type { RingNotification } from '../../ring/protocol/notification';
import { createTodayTotalsRequest } from '../../ring/protocol/todayTotals';
import { createRingDriver } from '../../ring/ringDriver';
import { RingError } from '../../ring/RingError';
import { createRingScanner } from '../../ring/scanner';
import type { Unsubscribe } from '../../types/subscription';
import { createBatteryMonitor } from './batteryMonitor';
import { applyImportChoice, loadCheckpoint } from './checkpoints';
import { createPairing, removePairing } from './pairing';
import { createPairingStore } from './pairingStore';
import type { RingContext } from './RingContext';
import { listGaps } from './ringGaps';
import { createRingMaintenance, isDue } from './ringMaintenance';
import { findLatestRecord } from './ringRecords';
import type { RingService, SyncResult } from './RingService';
import { createRingState } from './ringState';
import { createSyncRunner } from './syncRunner';
import { createSyncScheduler } from './syncScheduler';
import { createTotalsMonitor } from './totalsMonitor';

/** The ring announces neither sleep nor HRV, so a notification starts a full sync at this interval. */
const FULL_SYNC_INTERVAL_MS = MS_PER_HOUR;

type Dependencies = Pick<RingContext, 'history'> & {
  consent: {
    state: {
      getState: () => { consent: Consent | null };
      subscribe: (listener: () => void) => Unsubscribe;
    };
  };
};

export function createRingService(
  { platform, store, samples }: Pick<RingContext, 'platform' | 'store' | 'samples'>,
  { consent, history }: Dependencies,
): RingService {
  const { client, connection } = createRingDriver(platform);
  const scanner = createRingScanner(platform);
  const pairingStore = createPairingStore(store);
  const state = createRingState(pairingStore, connection);
  const context = {
    platform,
    store,
    samples,
    history,
    state,
    client,
    connection,
    pairingStore,
    getConsentVersion,
  };
  const battery = createBatteryMonitor(context);
  const totals = createTotalsMonitor(context);
  const modules = { battery, totals, maintenance: createRingMaintenance(context) };
  const scheduler = createSyncScheduler(createSyncRunner(context, modules), platform.logError);
  let subscriptions: Unsubscribe[] = [];
  let fullSyncRequestedAt: number | null = null;
  let appliedConsentVersion: number | null = null;
  let isDisposed = false;

  const isPaired = (): boolean => pairingStore.state.getState().pairing !== null;

  function getConsentVersion(): number | null {
    const current = consent.state.getState().consent;
    return current?.storeHealthData ? current.consentVersion : null;
  }

  function runInBackground(operation: string, task: Promise<unknown>): void {
    task.catch((error) => platform.logError(operation, error));
  }

  function requestFullSync(): Promise<SyncResult> {
    if (!isPaired() || connection.state.getState().status !== 'connected') {
      return Promise.resolve({
        status: 'unreachable',
        logTypes: RING_LOG_TYPES,
        failedLogTypes: [],
      });
    }
    fullSyncRequestedAt = platform.clock.getNow();
    return scheduler.request(RING_LOG_TYPES);
  }

  async function syncRing(): Promise<SyncResult> {
    await connection.reconnectNow();
    return requestFullSync();
  }

  async function unpairRing(): Promise<void> {
    // Disconnecting first ends the request that a running sync waits for.
    await connection.disconnect();
    await scheduler.runExclusive(() => removePairing(context, modules));
  }

  function handleNotification(notification: RingNotification): void {
    if (!isPaired()) return;
    if (notification.kind === 'battery')
      runInBackground('record battery level', battery.recordLevel(notification.level));
    if (notification.kind === 'totals') totals.recordTotals(notification.totals);
    if (notification.kind !== 'logUpdated') return;
    if (isDue(fullSyncRequestedAt, FULL_SYNC_INTERVAL_MS, platform.clock.getNow()))
      void requestFullSync();
    else void scheduler.request([notification.logType]);
  }

  async function applyConsent(): Promise<void> {
    appliedConsentVersion = getConsentVersion();
    await scheduler.runExclusive(async () => isPaired() && (await loadCheckpoint(context)));
    void requestFullSync();
  }

  /** Unpairs this phone if the account holds a later pairing. */
  async function applyLatestPairing(): Promise<void> {
    const latest = await findLatestRecord(context);
    const { pairing } = pairingStore.state.getState();
    if (isDisposed) return;
    const isOtherPairing = latest !== undefined && latest.pairedAt > (pairing?.pairedAt ?? 0);
    state.setState({ isPairedElsewhere: isOtherPairing && latest.state !== 'unpaired' });
    if (isOtherPairing && pairing) await unpairRing();
  }

  function subscribeToEvents(): Unsubscribe[] {
    return [
      client.onNotification(handleNotification),
      client.onConnect(() => void requestFullSync()),
      client.onDisconnect(scheduler.abortAll),
      client.onDisconnect(modules.maintenance.markClockDue),
      platform.appState.subscribe((next, previous) => {
        if (next.isForeground && !previous.isForeground) void syncRing();
      }),
      consent.state.subscribe(() => {
        if (getConsentVersion() !== appliedConsentVersion)
          runInBackground('apply consent', applyConsent());
      }),
      store.onChange((name) => {
        if (name === null) runInBackground('apply consent', applyConsent());
        if (name === ringCollection.name)
          runInBackground('apply latest pairing', applyLatestPairing());
      }),
    ];
  }

  return {
    state,
    client,
    scanner,
    sync: syncRing,
    unpair: unpairRing,
    liveTotals: totals.state,
    onSyncCompleted: scheduler.onCompleted,
    listBatteryReadings: battery.list,
    listGaps: (range) => listGaps(store, range),
    refreshTotals: async () => totals.recordTotals(await client.send(createTodayTotalsRequest())),

    async findRing() {
      await client.send(createFindRingRequest());
    },

    async pair(ring) {
      await scanner.stop();
      await unpairRing();
      if (isDisposed) throw new RingError('cancelled', 'pair requires isDisposed=false');
      await scheduler.runExclusive(() =>
        createPairing(context, modules, ring).catch(async (error) => {
          await removePairing(context, modules);
          throw error;
        }),
      );
      void syncRing();
    },

    async answerImportChoice(shouldImport) {
      await scheduler.runExclusive(() => applyImportChoice(context, shouldImport));
      void requestFullSync();
    },

    async start() {
      await pairingStore.load();
      await battery.restore();
      await applyLatestPairing();
      subscriptions = subscribeToEvents();
      await applyConsent();
      if (!isPaired()) return;
      connection.enableReconnect(pairingStore.get().bleId);
      void syncRing();
    },

    async dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await Promise.all([scanner.stop(), connection.disconnect()]);
      // A pairing that was in progress can have enabled reconnecting again.
      await scheduler.runExclusive(() => Promise.all([connection.disconnect(), battery.list()]));
    },
  };
}
