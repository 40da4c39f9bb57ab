/** @file Today's steps, distance and active calories. */

import { max } from 'd3-array';

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import type { Profile } from '../../domain/account/profile';
import type { LocalDate } from '../../domain/time/localDate';
import type { DailyTotals } from '../../domain/trends/metricTrend';
import type { UserContext } from '../UserContext';

export type TodayActivity = { totals: DailyTotals; goals: Profile['goals'] };

/** Ignores the `sources` of other dates. Totals only grow during a day, so the largest is the latest. */
export function mergeActivityTotals(
  date: LocalDate,
  sources: readonly (DailyTotals | null)[],
): DailyTotals {
  const currentSources = sources.filter((source) => source?.date === date);
  return {
    date,
    steps: max(currentSources, (source) => source?.steps) ?? null,
    distanceM: max(currentSources, (source) => source?.distanceM) ?? null,
    activeKcal: max(currentSources, (source) => source?.activeKcal) ?? null,
  };
}

/** Returns the stored totals, which lag behind the ring's live ones until the next sync. */
export async function loadTodayActivity(
  { store, profile }: Pick<UserContext, 'store' | 'profile'>,
  today: LocalDate,
): Promise<TodayActivity> {
  const [summary, { goals }] = await Promise.all([
    store.getRepository(dailySummaryCollection).get(today),
    profile.read(),
  ]);
  return { totals: mergeActivityTotals(today, [summary && { ...summary, date: today }]), goals };
}
