import { range } from 'd3-array';

import { createNoisyFixes } from '../../../../dev/location/noisyFixes';
import { createFix, createRunFixes } from '../../../../test/support/workout';
import { createRouteFilter } from '../routeFilter';

function filterRoute(fixes, type = 'run') {
  const filter = createRouteFilter(type);
  fixes.forEach(filter.addFix);
  filter.endSegment();
  return filter.route;
}

function measureDistanceM(fixes, type = 'run') {
  return Math.round(filterRoute(fixes, type).at(-1)?.distanceM ?? 0);
}

function createJitter(firstSecond, endSecond, northM) {
  return range(firstSecond, endSecond).map((second) =>
    createFix(second, northM + 4 * Math.sin(second ** 2), 4 * Math.cos(3 * second ** 2)),
  );
}

it('measures a straight run', () => {
  expect(measureDistanceM(createRunFixes(0, 101))).toBe(303);
});

it.each([
  [30, 300],
  [30.1, 0],
  [null, 0],
  [-1, 0],
])('with accuracyM=%s measures %s m', (accuracyM, expectedM) => {
  expect(measureDistanceM(createRunFixes(0, 100).map((fix) => ({ ...fix, accuracyM })))).toBe(
    expectedM,
  );
});

it('records no route for ten minutes of standing still', () => {
  expect(filterRoute(createJitter(0, 600, 0))).toEqual([]);
});

it('records no route for a slow drift of 40 m', () => {
  expect(filterRoute(range(400).map((second) => createFix(second, second / 10)))).toEqual([]);
});

it.each([20, 600])('adds no distance for a stop of %s s within a run', (stopSec) => {
  const secondLeg = createRunFixes(100, 200).map((fix) => ({
    ...fix,
    ts: fix.ts + stopSec * 1000,
  }));
  const fixes = [...createRunFixes(0, 100), ...createJitter(101, 100 + stopSec, 300), ...secondLeg];

  expect(measureDistanceM(fixes)).toBeCloseTo(600, -1);
});

it('measures a walk with 2 m of zigzag noise by its progress', () => {
  const fixes = range(501).map((second) => createFix(second, 1.4 * second, 2 * (second % 2)));

  expect(measureDistanceM(fixes) / 700).toBeCloseTo(1, 1);
});

it('drops a single-fix jump', () => {
  const fixes = [...createRunFixes(0, 49), createFix(50, 150, 400), ...createRunFixes(51, 100)];

  expect(measureDistanceM(fixes)).toBe(300);
});

it('does not count a jump that persists', () => {
  expect(measureDistanceM([...createRunFixes(0, 50), ...createRunFixes(51, 101, 80)])).toBe(300);
});

it('keeps one segment when the fix after an outlier is back inside the noise radius', () => {
  const fixes = [...createRunFixes(0, 49), createFix(50, 150, 70), ...createRunFixes(51, 100, 35)];

  const route = filterRoute(fixes.map((fix) => ({ ...fix, accuracyM: 25 })));

  expect(route.at(-1).segmentIndex).toBe(0);
});

it('keeps the turning point of a steady out-and-back run at accuracyM=25', () => {
  const fixes = range(201).map((second) => ({
    ...createFix(second, 300 - 3 * Math.abs(second - 100)),
    accuracyM: 25,
  }));

  expect(measureDistanceM(fixes)).toBe(600);
});

it('discards a wrong first fix', () => {
  expect(measureDistanceM([createFix(0, 0, 900), ...createRunFixes(1, 101)])).toBe(300);
});

it('interpolates linearly across a signal loss', () => {
  expect(measureDistanceM([...createRunFixes(0, 20), ...createRunFixes(180, 200)])).toBe(600);
});

it('accepts a descent of 25 m/s on a ride', () => {
  expect(
    measureDistanceM(
      range(21).map((second) => createFix(second, 25 * second)),
      'cycle',
    ),
  ).toBe(500);
});

it('ignores repeated fixes', () => {
  expect(measureDistanceM([...createRunFixes(0, 60), ...createRunFixes(40, 100)])).toBe(300);
});

it('measures a sparsely sampled circle by its arcs', () => {
  const fixes = range(13).map((index) =>
    createFix(
      10 * index,
      100 * Math.sin((index * Math.PI) / 6),
      100 * Math.cos((index * Math.PI) / 6),
    ),
  );

  expect(measureDistanceM(fixes)).toBe(628);
});

describe('with a position error as large as the accuracy', () => {
  const path = { durationSec: 600, seed: 1 };

  it.each([5, 10])('records no route for standing at accuracyM=%s', (accuracyM) => {
    expect(
      filterRoute(createNoisyFixes({ ...path, accuracyM, speedMps: 0, correlationSec: 1 })),
    ).toEqual([]);
  });

  it.each([5, 10, 25])('measures a run within 5%% at accuracyM=%s', (accuracyM) => {
    const fixes = createNoisyFixes({ ...path, accuracyM, speedMps: 3, correlationSec: 20 });

    expect(measureDistanceM(fixes) / 1800).toBeCloseTo(1, 1);
  });

  it('records no route for half an hour of standing with a slowly varying error', () => {
    const standing = { ...path, durationSec: 1800, accuracyM: 25, speedMps: 0, correlationSec: 20 };

    expect(filterRoute(createNoisyFixes(standing))).toEqual([]);
  });

  it('measures a walk within 5% when each fix has an independent error', () => {
    const fixes = createNoisyFixes({ ...path, accuracyM: 25, speedMps: 1.4, correlationSec: 1 });

    expect(measureDistanceM(fixes) / 840).toBeCloseTo(1, 1);
  });

  it('measures a walk within 10% when the error varies over several seconds', () => {
    const fixes = createNoisyFixes({ ...path, accuracyM: 6, speedMps: 1.4, correlationSec: 5 });

    expect(Math.abs(measureDistanceM(fixes) / 840 - 1)).toBeLessThan(0.1);
  });

  it('ends a smoothed route at the last fix', () => {
    const fixes = createNoisyFixes({ ...path, accuracyM: 10, speedMps: 1.4, correlationSec: 1 });

    expect(filterRoute(fixes).at(-1).ts).toBe(600_000);
  });
});
