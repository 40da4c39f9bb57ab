/** @file Compares the breathing rate estimate with annotated breaths in PPG recordings. */

import { range } from 'd3-array';
import { mean, median } from 'simple-statistics';
import { z } from 'zod';

import { createRandom } from '../../dev/simulator/wearer/random';
import type { Beat } from '../../src/domain/breathing/signal/beats';
import { estimateBreathingRate } from '../../src/domain/breathing/signal/breathingRate';
import {
  buildPulseWave,
  REQUEST_DURATION_SEC,
  type ReceivedFrame,
} from '../../src/domain/breathing/signal/pulseWave';
import { findCleanBeats } from '../../src/domain/breathing/signal/signalQuality';
import { roundToDecimals } from '../../src/domain/math/arithmetic';
import { MS_PER_SECOND } from '../../src/domain/time/units';
import { crossValidate } from './support/crossValidation';
import { readDataFiles } from './support/dataset';
import { calculatePercentage } from './support/percentage';

const FRAME_LOSS_PROBABILITY = 0.045;
const SETTLING_SEC = 3;
const PEAK_RATIO_CANDIDATES = [1.5, 1.75, 2, 2.25, 2.5, 3];
const REQUIRED_COVERAGE_PCT = 85;

const recordingSchema = z.object({
  recordId: z.string(),
  subjectId: z.string(),
  sampleRateHz: z.number(),
  windows: z.array(z.object({ breathsPerMin: z.number().nullable() })),
  ppg: z.array(z.number()),
});

type Recording = z.infer<typeof recordingSchema>;
type Outcome = { subjectId: string; absoluteError: number | null };
type Summary = { recordingCount: number; coveragePct: number; maeBreathsPerMin: number | null };

const random = createRandom(1);

/** The frames that a ring would deliver for one request that starts at `startIndex`. */
function createFrames(
  { recordId, sampleRateHz, ppg }: Recording,
  startIndex: number,
): ReceivedFrame[] {
  return ppg
    .slice(startIndex, startIndex + REQUEST_DURATION_SEC * sampleRateHz)
    .map((opticalA, index) => ({
      receivedAt: (index / sampleRateHz) * MS_PER_SECOND,
      frame: {
        sequence: index % 256,
        status: index < SETTLING_SEC * sampleRateHz ? 0 : 0x61,
        opticalA,
        acceleration: [0, 0, 256] as const,
      },
    }))
    .filter(
      (_, index) => random.getUniform(recordId, startIndex + index) >= FRAME_LOSS_PROBABILITY,
    );
}

function listBeatsByRequest(recording: Recording): Beat[][] {
  return range(0, recording.ppg.length, REQUEST_DURATION_SEC * recording.sampleRateHz)
    .map((startIndex) => buildPulseWave(createFrames(recording, startIndex)))
    .filter((wave) => wave !== null)
    .map(findCleanBeats);
}

function summarizeOutcomes(outcomes: Outcome[]): Summary {
  const errors = outcomes.flatMap(({ absoluteError }) => absoluteError ?? []);
  return {
    recordingCount: outcomes.length,
    coveragePct: calculatePercentage(outcomes, ({ absoluteError }) => absoluteError !== null),
    maeBreathsPerMin: errors.length > 0 ? roundToDecimals(mean(errors), 2) : null,
  };
}

const recordings = readDataFiles('datasets/breathing/ppg/*.json', recordingSchema)
  .map((recording) => ({
    subjectId: recording.subjectId,
    referenceRates: recording.windows.flatMap(({ breathsPerMin }) => breathsPerMin ?? []),
    beatsByRequest: listBeatsByRequest(recording),
  }))
  .filter(({ referenceRates }) => referenceRates.length > 0);

function listOutcomes(minPeakRatio?: number): Outcome[] {
  return recordings.map(({ subjectId, referenceRates, beatsByRequest }) => {
    const rates = beatsByRequest.flatMap(
      (beats) => estimateBreathingRate(beats, minPeakRatio) ?? [],
    );
    return {
      subjectId,
      absoluteError: rates.length > 0 ? Math.abs(median(rates) - median(referenceRates)) : null,
    };
  });
}

/** The lowest error among the candidates that reach `REQUIRED_COVERAGE_PCT` scores highest. */
function calculateScore(outcomes: Outcome[]): number {
  const { coveragePct, maeBreathsPerMin } = summarizeOutcomes(outcomes);
  return Math.min(0, coveragePct - REQUIRED_COVERAGE_PCT) - (maeBreathsPerMin ?? 0);
}

console.log(
  JSON.stringify({
    ...summarizeOutcomes(listOutcomes()),
    crossValidated: summarizeOutcomes(
      crossValidate(PEAK_RATIO_CANDIDATES.map(listOutcomes), calculateScore),
    ),
  }),
);
