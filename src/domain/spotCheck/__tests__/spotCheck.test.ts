import { createSpotCheck, getRemainingSeconds } from '../spotCheck';

it('takes the median of the readings, so that an outlier has no effect', () => {
  expect(createSpotCheck('hr', [64, 180, 66], { ts: 0, utcOffsetMin: 0 }).value).toBe(66);
});

it.each([
  [-400, 30],
  [18_000, 12],
  [29_900, 1],
  [35_000, 0],
])('after %i ms, %i seconds remain', (elapsedMs, expectedSeconds) => {
  expect(getRemainingSeconds(1000, 1000 + elapsedMs)).toBe(expectedSeconds);
});
