/** @file Encodes the sleep and nap logs. */

import type { SleepStage } from '../../../src/domain/sleep/sleepSession';
import type { TimeRange } from '../../../src/domain/time/timeZone';
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from '../../../src/domain/time/units';
import { createBulkPacket, encodeLittleEndian, type Packet } from '../packets';
import type { Sleep } from '../wearer/sleepStages';
import type { Wearer } from '../wearer/wearer';
import { getDaysAgo, getWallTs, isDayRetained, MAX_DAYS_AGO } from './ringClock';
import type { RingContext } from './RingContext';

type RecordedSleep = Sleep & { isNap: boolean };

const STAGE_CODES: Record<SleepStage, number> = { light: 0x02, deep: 0x03, rem: 0x04, awake: 0x05 };
const MAX_SEGMENT_MINUTES = 255;
const MAX_NAP_MS = 180 * MS_PER_MINUTE;
const MIN_DETECTED_SLEEP_MS = 15 * MS_PER_MINUTE;

/**
 * The sleeps that began in `range` with the ring worn. One that is in progress ends at the last
 * full minute of `range`.
 */
export function listRecordedSleeps(wearer: Wearer, range: TimeRange): RecordedSleep[] {
  const lastTs = range.end - (range.end % MS_PER_MINUTE);
  return wearer
    .listSleeps(range)
    .filter(({ start }) => start >= range.start && start + MIN_DETECTED_SLEEP_MS <= lastTs)
    .filter(({ start }) => wearer.getState(start).isWorn)
    .map(({ start, end, stages }) => ({
      start,
      end: Math.min(end, lastTs),
      stages: stages
        .filter((segment) => segment.start < lastTs)
        .map((segment) => ({ ...segment, end: Math.min(segment.end, lastTs) })),
      isNap: end - start <= MAX_NAP_MS,
    }));
}

function encodeSegments({ stages }: Sleep): number[] {
  const bytes = [];
  for (const { stage, start, end } of stages) {
    const durationMin = Math.round((end - start) / MS_PER_MINUTE);
    for (let minutes = durationMin; minutes > 0; minutes -= MAX_SEGMENT_MINUTES) {
      bytes.push(STAGE_CODES[stage], Math.min(minutes, MAX_SEGMENT_MINUTES));
    }
  }
  return bytes;
}

function encodeMinuteOfDay(wallTs: number): number[] {
  return encodeLittleEndian(Math.floor(wallTs / MS_PER_MINUTE) % MINUTES_PER_DAY, 2);
}

function encodeSleeps(context: RingContext, sleeps: Sleep[], maxDaysAgo: number): number[] {
  const records = sleeps.flatMap((sleep) => {
    const wallStart = getWallTs(context, sleep.start);
    const wallEnd = wallStart + sleep.end - sleep.start;
    const daysAgo = getDaysAgo(context, wallEnd);
    if (!isDayRetained(daysAgo) || daysAgo > maxDaysAgo) return [];
    const content = [
      ...encodeMinuteOfDay(wallStart),
      ...encodeMinuteOfDay(wallEnd),
      ...encodeSegments(sleep),
    ];
    return [[daysAgo, content.length, ...content]];
  });
  return [records.length, ...records.flat()];
}

export function handleSleepLog(context: RingContext, payload: DataView): Packet[] {
  const now = context.clock.getNow();
  const start = Math.max(context.state.firstWornTs, now - (MAX_DAYS_AGO + 2) * MS_PER_DAY);
  const sleeps = listRecordedSleeps(context.wearer, { start, end: now });
  const createMessage = (type: number, isNap: boolean): Packet => {
    const selectedSleeps = sleeps.filter((sleep) => sleep.isNap === isNap);
    return createBulkPacket(type, encodeSleeps(context, selectedSleeps, payload.getUint8(0)));
  };
  const nights = createMessage(0x27, false);
  return context.model.hasNaps ? [createMessage(0x3e, true), nights] : [nights];
}
