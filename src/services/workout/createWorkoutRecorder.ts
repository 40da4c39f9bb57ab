/** @file Begins, pauses, restores and saves workouts. */

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createWorkoutRepository } from '../../data/repositories/workoutRepository';
import { MS_PER_SECOND } from '../../domain/time/units';
import { getBody } from '../../domain/workout/body';
import { createRecording } from '../../domain/workout/recording';
import { createWorkoutHeader, isOutdoorType, type WorkoutType } from '../../domain/workout/workout';
import type { Unsubscribe } from '../../types/subscription';
import { applyTimeout } from '../../utils/timers';
import { runInTimeSlices } from '../../utils/timeSlicing';
import { readCheckpoint, removeCheckpoint, type Checkpoint } from './checkpoint';
import { requestLocationAccess, stopLocationUpdates } from './locationFeed';
import { createRecordingSession, type RecordingSession } from './recordingSession';
import { createRingCompletion } from './ringCompletion';
import type { WorkoutContext, WorkoutRecorder, WorkoutRing, WorkoutState } from './WorkoutRecorder';

const IDLE_STATE: WorkoutState = {
  status: 'idle',
  snapshot: null,
  bpm: null,
  locationStatus: null,
};
const FINAL_STEPS_TIMEOUT_MS = 2 * MS_PER_SECOND;

export function createWorkoutRecorder(
  context: WorkoutContext,
  { ring }: { ring: WorkoutRing },
): WorkoutRecorder {
  const { platform, store, profile } = context;
  const { clock, logError } = platform;
  const workouts = createWorkoutRepository(store, clock);
  const state = createStore<WorkoutState>(() => IDLE_STATE);
  const mutex = new Mutex();
  let session: RecordingSession | null = null;
  let subscriptions: Unsubscribe[] = [];
  const completion = createRingCompletion(context, {
    client: ring.client,
    isRecorderIdle: () => session === null,
  });

  async function openSession(checkpoint: Checkpoint): Promise<RecordingSession> {
    const recording = createRecording(checkpoint.header, checkpoint.body);
    await runInTimeSlices(recording.replayInSteps(checkpoint.events), clock);
    session = createRecordingSession(
      context,
      { ring, recording, onChange: (changes) => state.setState(changes) },
      checkpoint,
    );
    return session;
  }

  async function closeSession(closingSession: RecordingSession): Promise<void> {
    await closingSession.stopRecording();
    try {
      await removeCheckpoint(store);
      await completion.enqueueWorkout(closingSession.recording.header);
    } catch (error) {
      logError('close workout', error);
    }
    session = null;
    state.setState(IDLE_STATE);
    completion.processQueue();
  }

  async function beginWorkout(type: WorkoutType): Promise<void> {
    if (session) return;
    if (isOutdoorType(type)) await requestLocationAccess(platform);
    const header = createWorkoutHeader(type, clock.getNow(), clock.getTimeZone());
    const body = getBody(await profile.read(), header.date);
    const newSession = await openSession({
      header,
      body,
      events: [],
      savedAt: header.start,
      chunkCount: 0,
    });
    completion.markWorkoutOpen();
    newSession.startSensors();
    state.setState({ status: 'recording' });
  }

  async function pauseWorkout(): Promise<void> {
    if (state.getState().status !== 'recording') return;
    state.setState({ status: 'paused' });
    await session?.setPaused(true);
  }

  async function finishWorkout(): Promise<string> {
    if (!session) throw new Error('finish requires a workout, but status=idle');
    await applyTimeout(pauseWorkout(), clock, FINAL_STEPS_TIMEOUT_MS).catch((error: unknown) =>
      logError('read final workout steps', error),
    );
    const detail = await runInTimeSlices(session.recording.getResultInSteps(clock.getNow()), clock);
    await workouts.save(detail);
    await closeSession(session);
    return detail.workout.id;
  }

  function discardWorkout(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (session) await closeSession(session);
    });
  }

  /** Stops the sensors. The checkpoint stays, so that the next sign-in can resume or save the workout. */
  async function releaseSession(): Promise<void> {
    await session?.stopRecording();
    session = null;
    state.setState(IDLE_STATE);
  }

  /** A withdrawal deletes all health data, which includes the workout in progress. */
  function subscribeToWithdrawal(): Unsubscribe {
    let wasStoring = store.getReplica() !== null;
    return store.onChange(() => {
      const isStoring = store.getReplica() !== null;
      if (wasStoring && !isStoring)
        discardWorkout().catch((error: unknown) => logError('discard workout', error));
      wasStoring = isStoring;
    });
  }

  async function restoreWorkout(): Promise<void> {
    const checkpoint = await readCheckpoint(store, logError);
    if (!checkpoint) return;
    if (await workouts.get(checkpoint.header.id)) {
      // The process ended after the save.
      await removeCheckpoint(store);
      await completion.enqueueWorkout(checkpoint.header);
      return;
    }
    await openSession(checkpoint);
    state.setState({ status: 'interrupted' });
  }

  return {
    state,
    begin: (type) => mutex.runExclusive(() => beginWorkout(type)),
    finish: () => mutex.runExclusive(finishWorkout),
    discard: discardWorkout,

    pause() {
      if (!mutex.isLocked()) void pauseWorkout();
    },

    resume() {
      const { status } = state.getState();
      if (!session || status === 'recording' || mutex.isLocked()) return;
      void session.setPaused(false);
      if (status === 'interrupted') session.startSensors();
      state.setState({ status: 'recording' });
    },

    async start() {
      // The location task outlives the process that started it.
      await stopLocationUpdates(platform);
      await restoreWorkout();
      subscriptions = [ring.client.onConnect(completion.processQueue), subscribeToWithdrawal()];
      completion.processQueue();
    },

    async dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await mutex.runExclusive(releaseSession);
      await completion.dispose();
    },
  };
}
