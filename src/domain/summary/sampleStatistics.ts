/** @file Aggregates samples over a time range. The aggregate of no samples is null. */

import { bisector, mean, sum } from 'd3-array';

import type { Sample } from '../samples/sample';
import type { TimeRange } from '../time/timeZone';

const timeBisector = bisector(({ ts }: Sample) => ts);

/** `samples` must be in time order. */
export function sliceSamples(samples: readonly Sample[], { start, end }: TimeRange): Sample[] {
  return samples.slice(timeBisector.left(samples, start), timeBisector.left(samples, end));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0. JSON does the same, so a stored result equals a recomputed one.
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount + 0;
}

export function getMeanValue(samples: readonly Sample[], decimalCount = 0): number | null {
  const meanValue = mean(samples, ({ value }) => value);
  return meanValue === undefined ? null : roundToDecimals(meanValue, decimalCount);
}

export function getTotalValue(samples: readonly Sample[]): number | null {
  return samples.length === 0 ? null : Math.round(sum(samples, ({ value }) => value));
}
