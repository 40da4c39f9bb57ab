/** @file What a battery forecast means for the wearer: the time left, and the coming night. */

import { getNextMorning } from '../reminders/wakingHours';
import { MS_PER_DAY, MS_PER_HOUR } from '../time/units';
import type { BatteryForecast } from './batteryForecast';

const MAX_DISPLAYED_HOURS = 48;
/** Applies until the drain rate is known. */
const MIN_NIGHT_PERCENT = 20;

/** A count of 0 hours means that the battery is expected to be empty. */
export function getTimeLeft(
  emptyAt: number,
  now: number,
): { unit: 'hours' | 'days'; count: number } {
  const remainingMs = Math.max(0, emptyAt - now);
  const hourCount = Math.round(remainingMs / MS_PER_HOUR);
  if (hourCount <= MAX_DISPLAYED_HOURS) return { unit: 'hours', count: hourCount };
  return { unit: 'days', count: Math.round(remainingMs / MS_PER_DAY) };
}

export function hasChargeForNight(
  forecast: BatteryForecast,
  percent: number,
  { now, timeZone }: { now: number; timeZone: string },
): boolean {
  if (forecast.status !== 'draining') return percent >= MIN_NIGHT_PERCENT;
  return forecast.emptyAt >= getNextMorning(now, timeZone);
}
