/** @file The health store, export and cycle services on a test context. */

import { createCycleService } from '../../src/services/cycle/cycleService';
import { createHealthExportService } from '../../src/services/healthExport/healthExportService';
import { createHealthStoreService } from '../../src/services/healthStore/healthStoreService';
import { createHistoryService } from '../../src/services/history/historyService';
import { createTestContext } from './userContext';

/** `systemStore` is the fake behind `platform.healthStore`. */
export async function startHealthServices(options = {}) {
  const { context, controls, clock } = await createTestContext(options);
  const ring = { onSyncCompleted: jest.fn(() => jest.fn()) };
  const healthStore = createHealthStoreService(context);
  const healthExport = createHealthExportService(context, { ring, healthStore });
  const cycle = createCycleService(context, { healthStore });
  const history = createHistoryService(context);
  for (const service of [healthStore, healthExport, cycle]) await service.start();

  /** The services use no timers, so this lets all of their work finish. */
  const waitUntilIdle = () => clock.advance(0);
  await waitUntilIdle();

  return {
    ...context,
    controls,
    clock,
    systemStore: controls.healthStore,
    healthStore,
    healthExport,
    cycle,
    history,
    waitUntilIdle,

    async enableTypes(...types) {
      for (const type of types) await healthStore.enableType(type);
      await waitUntilIdle();
    },

    async syncRing({ samples = [], sleepRecords = [] } = {}) {
      await history.importRingHistory({ samples, sleepRecords });
      const [listener] = ring.onSyncCompleted.mock.lastCall;
      listener();
      await waitUntilIdle();
    },

    async returnToForeground() {
      controls.setForeground(false);
      controls.setForeground(true);
      await waitUntilIdle();
    },

    async restart() {
      for (const service of [cycle, healthExport, healthStore]) await service.dispose();
      const { keyValueStore } = context.platform;
      return startHealthServices({ clock, keyValueStore, healthStore: controls.healthStore });
    },
  };
}
