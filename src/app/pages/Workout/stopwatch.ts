/** @file Formats a duration as a stopwatch shows it. */

const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatStopwatch(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / SECONDS_PER_HOUR);
  const minutes = String(Math.floor((totalSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE));
  const seconds = String(totalSec % SECONDS_PER_MINUTE).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
