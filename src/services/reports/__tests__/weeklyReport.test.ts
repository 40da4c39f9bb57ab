import { repeatDay, storeSleeps, storeSummaries } from '../../../../test/support/reports';
import { createSleepRecord } from '../../../../test/support/sleep';
import { createTestContext } from '../../../../test/support/userContext';
import { loadWeeklyReport } from '../weeklyReport';

const LAST_WEEK_END = '2027-01-02';
const RESTED_DAY = { asleepMin: 480 };

/** Today is Friday 8 January, and weeks start on Sunday. */
async function loadReport(days, { lastDate = LAST_WEEK_END, sleeps = [], date } = {}) {
  const { context } = await createTestContext();
  await storeSummaries(context, lastDate, days);
  await storeSleeps(context, sleeps);
  return loadWeeklyReport(context, date);
}

function loadReportAfterUsualWeeks(day, options) {
  return loadReport([...repeatDay(28), ...repeatDay(7, day)], options);
}

describe('week selection', () => {
  it('defaults to the last full week', async () => {
    const { week } = await loadReport(repeatDay(20), { lastDate: '2027-01-08' });

    expect(week).toEqual({ from: '2026-12-27', to: '2027-01-02' });
  });

  it('defaults to the current week when the history starts in it', async () => {
    const report = await loadReport(repeatDay(3), { lastDate: '2027-01-08' });

    expect(report).toMatchObject({ week: { from: '2027-01-03' }, isInProgress: true });
  });

  it('loads a week of an earlier year', async () => {
    const options = { lastDate: '2020-03-07', date: '2020-03-04' };

    const { comparisons } = await loadReport(repeatDay(7, { restingHr: 61 }), options);

    expect(comparisons.restingHr.after.average).toBe(61);
  });

  it('is empty without history', async () => {
    expect(await loadReport([])).toMatchObject({ isEmpty: true, firstWeekStart: null });
  });
});

describe('comparisons', () => {
  it('uses the previous four weeks and nothing older', async () => {
    const days = [{ restingHr: 200 }, ...repeatDay(28), ...repeatDay(7, { restingHr: 57 })];

    expect((await loadReport(days)).comparisons.restingHr).toMatchObject({
      before: { average: 55 },
      after: { average: 57 },
      change: 2,
    });
  });

  it('reports no change from three earlier days', async () => {
    expect((await loadReport(repeatDay(10))).comparisons.restingHr.change).toBeNull();
  });

  it.each([
    [3, null],
    [4, 55],
  ])('averages %s earlier days to %s', async (earlierDayCount, expectedAverage) => {
    const { comparisons } = await loadReport(repeatDay(earlierDayCount + 7));

    expect(comparisons.restingHr.before.average).toBe(expectedAverage);
  });

  it('leaves a missing night out of the average', async () => {
    const { comparisons } = await loadReport([
      { asleepMin: 400 },
      { asleepMin: null },
      { asleepMin: 500 },
    ]);

    expect(comparisons.timeAsleep.after.average).toBe(450);
  });

  it('leaves out the unfinished steps of today', async () => {
    const { comparisons } = await loadReport([{ steps: 9000 }, { steps: 100 }], {
      lastDate: '2027-01-08',
    });

    expect(comparisons.steps.after.average).toBe(9000);
  });

  it.each([
    [100, 'higher'],
    [85, 'steady'],
    [60, 'lower'],
  ])('rates the recovery at sleepScore=%i as %s', async (sleepScore, expected) => {
    expect((await loadReportAfterUsualWeeks({ sleepScore })).recoveryTrend).toBe(expected);
  });
});

describe('best and worst night', () => {
  const longSleep = createSleepRecord('2026-12-28T23:00+01:00');
  const shortSleep = createSleepRecord('2026-12-31T02:00+01:00', [['light', 200]]);

  it('selects them by score', async () => {
    const { extremeNights } = await loadReport(repeatDay(7), { sleeps: [longSleep, shortSleep] });

    expect(extremeNights).toMatchObject({
      best: { date: '2026-12-29' },
      worst: { date: '2026-12-31' },
    });
  });

  it('names neither for a single night', async () => {
    expect((await loadReport(repeatDay(7), { sleeps: [longSleep] })).extremeNights).toBeNull();
  });
});

describe('suggestion', () => {
  it.each([
    [{ asleepMin: null }, { kind: 'wearRing' }],
    [
      { restingHr: 58, asleepMin: 400 },
      { kind: 'rest', riseBpm: 3 },
    ],
    [
      { asleepMin: 450, steps: 2000 },
      { kind: 'sleepLonger', deficitMin: 30 },
    ],
    [
      { ...RESTED_DAY, steps: 6500 },
      { kind: 'walkMore', stepDeficit: 1500 },
    ],
    [RESTED_DAY, { kind: 'keepRoutine' }],
  ])('for a week of %j is %j', async (day, expected) => {
    expect((await loadReportAfterUsualWeeks(day)).suggestion).toEqual(expected);
  });

  it('suggests regular times when bedtimes are hours apart', async () => {
    const sleeps = ['27T20:00', '28T23:00', '30T02:00'].map((time) =>
      createSleepRecord(`2026-12-${time}+01:00`),
    );

    const { suggestion } = await loadReportAfterUsualWeeks(RESTED_DAY, { sleeps });

    expect(suggestion).toEqual({ kind: 'sleepRegularly', variationMin: 120 });
  });
});
