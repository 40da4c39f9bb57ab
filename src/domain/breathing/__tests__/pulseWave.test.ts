import { buildPulseWave } from '../signal/pulseWave';
import { createPulseFrames, modifyFrames } from './syntheticPulse';

const rampFrames = modifyFrames(createPulseFrames({ durationSec: 60 }), (index) => ({
  opticalA: index,
}));

it('interpolates a lost frame at the position of its sequence number', () => {
  const wave = buildPulseWave(rampFrames.toSpliced(256, 1));

  expect(wave.values.slice(255, 258)).toEqual([255, 256, 257]);
});

it('keeps the timing across a loss longer than one sequence cycle', () => {
  const wave = buildPulseWave(rampFrames.toSpliced(500, 300));

  expect(wave.values[1000]).toBe(1000);
});

it('ignores a duplicated frame', () => {
  expect(buildPulseWave(rampFrames.toSpliced(100, 0, rampFrames[100])).values).toHaveLength(1500);
});

it('measures the sample rate from frames that arrive in batches', () => {
  const frames = createPulseFrames({ sampleRateHz: 26.2 }).map(({ frame, receivedAt }) => ({
    frame,
    receivedAt: Math.ceil(receivedAt / 1000) * 1000,
  }));

  expect(buildPulseWave(frames).sampleRateHz).toBeCloseTo(26.2, 1);
});

it('drops the settling frames and the tail of the previous request before them', () => {
  const frames = modifyFrames(rampFrames, (index) =>
    index >= 5 && index < 75 ? { status: 0 } : {},
  );

  expect(buildPulseWave(frames).start).toBe(3000);
});

it('marks the second that contains motion', () => {
  const frames = modifyFrames(rampFrames, (index) =>
    index === 260 ? { acceleration: [60, 0, 256] } : {},
  );

  expect([...buildPulseWave(frames).artifactSeconds]).toEqual([10]);
});

it('marks the second in which five consecutive frames are lost', () => {
  expect([...buildPulseWave(rampFrames.toSpliced(260, 5)).artifactSeconds]).toEqual([10]);
});

it.each([
  ['no frames', []],
  ['under 10 s of frames', createPulseFrames({ durationSec: 9 })],
  ['a rate of 5 Hz', createPulseFrames({ sampleRateHz: 5 })],
  ['frames with one arrival time', rampFrames.map(({ frame }) => ({ frame, receivedAt: 0 }))],
])('returns null for %s', (_, frames) => {
  expect(buildPulseWave(frames)).toBeNull();
});
