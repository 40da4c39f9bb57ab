/**
 * @file Starts the recording that is due. It runs on ring notifications, because a suspended app
 * has no timers, and the frames of a recording then keep the app awake.
 */

import { Mutex } from 'async-mutex';

import { updateRestPeriod, type RestPeriod } from '../../domain/breathing/restPeriod';
import type { StreamSupport } from '../../domain/breathing/streamSupport';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time/units';
import type { Unsubscribe } from '../../types/subscription';
import type { BreathingContext } from './BreathingContext';
import { createNightRecorder, resolveOpenNight } from './nightRecorder';
import { isRateRecordingDue, recordBreathingRate } from './rateRecorder';
import { runSensorTask } from './sensorTask';
import { probeStreamSupport } from './streamProbe';

const MIN_STUDY_REST_MS = 10 * MS_PER_MINUTE;
const MIN_RATE_REST_MS = 30 * MS_PER_MINUTE;
const PROBE_RETRY_INTERVAL_MS = MS_PER_DAY;

type RecordingScheduler = {
  /** Has no effect while a recording runs. */
  startDueRecording: () => void;
  /** Treats the wearer as resting until the next steps. */
  assumeRest: () => void;
  /** Repeats a failed probe at once. */
  probeStream: () => Promise<StreamSupport>;
  /** Ends the running recording, and applies `change` before another one can start. */
  interruptRecording: (change?: () => Promise<void>) => Promise<void>;
};

export function createRecordingScheduler(context: BreathingContext): RecordingScheduler {
  const { ring, platform } = context;
  const { clock } = platform;
  const recorder = createNightRecorder(context);
  const mutex = new Mutex();
  const controllers = new Set<AbortController>();
  let rest: RestPeriod | null = null;
  let cancelTimer: Unsubscribe | undefined;

  function observeRest(): RestPeriod {
    rest = updateRestPeriod(rest, ring.liveTotals.getState().totals?.steps ?? 0, clock.getNow());
    return rest;
  }

  function runExclusive<Result>(
    task: (controller: AbortController) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    controllers.add(controller);
    return mutex.runExclusive(() => task(controller)).finally(() => controllers.delete(controller));
  }

  /** Resolves to the instant at which a study's next segment is due, if one is. */
  async function runDueRecording(controller: AbortController): Promise<number | null> {
    const restMs = clock.getNow() - observeRest().start;
    const isConnected = ring.state.getState().connection === 'connected';
    if (restMs < MIN_STUDY_REST_MS || !isConnected || !context.hasStorageConsent()) return null;

    const night = await resolveOpenNight(context);
    if (!night && (restMs < MIN_RATE_REST_MS || !(await isRateRecordingDue(context)))) return null;
    const support = await probeStreamSupport(context, controller, PROBE_RETRY_INTERVAL_MS);
    const { signal } = controller;
    if (support !== 'supported' || signal.aborted) return null;

    if (night)
      return runSensorTask(context, controller, () => recorder.continueNight(night, signal));
    await runSensorTask(context, controller, () => recordBreathingRate(context, signal));
    return null;
  }

  async function runDueRecordings(controller: AbortController): Promise<void> {
    let dueAt: number | null = clock.getNow();
    while (dueAt !== null && !controller.signal.aborted) {
      if (dueAt > clock.getNow()) {
        cancelTimer = clock.setTimer(startDueRecording, dueAt - clock.getNow());
        return;
      }
      dueAt = await runDueRecording(controller);
    }
  }

  function startDueRecording(): void {
    observeRest();
    if (mutex.isLocked()) return;
    cancelTimer?.();
    runExclusive(runDueRecordings).catch((error) => platform.logError('record pulse', error));
  }

  return {
    startDueRecording,
    probeStream: () => runExclusive((controller) => probeStreamSupport(context, controller, 0)),

    assumeRest() {
      rest = { ...observeRest(), start: clock.getNow() - MIN_STUDY_REST_MS };
    },

    interruptRecording(change) {
      cancelTimer?.();
      controllers.forEach((controller) => controller.abort());
      return mutex.runExclusive(() => change?.());
    },
  };
}
