/** @file Aggregates samples over a time range. The aggregate of no samples is null. */

import { bisector, mean, sum } from 'd3-array';

import { roundToDecimals } from '../math/arithmetic';
import type { Sample } from '../samples/sample';
import type { TimeRange } from '../time/timeZone';

const timeBisector = bisector(({ ts }: Sample) => ts);

/** `samples` must be in time order. */
export function sliceSamples(samples: readonly Sample[], { start, end }: TimeRange): Sample[] {
  return samples.slice(timeBisector.left(samples, start), timeBisector.left(samples, end));
}

export function getMeanValue(samples: readonly Sample[], decimalCount = 0): number | null {
  const meanValue = mean(samples, ({ value }) => value);
  return meanValue === undefined ? null : roundToDecimals(meanValue, decimalCount);
}

export function getTotalValue(samples: readonly Sample[]): number | null {
  return samples.length === 0 ? null : Math.round(sum(samples, ({ value }) => value));
}
