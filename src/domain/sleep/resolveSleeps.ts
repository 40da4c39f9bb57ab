/** @file Derives the displayed sleeps from stored sessions and corrections. */

import { greatest, groups, sort } from 'd3-array';

import { getDurationMin, hasOverlap } from '../time/ranges';
import { applyCorrection, listActiveCorrections, type SleepCorrection } from './sleepCorrection';
import { scoreSleepRecord } from './sleepRecord';
import type { ScoreComponents, SleepRecord, SleepSession } from './sleepSession';
import { getSleepStatistics } from './sleepStatistics';

export type Sleep = SleepSession & { isCorrected: boolean };
export type ScoredSleep = Sleep & { score: number; components: ScoreComponents };

/** Sorts by start and keeps the longest of overlapping sessions, which has absorbed the others. */
function listDistinctSessions(sessions: readonly SleepSession[]): SleepSession[] {
  const distinctSessions: SleepSession[] = [];
  for (const session of sort(
    sessions,
    ({ start }) => start,
    ({ id }) => id,
  )) {
    const previous = distinctSessions.at(-1);
    if (!previous || !hasOverlap(previous, session)) distinctSessions.push(session);
    else if (getDurationMin(session) > getDurationMin(previous))
      distinctSessions.splice(-1, 1, session);
  }
  return distinctSessions;
}

function resolveSleep(
  session: SleepSession,
  corrections: readonly SleepCorrection[],
): Sleep | null {
  const activeCorrections = listActiveCorrections(session, corrections);
  if (activeCorrections.length === 0) return { ...session, isCorrected: false };
  const corrected = activeCorrections.reduce<SleepRecord | null>(
    (record, correction) => record && applyCorrection(record, correction),
    session,
  );
  return corrected && { ...session, ...scoreSleepRecord(corrected), isCorrected: true };
}

/**
 * Returns the sleeps in time order, with their range, stages, date and score corrected. The vitals
 * of a stored session already describe its corrected range.
 */
export function resolveSleeps(
  sessions: readonly SleepSession[],
  corrections: readonly SleepCorrection[],
): Sleep[] {
  return listDistinctSessions(sessions).flatMap(
    (session) => resolveSleep(session, corrections) ?? [],
  );
}

export function listDeletedSessions(
  sessions: readonly SleepSession[],
  corrections: readonly SleepCorrection[],
): SleepSession[] {
  return listDistinctSessions(sessions).filter((session) => !resolveSleep(session, corrections));
}

export function isScoredSleep(sleep: Sleep): sleep is ScoredSleep {
  return sleep.score !== null && sleep.components !== null;
}

/** The scored sleep with the most time asleep of each wake date, in the order of `sleeps`. */
export function listMainSleeps(sleeps: readonly Sleep[]): ScoredSleep[] {
  return groups(sleeps.filter(isScoredSleep), ({ date }) => date).flatMap(
    ([, candidates]) =>
      greatest(candidates, ({ stages }) => getSleepStatistics(stages).asleepMin) ?? [],
  );
}
