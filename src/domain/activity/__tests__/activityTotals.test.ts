import { getDayRange } from '../../time/timeZone';
import { getHourlySteps, summarizeActivity } from '../activityTotals';

const RANGE = { from: '2027-01-05', to: '2027-01-08' };
const DAYS = [
  { id: '2027-01-05', steps: 6000, distanceM: 4000, activeKcal: null },
  { id: '2027-01-07', steps: 9000, distanceM: 6500, activeKcal: null },
  { id: '2027-01-08', steps: 300, distanceM: 200, activeKcal: null },
];

it('leaves an hour without a sample empty', () => {
  expect(getHourlySteps([{ ts: 3_600_000, value: 420 }], { start: 0, end: 10_800_000 })).toEqual([
    null,
    420,
    null,
  ]);
});

it('has 25 hours on the day that daylight saving ends', () => {
  expect(getHourlySteps([], getDayRange('2027-10-31', 'Europe/Madrid'))).toHaveLength(25);
});

it('leaves a date without a summary empty', () => {
  expect(summarizeActivity(DAYS, RANGE).dailySteps).toEqual([6000, null, 9000, 300]);
});

it('averages the measured, complete days', () => {
  expect(summarizeActivity(DAYS, RANGE).averageSteps).toBe(7500);
});

it('totals only what was measured', () => {
  expect(summarizeActivity(DAYS, RANGE).totals).toEqual({
    steps: 15_300,
    distanceM: 10_700,
    activeKcal: null,
  });
});
