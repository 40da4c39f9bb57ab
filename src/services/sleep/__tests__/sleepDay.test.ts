import { startHistory } from '../../../../test/support/history';
import { createSleepRecord } from '../../../../test/support/sleep';
import { loadSleepDay } from '../sleepDay';
import { loadSleepTrend } from '../sleepHistory';

const NIGHT = createSleepRecord('2027-01-07T23:00+01:00');

it.each([
  ['2027-01-09T00:30+01:00', '2027-01-08'],
  ['2027-01-09T09:00+01:00', '2027-01-09'],
])('at %s defaults to the wake date %s', async (now, expectedDate) => {
  const { context, importSleeps } = await startHistory({ now });
  await importSleeps(NIGHT);

  expect((await loadSleepDay(context)).date).toBe(expectedDate);
});

it('lists a deleted sleep separately', async () => {
  const { context, history, importSleeps } = await startHistory();
  await importSleeps(NIGHT);

  await history.deleteSleep('2027-01-07T22:00');

  expect(await loadSleepDay(context)).toMatchObject({ details: [], deletedSessions: [NIGHT] });
});

it('leaves unrecorded nights of a trend null', async () => {
  const { context, importSleeps } = await startHistory();
  await importSleeps(NIGHT);

  expect((await loadSleepTrend(context, '2027-01-09', 3)).asleepMinutes).toEqual([null, 410, null]);
});
