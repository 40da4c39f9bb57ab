/** @file Runs the location updates of an outdoor workout, and follows changes of the permission. */

import { Mutex } from 'async-mutex';

import type { LocationFix } from '../../domain/workout/route';
import type { Unsubscribe } from '../../types/subscription';
import type { LocationStatus, WorkoutContext } from './WorkoutRecorder';

/** Turning location on in Android's quick settings causes no app state change. */
const DISABLED_POLL_INTERVAL_MS = 5000;

type Listeners = {
  /** Receives each batch in time order. */
  onFixes: (fixes: LocationFix[]) => void;
  onStatus: (status: LocationStatus) => void;
};

/** Returns the function that stops the updates. Neither rejects. */
export function startLocationFeed(
  { platform, language }: WorkoutContext,
  { onFixes, onStatus }: Listeners,
): () => Promise<void> {
  const { location, appState, clock, logError } = platform;
  const mutex = new Mutex();
  let status: LocationStatus | null = null;
  let cancelPoll: Unsubscribe | null = null;
  let isStopped = false;

  async function updateStatus(): Promise<void> {
    cancelPoll?.();
    if (isStopped) return;
    try {
      const access = await location.getAccess();
      if (access === 'precise' && status !== 'precise') {
        await location.startUpdates({
          title: language.i18n.t('workout.notification.title'),
          body: language.i18n.t('workout.notification.body'),
        });
      }
      status = access;
    } catch (error) {
      logError('start location updates', error);
      status = 'failed';
    }
    onStatus(status);
    if (status === 'disabled')
      cancelPoll = clock.setTimer(enqueueUpdate, DISABLED_POLL_INTERVAL_MS);
  }

  function enqueueUpdate(): void {
    void mutex.runExclusive(updateStatus);
  }

  const subscriptions = [
    location.onFixes((fixes) => onFixes([...fixes].sort((a, b) => a.ts - b.ts))),
    // The wearer may return from the system settings, and Android starts updates only in the foreground.
    appState.subscribe(({ isForeground }) => {
      if (isForeground) enqueueUpdate();
    }),
  ];
  enqueueUpdate();

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    return mutex.runExclusive(() => {
      cancelPoll?.();
      return stopLocationUpdates(platform);
    });
  };
}

export function stopLocationUpdates({
  location,
  logError,
}: WorkoutContext['platform']): Promise<void> {
  return location.stopUpdates().catch((error: unknown) => logError('stop location updates', error));
}

/** A failure or a refusal leaves the workout without a route. */
export async function requestLocationAccess({
  location,
  logError,
}: WorkoutContext['platform']): Promise<void> {
  try {
    // Android reports an expired one-time grant as denied. The system decides whether to prompt again.
    const access = await location.getAccess();
    if (access === 'undetermined' || access === 'denied') await location.requestAccess();
  } catch (error) {
    logError('request location access', error);
  }
}
