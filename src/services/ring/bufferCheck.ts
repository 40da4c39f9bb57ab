/** @file Determines from the steps log, at pairing, which part of the ring's buffer is usable. */

import { RING_RETENTION_DAYS } from '../../domain/ring/ring';
import { convertWallTs, type ClockPeriod } from '../../domain/ring/ringClock';
import { getUtcDate } from '../../domain/time/localDate';
import { getUtcOffsetMin } from '../../domain/time/timeZone';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/units';
import { createStepsLogRequest, type StepsRow } from '../../ring/protocol/stepsLog';
import type { RingContext } from './RingContext';

type BufferCheck = {
  /** The rows of the newest day with steps. */
  rows: StepsRow[];
  /** Whether `rows` contradict the clock that the ring is assumed to hold. */
  isClockWrong: boolean;
  /** Whether the whole buffer holds no steps, or only one hour of them under a wrong clock. */
  isUnused: boolean;
};

export async function checkBuffer(
  { client, platform: { clock } }: RingContext,
  inherited: ClockPeriod | null,
): Promise<BufferCheck> {
  const now = clock.getNow();
  const utcOffsetMin = inherited?.utcOffsetMin ?? getUtcOffsetMin(now, clock.getTimeZone());
  const wallNow = now + utcOffsetMin * MS_PER_MINUTE;
  const readRows = (daysAgo: number): Promise<StepsRow[]> =>
    client.send(createStepsLogRequest(daysAgo));

  for (let daysAgo = 0; daysAgo < RING_RETENTION_DAYS; daysAgo += 1) {
    const rows = await readRows(daysAgo);
    if (rows.length === 0) continue;
    const expectedDate = getUtcDate(wallNow - daysAgo * MS_PER_DAY);
    const isClockWrong = rows.some(
      ({ wallTs }) => wallTs > wallNow || getUtcDate(wallTs) !== expectedDate,
    );
    const isUnused =
      isClockWrong && rows.length === 1 && (await readRows(daysAgo + 1)).length === 0;
    return { rows, isClockWrong, isUnused };
  }
  return { rows: [], isClockWrong: false, isUnused: true };
}

/**
 * Steps are logged per hour, so a history that starts within an hour lacks that hour's total. An
 * unused ring starts on the hour instead, unless that slot already holds steps.
 */
export function getFirstHistoryStart({ rows, isUnused }: BufferCheck, period: ClockPeriod): number {
  if (!isUnused) return period.start;
  const wallStart = period.start + period.utcOffsetMin * MS_PER_MINUTE;
  const wallHourStart = wallStart - (wallStart % MS_PER_HOUR);
  const isSlotUsed = rows.some(({ wallTs }) => wallTs === wallHourStart);
  return isSlotUsed ? period.start : convertWallTs(wallHourStart, period);
}
