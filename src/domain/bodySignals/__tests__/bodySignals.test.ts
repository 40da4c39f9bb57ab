import { createSummaries } from '../../../../test/support/summaries';
import { findBodySignals, isFavorableSignal } from '../bodySignals';

const DATE = '2027-01-08';

/** The baseline is 55 bpm, 40 ms, 14 breaths per minute and 36.3 °C. */
function findSignals(lastNight, baselineNightCount = 14) {
  const summaries = createSummaries(DATE, [...Array(baselineNightCount).fill({}), lastNight]);
  return findBodySignals(summaries, DATE);
}

it('reports two deviating vitals with their differences', () => {
  expect(findSignals({ restingHr: 63, hrvAvg: 25 })).toEqual([
    { metric: 'restingHr', difference: 8 },
    { metric: 'hrv', difference: -15 },
  ]);
});

it('considers temperature and breathing rate', () => {
  const signals = findSignals({ tempC: 37, respAvg: 17 });

  expect(signals.map(({ metric }) => metric)).toEqual(['temperatureDeviation', 'breathingRate']);
});

it('ignores a single deviating vital', () => {
  expect(findSignals({ restingHr: 80 })).toEqual([]);
});

it('ignores vitals that are only slightly outside the usual range', () => {
  expect(findSignals({ restingHr: 60, hrvAvg: 30 })).toEqual([]);
});

it('does not count a missing vital as a deviation', () => {
  expect(findSignals({ restingHr: 80, hrvAvg: null })).toEqual([]);
});

it.each([
  [6, 0],
  [7, 2],
])('with %i baseline nights reports %i signals', (nightCount, expectedCount) => {
  expect(findSignals({ restingHr: 63, hrvAvg: 25 }, nightCount)).toHaveLength(expectedCount);
});

it.each([
  ['restingHr', -6, true],
  ['restingHr', 6, false],
  ['hrv', 12, true],
  ['temperatureDeviation', -1, false],
])('isFavorableSignal for %s at %d is %s', (metric, difference, expected) => {
  expect(isFavorableSignal({ metric, difference })).toBe(expected);
});
