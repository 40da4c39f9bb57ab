/** @file The history service on a test context, with readers for what it stores. */

import { dailySummaryCollection } from '../../src/data/collections/dailySummaries';
import { createHistoryService } from '../../src/services/history/historyService';
import { readSleeps } from '../../src/services/sleep/sleepReader';
import { createTestContext } from './userContext';

export async function startHistory(options = {}) {
  const { context, clock } = await createTestContext(options);
  const history = createHistoryService(context);
  const summaries = context.store.getRepository(dailySummaryCollection);
  await history.start();
  return {
    context,
    clock,
    history,
    summaries,
    importSleeps: (...sleepRecords) => history.importRingHistory({ samples: [], sleepRecords }),
    importSamples: (samples) => history.importRingHistory({ samples, sleepRecords: [] }),
    listSleeps: () => readSleeps(context.store, { from: '2026-01-01', to: '2027-12-31' }),
  };
}
