/** @file Pairs the simulated ring, in the whole app or in a ring service of its own. */

import { createStore } from 'zustand/vanilla';

import { createHistoryService } from '../../src/services/history/historyService';
import { createRingService } from '../../src/services/ring/createRingService';

const runningServices = new Set();

afterEach(async () => {
  for (const ring of runningServices) await ring.dispose();
  runningServices.clear();
});

function waitForDiscovery({ scanner }) {
  return new Promise((resolve) => {
    const unsubscribe = scanner.state.subscribe(({ rings }) => {
      if (rings.length === 0) return;
      unsubscribe();
      resolve(rings[0]);
    });
    void scanner.start();
  });
}

async function pairAndSync(ring, shouldImport) {
  await ring.pair(await waitForDiscovery(ring));
  await ring.answerImportChoice(shouldImport);
  await ring.sync();
}

/** Resolves after the first sync. `app` comes from `renderApp`'s `prepare` or from `onboardUser`. */
export function pairRing({ userServices }, { shouldImport = true } = {}) {
  return pairAndSync(userServices.ring, shouldImport);
}

/** The part of the consent service that the ring service reads. */
export function createConsentState(storeHealthData) {
  return createStore(() => ({
    consent: { storeHealthData, aiInsights: false, consentVersion: 0 },
  }));
}

/** Starts a ring service on the result of `createTestContext`. It is disposed after the test. */
export async function startRingService(
  { context },
  {
    history = createHistoryService(context),
    storeHealthData = true,
    consentState = createConsentState(storeHealthData),
  } = {},
) {
  const ring = createRingService(context, { history, consent: { state: consentState } });
  runningServices.add(ring);
  await ring.start();
  return ring;
}

export async function startPairedRing(
  { context, clock },
  { shouldImport = true, ...options } = {},
) {
  const ring = await startRingService({ context }, options);
  await clock.runUntilSettled(pairAndSync(ring, shouldImport));
  return ring;
}
