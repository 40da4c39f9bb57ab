/** @file The shape of a path of fixes: whether it is noisy, its smoothed points, and its curves' length. */

import { median, pairs } from 'd3-array';

import { getDistanceM, interpolatePosition, type Position } from '../map/coordinates';
import { MS_PER_SECOND } from '../time/units';
import type { AccurateFix, TimedPosition } from './route';

/** A person does not sustain this acceleration, so a path that implies it is jitter. */
const MAX_MEDIAN_ACCELERATION_MPS2 = 1.5;
/** The median absolute deviation of a steady pace, as a fraction of the median speed. */
const MAX_SPEED_DEVIATION = 0.1;
/** Up to this accuracy, a change of speed is taken to be the wearer's own. */
const OPEN_SKY_ACCURACY_M = 5;
/** A sharper turn is a corner between straight lines. */
const MAX_CURVE_ANGLE_RAD = Math.PI / 2;

/** The acceleration that explains the offset of `fix` from uniform motion between its neighbours. */
function getAccelerationMps2(
  previous: TimedPosition,
  fix: TimedPosition,
  next: TimedPosition,
): number {
  const beforeSec = (fix.ts - previous.ts) / MS_PER_SECOND;
  const afterSec = (next.ts - fix.ts) / MS_PER_SECOND;
  const expected = interpolatePosition(previous, next, beforeSec / (beforeSec + afterSec));
  return (2 * getDistanceM(expected, fix)) / (beforeSec * afterSec);
}

function hasJitter(fixes: readonly TimedPosition[]): boolean {
  const medianMps2 = median(fixes, (fix, index) => {
    const previous = fixes[index - 1];
    const next = fixes[index + 1];
    return previous && next ? getAccelerationMps2(previous, fix, next) : null;
  });
  return (medianMps2 ?? 0) > MAX_MEDIAN_ACCELERATION_MPS2;
}

/** A slowly varying position error changes the apparent speed. A corner changes only the direction. */
function hasUnsteadySpeed(fixes: readonly TimedPosition[]): boolean {
  const speedsMps = pairs(
    fixes,
    (from, to) => (getDistanceM(from, to) * MS_PER_SECOND) / (to.ts - from.ts),
  );
  const medianMps = median(speedsMps) ?? 0;
  const deviationMps = median(speedsMps, (speedMps) => Math.abs(speedMps - medianMps)) ?? 0;
  return deviationMps > MAX_SPEED_DEVIATION * medianMps;
}

function getCentroid(fixes: readonly TimedPosition[]): TimedPosition {
  return fixes.reduce((centroid, fix, index) => ({
    ts: centroid.ts + (fix.ts - centroid.ts) / (index + 1),
    ...interpolatePosition(centroid, fix, 1 / (index + 1)),
  }));
}

/**
 * Returns the points that follow `fixes[0]`. Noise lengthens a path, so a noisy one is reduced
 * to its last fix under open sky, and otherwise to the centroids of its two halves.
 */
export function smoothPath(fixes: readonly AccurateFix[]): TimedPosition[] {
  const points = fixes.slice(1);
  const isOpenSky = fixes.every(({ accuracyM }) => accuracyM <= OPEN_SKY_ACCURACY_M);
  if (isOpenSky) return hasJitter(fixes) ? points.slice(-1) : points;
  if (!hasJitter(fixes) && !hasUnsteadySpeed(fixes)) return points;
  const middleIndex = Math.ceil(points.length / 2);
  return [points.slice(0, middleIndex), points.slice(middleIndex)].map(getCentroid);
}

/**
 * The distance from `from` to `to` on a path that arrives from `previous`. A chord understates
 * a curve, so this is the length of the circular arc that turns by the same angle.
 */
export function getArcLengthM(previous: Position, from: Position, to: Position): number {
  const incomingM = getDistanceM(previous, from);
  const chordM = getDistanceM(from, to);
  const turnCosine =
    (getDistanceM(previous, to) ** 2 - incomingM ** 2 - chordM ** 2) / (2 * incomingM * chordM);
  const turnRad = Math.acos(turnCosine);
  // `turnRad` is NaN when two of the positions coincide.
  const isCurve = turnRad > 0 && turnRad <= MAX_CURVE_ANGLE_RAD;
  return isCurve ? (chordM * turnRad) / (2 * Math.sin(turnRad / 2)) : chordM;
}
