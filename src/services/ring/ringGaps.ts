/** @file Records and lists the periods whose readings are lost. */

import { ringGapCollection } from '../../data/collections/ring';
import type { LocalStore } from '../../data/store/localStore';
import { createRingGap, type RingGap } from '../../domain/ring/ringGap';
import type { TimeRange } from '../../domain/time/timeZone';

/** An empty `range` records nothing. */
export async function recordGap(
  store: LocalStore,
  cause: RingGap['cause'],
  range: TimeRange,
): Promise<void> {
  if (range.start >= range.end) return;
  await store.getRepository(ringGapCollection).put([createRingGap(cause, range)]);
}

export async function listGaps(store: LocalStore, range: TimeRange): Promise<RingGap[]> {
  const gaps = await store.getRepository(ringGapCollection).list();
  return gaps.filter(({ start, end }) => start < range.end && end > range.start);
}
