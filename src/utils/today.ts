/** @file The current date of the injected clock. */

import type { LocalDate } from '../domain/time/localDate';
import { getLocalDate } from '../domain/time/timeZone';
import type { Clock } from '../platform/Clock';

export function getToday(clock: Clock): LocalDate {
  return getLocalDate(clock.getNow(), clock.getTimeZone());
}
