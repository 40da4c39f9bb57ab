/** @file Estimates the breathing rate from the way that breathing modulates the pulse. */

import { greatest, range } from 'd3-array';
import { max, mean, median } from 'simple-statistics';

import { clampNumber } from '../../math/arithmetic';
import type { Beat } from './beats';
import {
  averageSeries,
  findLocalMaxima,
  getDifferences,
  interpolatePoints,
  refinePeakIndex,
} from './series';
import { getTotalBeatSec } from './signalQuality';
import { calculatePowerSpectrum, FFT_SIZE } from './spectrum';

const RESAMPLE_RATE_HZ = 4;
const BREATHS_PER_MIN_PER_BIN = (60 * RESAMPLE_RATE_HZ) / FFT_SIZE;
/** The bins from 5 to 36 breaths/min. */
const FIRST_BIN = 5;
const BINS = range(FIRST_BIN, 39);
const MIN_CLEAN_SEC = 70;
/** Changes above this multiple of the median change are clipped, to limit single outliers. */
const CLIPPING_FACTOR = 3;
/** The least ratio of the spectral peak to the mean power. */
const MIN_PEAK_RATIO = 2;
/** A peak of this ratio at half the strongest frequency makes the fundamental ambiguous. */
const MIN_SUBHARMONIC_RATIO = 1;

/** Breathing modulates the blood volume (three levels), the stroke volume and the heart rate. */
const MODULATED_FEATURES: ((beat: Beat) => number)[] = [
  (beat) => beat.peakLevel,
  (beat) => beat.troughLevel,
  (beat) => beat.meanLevel,
  (beat) => beat.peakLevel - beat.troughLevel,
  (beat) => beat.intervalSec,
];

type SpectralPeak = { breathsPerMin: number; ratio: number };

/** Differencing suppresses vasomotion, which is slower and stronger than breathing. */
function calculateFeatureSpectrum(beats: Beat[], getFeature: (beat: Beat) => number): number[] {
  const points = beats.map((beat) => ({
    x: beat.startSec * RESAMPLE_RATE_HZ,
    y: getFeature(beat),
  }));
  const changes = getDifferences(interpolatePoints(points, Math.floor(points.at(-1)?.x ?? 0)));
  const limit = CLIPPING_FACTOR * median(changes.map(Math.abs));
  const clippedChanges = changes.map((change) => clampNumber(change, -limit, limit));
  const powers = calculatePowerSpectrum(clippedChanges, BINS);
  const meanPower = mean(powers);
  return powers.map((power) => (meanPower > 0 ? power / meanPower : 1));
}

function isSubharmonic(candidate: SpectralPeak, strongest: SpectralPeak): boolean {
  return (
    candidate.ratio >= MIN_SUBHARMONIC_RATIO &&
    Math.abs(candidate.breathsPerMin - strongest.breathsPerMin / 2) <= BREATHS_PER_MIN_PER_BIN
  );
}

/** Breaths per minute, or null unless `cleanBeats` show one dominant breathing frequency. */
export function estimateBreathingRate(
  cleanBeats: Beat[],
  minPeakRatio = MIN_PEAK_RATIO,
): number | null {
  if (getTotalBeatSec(cleanBeats) < MIN_CLEAN_SEC) return null;
  const ratios = averageSeries(
    MODULATED_FEATURES.map((getFeature) => calculateFeatureSpectrum(cleanBeats, getFeature)),
  );
  const peaks = findLocalMaxima(ratios).map((index) => ({
    breathsPerMin: (FIRST_BIN + refinePeakIndex(ratios, index)) * BREATHS_PER_MIN_PER_BIN,
    ratio: ratios[index] ?? 0,
  }));
  const strongest = greatest(peaks, ({ ratio }) => ratio);
  if (!strongest || strongest.ratio < Math.max(minPeakRatio, max(ratios))) return null;
  return peaks.some((peak) => isSubharmonic(peak, strongest)) ? null : strongest.breathsPerMin;
}
