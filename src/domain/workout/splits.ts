/** @file The active time of each kilometre or mile of a route. */

import { pairs } from 'd3-array';

import { MS_PER_SECOND } from '../time/units';
import { getActiveMs } from './pauses';
import { getDistanceMarkers } from './route';
import type { Track } from './trackCodec';

export type Split = { endDistanceM: number; distanceM: number; activeSec: number };

/** The pace of a shorter distance is dominated by GPS error. */
export const MIN_PACE_DISTANCE_M = 50;

const INTERVAL_MULTIPLES = [1, 2, 5, 10, 20, 50];
const MAX_INTERVAL_MULTIPLE = 100;

/** The smallest round multiple of `unitM` that fits into `totalDistanceM` at most `maxCount` times. */
export function getRoundIntervalM(totalDistanceM: number, unitM: number, maxCount: number): number {
  const multiple = INTERVAL_MULTIPLES.find(
    (candidate) => totalDistanceM / (candidate * unitM) <= maxCount,
  );
  return (multiple ?? MAX_INTERVAL_MULTIPLE) * unitM;
}

/** The last split can be shorter than `intervalM`. */
export function getSplits({ route, pauses }: Track, intervalM: number): Split[] {
  const boundaries = [
    ...route.slice(0, 1),
    ...getDistanceMarkers(route, intervalM),
    ...route.slice(-1),
  ];
  return pairs(boundaries, (from, to) => ({
    endDistanceM: to.distanceM,
    distanceM: to.distanceM - from.distanceM,
    activeSec: getActiveMs({ start: from.ts, end: to.ts }, pauses) / MS_PER_SECOND,
  })).filter(({ distanceM }) => distanceM >= MIN_PACE_DISTANCE_M);
}
