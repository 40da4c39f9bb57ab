import { createSummaries } from '../../../../test/support/summaries';
import {
  buildMetricTrend,
  getTrendSourceRange,
  includeLiveTotal,
  summarizeTrend,
} from '../metricTrend';

const TODAY = '2027-01-08';
const RANGE = { from: '2027-01-06', to: TODAY };

function buildTrend(metric, overrides) {
  return buildMetricTrend(createSummaries(TODAY, overrides), metric, RANGE);
}

it('lists only the measured dates of the range', () => {
  expect(buildTrend('restingHr', [{}, { restingHr: 52 }, { restingHr: null }, {}]).values).toEqual([
    { date: '2027-01-06', value: 52 },
    { date: '2027-01-08', value: 55 },
  ]);
});

it('takes the usual range from the days before the latest value', () => {
  const { baseline } = buildTrend('restingHr', [{}, {}, {}, { restingHr: 70 }]);

  expect(baseline).toMatchObject({ median: 55, low: 52, high: 58 });
});

it('has no usual range with two earlier days', () => {
  expect(buildTrend('hrv', [{}, {}, {}]).baseline).toBeNull();
});

it('centres the usual range of the temperature deviation on zero', () => {
  const { baseline } = buildTrend('temperatureDeviation', [{}, {}, {}, {}]);

  expect(baseline).toMatchObject({ median: 0, low: -0.3, high: 0.3 });
});

it('ends the usual range of a score at 100', () => {
  expect(buildTrend('sleepScore', Array(4).fill({ sleepScore: 98 })).baseline.high).toBe(100);
});

it('starts the usual range of a total at zero', () => {
  expect(buildTrend('distance', Array(4).fill({ distanceM: 200 })).baseline.low).toBe(0);
});

it('lists a recovery score from the fourth night on', () => {
  expect(buildTrend('recovery', [{}, {}, {}, {}]).values).toEqual([{ date: TODAY, value: 83 }]);
});

it('reads 28 days before the range', () => {
  expect(getTrendSourceRange(RANGE)).toEqual({ from: '2026-12-09', to: TODAY });
});

it("leaves today's unfinished total out of the statistics", () => {
  const trend = buildTrend('steps', [{ steps: 6000 }, { steps: 10_000 }, { steps: 300 }]);

  expect(summarizeTrend(trend, TODAY)).toEqual({ lowest: 6000, average: 8000, highest: 10_000 });
});

it("replaces today's stored total with the live one", () => {
  const trend = buildTrend('steps', [{ steps: 6000 }, { steps: 300 }]);

  const { values } = includeLiveTotal(trend, { date: TODAY, steps: 450 });

  expect(values.map(({ value }) => value)).toEqual([6000, 450]);
});

it("leaves today's live total out of a trend that ends earlier", () => {
  const trend = buildTrend('steps', [{ steps: 6000 }]);

  const { values } = includeLiveTotal(trend, { date: '2027-01-09', steps: 450 });

  expect(values).toEqual([{ date: '2027-01-08', value: 6000 }]);
});

it('has no statistics without values', () => {
  expect(summarizeTrend(buildTrend('hrv', []), TODAY)).toBeNull();
});
