import { startHistory } from '../../../../test/support/history';
import { createSampleSeries, createSleepRecord } from '../../../../test/support/sleep';

const START = '2027-01-07T23:00+01:00';
const createLightSleep = (dayAndTime, minutes) =>
  createSleepRecord(`2027-01-${dayAndTime}+01:00`, [['light', minutes]]);

it('writes nothing when a batch is repeated', async () => {
  const { context, history } = await startHistory();
  const batch = {
    samples: createSampleSeries('hr', START, 5, [60, 55, 50]),
    sleepRecords: [createSleepRecord(START)],
  };
  await history.importRingHistory(batch);
  const listener = jest.fn();
  context.store.onChange(listener);

  await history.importRingHistory(batch);

  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['08T02:59', 1],
  ['08T03:00', 2],
])(
  'stores a record that ends at 02:00 and one from %s as %i sleeps',
  async (secondStart, expectedCount) => {
    const { importSleeps, listSleeps } = await startHistory();

    await importSleeps(createLightSleep('07T23:00', 180));
    await importSleeps(createLightSleep(secondStart, 200));

    expect(await listSleeps()).toHaveLength(expectedCount);
  },
);

it('keeps the id of a sleep when an earlier record joins it', async () => {
  const { importSleeps, listSleeps } = await startHistory();
  await importSleeps(createLightSleep('08T02:30', 200));

  await importSleeps(createLightSleep('07T23:00', 180));

  expect(await listSleeps()).toMatchObject([{ id: '2027-01-08T01:30', start: Date.parse(START) }]);
});

it.each([
  [0, 2, 1],
  [2, 0, 1],
  [1, 0, 2],
  [2, 1, 0],
])('joins three records that arrive in the order %i, %i, %i', async (...order) => {
  const { importSleeps, listSleeps } = await startHistory();
  const records = ['07T23:00', '08T01:30', '08T04:00'].map((start) => createLightSleep(start, 120));

  for (const index of order) await importSleeps(records[index]);

  expect(await listSleeps()).toMatchObject([{ stages: records.flatMap(({ stages }) => stages) }]);
});

it('replaces the stages of a night that is read again with a later end', async () => {
  const { importSleeps, listSleeps } = await startHistory();
  await importSleeps(createLightSleep('07T23:00', 200));

  await importSleeps(createSleepRecord(START));

  expect(await listSleeps()).toMatchObject([{ ...createSleepRecord(START), score: 86 }]);
});

it('keeps the complete night when an earlier read of it is repeated', async () => {
  const { importSleeps, listSleeps } = await startHistory();
  await importSleeps(createSleepRecord(START));

  await importSleeps(createLightSleep('07T23:00', 200));

  expect(await listSleeps()).toMatchObject([createSleepRecord(START)]);
});

it('moves a night to the next summary when its later end passes midnight', async () => {
  const { importSleeps, summaries } = await startHistory();
  await importSleeps(createLightSleep('07T20:00', 200));

  await importSleeps(createLightSleep('07T20:00', 500));

  expect(await summaries.list()).toMatchObject([
    { id: '2027-01-07', asleepMin: null },
    { id: '2027-01-08', asleepMin: 500 },
  ]);
});

it('keeps stored nights that a later batch omits', async () => {
  const { importSleeps, listSleeps } = await startHistory();
  await importSleeps(createLightSleep('05T23:00', 400), createLightSleep('06T23:00', 400));

  await importSleeps(createLightSleep('07T23:00', 400));
  await importSleeps();

  expect(await listSleeps()).toHaveLength(3);
});

it('ignores a record without a sleep stage', async () => {
  const { importSleeps, listSleeps } = await startHistory();

  await importSleeps(createSleepRecord(START, [['awake', 200]]));

  expect(await listSleeps()).toEqual([]);
});

it('summarizes the longest sleep of a date', async () => {
  const { importSleeps, summaries } = await startHistory();

  await importSleeps(
    createLightSleep('07T01:00', 200),
    createLightSleep('07T10:00', 300),
    createLightSleep('07T19:00', 30),
  );

  expect((await summaries.get('2027-01-07')).asleepMin).toBe(300);
});

it.each(['before', 'after'])(
  'derives the vitals from samples that arrive %s the night',
  async (order) => {
    const { importSamples, importSleeps, listSleeps } = await startHistory();
    const samples = [
      ...createSampleSeries('hr', '2027-01-07T22:55+01:00', 5, [99, 60, 55, 50]),
      ...createSampleSeries('hrv', START, 30, [40, 50]),
      ...createSampleSeries('resp', START, 30, [14, 15]),
    ];

    if (order === 'before') await importSamples(samples);
    await importSleeps(createSleepRecord(START));
    if (order === 'after') await importSamples(samples);

    expect(await listSleeps()).toMatchObject([
      { avgHr: 55, lowestHr: 50, avgHrv: 45, avgResp: 14.5, avgSpo2: null },
    ]);
  },
);
