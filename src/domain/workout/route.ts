/** @file A recorded route: its points, their thinning, and positions along it. */

import { bisector, range } from 'd3-array';
import { z } from 'zod';

import { interpolatePosition, type Position } from '../map/coordinates';

export const locationFixSchema = z.object({
  ts: z.number(),
  lat: z.number(),
  lon: z.number(),
  /** Null when the phone does not report it. */
  accuracyM: z.number().nullable(),
});

export type LocationFix = z.infer<typeof locationFixSchema>;

export type AccurateFix = LocationFix & { accuracyM: number };

export type TimedPosition = Position & { ts: number };

export type RoutePoint = TimedPosition & {
  /** Cumulative from the start of the workout. */
  distanceM: number;
  /** A pause or a GPS jump starts a new segment. Segments are not connected. */
  segmentIndex: number;
};

const MAX_ACCURACY_M = 30;

const distanceBisector = bisector((point: RoutePoint) => point.distanceM);

/** iOS marks an invalid position with a negative accuracy. */
export function isAccurateFix(fix: LocationFix): fix is AccurateFix {
  return fix.accuracyM !== null && fix.accuracyM >= 0 && fix.accuracyM <= MAX_ACCURACY_M;
}

/** Keeps the first point of each `spacingM` of distance, and both ends of each segment. */
export function thinRoute(route: readonly RoutePoint[], spacingM: number): RoutePoint[] {
  return route.filter((point, index) => {
    const previous = route[index - 1];
    return (
      previous?.segmentIndex !== point.segmentIndex ||
      route[index + 1]?.segmentIndex !== point.segmentIndex ||
      Math.floor(previous.distanceM / spacingM) !== Math.floor(point.distanceM / spacingM)
    );
  });
}

function interpolateRoute(route: readonly RoutePoint[], distanceM: number): RoutePoint | null {
  const index = distanceBisector.left(route, distanceM);
  const before = route[index - 1];
  const after = route[index];
  if (!before || !after) return null;
  const fraction = (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
  return {
    ts: before.ts + fraction * (after.ts - before.ts),
    ...interpolatePosition(before, after, fraction),
    distanceM,
    segmentIndex: after.segmentIndex,
  };
}

/** The points at which the route completes each multiple of `intervalM`. */
export function getDistanceMarkers(route: readonly RoutePoint[], intervalM: number): RoutePoint[] {
  const markerCount = Math.floor((route.at(-1)?.distanceM ?? 0) / intervalM);
  return range(1, markerCount + 1).flatMap(
    (multiple) => interpolateRoute(route, multiple * intervalM) ?? [],
  );
}
