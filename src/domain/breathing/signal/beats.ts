/** @file Finds the beats of a pulse wave by their systolic upstrokes. */

import { pairs, sum } from 'd3-array';
import { max, mean, min } from 'simple-statistics';

import type { PulseWave } from './pulseWave';
import {
  applyLowPass,
  findLocalMaxima,
  getDifferences,
  refinePeakIndex,
  sliceAround,
} from './series';

const CUTOFF_HZ = 5;
const REFRACTORY_SEC = 0.3;
/** An upstroke reaches this share of the steepest slope within `COMPARISON_RADIUS_SEC`. */
const MIN_RELATIVE_SLOPE = 0.45;
const COMPARISON_RADIUS_SEC = 1;

/** The span from one upstroke to the next. `startSec` is relative to the start of the wave. */
export type Beat = {
  startSec: number;
  intervalSec: number;
  peakLevel: number;
  troughLevel: number;
  meanLevel: number;
  /** The slope around the first upstroke; of equal length for all beats of a wave. */
  shape: number[];
};

/** The sensor's polarity is undocumented. A pulse falls for longer than it rises, which reveals it. */
function normalizePolarity(levels: number[]): number[] {
  const slopeSignSum = sum(getDifferences(levels), Math.sign);
  return slopeSignSum <= 0 ? levels : levels.map((level) => -level);
}

export function detectBeats({ values, sampleRateHz }: PulseWave): Beat[] {
  const levels = normalizePolarity(applyLowPass(values, sampleRateHz, CUTOFF_HZ));
  const slopes = getDifferences(levels);
  const refractoryRadius = Math.round(REFRACTORY_SEC * sampleRateHz);
  const comparisonRadius = Math.round(COMPARISON_RADIUS_SEC * sampleRateHz);

  const upstrokeIndices = findLocalMaxima(slopes).filter((index) => {
    const slope = slopes[index] ?? 0;
    return (
      index >= refractoryRadius &&
      index < slopes.length - refractoryRadius &&
      slope === max(sliceAround(slopes, index, refractoryRadius)) &&
      slope > MIN_RELATIVE_SLOPE * max(sliceAround(slopes, index, comparisonRadius))
    );
  });

  return pairs(upstrokeIndices, (startIndex, endIndex) => {
    const beatLevels = levels.slice(startIndex, endIndex);
    const startSec = refinePeakIndex(slopes, startIndex) / sampleRateHz;
    return {
      startSec,
      intervalSec: refinePeakIndex(slopes, endIndex) / sampleRateHz - startSec,
      peakLevel: max(beatLevels),
      troughLevel: min(beatLevels),
      meanLevel: mean(beatLevels),
      shape: sliceAround(slopes, startIndex, refractoryRadius),
    };
  });
}
