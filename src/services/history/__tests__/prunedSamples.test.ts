import { startHistory } from '../../../../test/support/history';
import { createSampleSeries, createSleepRecord } from '../../../../test/support/sleep';
import { sampleCollection } from '../../../data/collections/samples';

const START = '2027-01-07T23:00+01:00';
const ID = '2027-01-07T22:00';
const NIGHT = createSleepRecord(START);
const CORRECTED_RANGE = { start: Date.parse('2027-01-08T00:00+01:00'), end: NIGHT.end };
/** The first two belong to the UTC date 2027-01-07. */
const HRV_SAMPLES = createSampleSeries('hrv', START, 60, [20, 40, 60]);

async function startWithPrunedDates(prunedDates = ['2027-01-07', '2027-01-08']) {
  const setup = await startHistory();
  const { store, samples } = setup.context;
  await setup.importSleeps(NIGHT);
  await setup.importSamples([
    ...HRV_SAMPLES,
    ...createSampleSeries('steps', '2027-01-08T08:00+01:00', 60, [700]),
  ]);
  for (const date of prunedDates) await store.getRepository(sampleCollection).remove(date);

  async function downloadSamples(downloadedSamples) {
    await samples.put(downloadedSamples);
    // An import waits for the recomputation that the write has queued.
    await setup.importSamples([]);
  }
  return { ...setup, downloadSamples };
}

it('keeps the stored vitals and totals until the samples are downloaded', async () => {
  const { history, summaries } = await startWithPrunedDates();

  await history.correctSleep(ID, CORRECTED_RANGE);

  expect(await summaries.get('2027-01-08')).toMatchObject({
    sleepScore: 80,
    hrvAvg: 40,
    steps: 700,
  });
});

it('recomputes the vitals of a corrected night when its last sample day is downloaded', async () => {
  const { history, listSleeps, downloadSamples } = await startWithPrunedDates();
  await history.correctSleep(ID, CORRECTED_RANGE);

  await downloadSamples(HRV_SAMPLES.slice(0, 2));
  await downloadSamples(HRV_SAMPLES.slice(2));

  expect(await listSleeps()).toMatchObject([{ avgHrv: 50 }]);
});

it('restores the summary vitals of an undone deletion when the samples are downloaded', async () => {
  const { history, summaries, downloadSamples } = await startWithPrunedDates();
  await history.deleteSleep(ID);
  await history.restoreSleep(ID);

  await downloadSamples(HRV_SAMPLES);

  expect(await summaries.get('2027-01-08')).toMatchObject({ hrvAvg: 40 });
});

it('keeps the vitals of a partly pruned night when the previous night is deleted', async () => {
  const { history, summaries, importSleeps } = await startWithPrunedDates(['2027-01-07']);
  await importSleeps(createSleepRecord('2027-01-06T23:00+01:00'));

  await history.deleteSleep('2027-01-06T22:00');

  expect(await summaries.get('2027-01-08')).toMatchObject({ hrvAvg: 40 });
});
