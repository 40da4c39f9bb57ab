/** @file Runs a sync plan. Each read is committed on its own: first its records, then its cursor. */

import { convertWallTs, restartClockPeriods } from '../../domain/ring/ringClock';
import { RING_LOG_TYPES, type LogSlot, type RingLogType } from '../../domain/ring/ringLog';
import type { SyncCheckpoint } from '../../domain/ring/syncCheckpoint';
import type { LocalDate } from '../../domain/time/localDate';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time/units';
import { assertNotAborted } from '../../ring/cancellation';
import { readLog } from '../../ring/logReader';
import { isInterruption, isRingError, RingError } from '../../ring/RingError';
import {
  advanceCursor,
  getBufferStart,
  getCursor,
  planSync,
  type LogRead,
  type PlanTime,
} from '../../ring/syncPlanner';
import { loadCheckpoint, saveCheckpoint } from './checkpoints';
import { importLog } from './importLog';
import type { RingContext } from './RingContext';
import { recordGap } from './ringGaps';
import type { SyncProgress } from './RingService';

/** A larger lead over the phone's clock is not drift. */
const MAX_CLOCK_LEAD_MS = 30 * MS_PER_MINUTE;

type Options = {
  logTypes: readonly RingLogType[];
  signal: AbortSignal;
  onProgress?: (progress: SyncProgress) => void;
  onStepsRead: (date: LocalDate, slots: readonly LogSlot[]) => void;
};

function getLatestCursorTime(checkpoint: SyncCheckpoint, time: PlanTime): number {
  return Math.max(
    ...RING_LOG_TYPES.map((logType) => getCursor(checkpoint, logType, time).syncedUntil),
  );
}

function getPlanTime({ pairingStore, platform }: RingContext): PlanTime {
  return { clockPeriods: pairingStore.get().clockPeriods, now: platform.clock.getNow() };
}

function countDays(reads: readonly LogRead[]): number {
  return new Set(reads.map(({ to }) => to)).size;
}

/** For a day after the app has set the clock back, earlier rows also lie in the future. */
function assertClockIsNotAhead(
  stepsSlots: readonly LogSlot[],
  { historyStartAt }: SyncCheckpoint,
  { clockPeriods: [period], now }: PlanTime,
): void {
  if (now - Math.max(period.start, historyStartAt) < MS_PER_DAY) return;
  const maxTs = now + MAX_CLOCK_LEAD_MS;
  if (stepsSlots.some(({ wallTs }) => convertWallTs(wallTs, period) > maxTs)) {
    throw new RingError('clock-reset', `steps rows must start by maxTs=${maxTs}`);
  }
}

/** Returns the logs that failed. It rejects on an interruption, and with `clock-reset`. */
export async function syncHistory(
  context: RingContext,
  { logTypes, signal, onProgress, onStepsRead }: Options,
): Promise<RingLogType[]> {
  const { client, store, platform } = context;
  let checkpoint = await loadCheckpoint(context);
  const time = getPlanTime(context);
  let pendingReads = planSync(checkpoint, logTypes, time);
  let isClockVerified = false;
  const totalDayCount = countDays(pendingReads);
  const failedLogTypes = new Set<RingLogType>();

  async function runRead(read: LogRead): Promise<void> {
    const { logType } = read;
    const log = await readLog(read, {
      client,
      clock: platform.clock,
      clockPeriods: time.clockPeriods,
      signal,
    });
    if (logType === 'steps') {
      assertClockIsNotAhead(log.slots, checkpoint, getPlanTime(context));
      if (log.slots.length > 0) isClockVerified = true;
      onStepsRead(read.to, log.slots);
    }
    await importLog(context, log, { historyStartAt: checkpoint.historyStartAt, signal });

    assertNotAborted(signal);
    const isLogComplete =
      !failedLogTypes.has(logType) && pendingReads.every((other) => other.logType !== logType);
    const cursor = advanceCursor(
      getCursor(checkpoint, logType, time),
      { read, isLogComplete },
      time,
    );
    checkpoint = await saveCheckpoint(context, {
      ...checkpoint,
      cursors: { ...checkpoint.cursors, [logType]: cursor },
    });
  }

  function handleReadFailure({ logType }: LogRead, error: unknown): void {
    if (isInterruption(error) || isRingError(error, 'clock-reset')) throw error;
    platform.logError(`sync ${logType} log`, error);
    failedLogTypes.add(logType);
    // The other days of an unanswered log would each cost the same timeout.
    if (isRingError(error, 'timeout'))
      pendingReads = pendingReads.filter((read) => read.logType !== logType);
  }

  /** Only steps rows state their date, so they go first until one has confirmed the ring's clock. */
  function takeNextRead(): LogRead | undefined {
    const stepsRead = isClockVerified
      ? undefined
      : pendingReads.find(({ logType }) => logType === 'steps');
    const read = stepsRead ?? pendingReads[0];
    pendingReads = pendingReads.filter((other) => other !== read);
    return read;
  }

  await recordGap(store, 'expired', {
    start: getLatestCursorTime(checkpoint, time),
    end: getBufferStart(time),
  });
  for (let read = takeNextRead(); read; read = takeNextRead()) {
    assertNotAborted(signal);
    try {
      await runRead(read);
    } catch (error) {
      handleReadFailure(read, error);
    }
    onProgress?.({ completedDayCount: totalDayCount - countDays(pendingReads), totalDayCount });
  }
  return [...failedLogTypes];
}

/** After a clock reset the times of the unsynced slots are unknown, so the history restarts now. */
export async function discardUnsyncedHistory(context: RingContext): Promise<void> {
  const checkpoint = await loadCheckpoint(context);
  const time = getPlanTime(context);
  await recordGap(context.store, 'clock-reset', {
    start: getLatestCursorTime(checkpoint, time),
    end: time.now,
  });
  // The checkpoint alone would not keep a later consent grant from importing those slots.
  await context.pairingStore.update({
    clockPeriods: restartClockPeriods(time.clockPeriods[0], time.now),
  });
  await saveCheckpoint(context, {
    ...checkpoint,
    historyStartAt: time.now,
    isImportChoicePending: false,
    cursors: {},
  });
}
