import { sum } from 'd3-array';
import fc from 'fast-check';

import { createSummaries } from '../../../../test/support/summaries';
import { getRecoveryBand } from '../recoveryReasons';
import { calculateRecovery } from '../recoveryScore';

const DATE = '2027-01-08';

function calculateAfterUsualNights(lastNight) {
  return calculateRecovery(createSummaries(DATE, [{}, {}, {}, lastNight]), DATE).recovery;
}

function listPoints({ contributions }) {
  return contributions.map(({ input, points, maxPoints }) => [input, points, maxPoints]);
}

it('scores a usual night from its four inputs', () => {
  expect(listPoints(calculateAfterUsualNights({}))).toEqual([
    ['sleepScore', 32, 40],
    ['restingHr', 24, 30],
    ['hrv', 12, 15],
    ['temperatureDeviation', 15, 15],
  ]);
});

it.each([
  [{ restingHr: 50 }, ['restingHr', 30, 30]],
  [{ restingHr: 60 }, ['restingHr', 12, 30]],
  [{ restingHr: 70 }, ['restingHr', 0, 30]],
  [{ hrvAvg: 46 }, ['hrv', 15, 15]],
  [{ hrvAvg: 32 }, ['hrv', 6, 15]],
  [{ tempDevC: 0.52 }, ['temperatureDeviation', 9, 15]],
  [{ tempDevC: -0.52 }, ['temperatureDeviation', 9, 15]],
])('rates %j as %j', (lastNight, expectedPoints) => {
  expect(listPoints(calculateAfterUsualNights(lastNight))).toContainEqual(expectedPoints);
});

it('shares the points of a missing input among the others', () => {
  expect(listPoints(calculateAfterUsualNights({ hrvAvg: null }))).toEqual([
    ['sleepScore', 38, 47],
    ['restingHr', 28, 35],
    ['temperatureDeviation', 18, 18],
  ]);
});

it('leaves out an input whose baseline has fewer than three days', () => {
  const summaries = createSummaries(DATE, [{ restingHr: null }, {}, {}, {}]);

  const { contributions } = calculateRecovery(summaries, DATE).recovery;

  expect(contributions.map(({ input }) => input)).toEqual([
    'sleepScore',
    'hrv',
    'temperatureDeviation',
  ]);
});

it('has integer points that add up to the score, out of 100, for any inputs', () => {
  const lastNights = fc.record({
    sleepScore: fc.integer({ min: 0, max: 100 }),
    restingHr: fc.option(fc.integer({ min: 30, max: 120 })),
    hrvAvg: fc.option(fc.integer({ min: 1, max: 200 })),
    tempDevC: fc.option(fc.double({ min: -3, max: 3, noNaN: true })),
  });

  fc.assert(
    fc.property(lastNights, (lastNight) => {
      const { score, contributions } = calculateAfterUsualNights(lastNight);

      expect(sum(contributions, ({ points }) => Math.round(points))).toBe(score);
      expect(sum(contributions, ({ maxPoints }) => Math.round(maxPoints))).toBe(100);
    }),
    { seed: 1 },
  );
});

it.each([
  [1, 3],
  [3, 1],
])('after %i nights, needs %i more', (nightCount, remainingNightCount) => {
  const summaries = createSummaries(DATE, Array(nightCount).fill({}));

  expect(calculateRecovery(summaries, DATE)).toEqual({ status: 'learning', remainingNightCount });
});

it('returns to the learning status after a break of more than 14 days', () => {
  const summaries = [
    ...createSummaries('2026-12-24', [{}, {}, {}]),
    ...createSummaries(DATE, [{}]),
  ];

  expect(calculateRecovery(summaries, DATE)).toEqual({
    status: 'learning',
    remainingNightCount: 3,
  });
});

it('has no score for a date without a main sleep', () => {
  const summaries = createSummaries(DATE, [{}, {}, {}, { sleepScore: null }]);

  expect(calculateRecovery(summaries, DATE)).toEqual({ status: 'noSleep' });
});

it.each([
  [59, 'low'],
  [60, 'moderate'],
  [79, 'moderate'],
  [80, 'high'],
])('classifies a score of %i as %s', (score, expectedBand) => {
  expect(getRecoveryBand(score)).toBe(expectedBand);
});
