/** @file Measures the route filter's distance on synthetic paths with phone-like position errors. */

import { cross, max, mean, range } from 'd3-array';

import { createNoisyFixes, type NoisyPath } from '../../dev/location/noisyFixes';
import { roundToDecimals } from '../../src/domain/math/arithmetic';
import { createRouteFilter } from '../../src/domain/workout/routeFilter';

const DURATION_SEC = 1800;
const SEED_COUNT = 10;
const ACCURACIES_M = [5, 10, 25];
const CORRELATION_TIMES_SEC = [1, 20, 60];

function measureMeanDistanceM(path: Omit<NoisyPath, 'seed' | 'durationSec'>): number {
  const distancesM = range(SEED_COUNT).map((seed) => {
    const filter = createRouteFilter('run');
    createNoisyFixes({ ...path, seed, durationSec: DURATION_SEC }).forEach(filter.addFix);
    filter.endSegment();
    return filter.route.at(-1)?.distanceM ?? 0;
  });
  return mean(distancesM) ?? NaN;
}

const rows = cross(ACCURACIES_M, CORRELATION_TIMES_SEC, (accuracyM, correlationSec) => {
  function measureErrorPct(speedMps: number): number {
    const distanceM = measureMeanDistanceM({ accuracyM, correlationSec, speedMps });
    return roundToDecimals(100 * (distanceM / (speedMps * DURATION_SEC) - 1), 1);
  }
  return {
    accuracyM,
    correlationSec,
    standingM: Math.round(measureMeanDistanceM({ accuracyM, correlationSec, speedMps: 0 })),
    walkErrorPct: measureErrorPct(1.4),
    runErrorPct: measureErrorPct(3),
  };
});

console.table(rows);
console.log(
  JSON.stringify({
    maxStandingM: max(rows, ({ standingM }) => standingM),
    maxWalkErrorPct: max(rows, ({ walkErrorPct }) => Math.abs(walkErrorPct)),
    maxRunErrorPct: max(rows, ({ runErrorPct }) => Math.abs(runErrorPct)),
  }),
);
