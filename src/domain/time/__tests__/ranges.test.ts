import { containsDate, containsInstant, getOverlapMs, hasOverlap, splitDateRange } from '../ranges';

const TIME_RANGE = { start: 10, end: 20 };
const DATE_RANGE = { from: '2027-01-30', to: '2027-02-03' };

it.each([
  [10, true],
  [20, false],
])('containsInstant at ts=%d is %s', (ts, expected) => {
  expect(containsInstant(TIME_RANGE, ts)).toBe(expected);
});

it.each([
  ['2027-01-30', true],
  ['2027-02-03', true],
  ['2027-02-04', false],
])('containsDate on %s is %s', (date, expected) => {
  expect(containsDate(DATE_RANGE, date)).toBe(expected);
});

it('finds no overlap between adjacent time ranges', () => {
  expect(hasOverlap(TIME_RANGE, { start: 20, end: 30 })).toBe(false);
});

it.each([
  [{ start: 17, end: Infinity }, 3],
  [{ start: 25, end: 30 }, 0],
])('measures the overlap with %o as %d ms', (range, expectedMs) => {
  expect(getOverlapMs(TIME_RANGE, range)).toBe(expectedMs);
});

it('ends the last part of a split on the last date', () => {
  expect(splitDateRange(DATE_RANGE, 3)).toEqual([
    { from: '2027-01-30', to: '2027-02-01' },
    { from: '2027-02-02', to: '2027-02-03' },
  ]);
});
