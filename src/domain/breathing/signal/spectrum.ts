/** @file Estimates a power spectrum by Welch's method. */

import { range } from 'd3-array';
import FFT from 'fft.js';
import { mean } from 'simple-statistics';

import { averageSeries } from './series';

export const FFT_SIZE = 256;
const WINDOW_LENGTH = 128;

const fft = new FFT(FFT_SIZE);
/** A Hann window, zero-padded to `FFT_SIZE`. */
const windowWeights = range(FFT_SIZE).map((index) =>
  index < WINDOW_LENGTH ? Math.sin((Math.PI * index) / WINDOW_LENGTH) ** 2 : 0,
);

function calculatePeriodogram(values: number[], bins: number[]): number[] {
  const offset = mean(values);
  const weighted = windowWeights.map((weight, index) => weight * ((values[index] ?? 0) - offset));
  const output = new Float64Array(2 * FFT_SIZE);
  fft.realTransform(output, weighted);
  return bins.map((bin) => (output[2 * bin] ?? 0) ** 2 + (output[2 * bin + 1] ?? 0) ** 2);
}

/** The power at each of `bins`. A bin's frequency is `bin / FFT_SIZE` times the sample rate. */
export function calculatePowerSpectrum(values: number[], bins: number[]): number[] {
  const startIndices = range(0, values.length - WINDOW_LENGTH + 1, WINDOW_LENGTH / 2);
  return averageSeries(
    startIndices.map((index) =>
      calculatePeriodogram(values.slice(index, index + WINDOW_LENGTH), bins),
    ),
  );
}
