/** @file Merges the ring's sleep records into the stored sessions. */

import { sort, sum } from 'd3-array';

import { getDurationMin, hasOverlap } from '../time/ranges';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_MINUTE } from '../time/units';
import { clipStages, scoreSleepRecord } from './sleepRecord';
import type { SleepRecord, SleepSession } from './sleepSession';
import { createSleepSessionId } from './sleepSessionId';
import { isAsleep } from './sleepStatistics';

/** Records with a shorter gap between them are one sleep. */
const MIN_SEPARATION_MS = 60 * MS_PER_MINUTE;

const NO_VITALS = { avgHr: null, lowestHr: null, avgHrv: null, avgSpo2: null, avgResp: null };

function isSameSleep(a: TimeRange, b: TimeRange): boolean {
  return hasOverlap(a, { start: b.start - MIN_SEPARATION_MS, end: b.end + MIN_SEPARATION_MS });
}

/** Whether `session` ends after `record` and already has stages for all of its time. */
function isOutdatedRead(record: SleepRecord, session: SleepRecord): boolean {
  const storedMin = sum(clipStages(session.stages, record), getDurationMin);
  return session.end > record.end && storedMin >= sum(record.stages, getDurationMin);
}

/** The union of both records; the stages of `preferred` win within its range. */
function joinRecords(preferred: SleepRecord, other: SleepRecord): SleepRecord {
  return {
    start: Math.min(preferred.start, other.start),
    end: Math.max(preferred.end, other.end),
    utcOffsetMin: (preferred.end > other.end ? preferred : other).utcOffsetMin,
    stages: [
      ...clipStages(other.stages, { end: preferred.start }),
      ...preferred.stages,
      ...clipStages(other.stages, { start: preferred.end }),
    ],
  };
}

/**
 * Returns the sessions to upsert. A session only grows and keeps its id. When a record joins two
 * sessions, the one with the lower id absorbs the other, which `resolveSleeps` then omits.
 */
export function mergeSleepRecords(
  storedSessions: readonly SleepSession[],
  records: readonly SleepRecord[],
): SleepSession[] {
  const sessionsById = new Map(storedSessions.map((session) => [session.id, session]));
  const recordsWithSleep = records.filter(({ stages }) => stages.some(isAsleep));

  for (const record of sort(recordsWithSleep, ({ end }) => end)) {
    const matches = sort(
      [...sessionsById.values()].filter((session) => isSameSleep(session, record)),
      ({ id }) => id,
    );
    if (matches.some((session) => isOutdatedRead(record, session))) continue;
    const target = matches[0] ?? { id: createSleepSessionId(record.start), ...NO_VITALS };
    const merged = matches.reduce(joinRecords, record);
    sessionsById.set(target.id, { ...target, ...scoreSleepRecord(merged) });
  }
  return [...sessionsById.values()].filter((session) => !storedSessions.includes(session));
}
