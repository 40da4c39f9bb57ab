/** @file A ring service on the simulator and a virtual clock, with readers for what it stored. */

import { createVirtualClock } from '../../../../dev/clock/virtualClock';
import { createRingSimulator } from '../../../../dev/simulator/ringSimulator';
import { createConsentState, startRingService } from '../../../../test/support/ring';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../../../../test/support/time';
import { createTestContext } from '../../../../test/support/userContext';
import { sleepSessionCollection } from '../../../data/collections/sleepSessions';
import { mergeSleepRecords } from '../../../domain/sleep/mergeSleepRecords';
import { MS_PER_DAY } from '../../../domain/time/units';

const formatHex = (bytes) => Buffer.from(bytes).toString('hex');

/** Stores imports without the derived records, which take most of a sync's CPU time. */
function createRawHistory({ samples, store }) {
  const sessions = store.getRepository(sleepSessionCollection);
  return {
    async importRingHistory(history) {
      await samples.put(history.samples);
      if (history.sleepRecords.length === 0) return;
      await sessions.put(mergeSleepRecords(await sessions.list(), history.sleepRecords));
    },
  };
}

/** Other options go to the simulator. Pass `clock`, `simulator` and `keyValueStore` to restart the app. */
export async function createRingFixture({
  now = DEFAULT_NOW,
  timeZone = DEFAULT_TIME_ZONE,
  clock = createVirtualClock(Date.parse(now), timeZone),
  simulator: existingSimulator = undefined,
  keyValueStore = undefined,
  storeHealthData = true,
  history = undefined,
  ...simulatorOptions
} = {}) {
  const simulator =
    existingSimulator ??
    createRingSimulator({ clock, sendsNotifications: false, ...simulatorOptions });
  const { context, controls } = await createTestContext({
    clock,
    simulator,
    keyValueStore,
    storeHealthData,
  });
  const consentState = createConsentState(storeHealthData);
  const ring = await startRingService(
    { context },
    { consentState, history: history ?? createRawHistory(context) },
  );
  const { radio } = simulator;
  const syncRing = () => clock.runUntilSettled(ring.sync());

  return {
    ...context,
    ...controls,
    ring,
    radio,
    syncRing,
    keyValueStore: context.platform.keyValueStore,
    getState: ring.state.getState,
    advanceTo: (time) => clock.advance(Date.parse(time) - clock.getNow()),
    listSleeps: () => context.store.getRepository(sleepSessionCollection).list(),
    listGaps: () => ring.listGaps({ start: 0, end: Infinity }),

    /** The written packets that start with `hexPrefix`, as hex. */
    listWrites: (hexPrefix = '') =>
      radio.writes.map(({ bytes }) => formatHex(bytes)).filter((hex) => hex.startsWith(hexPrefix)),

    interceptReplies(hexPrefix, getReplies) {
      radio.setInterceptor(({ bytes }, replies) =>
        formatHex(bytes).startsWith(hexPrefix) ? getReplies(replies) : replies,
      );
    },

    async listSamples(
      type,
      range = { start: clock.getNow() - 20 * MS_PER_DAY, end: clock.getNow() + MS_PER_DAY },
    ) {
      return (await context.samples.list([type], range))[type];
    },

    async pairAndSync(shouldImport = true) {
      await clock.runUntilSettled(
        ring.pair(simulator).then(() => ring.answerImportChoice(shouldImport)),
      );
      return syncRing();
    },

    async setStorageConsent(isGranted) {
      await context.store.setHealthStorageEnabled(isGranted);
      if (!isGranted) await context.store.deleteHealthData();
      consentState.setState(({ consent }) => ({
        consent: {
          ...consent,
          storeHealthData: isGranted,
          consentVersion: consent.consentVersion + (isGranted ? 0 : 1),
        },
      }));
      await clock.advance(0);
    },
  };
}

/** The write log is empty afterwards. */
export async function createSyncedFixture(options = {}) {
  const fixture = await createRingFixture(options);
  await fixture.pairAndSync();
  fixture.radio.writes.length = 0;
  return fixture;
}

export async function restartFixture({ ring, clock, simulator, keyValueStore }, options = {}) {
  await ring.dispose();
  const fixture = await createRingFixture({ clock, simulator, keyValueStore, ...options });
  await clock.advance(0);
  return fixture;
}
