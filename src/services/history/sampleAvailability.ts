/** @file Checks whether the phone holds the samples of a time range. */

import { sampleCollection } from '../../data/collections/samples';
import type { LocalStore } from '../../data/store/localStore';
import { getUtcDate, listDates } from '../../domain/time/localDate';
import type { TimeRange } from '../../domain/time/timeZone';

/** Reading a pruned day also requests its download from the account. */
export async function hasAllSampleDays(
  store: LocalStore,
  { start, end }: TimeRange,
): Promise<boolean> {
  const dates = listDates({ from: getUtcDate(start), to: getUtcDate(end - 1) });
  const days = await Promise.all(dates.map(store.getRepository(sampleCollection).get));
  return !days.includes(null);
}
