/** @file Checks whether the phone holds any history to show without a ring. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { spotCheckCollection } from '../../data/collections/spotChecks';
import type { LocalStore } from '../../data/store/localStore';

export async function hasStoredHistory(store: LocalStore): Promise<boolean> {
  const latestOnly = { order: 'descending', limit: 1 } as const;
  const [summaries, spotChecks] = await Promise.all([
    store.getRepository(dailySummaryCollection).list(latestOnly),
    store.getRepository(spotCheckCollection).list(latestOnly),
  ]);
  return summaries.length + spotChecks.length > 0;
}
