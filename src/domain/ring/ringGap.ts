/** @file The schema of a period whose readings are known to be lost. */

import { z } from 'zod';

import type { TimeRange } from '../time/timeZone';

export const ringGapSchema = z.object({
  id: z.string(),
  start: z.number(),
  end: z.number(),
  /**
   * `expired`: left the ring's buffer before a sync. `clock-reset`: recorded under an unknown clock.
   * `clock-change`: recorded into slots that the ring had already used before its clock went back.
   */
  cause: z.enum(['expired', 'clock-reset', 'clock-change']),
});

export type RingGap = z.infer<typeof ringGapSchema>;

export function createRingGap(cause: RingGap['cause'], { start, end }: TimeRange): RingGap {
  return { id: `${new Date(start).toISOString()}_${cause}`, start, end, cause };
}
