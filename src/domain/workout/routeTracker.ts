/** @file Builds a workout's route from the fixes of its active time, and lists the periods without GPS. */

import { getDistanceM } from '../map/coordinates';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_SECOND } from '../time/units';
import { getActiveMs, isPausedAt } from './pauses';
import type { AccurateFix, RoutePoint } from './route';
import { createRouteFilter } from './routeFilter';
import type { WorkoutHeader } from './workout';

/** The GPS signal counts as lost after this long without an accurate fix. */
export const MAX_FIX_INTERVAL_MS = 15 * MS_PER_SECOND;

/** `routeDistanceM` is the length of the straight line on which the route crosses the gap, or 0. */
export type SignalGap = TimeRange & { routeDistanceM: number };

export type RouteTracker = {
  /** Append-only. */
  route: readonly RoutePoint[];
  /** Ignores a fix that is out of order, or whose own time falls in a pause. */
  addFix: (fix: AccurateFix) => void;
  /** Adds the movement since the route's last point. */
  endRoute: () => void;
  /** Includes the time before the first fix, and from the last fix to `end`. */
  listSignalGaps: (end: number) => SignalGap[];
};

export function createRouteTracker(
  { type, start }: WorkoutHeader,
  getPauses: () => readonly TimeRange[],
): RouteTracker {
  const filter = createRouteFilter(type);
  const closedGaps: SignalGap[] = [];
  let lastFix: AccurateFix | null = null;

  const getRangeSinceLastFix = (end: number): TimeRange => ({ start: lastFix?.ts ?? start, end });
  const isSignalGap = (range: TimeRange): boolean =>
    getActiveMs(range, getPauses()) > MAX_FIX_INTERVAL_MS;

  return {
    route: filter.route,
    endRoute: filter.endSegment,

    addFix(fix) {
      const range = getRangeSinceLastFix(fix.ts);
      if (fix.ts < range.start || isPausedAt(fix.ts, getPauses())) return;
      const followsPause = getActiveMs(range, getPauses()) < range.end - range.start;
      if (followsPause) filter.endSegment();
      if (isSignalGap(range)) {
        const routeDistanceM = lastFix && !followsPause ? getDistanceM(lastFix, fix) : 0;
        closedGaps.push({ ...range, routeDistanceM });
      }
      lastFix = fix;
      filter.addFix(fix);
    },

    listSignalGaps(end) {
      const range = getRangeSinceLastFix(end);
      return isSignalGap(range) ? [...closedGaps, { ...range, routeDistanceM: 0 }] : closedGaps;
    },
  };
}
