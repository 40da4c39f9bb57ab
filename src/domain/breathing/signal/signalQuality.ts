/** @file Keeps the beats that are free of motion, noise and detection errors. */

import { range, sum } from 'd3-array';
import { median } from 'simple-statistics';

import { getDotProduct } from '../../math/arithmetic';
import { detectBeats, type Beat } from './beats';
import { getWaveDurationSec, type PulseWave } from './pulseWave';
import { averageSeries, sliceAround } from './series';

const MIN_TEMPLATE_CORRELATION = 0.85;
/** A missed, extra or ectopic beat departs further than this from the local median interval. */
const MAX_INTERVAL_DEVIATION = 0.3;
const MEDIAN_RADIUS_BEATS = 3;
const MAX_INTERVAL_SEC = 2;
/** Noise passes the checks of single beats by chance, but not for this share of a wave. */
const MIN_CLEAN_SHARE = 0.5;

function scaleToUnitLength(values: number[]): number[] {
  const length = Math.hypot(...values);
  return values.map((value) => value / length);
}

function overlapsArtifact({ startSec, intervalSec }: Beat, wave: PulseWave): boolean {
  return range(Math.floor(startSec), startSec + intervalSec).some((second) =>
    wave.artifactSeconds.has(second),
  );
}

export function getTotalBeatSec(beats: readonly Beat[]): number {
  return sum(beats, ({ intervalSec }) => intervalSec);
}

/** Returns no beats when under `MIN_CLEAN_SHARE` of `wave` is clean. */
export function findCleanBeats(wave: PulseWave): Beat[] {
  const beats = detectBeats(wave).filter((beat) => !overlapsArtifact(beat, wave));
  const intervals = beats.map(({ intervalSec }) => intervalSec);
  const shapes = beats.map(({ shape }) => scaleToUnitLength(shape));
  const template = scaleToUnitLength(averageSeries(shapes));

  const cleanBeats = beats.filter(({ intervalSec }, index) => {
    const localIntervalSec = median(sliceAround(intervals, index, MEDIAN_RADIUS_BEATS));
    return (
      intervalSec <= MAX_INTERVAL_SEC &&
      Math.abs(intervalSec / localIntervalSec - 1) <= MAX_INTERVAL_DEVIATION &&
      getDotProduct(shapes[index] ?? [], template) >= MIN_TEMPLATE_CORRELATION
    );
  });
  return getTotalBeatSec(cleanBeats) >= MIN_CLEAN_SHARE * getWaveDurationSec(wave)
    ? cleanBeats
    : [];
}
