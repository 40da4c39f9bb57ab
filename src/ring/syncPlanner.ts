/** @file Decides from the cursors which days of which logs a sync reads. */

import { RING_RETENTION_DAYS } from '../domain/ring/ring';
import {
  getRingDate,
  getRingMidnight,
  listPeriodRanges,
  type ClockPeriods,
} from '../domain/ring/ringClock';
import type { RingLogType } from '../domain/ring/ringLog';
import type { SyncCheckpoint, SyncCursor } from '../domain/ring/syncCheckpoint';
import {
  getDateAtOffset,
  getTrailingRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '../domain/time/localDate';
import { MS_PER_MINUTE } from '../domain/time/units';

/** A measurement that begins before midnight is logged after it, so a day is final only after this delay. */
const FINALIZATION_DELAY_MS = 10 * MS_PER_MINUTE;

const MULTI_DAY_LOG_TYPES: readonly RingLogType[] = ['sleep', 'spo2', 'temp'];

/** One request's ring dates. Only a multi-day log has a `from` that precedes `to`. */
export type LogRead = DateRange & { logType: RingLogType };

export type PlanTime = { clockPeriods: ClockPeriods; now: number };

function getBufferDates({ clockPeriods, now }: PlanTime): DateRange {
  return getTrailingRange(getRingDate(clockPeriods, now), RING_RETENTION_DAYS);
}

/** The oldest instant that the ring still holds. */
export function getBufferStart(time: PlanTime): number {
  return getRingMidnight(time.clockPeriods, getBufferDates(time).from);
}

/** A cursor in the future means that the phone's clock went back; it is reset to the whole buffer. */
export function getCursor(
  checkpoint: SyncCheckpoint,
  logType: RingLogType,
  time: PlanTime,
): SyncCursor {
  const cursor = checkpoint.cursors[logType] ?? {
    syncedUntil: checkpoint.historyStartAt,
    finishedDates: [],
  };
  return cursor.syncedUntil > time.now
    ? { syncedUntil: getBufferStart(time), finishedDates: [] }
    : cursor;
}

/** The oldest ring date that can have changed since `ts`, under any offset held since then. */
function getFirstUnfinishedDate(ts: number, { clockPeriods, now }: PlanTime): LocalDate {
  const finalizedUntil = ts - FINALIZATION_DELAY_MS;
  const offsetsMin = listPeriodRanges(clockPeriods, now)
    .filter(({ end }) => end > finalizedUntil)
    .map(({ utcOffsetMin }) => utcOffsetMin);
  return getDateAtOffset(finalizedUntil, Math.min(...offsetsMin));
}

/** Newest day first, so that last night and today appear before the rest. */
export function planSync(
  checkpoint: SyncCheckpoint,
  logTypes: readonly RingLogType[],
  time: PlanTime,
): LogRead[] {
  const bufferDates = getBufferDates(time);
  const today = bufferDates.to;
  const hasConsent = checkpoint.consentVersion !== null;
  const dates = hasConsent ? listDates(bufferDates).toReversed() : [today];

  function planLog(logType: RingLogType): LogRead[] {
    const { syncedUntil, finishedDates } = getCursor(checkpoint, logType, time);
    const firstDate = getFirstUnfinishedDate(syncedUntil, time);
    const unfinishedDates = dates.filter(
      (date) => date === today || (date >= firstDate && !finishedDates.includes(date)),
    );
    return MULTI_DAY_LOG_TYPES.includes(logType)
      ? [{ logType, from: unfinishedDates.at(-1) ?? today, to: today }]
      : unfinishedDates.map((date) => ({ logType, from: date, to: date }));
  }

  const reads = logTypes.filter((logType) => hasConsent || logType !== 'sleep').flatMap(planLog);
  return dates.flatMap((date) => reads.filter(({ to }) => to === date));
}

/** The cursor after `read` was imported. `time` is that of the plan. */
export function advanceCursor(
  cursor: SyncCursor,
  { read, isLogComplete }: { read: LogRead; isLogComplete: boolean },
  time: PlanTime,
): SyncCursor {
  if (isLogComplete) return { syncedUntil: time.now, finishedDates: [] };
  if (read.to >= getFirstUnfinishedDate(time.now, time)) return cursor;
  const retainedDates = cursor.finishedDates.filter((date) => date >= getBufferDates(time).from);
  return { ...cursor, finishedDates: [...retainedDates, read.to] };
}
