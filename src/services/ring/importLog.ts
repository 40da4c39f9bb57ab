/** @file Stores one log reply as samples and sleeps. */

import { extent } from 'd3-array';

import { resolveRingLog, type ResolvedLog } from '../../domain/ring/resolveRingLog';
import type { RingLog } from '../../domain/ring/ringLog';
import { SAMPLE_TYPES, type Sample } from '../../domain/samples/sample';
import { assertNotAborted } from '../../ring/cancellation';
import type { RingContext } from './RingContext';

async function selectOverwrittenSamples(
  { samples }: RingContext,
  repeatedSamples: ResolvedLog['repeatedSamples'],
): Promise<Sample[]> {
  const [start, end] = extent(repeatedSamples, ({ firstPassTs }) => firstPassTs);
  if (start === undefined) return [];
  const firstPass = await samples.list(SAMPLE_TYPES, { start, end: end + 1 }, 'ring');
  return repeatedSamples
    .filter(({ sample, firstPassTs }) =>
      firstPass[sample.type].some(({ ts, value }) => ts === firstPassTs && value !== sample.value),
    )
    .map(({ sample }) => sample);
}

export async function importLog(
  context: RingContext,
  log: RingLog,
  { historyStartAt, signal }: { historyStartAt: number; signal: AbortSignal },
): Promise<void> {
  const { clockPeriods } = context.pairingStore.get();
  const now = context.platform.clock.getNow();
  const { sleepRecords, ...resolved } = resolveRingLog(log, { clockPeriods, historyStartAt, now });
  const samples = [
    ...resolved.samples,
    ...(await selectOverwrittenSamples(context, resolved.repeatedSamples)),
  ];
  // A consent change aborts the sync, and its data must not reach the newly selected storage.
  assertNotAborted(signal);
  if (samples.length > 0 || sleepRecords.length > 0) {
    await context.history.importRingHistory({ samples, sleepRecords });
  }
}
