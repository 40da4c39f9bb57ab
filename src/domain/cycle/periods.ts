/** @file Groups logged days into periods. */

import { pairs, sort } from 'd3-array';

import { countDaysBetween, type DateRange } from '../time/localDate';
import type { CycleEntry } from './cycleEntry';

/** Bleeding continues across this many days without a logged flow. */
const MAX_UNLOGGED_DAYS = 2;
/** Bleeding that resumes within this many days of a period's start belongs to that period. */
const PERIOD_WINDOW_DAYS = 8;
/** Bleeding that starts sooner than this after a period's start does not start a cycle. */
export const MIN_CYCLE_DAYS = 15;
const MAX_SPOTTING_DAYS = 2;

/** Consecutive bleeding days. `isLight` is true if each of them has a light flow. */
type Episode = DateRange & { isLight: boolean };

/** A light flow with the symptom `spotting` is not part of a period. */
export function isBleedingDay({ flow, symptoms }: CycleEntry): boolean {
  return flow === 'light' ? !symptoms.includes('spotting') : flow !== 'none';
}

function listEpisodes(entries: readonly CycleEntry[]): Episode[] {
  const episodes: Episode[] = [];
  for (const { id: date, flow } of sort(entries.filter(isBleedingDay), ({ id }) => id)) {
    const episode = episodes.at(-1);
    const isLight = flow === 'light';
    if (episode && countDaysBetween(episode.to, date) <= MAX_UNLOGGED_DAYS + 1) {
      episode.to = date;
      episode.isLight &&= isLight;
    } else {
      episodes.push({ from: date, to: date, isLight });
    }
  }
  return episodes;
}

/** Whether `episode` is short and light, and would keep heavier bleeding from starting a cycle. */
function isSpotting(episode: Episode, nextEpisode: Episode | undefined): boolean {
  if (!episode.isLight || !nextEpisode || nextEpisode.isLight) return false;
  return (
    countDaysBetween(episode.from, episode.to) + 1 <= MAX_SPOTTING_DAYS &&
    countDaysBetween(episode.from, nextEpisode.from) < MIN_CYCLE_DAYS
  );
}

/** Oldest first. */
export function listPeriods(entries: readonly CycleEntry[]): DateRange[] {
  const episodes = listEpisodes(entries).filter(
    (episode, index, allEpisodes) => !isSpotting(episode, allEpisodes[index + 1]),
  );
  const periods: DateRange[] = [];
  for (const { from, to } of episodes) {
    const period = periods.at(-1);
    if (!period || countDaysBetween(period.from, from) >= MIN_CYCLE_DAYS)
      periods.push({ from, to });
    else if (countDaysBetween(period.from, from) < PERIOD_WINDOW_DAYS) period.to = to;
  }
  return periods;
}

/** The days from each period's start to the next start. */
export function listCycleLengths(periods: readonly DateRange[]): number[] {
  return pairs(periods, (period, nextPeriod) => countDaysBetween(period.from, nextPeriod.from));
}
