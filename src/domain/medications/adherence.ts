/** @file Counts how many of the settled doses were taken. */

import type { Dose, DoseStatus } from './dose';

export type Adherence = {
  takenCount: number;
  skippedCount: number;
  autoSkippedCount: number;
  /** Upcoming, pending and superseded doses are not settled. */
  settledCount: number;
  /** Rounded down, so that 100 means every dose. Null without a settled dose. */
  takenPercent: number | null;
};

export function getAdherence(doses: readonly Dose[]): Adherence {
  const countDoses = (status: DoseStatus): number =>
    doses.filter((dose) => dose.status === status).length;
  const takenCount = countDoses('taken');
  const skippedCount = countDoses('skipped');
  const autoSkippedCount = countDoses('autoSkipped');
  const settledCount = takenCount + skippedCount + autoSkippedCount;
  const takenPercent = settledCount === 0 ? null : Math.floor((100 * takenCount) / settledCount);
  return { takenCount, skippedCount, autoSkippedCount, settledCount, takenPercent };
}
