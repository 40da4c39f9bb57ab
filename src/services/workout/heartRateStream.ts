/**
 * @file Keeps the ring's workout stream running. The ring is not paused with the workout: heart rate
 * stays visible, and the ring's stored series has no time missing, so that it can be aligned.
 */

import { MS_PER_SECOND } from '../../domain/time/units';
import type { WorkoutType } from '../../domain/workout/workout';
import type { Platform } from '../../platform/Platform';
import {
  createWorkoutControlRequest,
  decodeWorkoutFrame,
  SPORT_TYPES,
  type WorkoutAction,
} from '../../ring/protocol/workout';
import type { RingClient, SensorLease } from '../../ring/RingClient';
import type { Unsubscribe } from '../../types/subscription';
import { createRingErrorHandler } from './ringErrors';

const SILENCE_TIMEOUT_MS = 3 * MS_PER_SECOND;
/** A start resets the sensor's warm-up, so starts are spaced further apart. */
const START_TIMEOUT_MS = 20 * MS_PER_SECOND;

type Options = Pick<Platform, 'clock' | 'logError'> & {
  client: RingClient;
  type: WorkoutType;
  /** Whether an earlier process may have started the ring's workout. */
  isRestored: boolean;
  isPaused: () => boolean;
  /** Receives null during warm-up and when the stream stops. */
  onHeartRate: (bpm: number | null) => void;
};

export function getSportType(type: WorkoutType): number {
  return SPORT_TYPES[type === 'strength' ? 'other' : type];
}

/** Stopping releases the sensor; ending the ring's workout is left to the caller. */
export function startHeartRateStream({
  client,
  clock,
  logError,
  type,
  isRestored,
  isPaused,
  onHeartRate,
}: Options): Unsubscribe {
  let lease: SensorLease | null = null;
  let cancelTimeout: Unsubscribe | null = null;
  let hasStarted = isRestored;
  let hasUnansweredResume = false;
  let isRequestPending = false;
  let isStopped = false;

  async function sendAction(action: WorkoutAction): Promise<void> {
    if (!isStopped) await client.send(createWorkoutControlRequest(action, getSportType(type)));
  }

  function scheduleTimeout(delayMs: number): void {
    cancelTimeout?.();
    if (isStopped) return lease?.release();
    cancelTimeout = clock.setTimer(() => {
      onHeartRate(null);
      void restoreStream();
    }, delayMs);
  }

  /** A start discards the ring's workout, so a resume is tried first. Returns the time to wait for a frame. */
  async function sendNextAction(): Promise<number> {
    lease ??= await client.acquireSensor({ priority: 'user' });
    if (hasStarted && !hasUnansweredResume) {
      await sendAction('resume');
      hasUnansweredResume = true;
      return SILENCE_TIMEOUT_MS;
    }
    // A workout that was left paused must not keep the sensor on beyond the ring's own time limit.
    if (isPaused()) return SILENCE_TIMEOUT_MS;
    // Ending first makes the ring store a workout that is still open. Without one, it may refuse.
    await sendAction('end').catch(() => undefined);
    await sendAction('start');
    hasStarted = true;
    return START_TIMEOUT_MS;
  }

  async function restoreStream(): Promise<void> {
    if (isRequestPending) return;
    isRequestPending = true;
    const delayMs = await sendNextAction().catch(
      createRingErrorHandler(logError, 'start workout stream'),
    );
    isRequestPending = false;
    scheduleTimeout(delayMs ?? SILENCE_TIMEOUT_MS);
  }

  const subscriptions = [
    client.onFrame(decodeWorkoutFrame, ({ state, bpm }) => {
      if (state !== 'running') return;
      hasStarted = true;
      hasUnansweredResume = false;
      scheduleTimeout(SILENCE_TIMEOUT_MS);
      onHeartRate(bpm);
    }),
    client.onConnect(() => {
      hasUnansweredResume = false;
      void restoreStream();
    }),
    client.onDisconnect(() => onHeartRate(null)),
  ];
  void restoreStream();

  return () => {
    isStopped = true;
    cancelTimeout?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    lease?.release();
  };
}
