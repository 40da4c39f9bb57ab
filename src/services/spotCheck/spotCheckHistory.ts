/** @file Loads past spot checks. */

import { spotCheckCollection } from '../../data/collections/spotChecks';
import type { LocalStore } from '../../data/store/localStore';
import type { SpotCheck } from '../../domain/spotCheck/spotCheck';

export type SpotCheckPage = { spotChecks: SpotCheck[]; hasMore: boolean };

/** Returns the latest `limit` results, newest first. */
export async function loadSpotChecks(store: LocalStore, limit: number): Promise<SpotCheckPage> {
  const spotChecks = await store
    .getRepository(spotCheckCollection)
    .list({ order: 'descending', limit: limit + 1 });
  return { spotChecks: spotChecks.slice(0, limit), hasMore: spotChecks.length > limit };
}
