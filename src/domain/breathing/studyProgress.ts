/** @file Creates a study and advances it, night by night, to its result. */

import { sort, sum } from 'd3-array';

import { getLocalDate } from '../time/timeZone';
import { calculateEventsPerHour, getBreathingBand } from './breathingBand';
import { STUDY_NIGHT_COUNT, type BreathingStudy, type StudyNight } from './breathingStudy';
import type { NightResult } from './nightResult';

const EVENT_KIND = 'pulseRateCycle';
const MAX_UNCOUNTED_NIGHT_COUNT = 5;
/** The intermittent schedule, which covers a third of a night, reads some elevated nights as normal. */
const LOW_COVERAGE_PCT = 50;

type NightEvents = Pick<NightResult, 'night' | 'eventTimes'>;

/** The id follows `previousId` even if the clock was set back. */
export function createStudy(now: number, timeZone: string, previousId?: string): BreathingStudy {
  return {
    id: new Date(Math.max(now, previousId ? Date.parse(previousId) + 1 : now)).toISOString(),
    startedAt: now,
    startDate: getLocalDate(now, timeZone),
    state: 'active',
    nightsDone: 0,
    nights: [],
    events: [],
    eventsPerHour: null,
    band: null,
  };
}

export function listCountedNights({ nights }: Pick<BreathingStudy, 'nights'>): StudyNight[] {
  return nights.filter(({ outcome }) => outcome === 'counted');
}

export function getAnalyzedMin(study: Pick<BreathingStudy, 'nights'>): number {
  return sum(listCountedNights(study), ({ usableMin }) => usableMin);
}

/** The share of the counted nights' sleep that was analysed. `study` must have a counted night. */
export function getCoveragePct(study: Pick<BreathingStudy, 'nights'>): number {
  const totalSleepMin = sum(listCountedNights(study), ({ sleepMin }) => sleepMin);
  return Math.round((100 * getAnalyzedMin(study)) / totalSleepMin);
}

export function hasLowCoverage(study: Pick<BreathingStudy, 'nights'>): boolean {
  return getCoveragePct(study) < LOW_COVERAGE_PCT;
}

/** `events` is in the order of `nights`, so each night's `eventCount` delimits its events. */
function listStoredNights({ nights, events }: BreathingStudy): NightEvents[] {
  const remainingTimes = events.map(({ ts }) => ts);
  return nights.map((night) => ({ night, eventTimes: remainingTimes.splice(0, night.eventCount) }));
}

/** The checkpoint of a stored night may have expired or be on another phone. */
function shouldReplaceNight(stored: StudyNight | undefined, result: NightResult): boolean {
  return result.hasRecording || !stored || stored.outcome === 'shortSleep';
}

function mergeNights(study: BreathingStudy, results: readonly NightResult[]): NightEvents[] {
  const entriesByDate = new Map(listStoredNights(study).map((entry) => [entry.night.date, entry]));
  for (const result of results) {
    const { date } = result.night;
    if (shouldReplaceNight(entriesByDate.get(date)?.night, result)) entriesByDate.set(date, result);
  }
  const entries = sort(entriesByDate.values(), ({ night }) => night.date);
  const keptEntries = [
    ...entries.filter(({ night }) => night.outcome === 'counted').slice(0, STUDY_NIGHT_COUNT),
    ...entries.filter(({ night }) => night.outcome !== 'counted').slice(-MAX_UNCOUNTED_NIGHT_COUNT),
  ];
  return entries.filter((entry) => keptEntries.includes(entry));
}

/** Idempotent. A study that is complete or cancelled does not change. */
export function applyNightResults(
  study: BreathingStudy,
  results: readonly NightResult[],
): BreathingStudy {
  if (study.state !== 'active') return study;
  const entries = mergeNights(study, results);
  const nights = entries.map(({ night }) => night);
  const events = entries.flatMap(({ eventTimes }) =>
    eventTimes.map((ts) => ({ ts, kind: EVENT_KIND })),
  );
  const next = { ...study, nights, events, nightsDone: listCountedNights({ nights }).length };
  if (next.nightsDone < STUDY_NIGHT_COUNT) return next;

  const eventsPerHour = calculateEventsPerHour(events.length, getAnalyzedMin(next));
  return { ...next, state: 'complete', eventsPerHour, band: getBreathingBand(eventsPerHour) };
}
