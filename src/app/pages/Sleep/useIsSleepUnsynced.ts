/** @file Whether the paired ring may hold a sleep that the phone has not read. */

import { canHaveUnsyncedSleep } from '../../../domain/gaps/unsyncedSleep';
import type { LocalDate } from '../../../domain/time/localDate';
import { getDayRange } from '../../../domain/time/timeZone';
import { useNow, useTimeZone } from '../../hooks/useNow';
import { useIsRingPaired, useRingState } from '../Ring/useRing';

export function useIsSleepUnsynced(wakeDate: LocalDate): boolean {
  const now = useNow();
  const dayRange = getDayRange(wakeDate, useTimeZone());
  const isPaired = useIsRingPaired();
  const isUnsynced = useRingState(
    ({ lastSyncAt, failedLogTypes }) =>
      failedLogTypes.includes('sleep') || canHaveUnsyncedSleep(dayRange, lastSyncAt, now),
  );
  return isPaired && isUnsynced;
}
