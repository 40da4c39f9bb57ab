/**
 * @file Converts between UTC instants and the wall clock of a time zone.
 * Hermes caches the device's zone until restart, so local `Date` methods are wrong after travel.
 */

import { addDays, getDateAtOffset, getUtcMidnight, type LocalDate } from './localDate';
import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from './units';

/** UTC epoch milliseconds; `start` is inclusive and `end` is exclusive. */
export type TimeRange = { start: number; end: number };

type ZoneCache = { formatter: Intl.DateTimeFormat; offsetsByTs: Map<number, number> };

/** Every zone changes its offset on a multiple of this interval. */
const TRANSITION_STEP_MS = 15 * MS_PER_MINUTE;

const WALL_CLOCK_OPTIONS: Intl.DateTimeFormatOptions = {
  hour12: false,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};

const cachesByZone = new Map<string, ZoneCache>();

/** Hermes rejects some zone names that the system reports. The device's zone then applies. */
function createZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', WALL_CLOCK_OPTIONS);
  }
}

function getZoneCache(timeZone: string): ZoneCache {
  const cache = cachesByZone.get(timeZone) ?? {
    formatter: createZoneFormatter(timeZone),
    offsetsByTs: new Map<number, number>(),
  };
  cachesByZone.set(timeZone, cache);
  return cache;
}

/** Derives the offset from numeric parts, because Hermes on iOS reports `timeZoneName` incorrectly. */
function lookUpOffsetMin(ts: number, timeZone: string): number {
  const { formatter, offsetsByTs } = getZoneCache(timeZone);
  const cachedOffsetMin = offsetsByTs.get(ts);
  if (cachedOffsetMin !== undefined) return cachedOffsetMin;

  const parts = formatter.formatToParts(ts);
  const getPart = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, midnight is formatted as hour 24.
  const wallTs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour') % 24,
    getPart('minute'),
  );
  const offsetMin = (wallTs - ts) / MS_PER_MINUTE;
  offsetsByTs.set(ts, offsetMin);
  return offsetMin;
}

/** Minutes east of UTC at `ts`. */
export function getUtcOffsetMin(ts: number, timeZone: string): number {
  const dayStart = Math.floor(ts / MS_PER_DAY) * MS_PER_DAY;
  const dayStartOffsetMin = lookUpOffsetMin(dayStart, timeZone);
  if (dayStartOffsetMin === lookUpOffsetMin(dayStart + MS_PER_DAY, timeZone))
    return dayStartOffsetMin;
  return lookUpOffsetMin(Math.floor(ts / TRANSITION_STEP_MS) * TRANSITION_STEP_MS, timeZone);
}

export function getLocalDate(ts: number, timeZone: string): LocalDate {
  return getDateAtOffset(ts, getUtcOffsetMin(ts, timeZone));
}

export function getMinuteOfDayAtOffset(ts: number, utcOffsetMin: number): number {
  return (Math.floor(ts / MS_PER_MINUTE) + utcOffsetMin) % MINUTES_PER_DAY;
}

export function getMinuteOfDay(ts: number, timeZone: string): number {
  return getMinuteOfDayAtOffset(ts, getUtcOffsetMin(ts, timeZone));
}

/**
 * The first instant at which the wall clock reads `minuteOfDay` on `date`, or later. A repeated
 * time therefore yields its first occurrence, and a skipped time yields the next valid minute.
 */
export function getInstant(date: LocalDate, minuteOfDay: number, timeZone: string): number {
  const wallTs = getUtcMidnight(date) + minuteOfDay * MS_PER_MINUTE;
  const largestOffsetMin = Math.max(
    getUtcOffsetMin(wallTs - MS_PER_DAY, timeZone),
    getUtcOffsetMin(wallTs + MS_PER_DAY, timeZone),
  );
  let ts = wallTs - largestOffsetMin * MS_PER_MINUTE;
  while (ts + getUtcOffsetMin(ts, timeZone) * MS_PER_MINUTE < wallTs) ts += MS_PER_MINUTE;
  return ts;
}

/** 23 or 25 hours long on the date of a daylight saving change. */
export function getDayRange(date: LocalDate, timeZone: string): TimeRange {
  return { start: getInstant(date, 0, timeZone), end: getInstant(addDays(date, 1), 0, timeZone) };
}
