/** @file Turns location fixes into a route. Jitter while standing and GPS jumps add no distance. */

import { getDistanceM } from '../map/coordinates';
import { MS_PER_SECOND } from '../time/units';
import { getArcLengthM, isNoisyPath, thinByAccuracy } from './pathShape';
import { isAccurateFix, type AccurateFix, type LocationFix, type RoutePoint } from './route';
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

  function appendPoint({ ts, lat, lon }: AccurateFix): void {
    const segmentTail = route.slice(-2).filter((point) => point.segmentIndex === segmentIndex);
    const last = segmentTail.at(-1);
    const stepM = last ? getArcLengthM(segmentTail[0] ?? last, last, { lat, lon }) : 0;
    route.push({ ts, lat, lon, distanceM: (route.at(-1)?.distanceM ?? 0) + stepM, segmentIndex });
  }

  /** After a stop or in a noisy signal, the route goes straight from `from` to `to`. */
  function commitMovement(from: AccurateFix, to: AccurateFix): void {
    if (!hasSegmentPoints()) appendPoint(from);
    const isPathUsable = !hasStopped && !isNoisyPath(pendingFixes);
    (isPathUsable ? thinByAccuracy(pendingFixes).slice(1) : [to]).forEach(appendPoint);
    setAnchor(to);
  }

  function setAnchor(fix: AccurateFix | null): void {
    anchor = fix;
    pendingFixes = fix ? [fix] : [];
    hasStopped = false;
    lastStationaryTs = fix?.ts ?? -Infinity;
  }

  function addReachableFix(fix: AccurateFix): void {
    if (!anchor) return setAnchor(fix);
    const noiseRadiusM = getNoiseRadiusM(anchor, fix);
    const windowStart = fix.ts - (noiseRadiusM / MIN_MOVING_SPEED_MPS) * MS_PER_SECOND;
    pendingFixes.push(fix);
    while ((pendingFixes[1]?.ts ?? Infinity) < windowStart) {
      pendingFixes.shift();
      hasStopped = true;
    }
    const hasMoved =
      getDistanceM(pendingFixes[0] ?? anchor, fix) >= noiseRadiusM ||
      (hasStopped && getDistanceM(anchor, fix) >= noiseRadiusM + MAX_DRIFT_M);
    if (!hasMoved) lastStationaryTs = fix.ts;
    else if (fix.ts - lastStationaryTs >= MIN_MOVEMENT_MS) commitMovement(anchor, fix);
  }

  function endSegment(): void {
    const lastFix = pendingFixes.at(-1);
    if (hasSegmentPoints()) {
      if (anchor && lastFix && lastFix !== anchor && !hasStopped) commitMovement(anchor, lastFix);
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

  function addFix(fix: LocationFix): void {
    if (!isAccurateFix(fix) || fix.ts <= latestTs) return;
    latestTs = fix.ts;
    const lastOutlier = outliers.at(-1);
    if (lastOutlier && isReachable(lastOutlier, fix)) return addOutlier(fix);
    outliers = [];
    const lastFix = pendingFixes.at(-1);
    if (lastFix && !isReachable(lastFix, fix)) addOutlier(fix);
    else addReachableFix(fix);
  }

  return { route, addFix, endSegment };
}
