import { repeatDay, storeSleeps, storeSummaries } from '../../../../test/support/reports';
import { createSleepRecord } from '../../../../test/support/sleep';
import { createTestContext } from '../../../../test/support/userContext';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../domain/time/units';
import { dismissTodayCard, loadTodayCard, markWeeklyReportSeen } from '../todayCard';

const FIRST_EVENING_OF_WEEK = '2027-01-10T20:00+01:00';

async function createContext({ lastNight = {}, earlierDayCount = 14 } = {}) {
  const { context, clock } = await createTestContext({ now: FIRST_EVENING_OF_WEEK });
  await storeSummaries(context, '2027-01-10', [...repeatDay(earlierDayCount), lastNight]);
  await storeSleeps(context, [createSleepRecord('2027-01-09T23:00+01:00')]);
  return { context, clock };
}

async function dismissShownCard(context) {
  const card = await loadTodayCard(context);
  if (card) await dismissTodayCard(context.store, card);
  return card?.kind ?? null;
}

it('shows one card at a time, in priority order', async () => {
  const { context } = await createContext({ lastNight: { restingHr: 65, tempC: 37.2 } });

  const kinds = [];
  while (kinds.length < 4) kinds.push(await dismissShownCard(context));

  expect(kinds).toEqual(['bodySignals', 'weeklyReport', 'tagPrompt', null]);
});

it('drops body signals a day after the sleep ended', async () => {
  const { context, clock } = await createContext({ lastNight: { restingHr: 65, tempC: 37.2 } });

  await clock.advance(11 * MS_PER_HOUR);

  expect((await loadTodayCard(context)).kind).toBe('weeklyReport');
});

it('drops the weekly report once it was opened', async () => {
  const { context } = await createContext();

  await markWeeklyReportSeen(context);

  expect((await loadTodayCard(context)).kind).toBe('tagPrompt');
});

it('drops the weekly report on the fourth day of the week', async () => {
  const { context, clock } = await createContext();

  await clock.advance(3 * MS_PER_DAY);

  expect((await loadTodayCard(context)).kind).toBe('tagPrompt');
});

it('announces no report for a week with three nights', async () => {
  const { context } = await createContext({ earlierDayCount: 3 });

  expect((await loadTodayCard(context)).kind).toBe('tagPrompt');
});

it('shows a dismissed tag prompt again on the next evening', async () => {
  const { context, clock } = await createContext({ earlierDayCount: 0 });
  await dismissShownCard(context);

  await clock.advance(MS_PER_DAY);

  expect(await loadTodayCard(context)).toEqual({ kind: 'tagPrompt', date: '2027-01-12' });
});
