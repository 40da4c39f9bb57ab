/** @file When the ring's buffer starts to drop readings that were not synced. */

import { RING_RETENTION_DAYS } from '../ring/ring';
import { countDaysBetween, type LocalDate } from '../time/localDate';

const WARNING_DAY_COUNT = 3;

/** Null while no warning is due. A `remainingDayCount` of 0 means that readings are being dropped. */
export function getBufferExpiryWarning(
  lastSyncDate: LocalDate,
  today: LocalDate,
): { remainingDayCount: number } | null {
  const remainingDayCount = Math.max(
    0,
    RING_RETENTION_DAYS - countDaysBetween(lastSyncDate, today),
  );
  return remainingDayCount <= WARNING_DAY_COUNT ? { remainingDayCount } : null;
}
