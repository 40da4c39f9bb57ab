/** @file One workout in progress: feeds the sensors' events to its recording and its checkpoint. */

import { MS_PER_SECOND } from '../../domain/time/units';
import type { Recording } from '../../domain/workout/recording';
import type { RecordingEvent } from '../../domain/workout/recordingEvent';
import { isOutdoorType } from '../../domain/workout/workout';
import type { Unsubscribe } from '../../types/subscription';
import { createCheckpointWriter, type Checkpoint } from './checkpoint';
import { startHeartRateStream } from './heartRateStream';
import { startLocationFeed } from './locationFeed';
import { createRingErrorHandler } from './ringErrors';
import { readRingHistory } from './ringHistory';
import type { WorkoutContext, WorkoutRing, WorkoutState } from './WorkoutRecorder';

const CHECKPOINT_INTERVAL_MS = 5 * MS_PER_SECOND;
const STEP_POLL_INTERVAL_MS = 10 * MS_PER_SECOND;

export type RecordingSession = {
  recording: Recording;
  startSensors: () => void;
  /** Resolves once the ring's step total at this boundary has been read, or has failed. */
  setPaused: (isPaused: boolean) => Promise<void>;
  /** Stops the sensors and the checkpoints. */
  stopRecording: () => Promise<void>;
};

type Dependencies = {
  ring: WorkoutRing;
  /** It must hold the events of `checkpoint`. */
  recording: Recording;
  onChange: (changes: Partial<WorkoutState>) => void;
};

/** A `checkpoint` that has stored chunks is restored as paused since it was last saved. */
export function createRecordingSession(
  context: WorkoutContext,
  { ring, recording, onChange }: Dependencies,
  checkpoint: Checkpoint,
): RecordingSession {
  const { clock, logError } = context.platform;
  const { header } = checkpoint;
  const isRestored = checkpoint.chunkCount > 0;
  const writer = createCheckpointWriter(context.store, checkpoint);
  const cleanups: (() => Promise<void> | void)[] = [
    context.store.onChange((name) => name === null && writer.invalidateChunks()),
  ];
  let cancelCheckpointTimer: Unsubscribe | null = null;
  let lastCheckpointTs = clock.getNow();
  let lastStepPollTs = -Infinity;
  let isClosed = false;

  /** Also true after the clock has been set back. */
  function hasElapsed(sinceTs: number, intervalMs: number): boolean {
    return Math.abs(clock.getNow() - sinceTs) >= intervalMs;
  }

  function writeCheckpoint(): void {
    lastCheckpointTs = clock.getNow();
    cancelCheckpointTimer?.();
    cancelCheckpointTimer = recording.isPaused()
      ? null
      : clock.setTimer(writeCheckpoint, CHECKPOINT_INTERVAL_MS);
    writer
      .flushEvents(lastCheckpointTs)
      .catch((error: unknown) => logError('write workout checkpoint', error));
  }

  function recordEvents(events: readonly RecordingEvent[]): void {
    if (isClosed) return;
    for (const event of events) {
      recording.applyEvent(event);
      if (recording.isNeededForReplay(event)) writer.appendEvent(event);
    }
    onChange({ snapshot: recording.getSnapshot(clock.getNow()) });
    // Timers can be suspended while the screen is locked, so events also trigger checkpoints.
    if (hasElapsed(lastCheckpointTs, CHECKPOINT_INTERVAL_MS)) writeCheckpoint();
  }

  function pollSteps(): Promise<void> {
    lastStepPollTs = clock.getNow();
    return ring
      .refreshTotals()
      .then(
        ({ ts, steps }) => recordEvents([{ kind: 'stepTotal', ts, steps }]),
        createRingErrorHandler(logError, 'read workout steps'),
      );
  }

  function handleHeartRate(bpm: number | null): void {
    onChange({ bpm });
    if (bpm !== null) recordEvents([{ kind: 'heartRate', ts: clock.getNow(), bpm }]);
    if (hasElapsed(lastStepPollTs, STEP_POLL_INTERVAL_MS)) void pollSteps();
  }

  async function backfillGap(): Promise<void> {
    const history = await readRingHistory(ring.client, { ...header, end: clock.getNow() });
    const ts = clock.getNow();
    const readings = recording.selectMissingReadings(history.readings, ts);
    if (readings.length > 0) recordEvents([{ kind: 'backfill', ts, readings }]);
  }

  recordEvents(isRestored ? [{ kind: 'pause', ts: checkpoint.savedAt }] : []);

  return {
    recording,

    startSensors() {
      writeCheckpoint();
      void pollSteps();
      cleanups.push(
        startHeartRateStream({
          client: ring.client,
          clock,
          logError,
          type: header.type,
          isRestored,
          isPaused: recording.isPaused,
          onHeartRate: handleHeartRate,
        }),
        ring.client.onConnect(() => {
          backfillGap().catch(createRingErrorHandler(logError, 'back-fill workout'));
        }),
      );
      if (!isOutdoorType(header.type)) return;
      cleanups.push(
        startLocationFeed(context, {
          onFixes: (fixes) => recordEvents(fixes.map((fix) => ({ kind: 'fix', ...fix }))),
          onStatus: (locationStatus) => onChange({ locationStatus }),
        }),
      );
    },

    setPaused(isPaused) {
      recordEvents([{ kind: isPaused ? 'pause' : 'resume', ts: clock.getNow() }]);
      writeCheckpoint();
      return pollSteps();
    },

    async stopRecording() {
      isClosed = true;
      cancelCheckpointTimer?.();
      for (const cleanup of cleanups) await cleanup();
      await writer.waitForFlush();
    },
  };
}
