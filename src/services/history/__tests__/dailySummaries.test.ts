import { sum } from 'd3-array';
import fc from 'fast-check';

import { startHistory } from '../../../../test/support/history';
import { createSampleSeries, createSleepRecord } from '../../../../test/support/sleep';

const createHourlySteps = (startTime, hourCount) =>
  createSampleSeries('steps', startTime, 60, Array(hourCount).fill(100));

it('leaves a value without samples null', async () => {
  const { importSamples, summaries } = await startHistory();

  await importSamples(createSampleSeries('stress', '2027-01-07T10:00+01:00', 30, [20, 40]));

  expect(await summaries.list()).toMatchObject([
    { id: '2027-01-07', stress: 30, steps: null, sleepScore: null },
  ]);
});

it('replaces the total of an hour that is read again', async () => {
  const { importSamples, summaries } = await startHistory();
  await importSamples(createSampleSeries('steps', '2027-01-07T10:00+01:00', 60, [500, 100]));

  await importSamples(createSampleSeries('steps', '2027-01-07T11:00+01:00', 60, [300]));

  expect((await summaries.get('2027-01-07')).steps).toBe(800);
});

it.each([
  ['2026-03-29', '2026-03-28T00:00Z', 2300],
  ['2026-10-25', '2026-10-24T00:00Z', 2500],
])('counts each hour of the daylight saving date %s', async (date, startTime, expectedSteps) => {
  const { importSamples, summaries } = await startHistory();

  await importSamples(createHourlySteps(startTime, 72));

  expect((await summaries.get(date)).steps).toBe(expectedSteps);
});

it('lengthens only the day of a westward flight', async () => {
  const { clock, importSamples, summaries } = await startHistory();
  const samples = createHourlySteps('2027-01-05T00:00+01:00', 56);
  await importSamples(samples.slice(0, 36));

  clock.setTimeZone('America/New_York');
  await importSamples(samples);

  expect((await summaries.list()).map(({ steps }) => steps)).toEqual([2400, 3000, 200]);
});

it('counts each step once for any order of batches in zones up to 24 hours apart', async () => {
  const samples = createHourlySteps('2026-12-28T00:00Z', 240);
  const batchArbitrary = fc.record({
    timeZone: fc.constantFrom(
      'Europe/Madrid',
      'Asia/Kathmandu',
      'America/Los_Angeles',
      'Pacific/Apia',
      'Pacific/Pago_Pago',
    ),
    firstIndex: fc.nat(239),
    sampleCount: fc.integer({ min: 1, max: 48 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(batchArbitrary, { minLength: 2, maxLength: 8 }), async (batches) => {
      const { clock, importSamples, summaries } = await startHistory();
      const importedSamples = new Set();
      for (const { timeZone, firstIndex, sampleCount } of batches) {
        const batch = samples.slice(firstIndex, firstIndex + sampleCount);
        batch.forEach((sample) => importedSamples.add(sample));
        clock.setTimeZone(timeZone);
        await importSamples(batch);
      }

      expect(sum(await summaries.list(), ({ steps }) => steps)).toBe(importedSamples.size * 100);
    }),
    { seed: 1, numRuns: 100 },
  );
});

it('keeps the downloaded totals of an adjacent day whose samples are not on the phone', async () => {
  const firstPhone = await startHistory();
  await firstPhone.importSamples(createHourlySteps('2027-01-07T00:00+01:00', 30));
  const { importSamples, summaries } = await startHistory();
  await summaries.put(await firstPhone.summaries.list());

  await importSamples(createHourlySteps('2027-01-08T00:00+01:00', 9));

  expect((await summaries.list()).map(({ steps }) => steps)).toEqual([2400, 900]);
});

it('updates tempDevC when the nights of its baseline arrive later', async () => {
  const { history, summaries } = await startHistory();

  for (const [day, tempC] of [
    ['07', 36.6],
    ['03', 36.1],
    ['02', 36.2],
    ['01', 36.3],
  ]) {
    const start = `2027-01-${day}T23:00+01:00`;
    await history.importRingHistory({
      samples: createSampleSeries('temp', start, 30, [tempC]),
      sleepRecords: [createSleepRecord(start)],
    });
  }

  expect((await summaries.get('2027-01-08')).tempDevC).toBe(0.4);
});
