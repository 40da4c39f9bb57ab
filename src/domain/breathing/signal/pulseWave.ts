/** @file Rebuilds an evenly sampled pulse wave from the frames of one stream request. */

import { pairs } from 'd3-array';
import { linearRegression } from 'simple-statistics';

import { MS_PER_SECOND } from '../../time/units';
import { interpolatePoints } from './series';

/** The longest request for which a recording is documented. */
export const REQUEST_DURATION_SEC = 120;

const SEQUENCE_MODULUS = 256;
const SETTLING_STATUS = 0;
const NOMINAL_RATE_HZ = 25;
const MAX_RATE_ERROR_HZ = 3;
const MAX_SETTLING_FRAME_COUNT = 15 * NOMINAL_RATE_HZ;
const MIN_FRAME_COUNT = 10 * NOMINAL_RATE_HZ;
/** A longer run of lost frames can hide a whole systolic upstroke. */
const MAX_INTERPOLATED_FRAME_COUNT = 4;
const ACCELERATION_UNITS_PER_G = 256;
const MOTION_THRESHOLD_G = 0.1;

export type PulseFrame = {
  sequence: number;
  status: number;
  opticalA: number;
  acceleration: readonly [number, number, number];
};

export type ReceivedFrame = { frame: PulseFrame; receivedAt: number };

export type PulseWave = {
  start: number;
  sampleRateHz: number;
  values: number[];
  /** The seconds after `start` that contain motion or too many lost frames. */
  artifactSeconds: ReadonlySet<number>;
};

type IndexedFrame = ReceivedFrame & { sampleIndex: number };

/** Frames that precede the settling period are the tail of the previous request. */
function dropSettlingFrames(frames: readonly ReceivedFrame[]): ReceivedFrame[] {
  const lastSettlingIndex = frames
    .slice(0, MAX_SETTLING_FRAME_COUNT)
    .findLastIndex(({ frame }) => frame.status === SETTLING_STATUS);
  return frames
    .slice(lastSettlingIndex + 1)
    .filter(({ frame }) => frame.status !== SETTLING_STATUS);
}

/** The sequence number wraps every 10 s, so the arrival time supplies the wrap count of a loss. */
function countSamplesBetween(previous: ReceivedFrame, next: ReceivedFrame): number {
  const step =
    (next.frame.sequence - previous.frame.sequence + SEQUENCE_MODULUS) % SEQUENCE_MODULUS;
  if (step <= 1) return step;
  const elapsedCount = ((next.receivedAt - previous.receivedAt) / MS_PER_SECOND) * NOMINAL_RATE_HZ;
  const wrapCount = Math.max(0, Math.round((elapsedCount - step) / SEQUENCE_MODULUS));
  return step + wrapCount * SEQUENCE_MODULUS;
}

function assignSampleIndices(frames: ReceivedFrame[]): IndexedFrame[] {
  const indexedFrames: IndexedFrame[] = [];
  for (const next of frames) {
    const previous = indexedFrames.at(-1);
    const sampleIndex = previous ? previous.sampleIndex + countSamplesBetween(previous, next) : 0;
    if (sampleIndex !== previous?.sampleIndex)
      indexedFrames.push({ frame: next.frame, receivedAt: next.receivedAt, sampleIndex });
  }
  return indexedFrames;
}

function hasMotion({ acceleration: a }: PulseFrame, { acceleration: b }: PulseFrame): boolean {
  const change = Math.hypot(b[0] - a[0], b[1] - a[1], b[2] - a[2]);
  return change > MOTION_THRESHOLD_G * ACCELERATION_UNITS_PER_G;
}

function hasArtifact(previous: IndexedFrame, next: IndexedFrame): boolean {
  const lostFrameCount = next.sampleIndex - previous.sampleIndex - 1;
  return lostFrameCount > MAX_INTERPOLATED_FRAME_COUNT || hasMotion(previous.frame, next.frame);
}

/**
 * Sample times follow the sequence numbers. Arrival times are uneven, and only fit the start and
 * the sample rate. Returns null for too few frames or an implausible rate.
 */
export function buildPulseWave(receivedFrames: readonly ReceivedFrame[]): PulseWave | null {
  const frames = assignSampleIndices(dropSettlingFrames(receivedFrames));
  const lastFrame = frames.at(-1);
  if (!lastFrame || frames.length < MIN_FRAME_COUNT) return null;

  const { m: samplePeriodMs, b: start } = linearRegression(
    frames.map(({ sampleIndex, receivedAt }) => [sampleIndex, receivedAt - lastFrame.receivedAt]),
  );
  const sampleRateHz = MS_PER_SECOND / samplePeriodMs;
  if (Math.abs(sampleRateHz - NOMINAL_RATE_HZ) > MAX_RATE_ERROR_HZ) return null;

  const points = frames.map(({ sampleIndex, frame }) => ({ x: sampleIndex, y: frame.opticalA }));
  const artifactSeconds = pairs(frames, (previous, next) =>
    hasArtifact(previous, next) ? Math.floor(previous.sampleIndex / sampleRateHz) : null,
  ).filter((second) => second !== null);
  return {
    start: Math.round(lastFrame.receivedAt + start),
    sampleRateHz,
    values: interpolatePoints(points, lastFrame.sampleIndex + 1),
    artifactSeconds: new Set(artifactSeconds),
  };
}

export function getWaveDurationSec({ values, sampleRateHz }: PulseWave): number {
  return values.length / sampleRateHz;
}
