/** @file Checks whether the phone holds any history to show without a ring. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { sampleCollection } from '../../data/collections/samples';
import type { LocalStore } from '../../data/store/localStore';

export async function hasStoredHistory(store: LocalStore): Promise<boolean> {
  const latestOnly = { order: 'descending', limit: 1 } as const;
  const summaries = await store.getRepository(dailySummaryCollection).list(latestOnly);
  if (summaries.length > 0) return true;
  return (await store.getRepository(sampleCollection).list(latestOnly)).length > 0;
}
