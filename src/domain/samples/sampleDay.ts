/** @file Packs samples into one record per UTC day and unpacks them. */

import { getUtcDate, getUtcMidnight } from '../time/localDate';
import { MS_PER_DAY, MS_PER_SECOND } from '../time/units';
import {
  SAMPLE_SOURCES,
  type Sample,
  type SampleDay,
  type SampleSource,
  type SampleType,
} from './sample';

function getSeriesKey(type: SampleType, source: SampleSource): string {
  return `${type}_${source}`;
}

export function packSamples(samples: readonly Sample[]): SampleDay[] {
  const daysByIndex = new Map<number, SampleDay>();
  for (const { type, source, ts, value } of samples) {
    const dayIndex = Math.floor(ts / MS_PER_DAY);
    const day = daysByIndex.get(dayIndex) ?? { id: getUtcDate(ts), series: {} };
    daysByIndex.set(dayIndex, day);
    const series = (day.series[getSeriesKey(type, source)] ??= {});
    series[Math.floor((ts % MS_PER_DAY) / MS_PER_SECOND)] = value;
  }
  return [...daysByIndex.values()];
}

/** Returns the samples in time order. Without `source`, both sources are included. */
export function unpackSamples(day: SampleDay, type: SampleType, source?: SampleSource): Sample[] {
  if (!source) {
    return SAMPLE_SOURCES.flatMap((eachSource) => unpackSamples(day, type, eachSource)).sort(
      (a, b) => a.ts - b.ts,
    );
  }
  const dayStart = getUtcMidnight(day.id);
  // Integer keys are enumerated in ascending order.
  return Object.entries(day.series[getSeriesKey(type, source)] ?? {}).map(([second, value]) => ({
    type,
    source,
    ts: dayStart + Number(second) * MS_PER_SECOND,
    value,
  }));
}

/** The union of both days; `incoming` wins where both hold the same sample. */
export function mergeSampleDays(stored: SampleDay, incoming: SampleDay): SampleDay {
  const series = { ...stored.series };
  for (const [key, values] of Object.entries(incoming.series)) {
    series[key] = { ...series[key], ...values };
  }
  return { id: stored.id, series };
}
