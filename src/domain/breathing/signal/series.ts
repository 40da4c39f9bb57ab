/** @file Filtering, resampling and peak search on numeric series. */

import { range } from 'd3-array';
import fili from 'fili';
import { mean } from 'simple-statistics';

export type Point = { x: number; y: number };

/** A zero-phase Butterworth filter. Mirrored padding keeps its transient out of the result. */
export function applyLowPass(values: number[], sampleRateHz: number, cutoffHz: number): number[] {
  const biquads = new fili.CalcCascades().lowpass({
    order: 1,
    characteristic: 'butterworth',
    Fs: sampleRateHz,
    Fc: cutoffHz,
  });
  const offset = mean(values);
  const centered = values.map((value) => value - offset);
  const paddingLength = Math.min(values.length, Math.ceil(sampleRateHz / cutoffHz));
  const padded = centered
    .slice(0, paddingLength)
    .reverse()
    .concat(centered, centered.slice(-paddingLength).reverse());
  return new fili.IirFilter(biquads)
    .filtfilt(padded)
    .slice(paddingLength, -paddingLength)
    .map((value) => value + offset);
}

export function subtractSeries(minuend: number[], subtrahend: number[]): number[] {
  return minuend.map((value, index) => value - (subtrahend[index] ?? 0));
}

/** The result at `index` is `values[index + 1] - values[index]`. */
export function getDifferences(values: number[]): number[] {
  return subtractSeries(values.slice(1), values);
}

/** The element-wise mean of series of equal length. */
export function averageSeries(seriesList: number[][]): number[] {
  return (seriesList[0] ?? []).map(
    (_, index) =>
      seriesList.reduce((total, series) => total + (series[index] ?? 0), 0) / seriesList.length,
  );
}

/** The values within `radius` of `centerIndex`; shorter at either end of `values`. */
export function sliceAround(values: number[], centerIndex: number, radius: number): number[] {
  return values.slice(Math.max(0, centerIndex - radius), centerIndex + radius + 1);
}

/**
 * Interpolates `points`, ordered by `x`, at each integer `x` from 0 to `length - 1`.
 * Outside their span, the nearest point's value applies.
 */
export function interpolatePoints(points: readonly Point[], length: number): number[] {
  const values: number[] = [];
  let previous = points[0];
  if (!previous) return values;
  for (const point of points) {
    const slope = point === previous ? 0 : (point.y - previous.y) / (point.x - previous.x);
    while (values.length <= point.x && values.length < length)
      values.push(point.y + slope * (values.length - point.x));
    previous = point;
  }
  while (values.length < length) values.push(previous.y);
  return values;
}

export function findLocalMaxima(values: number[]): number[] {
  return range(1, values.length - 1).filter((index) => {
    const value = values[index] ?? 0;
    return value > (values[index - 1] ?? 0) && value >= (values[index + 1] ?? 0);
  });
}

/** The fractional index of the vertex of the parabola through a local maximum and its neighbours. */
export function refinePeakIndex(values: number[], peakIndex: number): number {
  const [before = 0, peak = 0, after = 0] = sliceAround(values, peakIndex, 1);
  return peakIndex + (before - after) / (2 * (before - 2 * peak + after));
}

/** Groups consecutive items, starting a new group wherever `isBoundary` holds. */
export function splitSequence<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (!group || previous === undefined || isBoundary(previous, item)) groups.push([item]);
    else group.push(item);
  }
  return groups;
}
