/** @file The state of a workout in progress. Apart from a back-fill, each event costs constant time. */

import type { Position } from '../map/coordinates';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_SECOND } from '../time/units';
import type { Body } from './body';
import {
  backfillHeartRates,
  createHeartRateAccumulator,
  type HeartRateReading,
} from './heartRates';
import { getActiveMs, isPausedAt } from './pauses';
import type { RecordingEvent, StepTotalEvent } from './recordingEvent';
import { isAccurateFix, type LocationFix, type RoutePoint } from './route';
import { createRouteFilter } from './routeFilter';
import { createRoutePreview } from './routePreview';
import { countActiveSteps, getMovementTotals } from './stepCount';
import type { WorkoutDetail } from './trackCodec';
import type { Workout, WorkoutHeader } from './workout';

/** An immutable view whose size does not grow with the workout. */
export type RecordingSnapshot = {
  /** The workout as it would be saved at the time of the snapshot. */
  workout: Workout;
  pauses: readonly TimeRange[];
  routePreview: readonly RoutePoint[];
  lastAccurateFix: (Position & { ts: number }) | null;
};

export type Recording = {
  header: WorkoutHeader;
  applyEvent: (event: RecordingEvent) => void;
  isPaused: () => boolean;
  /** False for the positions and heart rates of a pause, which are shown but never stored. */
  isNeededForReplay: (event: RecordingEvent) => boolean;
  getSnapshot: (now: number) => RecordingSnapshot;
  /** Returns the `candidates` that a back-fill at `now` would add. */
  selectMissingReadings: (
    candidates: readonly HeartRateReading[],
    now: number,
  ) => HeartRateReading[];
  /** A paused workout ends where its last pause began. */
  getResult: (now: number) => WorkoutDetail;
};

export function createRecording(header: WorkoutHeader, body: Body): Recording {
  const { start, type } = header;
  const routeFilter = createRouteFilter(type);
  const getRoutePreview = createRoutePreview(routeFilter.route);
  let pauses: readonly TimeRange[] = [];
  let heartRates: HeartRateReading[] = [];
  let heartRateAccumulator = createHeartRateAccumulator(body, () => pauses);
  let lastAccurateFix: LocationFix | null = null;
  let lastActiveFixTs = start;
  let lastStepTotal: StepTotalEvent | null = null;
  let steps: number | null = null;

  function getOpenPause(): TimeRange | null {
    const lastPause = pauses.at(-1);
    return lastPause?.end === Infinity ? lastPause : null;
  }

  /** Android delivers fixes late, so the fix's own time decides whether it was paused. */
  function addFix(fix: LocationFix): void {
    if (!isAccurateFix(fix) || fix.ts < (lastAccurateFix?.ts ?? start)) return;
    lastAccurateFix = fix;
    if (isPausedAt(fix.ts, pauses)) return;
    const interval = { start: lastActiveFixTs, end: fix.ts };
    if (getActiveMs(interval, pauses) < interval.end - interval.start) routeFilter.endSegment();
    lastActiveFixTs = fix.ts;
    routeFilter.addFix(fix);
  }

  function addHeartRate(reading: HeartRateReading): void {
    if (reading.ts <= (heartRates.at(-1)?.ts ?? start - 1) || isPausedAt(reading.ts, pauses))
      return;
    heartRates.push(reading);
    heartRateAccumulator.addReading(reading);
  }

  function addStepTotal(total: StepTotalEvent): void {
    if (lastStepTotal) steps = (steps ?? 0) + countActiveSteps(lastStepTotal, total, pauses);
    lastStepTotal = total;
  }

  function applyBackfill(candidates: readonly HeartRateReading[], end: number): void {
    heartRates = backfillHeartRates(heartRates, candidates, { start, end, pauses });
    heartRateAccumulator = createHeartRateAccumulator(body, () => pauses);
    heartRates.forEach(heartRateAccumulator.addReading);
  }

  /** The bounds keep `pauses` ordered if the phone's clock is set back. */
  function setPaused(isPaused: boolean, ts: number): void {
    const openPause = getOpenPause();
    if (isPaused && !openPause) {
      pauses = [...pauses, { start: Math.max(ts, pauses.at(-1)?.end ?? start), end: Infinity }];
    } else if (!isPaused && openPause) {
      pauses = [...pauses.slice(0, -1), { ...openPause, end: Math.max(ts, openPause.start) }];
    }
  }

  function getWorkout(now: number): Workout {
    const end = getOpenPause()?.start ?? Math.max(now, start);
    const activeSec = Math.floor(getActiveMs({ start, end }, pauses) / MS_PER_SECOND);
    return {
      ...header,
      end,
      pausedSec: Math.floor((end - start) / MS_PER_SECOND) - activeSec,
      ...getMovementTotals(
        type,
        { steps, routeDistanceM: routeFilter.route.at(-1)?.distanceM ?? null },
        body,
      ),
      ...heartRateAccumulator.getTotals(end),
    };
  }

  return {
    header,

    applyEvent(event) {
      switch (event.kind) {
        case 'fix':
          return addFix(event);
        case 'heartRate':
          return addHeartRate({ ts: event.ts, bpm: event.bpm, source: 'stream' });
        case 'stepTotal':
          return addStepTotal(event);
        case 'backfill':
          return applyBackfill(event.readings, event.ts);
        case 'pause':
        case 'resume':
          return setPaused(event.kind === 'pause', event.ts);
      }
    },

    isPaused: () => getOpenPause() !== null,

    isNeededForReplay: ({ kind, ts }) =>
      (kind !== 'fix' && kind !== 'heartRate') || !isPausedAt(ts, pauses),

    getSnapshot: (now) => ({
      workout: getWorkout(now),
      pauses,
      routePreview: getRoutePreview(),
      lastAccurateFix,
    }),

    selectMissingReadings(candidates, end) {
      const merged = new Set(backfillHeartRates(heartRates, candidates, { start, end, pauses }));
      return candidates.filter((candidate) => merged.has(candidate));
    },

    getResult(now) {
      routeFilter.endSegment();
      const closedPauses = pauses.filter(({ end }) => end !== Infinity);
      return {
        workout: getWorkout(now),
        track: { route: routeFilter.route, heartRates, pauses: closedPauses },
      };
    },
  };
}
