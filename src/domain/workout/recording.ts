/** @file The state of a workout in progress. Apart from a back-fill, each event costs constant time. */

import { sum } from 'd3-array';

import { forEachInSteps, type Steps } from '../computation/computationSteps';
import type { Position } from '../map/coordinates';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_SECOND } from '../time/units';
import type { Body } from './body';
import {
  backfillHeartRates,
  createHeartRateAccumulator,
  type HeartRateReading,
} from './heartRates';
import { getMovementTotals, getStepLengthM } from './movement';
import { getActiveMs, isPausedAt } from './pauses';
import type { RecordingEvent } from './recordingEvent';
import { isAccurateFix, type AccurateFix, type LocationFix, type RoutePoint } from './route';
import { createRoutePreview } from './routePreview';
import { createRouteTracker, type RouteTracker } from './routeTracker';
import { createStepCounter } from './stepCount';
import type { WorkoutDetail } from './trackCodec';
import type { Workout, WorkoutHeader } from './workout';

const EVENTS_PER_STEP = 50;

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
  replayInSteps: (events: readonly RecordingEvent[]) => Steps<void>;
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
  getResultInSteps: (now: number) => Steps<WorkoutDetail>;
};

export function createRecording(header: WorkoutHeader, body: Body): Recording {
  const { start, type } = header;
  let pauses: readonly TimeRange[] = [];
  const getPauses = (): readonly TimeRange[] => pauses;
  /** In order of arrival. */
  const fixes: AccurateFix[] = [];
  const liveTracker = createRouteTracker(header, getPauses);
  const getRoutePreview = createRoutePreview(liveTracker.route);
  const stepCounter = createStepCounter(getPauses);
  let heartRates: HeartRateReading[] = [];
  let heartRateAccumulator = createHeartRateAccumulator(body, getPauses);
  let lastAccurateFix: LocationFix | null = null;

  function getOpenPause(): TimeRange | null {
    const lastPause = pauses.at(-1);
    return lastPause?.end === Infinity ? lastPause : null;
  }

  function addFix(fix: LocationFix): void {
    if (!isAccurateFix(fix)) return;
    if (fix.ts >= (lastAccurateFix?.ts ?? start)) lastAccurateFix = fix;
    if (!isPausedAt(fix.ts, pauses)) fixes.push(fix);
    liveTracker.addFix(fix);
  }

  function addHeartRate(reading: HeartRateReading): void {
    if (reading.ts <= (heartRates.at(-1)?.ts ?? start - 1) || isPausedAt(reading.ts, pauses))
      return;
    heartRates.push(reading);
    heartRateAccumulator.addReading(reading);
  }

  function applyBackfill(candidates: readonly HeartRateReading[], end: number): void {
    heartRates = backfillHeartRates(heartRates, candidates, { start, end, pauses });
    heartRateAccumulator = createHeartRateAccumulator(body, getPauses);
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

  function applyEvent(event: RecordingEvent): void {
    switch (event.kind) {
      case 'fix':
        return addFix(event);
      case 'heartRate':
        return addHeartRate({ ts: event.ts, bpm: event.bpm, source: 'stream' });
      case 'stepTotal':
        return stepCounter.addTotal(event);
      case 'backfill':
        return applyBackfill(event.readings, event.ts);
      case 'pause':
      case 'resume':
        return setPaused(event.kind === 'pause', event.ts);
    }
  }

  /** A signal gap counts with the distance of its steps if that exceeds the route's straight line. */
  function getGpsDistanceM({ route, listSignalGaps }: RouteTracker, end: number): number | null {
    const routeEnd = route.at(-1);
    if (!routeEnd) return null;
    const stepLengthM = getStepLengthM(type, body);
    const missingM = sum(listSignalGaps(end), (gap) =>
      Math.max(0, stepCounter.countStepsIn(gap) * stepLengthM - gap.routeDistanceM),
    );
    return routeEnd.distanceM + missingM;
  }

  function getWorkout(tracker: RouteTracker, now: number): Workout {
    const end = getOpenPause()?.start ?? Math.max(now, start);
    const activeSec = Math.floor(getActiveMs({ start, end }, pauses) / MS_PER_SECOND);
    return {
      ...header,
      end,
      pausedSec: Math.floor((end - start) / MS_PER_SECOND) - activeSec,
      ...getMovementTotals(
        type,
        { steps: stepCounter.getStepCount(), gpsDistanceM: getGpsDistanceM(tracker, end) },
        body,
      ),
      ...heartRateAccumulator.getTotals(end),
    };
  }

  return {
    header,
    applyEvent,
    replayInSteps: (events) => forEachInSteps(events, EVENTS_PER_STEP, applyEvent),

    isPaused: () => getOpenPause() !== null,

    isNeededForReplay: ({ kind, ts }) =>
      (kind !== 'fix' && kind !== 'heartRate') || !isPausedAt(ts, pauses),

    getSnapshot: (now) => ({
      workout: getWorkout(liveTracker, now),
      pauses,
      routePreview: getRoutePreview(),
      lastAccurateFix,
    }),

    selectMissingReadings(candidates, end) {
      const merged = new Set(backfillHeartRates(heartRates, candidates, { start, end, pauses }));
      return candidates.filter((candidate) => merged.has(candidate));
    },

    *getResultInSteps(now) {
      // The live route lacks any batch of fixes that arrived after a later one.
      const tracker = createRouteTracker(header, getPauses);
      const sortedFixes = [...fixes].sort((a, b) => a.ts - b.ts);
      yield* forEachInSteps(sortedFixes, EVENTS_PER_STEP, tracker.addFix);
      tracker.endRoute();
      const closedPauses = pauses.filter(({ end }) => end !== Infinity);
      return {
        workout: getWorkout(tracker, now),
        track: { route: tracker.route, heartRates, pauses: closedPauses },
      };
    },
  };
}
