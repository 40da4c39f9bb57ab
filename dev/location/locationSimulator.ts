/** @file A stand-in for the phone's location: a wearer who follows a route, with one fix a second. */

import { range } from 'd3-array';
import { EventEmitter } from 'eventemitter3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_SECOND } from '../../src/domain/time/units';
import type { LocationFix } from '../../src/domain/workout/route';
import type { Clock } from '../../src/platform/Clock';
import type { LocationAccess, LocationTracking } from '../../src/platform/LocationTracking';
import type { Unsubscribe } from '../../src/types/subscription';
import { SIMULATED_ROUTES } from './simulatedRoutes';

type LocationSettings = {
  access: LocationAccess;
  /** What the wearer answers to the permission prompt. */
  promptAnswer: LocationAccess;
  /** Null produces no fixes. */
  routeName: keyof typeof SIMULATED_ROUTES | null;
  speedMps: number;
  accuracyM: number;
};

export type LocationSimulator = {
  tracking: LocationTracking;
  settings: StoreApi<LocationSettings>;
  /** Delivers `fixes` as one batch, if updates are running. */
  emitFixes: (fixes: LocationFix[]) => void;
  isUpdating: () => boolean;
  getPromptCount: () => number;
};

export function createLocationSimulator(clock: Clock): LocationSimulator {
  const settings = createStore<LocationSettings>(() => ({
    access: 'undetermined',
    promptAnswer: 'precise',
    routeName: 'coast',
    speedMps: 3,
    accuracyM: 5,
  }));
  const events = new EventEmitter<{ fixes: [LocationFix[]] }>();
  let cancelTimer: Unsubscribe | null = null;
  let promptCount = 0;
  let distanceM = 0;

  function emitFixes(fixes: LocationFix[]): void {
    if (cancelTimer && fixes.length > 0) events.emit('fixes', fixes);
  }

  function advanceOneSecond(ts: number): LocationFix[] {
    const { routeName, speedMps, accuracyM } = settings.getState();
    distanceM += speedMps;
    return routeName ? [{ ts, accuracyM, ...SIMULATED_ROUTES[routeName](distanceM) }] : [];
  }

  /** After a clock jump, the missed fixes arrive as one batch. */
  function scheduleFixes(nextTs: number): void {
    cancelTimer = clock.setTimer(() => {
      const timestamps = range(nextTs, clock.getNow() + 1, MS_PER_SECOND);
      scheduleFixes(nextTs + timestamps.length * MS_PER_SECOND);
      emitFixes(timestamps.flatMap(advanceOneSecond));
    }, nextTs - clock.getNow());
  }

  const tracking: LocationTracking = {
    getAccess: () => Promise.resolve(settings.getState().access),

    requestAccess() {
      promptCount += 1;
      const { access, promptAnswer } = settings.getState();
      if (access === 'undetermined') settings.setState({ access: promptAnswer });
      return tracking.getAccess();
    },

    startUpdates() {
      const { access } = settings.getState();
      if (access !== 'precise' && access !== 'approximate')
        return Promise.reject(new Error(`startUpdates requires a permission; access=${access}`));
      if (!cancelTimer) scheduleFixes(clock.getNow() + MS_PER_SECOND);
      return Promise.resolve();
    },

    stopUpdates() {
      cancelTimer?.();
      cancelTimer = null;
      return Promise.resolve();
    },

    onFixes(listener) {
      events.on('fixes', listener);
      return () => events.off('fixes', listener);
    },
  };

  return {
    tracking,
    settings,
    emitFixes,
    isUpdating: () => cancelTimer !== null,
    getPromptCount: () => promptCount,
  };
}
