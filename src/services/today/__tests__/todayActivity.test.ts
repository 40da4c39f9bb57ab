import { createTestContext } from '../../../../test/support/userContext';
import { loadTodayActivity, mergeActivityTotals } from '../todayActivity';

const STORED_TOTALS = { date: '2027-01-08', steps: 4000, distanceM: 3000, activeKcal: 150 };
const LIVE_TOTALS = { date: '2027-01-08', steps: 4200, distanceM: 3150, activeKcal: 158 };

it('prefers live totals that are ahead of the stored ones', () => {
  expect(mergeActivityTotals('2027-01-08', [STORED_TOTALS, LIVE_TOTALS])).toEqual(LIVE_TOTALS);
});

it("keeps the stored totals when the ring's counters have restarted", () => {
  const restartedTotals = { ...LIVE_TOTALS, steps: 12, distanceM: 9, activeKcal: 0 };

  expect(mergeActivityTotals('2027-01-08', [STORED_TOTALS, restartedTotals])).toEqual(
    STORED_TOTALS,
  );
});

it("ignores the previous day's totals", () => {
  expect(mergeActivityTotals('2027-01-09', [STORED_TOTALS, LIVE_TOTALS]).steps).toBeNull();
});

it('reports a day without a summary as not measured', async () => {
  const { context } = await createTestContext();

  const { totals } = await loadTodayActivity(context, '2027-01-08');

  expect(totals).toEqual({ date: '2027-01-08', steps: null, distanceM: null, activeKcal: null });
});
