import { median } from 'd3-array';

import { createRandom } from '../../../../dev/simulator/wearer/random';
import { estimateBreathingRate } from '../signal/breathingRate';
import { buildPulseWave } from '../signal/pulseWave';
import { findCleanBeats } from '../signal/signalQuality';
import { createPulseFrames, modifyFrames } from './syntheticPulse';

const random = createRandom(1);
const findBeats = (frames) => findCleanBeats(buildPulseWave(frames));
const estimateRate = (frames) => estimateBreathingRate(findBeats(frames));

describe('findCleanBeats', () => {
  it.each([
    { heartRateBpm: 40, polarity: 1 },
    { heartRateBpm: 66, polarity: 1 },
    { heartRateBpm: 66, polarity: -1 },
    { heartRateBpm: 130, polarity: 1 },
  ])('finds $heartRateBpm bpm with sensor polarity $polarity', (options) => {
    const beats = findBeats(createPulseFrames(options));

    expect(median(beats, ({ intervalSec }) => 60 / intervalSec)).toBeCloseTo(
      options.heartRateBpm,
      0,
    );
  });

  it('excludes the beats during motion', () => {
    const frames = modifyFrames(createPulseFrames(), (index) =>
      index < 750 ? { acceleration: [60 * (index % 2), 0, 256] } : {},
    );

    expect(Math.floor(findBeats(frames)[0].startSec)).toBe(30);
  });

  it.each([
    ['noise', (index) => ({ opticalA: random.getUniform('noise', index, 0, 1000) })],
    ['a saturated sensor', () => ({ opticalA: 65_535 })],
  ])('finds no beats in %s', (_, getChange) => {
    expect(findBeats(modifyFrames(createPulseFrames(), getChange))).toEqual([]);
  });
});

describe('estimateBreathingRate', () => {
  it.each([8, 12.5, 18, 26])('estimates %d breaths/min despite frame loss', (breathsPerMin) => {
    const frames = createPulseFrames({ breathsPerMin }).filter(
      (_, index) => random.getUniform('loss', index) >= 0.045,
    );

    expect(estimateRate(frames)).toBeCloseTo(breathsPerMin, 0);
  });

  it('returns null for a pulse without respiratory modulation', () => {
    const frames = modifyFrames(createPulseFrames({ breathDepth: 0 }), (index, { opticalA }) => ({
      opticalA: opticalA + random.getUniform('noise', index, -20, 20),
    }));

    expect(estimateRate(frames)).toBeNull();
  });

  it('returns null when the second harmonic is stronger than the breathing frequency', () => {
    const harmonicFrames = createPulseFrames({ breathsPerMin: 20 });
    const frames = modifyFrames(
      createPulseFrames({ breathsPerMin: 10 }),
      (index, { opticalA }) => ({
        opticalA: opticalA + harmonicFrames[index].frame.opticalA,
      }),
    );

    expect(estimateRate(frames)).toBeNull();
  });

  it('returns null for 60 s of beats', () => {
    expect(estimateRate(createPulseFrames({ durationSec: 60 }))).toBeNull();
  });
});
