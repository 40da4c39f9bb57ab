/** @file Builds pulse frames with a known heart rate and breathing rate. */

import { range } from 'd3-array';

export function createPulseFrames({
  durationSec = 120,
  sampleRateHz = 25,
  heartRateBpm = 66,
  breathsPerMin = 15,
  breathDepth = 0.1,
  polarity = 1,
} = {}) {
  return range(durationSec * sampleRateHz).map((index) => {
    const elapsedMin = index / sampleRateHz / 60;
    const beatAngle = 2 * Math.PI * heartRateBpm * elapsedMin;
    const pulse = Math.sin(beatAngle) + 0.35 * Math.sin(2 * beatAngle);
    const breath = breathDepth * Math.sin(2 * Math.PI * breathsPerMin * elapsedMin);
    const opticalA = 40_000 + 300 * polarity * (pulse * (1 + breath) + 2 * breath);
    return {
      receivedAt: elapsedMin * 60_000,
      frame: { sequence: index % 256, status: 0x61, opticalA, acceleration: [0, 0, 256] },
    };
  });
}

export function modifyFrames(frames, getChange) {
  return frames.map(({ frame, receivedAt }, index) => ({
    receivedAt,
    frame: { ...frame, ...getChange(index, frame) },
  }));
}
