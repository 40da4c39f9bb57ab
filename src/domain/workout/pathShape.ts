/** @file The shape of a path of fixes: how noisy it is, which fixes describe it, and its curves' length. */

import { median } from 'd3-array';

import { getDistanceM, interpolatePosition, type Position } from '../map/coordinates';
import { MS_PER_SECOND } from '../time/units';
import type { AccurateFix, LocationFix } from './route';

/** A person does not sustain this acceleration, so a path that implies it is jitter. */
const MAX_MEDIAN_ACCELERATION_MPS2 = 1.5;
/** A sharper turn is a corner between straight lines. */
const MAX_CURVE_ANGLE_RAD = Math.PI / 2;
const OPEN_SKY_ACCURACY_M = 5;
const SPACING_ACCURACY_FACTOR = 2;

/** The acceleration that explains the offset of `fix` from uniform motion between its neighbours. */
function getAccelerationMps2(previous: LocationFix, fix: LocationFix, next: LocationFix): number {
  const beforeSec = (fix.ts - previous.ts) / MS_PER_SECOND;
  const afterSec = (next.ts - fix.ts) / MS_PER_SECOND;
  const expected = interpolatePosition(previous, next, beforeSec / (beforeSec + afterSec));
  return (2 * getDistanceM(expected, fix)) / (beforeSec * afterSec);
}

export function isNoisyPath(fixes: readonly LocationFix[]): boolean {
  const medianMps2 = median(fixes, (fix, index) => {
    const previous = fixes[index - 1];
    const next = fixes[index + 1];
    return previous && next ? getAccelerationMps2(previous, fix, next) : null;
  });
  return (medianMps2 ?? 0) > MAX_MEDIAN_ACCELERATION_MPS2;
}

/**
 * Keeps both ends of `fixes`, and spaces the rest further apart the less accurate they are. The error
 * of closely spaced fixes would add to the path's length.
 */
export function thinByAccuracy(fixes: readonly AccurateFix[]): AccurateFix[] {
  const keptFixes: AccurateFix[] = [];
  for (const fix of fixes) {
    const previous = keptFixes.at(-1);
    const minSpacingM = SPACING_ACCURACY_FACTOR * (fix.accuracyM - OPEN_SKY_ACCURACY_M);
    if (!previous || fix === fixes.at(-1) || getDistanceM(previous, fix) >= minSpacingM)
      keptFixes.push(fix);
  }
  return keptFixes;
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
