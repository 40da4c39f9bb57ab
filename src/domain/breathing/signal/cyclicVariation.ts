/**
 * @file Finds cyclic variation of the pulse rate. The pulse slows during a breathing disturbance
 * and surges after it. Repeated disturbances repeat that waveform; other surges vary in shape.
 */

import { pairs, range, sum } from 'd3-array';
import { max, mean, rootMeanSquare } from 'simple-statistics';

import { MS_PER_SECOND } from '../../time/units';
import type { SegmentAnalysis, SurgeTrain } from '../nightRecording';
import { buildPulseRateRuns, type PulseRateReading, type PulseRateRun } from './pulseRate';
import {
  applyLowPass,
  findLocalMaxima,
  sliceAround,
  splitSequence,
  subtractSeries,
} from './series';

const SAMPLE_RATE_HZ = 1;
const MIN_CYCLE_SEC = 20;
/** Shorter than a stream request, so that the sensor's restarts cannot form a train. */
const MAX_CYCLE_SEC = 100;
const TREND_PERIOD_SEC = 120;
/** Removes the variation within each breath and keeps the shape of a surge. */
const SHAPE_CUTOFF_HZ = 1 / 8;
const SHAPE_RADIUS_SEC = 40;
const MIN_PROMINENCE_BPM = 1;
/** A surge's prominence is at least this multiple of the local root mean square variation. */
const MIN_RELATIVE_PROMINENCE = 1.5;
/** A train is scored by its most similar four consecutive surges, which form three pairs. */
const SCORED_PAIR_COUNT = 3;
/** Keeps a train that crosses a segment boundary from being cut into parts too short to count. */
const SEGMENT_OVERLAP_MS = 180_000;
/** The overlap lengthens trains, which raises the best similarity that occurs by chance. */
const OVERLAP_SIMILARITY_PENALTY = 0.05;

/** The largest drop from the peak in `direction` before a higher value occurs. */
function measureDrop(values: number[], peakIndex: number, direction: 1 | -1): number {
  const peak = values[peakIndex] ?? 0;
  let lowest = peak;
  for (let distance = 1; distance <= SHAPE_RADIUS_SEC; distance++) {
    const value = values[peakIndex + direction * distance];
    if (value === undefined || value > peak) break;
    lowest = Math.min(lowest, value);
  }
  return peak - lowest;
}

function isSurge(variation: number[], index: number): boolean {
  const prominence = Math.min(measureDrop(variation, index, -1), measureDrop(variation, index, 1));
  const localVariation = rootMeanSquare(sliceAround(variation, index, TREND_PERIOD_SEC / 2));
  return prominence >= Math.max(MIN_PROMINENCE_BPM, MIN_RELATIVE_PROMINENCE * localVariation);
}

/** 1 for equal shape and height around both indices, about 0 for unrelated waveforms. */
function compareSurges(shape: number[], firstIndex: number, secondIndex: number): number {
  const offsets = range(-SHAPE_RADIUS_SEC, SHAPE_RADIUS_SEC + 1);
  const sumProducts = (indexA: number, indexB: number): number =>
    sum(offsets, (offset) => (shape[indexA + offset] ?? 0) * (shape[indexB + offset] ?? 0));
  const energy = sumProducts(firstIndex, firstIndex) + sumProducts(secondIndex, secondIndex);
  return (2 * sumProducts(firstIndex, secondIndex)) / energy;
}

function scoreTrain(shape: number[], surgeIndices: number[]): number {
  const similarities = pairs(surgeIndices, (first, second) => compareSurges(shape, first, second));
  return max(
    range(similarities.length - SCORED_PAIR_COUNT + 1).map((index) =>
      mean(similarities.slice(index, index + SCORED_PAIR_COUNT)),
    ),
  );
}

function findSurgeTrains({ start, bpmBySecond }: PulseRateRun): SurgeTrain[] {
  const trend = applyLowPass(bpmBySecond, SAMPLE_RATE_HZ, 1 / TREND_PERIOD_SEC);
  const applyBandPass = (cutoffHz: number): number[] =>
    subtractSeries(applyLowPass(bpmBySecond, SAMPLE_RATE_HZ, cutoffHz), trend);
  const variation = applyBandPass(1 / MIN_CYCLE_SEC);
  const shape = applyBandPass(SHAPE_CUTOFF_HZ);

  const surgeIndices = findLocalMaxima(variation).filter((index) => isSurge(variation, index));
  return splitSequence(
    surgeIndices,
    (previous, next) => next - previous < MIN_CYCLE_SEC || next - previous > MAX_CYCLE_SEC,
  )
    .filter((indices) => indices.length > SCORED_PAIR_COUNT)
    .map((indices) => ({
      surgeTimes: indices.map((index) => start + index * MS_PER_SECOND),
      similarity: scoreTrain(shape, indices),
    }));
}

/** The trains can repeat surges of the previous segment. The usable ranges never overlap it. */
export function analyzeSegment(
  readings: readonly PulseRateReading[],
  previousReadings: readonly PulseRateReading[] = [],
): SegmentAnalysis {
  const segmentStart = readings[0]?.ts ?? Infinity;
  const overlap = previousReadings.filter(({ ts }) => ts >= segmentStart - SEGMENT_OVERLAP_MS);
  const runs = buildPulseRateRuns([...overlap, ...readings]);
  const penalty = overlap.length > 0 ? OVERLAP_SIMILARITY_PENALTY : 0;
  return {
    usableRanges: runs
      .map(({ start, bpmBySecond }) => ({
        start: Math.max(start, segmentStart),
        end: start + bpmBySecond.length * MS_PER_SECOND,
      }))
      .filter(({ start, end }) => start < end),
    trains: runs
      .flatMap(findSurgeTrains)
      .map((train) => ({ ...train, similarity: train.similarity - penalty })),
  };
}
