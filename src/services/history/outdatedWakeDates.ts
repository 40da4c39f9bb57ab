/** @file Tracks the wake dates whose vitals and summaries do not yet reflect a correction. */

import { z } from 'zod';

import type { ValueDefinition } from '../../data/store/collection';
import type { LocalStore } from '../../data/store/localStore';
import { resolveSleeps } from '../../domain/sleep/resolveSleeps';
import { localDateSchema, type LocalDate } from '../../domain/time/localDate';
import { widenDateRange } from '../../domain/time/ranges';
import { readStoredSleeps } from '../sleep/sleepReader';
import { updateDerivedRecords, type HistoryContext } from './derivedRecords';
import { hasAllSampleDays } from './sampleAvailability';

const outdatedWakeDatesValue: ValueDefinition<LocalDate[]> = {
  name: 'outdatedWakeDates',
  schema: z.array(localDateSchema),
  requiresConsent: true,
};

/** Call it before writing the correction, so that the recomputation survives a crash. */
export function markWakeDateOutdated(store: LocalStore, wakeDate: LocalDate): Promise<void> {
  return store
    .getValue(outdatedWakeDatesValue)
    .update((dates) => [...new Set(dates).add(wakeDate)]);
}

/** The result is final if the phone held every sample day of the sleeps of `wakeDate`. */
async function recomputeWakeDate(
  context: HistoryContext,
  wakeDate: LocalDate,
): Promise<{ isFinal: boolean }> {
  // A correction can move a sleep to an adjacent date.
  const dates = widenDateRange({ from: wakeDate, to: wakeDate }, 1);
  const stored = await readStoredSleeps(context.store, dates);
  const sessions = stored.sessions.filter(({ date }) => date === wakeDate);
  const sleepRanges = [...sessions, ...resolveSleeps(sessions, stored.corrections)];
  const availabilities = await Promise.all(
    sleepRanges.map((range) => hasAllSampleDays(context.store, range)),
  );
  await updateDerivedRecords(context, dates, {
    kind: 'correction',
    sampleRange: null,
    sleepRanges,
  });
  return { isFinal: availabilities.every(Boolean) };
}

export async function recomputeOutdatedWakeDates(context: HistoryContext): Promise<void> {
  const outdatedDates = context.store.getValue(outdatedWakeDatesValue);
  for (const wakeDate of (await outdatedDates.read()) ?? []) {
    const { isFinal } = await recomputeWakeDate(context, wakeDate);
    if (isFinal)
      await outdatedDates.update((dates) => dates?.filter((date) => date !== wakeDate) ?? []);
  }
}
