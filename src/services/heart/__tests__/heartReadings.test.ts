import { createSampleSeries } from '../../../../test/support/sleep';
import { createTestContext } from '../../../../test/support/userContext';
import { loadHeartDay, loadLatestReadings } from '../heartReadings';

const TIME_ZONE = 'Europe/Madrid';

async function storeSamples(samples) {
  const { context } = await createTestContext();
  await context.samples.put(samples);
  return context.samples;
}

it.each([
  { date: '2027-03-28', firstTime: '2027-03-27T12:00Z', hourCount: 23 },
  { date: '2026-10-25', firstTime: '2026-10-24T12:00Z', hourCount: 25 },
])('loads $hourCount hourly samples on $date', async ({ date, firstTime, hourCount }) => {
  const samples = await storeSamples(createSampleSeries('hr', firstTime, 60, Array(48).fill(60)));

  expect((await loadHeartDay(samples, date, TIME_ZONE)).hr).toHaveLength(hourCount);
});

it('takes a spot check as the latest heart rate when it is newer than the log', async () => {
  const samples = await storeSamples([
    { type: 'hr', source: 'ring', ts: Date.parse('2027-01-08T08:00Z'), value: 60 },
    { type: 'hr', source: 'spot', ts: Date.parse('2027-01-08T08:02Z'), value: 72 },
  ]);

  expect((await loadLatestReadings(samples, '2027-01-08', TIME_ZONE)).hr.value).toBe(72);
});

it('has no latest reading when the last sample is older than yesterday', async () => {
  const samples = await storeSamples(createSampleSeries('hr', '2027-01-06T20:00Z', 5, [60]));

  expect((await loadLatestReadings(samples, '2027-01-08', TIME_ZONE)).hr).toBeNull();
});
