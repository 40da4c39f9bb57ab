/** @file After a workout, ends it on the ring and back-fills its gaps: at once, or at the next connection. */

import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { createWorkoutRepository } from '../../data/repositories/workoutRepository';
import { MS_PER_SECOND } from '../../domain/time/units';
import { getBody } from '../../domain/workout/body';
import { backfillWorkout, hasHeartRateGap } from '../../domain/workout/savedBackfill';
import {
  workoutHeaderSchema,
  type WorkoutHeader,
  type WorkoutType,
} from '../../domain/workout/workout';
import { createWorkoutControlRequest } from '../../ring/protocol/workout';
import type { RingClient } from '../../ring/RingClient';
import { isRingError } from '../../ring/RingError';
import type { Unsubscribe } from '../../types/subscription';
import { getSportType } from './heartRateStream';
import { createRingErrorHandler } from './ringErrors';
import { readRingHistory } from './ringHistory';
import type { WorkoutContext } from './WorkoutRecorder';

/** The ring stores a workout after it has acknowledged the end. */
const RING_STORE_DELAY_MS = 2 * MS_PER_SECOND;
/** The ring keeps no more workouts than this. */
const MAX_PENDING_COUNT = 10;

export type RingCompletion = {
  /** Records that the ring's sensor must be switched off later. */
  markWorkoutOpen: () => void;
  /** Stores `header` durably, so that the work survives process termination. */
  enqueueWorkout: (header: WorkoutHeader) => Promise<void>;
  /** Processes the queue in the background if the ring is connected. */
  processQueue: () => void;
  /** Ends an open workout on a connected ring, whose sensor would otherwise stay on for hours. */
  dispose: () => Promise<void>;
};

type Dependencies = { client: RingClient; isRecorderIdle: () => boolean };

export function createRingCompletion(
  { store, profile, platform }: WorkoutContext,
  { client, isRecorderIdle }: Dependencies,
): RingCompletion {
  const workouts = createWorkoutRepository(store, platform.clock);
  const queue = store.getValue({
    name: 'workoutsAwaitingRing',
    schema: z.array(workoutHeaderSchema),
    requiresConsent: true,
  });
  // It holds no health data, so it outlives a process that ends without storage consent.
  const openMarker = store.getValue({
    name: 'isRingWorkoutOpen',
    schema: z.literal(true),
    requiresConsent: false,
  });
  const handleError = createRingErrorHandler(platform.logError, 'complete ring workout');
  const backfillMutex = new Mutex();
  let cancelTimer: Unsubscribe | null = null;
  let isDisposed = false;

  async function backfillSavedWorkout(id: string): Promise<void> {
    const detail = await workouts.getDetail(id);
    if (!detail) return;
    const { workout, track } = detail;
    if (!hasHeartRateGap(workout) && track.heartRates.every(({ source }) => source === 'stream'))
      return;
    const history = await readRingHistory(client, workout);
    const backfilled = backfillWorkout(
      detail,
      history,
      getBody(await profile.read(), workout.date),
    );
    // The wearer can delete the workout while the ring is being read.
    if (!isDisposed) await workouts.replace(backfilled);
  }

  async function backfillQueuedWorkouts(): Promise<void> {
    for (const { id } of (await queue.read()) ?? []) {
      await backfillSavedWorkout(id);
      if (isDisposed) return;
      await queue.update((headers) => (headers ?? []).filter((header) => header.id !== id));
    }
  }

  /** A ring that has restarted, or has ended the workout itself, may refuse. */
  async function sendEndRequest(type: WorkoutType): Promise<void> {
    try {
      await client.send(createWorkoutControlRequest('end', getSportType(type)));
    } catch (error) {
      if (!isRingError(error, 'rejected')) throw error;
    }
  }

  async function endRingWorkout(): Promise<void> {
    const lastQueuedHeader = (await queue.read())?.at(-1);
    if ((lastQueuedHeader || (await openMarker.read())) && isRecorderIdle()) {
      await sendEndRequest(lastQueuedHeader?.type ?? 'other');
      if (!isDisposed && isRecorderIdle()) await openMarker.remove();
    }
    if (!lastQueuedHeader || isDisposed) return;
    cancelTimer?.();
    cancelTimer = platform.clock.setTimer(() => {
      backfillMutex.runExclusive(backfillQueuedWorkouts).catch(handleError);
    }, RING_STORE_DELAY_MS);
  }

  return {
    markWorkoutOpen() {
      openMarker.write(true).catch(handleError);
    },

    enqueueWorkout: (header) =>
      queue.update((headers) => [...(headers ?? []), header].slice(-MAX_PENDING_COUNT)),

    processQueue() {
      endRingWorkout().catch(handleError);
    },

    dispose() {
      isDisposed = true;
      cancelTimer?.();
      return endRingWorkout().catch(handleError);
    },
  };
}
