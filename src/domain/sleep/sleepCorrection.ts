/** @file The wearer's correction of a recorded sleep, and its effect on that sleep. */

import { z } from 'zod';

import { hasOverlap } from '../time/ranges';
import { clipStages } from './sleepRecord';
import type { SleepRecord } from './sleepSession';
import { isAsleep } from './sleepStatistics';

export const sleepCorrectionSchema = z.object({
  /** The id of the corrected session. Matching uses the recorded range, which survives a merge. */
  id: z.string(),
  /** The range of the ring's recording when the correction was saved. */
  recordedStart: z.number(),
  recordedEnd: z.number(),
  /** A null bound follows the ring's recording. */
  start: z.number().nullable(),
  end: z.number().nullable(),
  isFalseSleep: z.boolean(),
});

export type SleepCorrection = z.infer<typeof sleepCorrectionSchema>;
export type SleepChange = Pick<SleepCorrection, 'start' | 'end' | 'isFalseSleep'>;

/** Undo stores this change, because the tombstone of a deleted record would block its id. */
export const NO_SLEEP_CHANGE: SleepChange = { start: null, end: null, isFalseSleep: false };

export function listActiveCorrections(
  record: SleepRecord,
  corrections: readonly SleepCorrection[],
): SleepCorrection[] {
  return corrections.filter(
    ({ recordedStart, recordedEnd, start, end, isFalseSleep }) =>
      (isFalseSleep || start !== null || end !== null) &&
      hasOverlap(record, { start: recordedStart, end: recordedEnd }),
  );
}

/**
 * Returns null when no sleep remains. `correction` covers its recorded range and the stages that
 * continue it without a gap. A separate record that joined the sleep afterwards is kept, so
 * deleting a false sleep in the evening does not hide the night that follows it.
 */
export function applyCorrection(
  record: SleepRecord,
  correction: SleepCorrection,
): SleepRecord | null {
  const coveredEnd = record.stages.reduce(
    (end, segment) => (segment.start <= end ? Math.max(end, segment.end) : end),
    correction.recordedEnd,
  );
  const earlierStages = clipStages(record.stages, { end: correction.recordedStart });
  const laterStages = clipStages(record.stages, { start: coveredEnd });
  const coveredStages = clipStages(record.stages, {
    start: correction.recordedStart,
    end: coveredEnd,
  });
  const keptRanges = correction.isFalseSleep
    ? []
    : [{ start: correction.start ?? record.start, end: correction.end ?? record.end }];

  const keptStages = keptRanges.flatMap((range) => clipStages(coveredStages, range));
  const stages = [...earlierStages, ...keptStages, ...laterStages];
  if (!stages.some(isAsleep)) return null;
  const ranges = [...keptRanges, ...stages];
  return {
    start: Math.min(...ranges.map(({ start }) => start)),
    end: Math.max(...ranges.map(({ end }) => end)),
    utcOffsetMin: record.utcOffsetMin,
    stages,
  };
}
