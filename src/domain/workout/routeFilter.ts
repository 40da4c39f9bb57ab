/** @file Turns location fixes into a route. Jitter while standing and GPS jumps add no distance. */

import { getDistanceM, interpolatePosition, type Position } from '../map/coordinates';
import { MS_PER_SECOND } from '../time/units';
import { getArcLengthM, smoothPath } from './pathShape';
import {
  isAccurateFix,
  type AccurateFix,
  type LocationFix,
  type RoutePoint,
  type TimedPosition,
} from './route';
import type { WorkoutType } from './workout';

const MAX_FOOT_SPEED_MPS = 12.5;
const MAX_CYCLE_SPEED_MPS = 35;
/** This many consistent fixes after a jump show that the new position is the correct one. */
const RELOCATION_FIX_COUNT = 3;

const NOISE_RADIUS_ACCURACY_FACTOR = 3;
const MIN_NOISE_RADIUS_M = 10;
/** A shorter excursion from the noise radius is jitter. */
const MIN_MOVEMENT_MS = 3 * MS_PER_SECOND;
/** Leaving the noise radius more slowly than this is drift, up to `MAX_DRIFT_M` beyond it. */
const MIN_MOVING_SPEED_MPS = 0.3;
const MAX_DRIFT_M = 60;

export type RouteFilter = {
  /** Append-only. */
  route: readonly RoutePoint[];
  /** Ignores a fix that is inaccurate or not later than the previous one. */
  addFix: (fix: LocationFix) => void;
  /** Completes the current segment. The next fix starts a new one. */
  endSegment: () => void;
};

function getNoiseRadiusM(first: AccurateFix, second: AccurateFix): number {
  const radiusM = NOISE_RADIUS_ACCURACY_FACTOR * Math.max(first.accuracyM, second.accuracyM);
  return Math.max(MIN_NOISE_RADIUS_M, radiusM);
}

export function createRouteFilter(type: WorkoutType): RouteFilter {
  const maxSpeedMps = type === 'cycle' ? MAX_CYCLE_SPEED_MPS : MAX_FOOT_SPEED_MPS;
  const route: RoutePoint[] = [];
  let segmentIndex = 0;
  let latestTs = -Infinity;
  /** The segment's last fix that counts as movement, or its first fix. */
  let anchor: AccurateFix | null = null;
  /** Recent fixes inside the noise radius. While `hasStopped` is false, the first is `anchor`. */
  let pendingFixes: AccurateFix[] = [];
  /** The running mean of the fixes since `anchor`, over the length of `pendingFixes`. */
  let meanPosition: Position | null = null;
  let hasStopped = false;
  let lastStationaryTs = -Infinity;
  /** Consecutive fixes that are too far from `pendingFixes` for `maxSpeedMps`. */
  let outliers: AccurateFix[] = [];

  function isReachable(from: AccurateFix, to: AccurateFix): boolean {
    const maxDistanceM = (maxSpeedMps * (to.ts - from.ts)) / MS_PER_SECOND;
    return getDistanceM(from, to) <= maxDistanceM + from.accuracyM + to.accuracyM;
  }

  function hasSegmentPoints(): boolean {
    return route.at(-1)?.segmentIndex === segmentIndex;
  }

  function appendPoint({ ts, lat, lon }: TimedPosition): void {
    const segmentTail = route.slice(-2).filter((point) => point.segmentIndex === segmentIndex);
    const last = segmentTail.at(-1);
    const stepM = last ? getArcLengthM(segmentTail[0] ?? last, last, { lat, lon }) : 0;
    route.push({ ts, lat, lon, distanceM: (route.at(-1)?.distanceM ?? 0) + stepM, segmentIndex });
  }

  /** After a stop, the route goes straight from `from` to `to`. */
  function commitMovement(from: AccurateFix, to: AccurateFix): void {
    if (!hasSegmentPoints()) appendPoint(from);
    (hasStopped ? [to] : smoothPath(pendingFixes)).forEach(appendPoint);
    setAnchor(to);
  }

  function setAnchor(fix: AccurateFix | null): void {
    anchor = fix;
    meanPosition = fix;
    pendingFixes = fix ? [fix] : [];
    hasStopped = false;
    lastStationaryTs = fix?.ts ?? -Infinity;
  }

  function addReachableFix(fix: AccurateFix): void {
    if (!anchor || !meanPosition) return setAnchor(fix);
    const noiseRadiusM = getNoiseRadiusM(anchor, fix);
    const windowStart = fix.ts - (noiseRadiusM / MIN_MOVING_SPEED_MPS) * MS_PER_SECOND;
    pendingFixes.push(fix);
    while ((pendingFixes[1]?.ts ?? Infinity) < windowStart) {
      pendingFixes.shift();
      hasStopped = true;
    }
    // During a stop, two single fixes are occasionally a noise radius apart. A fix and the mean are not.
    const hasMoved =
      getDistanceM(hasStopped ? meanPosition : anchor, fix) >= noiseRadiusM ||
      getDistanceM(anchor, fix) >= noiseRadiusM + MAX_DRIFT_M;
    meanPosition = interpolatePosition(meanPosition, fix, 1 / pendingFixes.length);
    if (!hasMoved) lastStationaryTs = fix.ts;
    else if (fix.ts - lastStationaryTs >= MIN_MOVEMENT_MS) commitMovement(anchor, fix);
  }

  function endSegment(): void {
    const lastFix = pendingFixes.at(-1);
    if (hasSegmentPoints()) {
      if (anchor && lastFix && lastFix !== anchor && !hasStopped) commitMovement(anchor, lastFix);
      // A smoothed path ends before its last fix.
      if (anchor && route.at(-1)?.ts !== anchor.ts) appendPoint(anchor);
      segmentIndex += 1;
    }
    setAnchor(null);
    outliers = [];
  }

  function addOutlier(fix: AccurateFix): void {
    outliers.push(fix);
    if (outliers.length < RELOCATION_FIX_COUNT) return;
    const relocatedFixes = outliers;
    endSegment();
    relocatedFixes.forEach(addReachableFix);
  }

  /** A fix that is back inside the noise radius shows that the outliers were noise. */
  function continuesJump(fix: AccurateFix): boolean {
    const lastOutlier = outliers.at(-1);
    const lastFix = pendingFixes.at(-1);
    if (!lastOutlier || !lastFix) return false;
    return (
      isReachable(lastOutlier, fix) && getDistanceM(lastFix, fix) >= getNoiseRadiusM(lastFix, fix)
    );
  }

  function addFix(fix: LocationFix): void {
    if (!isAccurateFix(fix) || fix.ts <= latestTs) return;
    latestTs = fix.ts;
    if (continuesJump(fix)) return addOutlier(fix);
    outliers = [];
    const lastFix = pendingFixes.at(-1);
    if (lastFix && !isReachable(lastFix, fix)) addOutlier(fix);
    else addReachableFix(fix);
  }

  return { route, addFix, endSegment };
}
