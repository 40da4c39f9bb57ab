/** @file Stores one log reply as samples and sleeps. */

import { extent, min } from 'd3-array';

import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import {
  getSecondPassValue,
  resolveRingLog,
  type ResolvedLog,
} from '../../domain/ring/resolveRingLog';
import type { RingLog } from '../../domain/ring/ringLog';
import { SAMPLE_TYPES, type Sample } from '../../domain/samples/sample';
import type { SleepRecord } from '../../domain/sleep/sleepSession';
import { getUtcDate } from '../../domain/time/localDate';
import { MS_PER_DAY } from '../../domain/time/units';
import { assertNotAborted } from '../../ring/cancellation';
import type { RingContext } from './RingContext';

async function selectSecondPassSamples(
  { samples }: RingContext,
  repeatedSamples: ResolvedLog['repeatedSamples'],
): Promise<Sample[]> {
  const [start, end] = extent(repeatedSamples, ({ firstPassTs }) => firstPassTs);
  if (start === undefined) return [];
  const stored = await samples.list(SAMPLE_TYPES, { start, end: end + 1 }, 'ring');
  return repeatedSamples.flatMap(({ sample, firstPassTs }) => {
    const firstPass = stored[sample.type].find(({ ts }) => ts === firstPassTs);
    const value = getSecondPassValue(sample, firstPass?.value ?? null);
    return value === null ? [] : [{ ...sample, value }];
  });
}

async function selectSecondPassSleeps(
  { store }: RingContext,
  repeatedSleeps: ResolvedLog['repeatedSleeps'],
): Promise<SleepRecord[]> {
  const earliestStart = min(repeatedSleeps, ({ firstPass }) => firstPass.start);
  if (earliestStart === undefined) return [];
  const stored = await store
    .getRepository(sleepSessionCollection)
    .list({ from: getUtcDate(earliestStart - MS_PER_DAY) });
  return repeatedSleeps
    .filter(({ firstPass }) =>
      stored.every(({ start, end }) => end <= firstPass.start || start >= firstPass.end),
    )
    .map(({ record }) => record);
}

export async function importLog(
  context: RingContext,
  log: RingLog,
  { historyStartAt, signal }: { historyStartAt: number; signal: AbortSignal },
): Promise<void> {
  const { clockPeriods, pairedAt } = context.pairingStore.get();
  const now = context.platform.clock.getNow();
  const resolved = resolveRingLog(log, { clockPeriods, historyStartAt, now });
  // The two passes can be distinguished only if this pairing imported the first one.
  const importedSince = Math.max(historyStartAt, pairedAt);
  const secondPassSamples = await selectSecondPassSamples(
    context,
    resolved.repeatedSamples.filter(({ firstPassTs }) => firstPassTs >= importedSince),
  );
  const secondPassSleeps = await selectSecondPassSleeps(
    context,
    resolved.repeatedSleeps.filter(({ firstPass }) => firstPass.start >= importedSince),
  );
  const samples = [...resolved.samples, ...secondPassSamples];
  const sleepRecords = [...resolved.sleepRecords, ...secondPassSleeps];
  // A consent change aborts the sync, and its data must not reach the newly selected storage.
  assertNotAborted(signal);
  if (samples.length > 0 || sleepRecords.length > 0) {
    await context.history.importRingHistory({ samples, sleepRecords });
  }
}
