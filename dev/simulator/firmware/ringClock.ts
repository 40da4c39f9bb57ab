/** @file The ring's clock, which has no zone. A `wallTs` is its reading as if it were UTC, in milliseconds. */

import type { TimeRange } from '../../../src/domain/time/timeZone';
import { MS_PER_DAY, MS_PER_SECOND } from '../../../src/domain/time/units';
import { createCommandPacket, decodeBcd, type Packet } from '../packets';
import type { RingContext } from './RingContext';
import { getValueAt } from './ringState';

/** The logs keep today and this many earlier days. */
export const MAX_DAYS_AGO = 6;

/** A smaller correction results from the request's one-second resolution and its latency. */
const MIN_CLOCK_CORRECTION_MS = 2 * MS_PER_SECOND;
/** Offsets 2-13 of the set-time reply: SpO2, and sleep on the bulk channel. */
const SHARED_CAPABILITIES = [0, 0, 0x02, 0, 0, 0, 0, 0x01, 0, 0x20, 0, 0];

export function getWallTs({ state, clock }: RingContext, ts = clock.getNow()): number {
  return ts + getValueAt(state.clockOffsetMs, ts);
}

export function getWallMidnight(context: RingContext, daysAgo: number): number {
  return (Math.floor(getWallTs(context) / MS_PER_DAY) - daysAgo) * MS_PER_DAY;
}

export function getDaysAgo(context: RingContext, wallTs: number): number {
  return getWallMidnight(context, 0) / MS_PER_DAY - Math.floor(wallTs / MS_PER_DAY);
}

export function isDayRetained(daysAgo: number): boolean {
  return daysAgo >= 0 && daysAgo <= MAX_DAYS_AGO;
}

/**
 * The past periods in which the clock read from `wallTs` for `durationMs`, oldest first.
 * A clock change can skip that interval or repeat it.
 */
export function listRecordedRanges(
  { state, clock }: RingContext,
  wallTs: number,
  durationMs: number,
): TimeRange[] {
  const periods = [{ ts: 0, value: state.clockOffsetMs.initial }, ...state.clockOffsetMs.changes];
  return periods
    .map(({ ts, value: offsetMs }, index) => ({
      start: Math.max(wallTs - offsetMs, ts, state.firstWornTs),
      end: Math.min(wallTs - offsetMs + durationMs, periods[index + 1]?.ts ?? clock.getNow() + 1),
    }))
    .filter(({ start, end }) => start < end);
}

export function setClockOffsetMs({ state, clock }: RingContext, offsetMs: number): void {
  state.clockOffsetMs.changes.push({ ts: clock.getNow(), value: offsetMs });
}

export function handleSetTime(context: RingContext, payload: DataView): Packet[] {
  const { clock, model, bulkPacketSize } = context;
  const getField = (offset: number): number => decodeBcd(payload.getUint8(offset));
  const wallTs = Date.UTC(2000 + getField(0), getField(1) - 1, ...[2, 3, 4, 5].map(getField));
  if (Math.abs(wallTs - getWallTs(context)) >= MIN_CLOCK_CORRECTION_MS) {
    setClockOffsetMs(context, Math.ceil((wallTs - clock.getNow()) / MS_PER_SECOND) * MS_PER_SECOND);
  }
  const temperatureFlag = Number(model.hasTemperature);
  const stressAndHrvFlags = model.hasHrv ? 0x30 : 0x10;
  return [
    createCommandPacket(0x2f, bulkPacketSize),
    createCommandPacket(0x01, temperatureFlag, ...SHARED_CAPABILITIES, stressAndHrvFlags),
  ];
}
