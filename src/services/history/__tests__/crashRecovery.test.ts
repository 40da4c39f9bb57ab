import { startHistory } from '../../../../test/support/history';
import { createSampleSeries, createSleepRecord } from '../../../../test/support/sleep';
import { createMemoryKeyValueStore } from '../../../data/store/memoryKeyValueStore';

/** Spans two month shards. */
const BATCH = {
  samples: ['hr', 'steps'].flatMap((type) =>
    createSampleSeries(type, '2026-12-30T20:00+01:00', 60, Array(60).fill(55)),
  ),
  sleepRecords: ['2026-12-30', '2026-12-31', '2027-01-01'].map((date) =>
    createSleepRecord(`${date}T23:00+01:00`),
  ),
};

/** Interrupts `operation` before each of its writes in turn and returns the restarted services. */
async function restartAfterEachWrite(prepare, operation) {
  const restarts = [];
  for (let writeLimit = 0; ; writeLimit += 1) {
    const keyValueStore = createMemoryKeyValueStore();
    await prepare(await startHistory({ keyValueStore }));
    let writeCount = 0;
    const setItem = (key, value) =>
      ++writeCount > writeLimit
        ? Promise.reject(new Error(`writeCount exceeds writeLimit=${writeLimit}`))
        : keyValueStore.setItem(key, value);
    await operation(await startHistory({ keyValueStore: { ...keyValueStore, setItem } })).catch(
      () => undefined,
    );
    if (writeCount <= writeLimit) return restarts;
    restarts.push(await startHistory({ keyValueStore }));
  }
}

const importBatch = ({ history }) => history.importRingHistory(BATCH);
const readState = ({ listSleeps, summaries }) => Promise.all([listSleeps(), summaries.list()]);

it('reaches the same state when an import is repeated after a crash at any write', async () => {
  const uninterrupted = await startHistory();
  await importBatch(uninterrupted);

  const restarts = await restartAfterEachWrite(() => undefined, importBatch);

  expect(restarts.length).toBeGreaterThan(5);
  for (const restart of restarts) {
    await importBatch(restart);
    expect(await readState(restart)).toEqual(await readState(uninterrupted));
  }
});

it('makes the summaries agree with the sleeps after a crash at any write of a deletion', async () => {
  const restarts = await restartAfterEachWrite(importBatch, ({ history }) =>
    history.deleteSleep('2026-12-31T22:00'),
  );

  expect(restarts.length).toBeGreaterThan(2);
  for (const restart of restarts) {
    const [sleeps, summaries] = await readState(restart);
    const scoredDates = summaries
      .filter(({ sleepScore }) => sleepScore !== null)
      .map(({ id }) => id);
    expect(scoredDates).toEqual(sleeps.map(({ date }) => date));
  }
});
