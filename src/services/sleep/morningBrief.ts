/** @file The morning brief, for the card on Today and for its notification. */

import type { TFunction } from 'i18next';

import type { LocalStore } from '../../data/store/localStore';
import { getBaselineRange } from '../../domain/baseline/baseline';
import { getNightHighlight, type NightHighlight } from '../../domain/sleep/nightHighlight';
import type { ScoredSleep, Sleep } from '../../domain/sleep/resolveSleeps';
import { getSleepStatistics } from '../../domain/sleep/sleepStatistics';
import type { Clock } from '../../platform/Clock';
import type { Formatter } from '../language/formatter';
import { readLastNight, readSleeps } from './sleepReader';

export type MorningBrief = { sleep: ScoredSleep; asleepMin: number; highlight: NightHighlight };

/** `previousSleeps` must cover the baseline range of `sleep`. */
export function createMorningBrief(
  sleep: ScoredSleep,
  previousSleeps: readonly Sleep[],
  timeZone: string,
): MorningBrief {
  return {
    sleep,
    asleepMin: getSleepStatistics(sleep.stages).asleepMin,
    highlight: getNightHighlight(sleep, previousSleeps, timeZone),
  };
}

/** Returns null when no main sleep ended within the last 24 hours. */
export async function loadMorningBrief(
  store: LocalStore,
  clock: Clock,
): Promise<MorningBrief | null> {
  const sleep = await readLastNight(store, clock.getNow());
  if (!sleep) return null;
  const previousSleeps = await readSleeps(store, getBaselineRange(sleep.date));
  return createMorningBrief(sleep, previousSleeps, clock.getTimeZone());
}

export function formatMorningBriefLine(
  { sleep, highlight }: MorningBrief,
  t: TFunction,
  { formatDuration }: Formatter,
): string {
  if (highlight.kind === 'difference') {
    const direction = highlight.differenceMin > 0 ? 'above' : 'below';
    return t(`sleep.highlight.${highlight.aspect}.${direction}`, {
      duration: formatDuration(Math.abs(highlight.differenceMin)),
    });
  }
  const { stageMin, longestStretchMin } = getSleepStatistics(sleep.stages);
  return t(`sleep.highlight.${highlight.kind}`, {
    deep: formatDuration(stageMin.deep),
    stretch: formatDuration(longestStretchMin),
  });
}
