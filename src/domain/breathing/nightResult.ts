/** @file Combines a study's recordings with the sleeps that the ring reports afterwards. */

import { cross, greatest, sum } from 'd3-array';

import { isScoredSleep, type Sleep } from '../sleep/resolveSleeps';
import { isAsleep } from '../sleep/sleepStatistics';
import type { LocalDate } from '../time/localDate';
import { containsInstant, getDurationMin, getOverlapMs, hasOverlap } from '../time/ranges';
import type { TimeRange } from '../time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import type { StudyNight } from './breathingStudy';
import type { NightRecording } from './nightRecording';
import { selectDisturbanceTimes } from './signal/disturbances';

const MIN_SLEEP_MIN = 240;
const MIN_USABLE_MIN = 60;
/** A sleep record that starts within this time continues the previous one. */
const SLEEP_CONTINUATION_MS = MS_PER_HOUR;
/** The ring reports a sleep in progress as ending at about the time of the sync. */
const MIN_TIME_AWAKE_MS = 2 * MS_PER_MINUTE;

export type NightResult = {
  night: StudyNight;
  eventTimes: number[];
  /** False when this phone holds no checkpoint of the night. */
  hasRecording: boolean;
};

type SyncedData = {
  sleeps: readonly Sleep[];
  recordings: readonly NightRecording[];
  syncedAt: number;
  isAppInUse: boolean;
};

function getOverlapMin(ranges: readonly TimeRange[], otherRanges: readonly TimeRange[]): number {
  const overlapsMs = cross(ranges, otherRanges, getOverlapMs);
  return Math.floor(sum(overlapsMs) / MS_PER_MINUTE);
}

function evaluateNight(
  date: LocalDate,
  asleepRanges: readonly TimeRange[],
  recordings: readonly NightRecording[],
): NightResult {
  const segments = recordings.flatMap((recording) => recording.segments);
  const usableRanges = segments.flatMap((segment) => segment.usableRanges);
  const sleepMin = sum(asleepRanges, getDurationMin);
  const usableMin = getOverlapMin(usableRanges, asleepRanges);

  function getOutcome(): StudyNight['outcome'] {
    if (sleepMin < MIN_SLEEP_MIN) return 'shortSleep';
    if (usableMin >= MIN_USABLE_MIN) return 'counted';
    if (recordings.some((recording) => recording.hasReachedBatteryLimit)) return 'lowBattery';
    return getOverlapMin(segments, asleepRanges) >= MIN_USABLE_MIN ? 'poorSignal' : 'notRecorded';
  }

  const isDuringSleep = (ts: number): boolean =>
    asleepRanges.some((range) => containsInstant(range, ts));
  const trains = segments
    .flatMap((segment) => segment.trains)
    .map((train) => ({ ...train, surgeTimes: train.surgeTimes.filter(isDuringSleep) }));
  const outcome = getOutcome();
  const eventTimes =
    outcome === 'counted' ? selectDisturbanceTimes(trains, usableMin / MINUTES_PER_HOUR) : [];
  return {
    night: { date, outcome, sleepMin, usableMin, eventCount: eventTimes.length },
    eventTimes,
    hasRecording: recordings.length > 0,
  };
}

/**
 * Returns at most one result per wake date, for its longest sleep. A sleep that may still continue
 * has no result, unless it already counts and the wearer has opened the app.
 */
export function listNightResults({
  sleeps,
  recordings,
  syncedAt,
  isAppInUse,
}: SyncedData): NightResult[] {
  const listRecordings = (sleep: Sleep): NightRecording[] =>
    recordings.filter((recording) => hasOverlap(recording, sleep));
  const isFinal = ({ end }: TimeRange): boolean => syncedAt - end >= SLEEP_CONTINUATION_MS;
  const candidates = sleeps.filter(
    (sleep) => isScoredSleep(sleep) || listRecordings(sleep).length > 0,
  );
  const sleeplessRecordings = recordings.filter(
    (recording) => isFinal(recording) && !sleeps.some((sleep) => hasOverlap(recording, sleep)),
  );
  const dates = new Set([...candidates, ...sleeplessRecordings].map(({ date }) => date));

  return [...dates].flatMap((date) => {
    const sleepsOfDate = candidates.filter((candidate) => candidate.date === date);
    const sleep = greatest(sleepsOfDate, (candidate) => getDurationMin(candidate));
    if (!sleep) return evaluateNight(date, [], sleeplessRecordings);
    const result = evaluateNight(date, sleep.stages.filter(isAsleep), listRecordings(sleep));
    const hasWoken = isAppInUse && syncedAt - sleep.end >= MIN_TIME_AWAKE_MS;
    return isFinal(sleep) || (hasWoken && result.night.outcome === 'counted') ? result : [];
  });
}
