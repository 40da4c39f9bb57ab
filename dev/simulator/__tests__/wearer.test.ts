import { mean, sum } from 'simple-statistics';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '../../../src/domain/time/units';
import { createPulseGenerator } from '../wearer/pulseWave';
import { createRandom } from '../wearer/random';
import { createWearer } from '../wearer/wearer';
import { MIDNIGHT, NOW } from './connectRing';

const timeZone = 'Europe/Madrid';
const LAST_90_DAYS = { start: NOW - 90 * MS_PER_DAY, end: NOW };
const NIGHT = { start: MIDNIGHT, end: MIDNIGHT + 6 * MS_PER_HOUR };

const getDurationMs = ({ start, end }) => end - start;

function listNights(wearer) {
  return wearer.listSleeps(LAST_90_DAYS).filter((sleep) => getDurationMs(sleep) > 3 * MS_PER_HOUR);
}

function countRisingEdges(flags) {
  return flags.filter((flag, index) => flag && !flags[index - 1]).length;
}

function countDisturbances(schedule) {
  const wearer = createWearer({ timeZone });
  wearer.setSleep({ start: NIGHT.start, stages: [['light', 360]] });
  wearer.override({ ...NIGHT, ...schedule });
  const flags = [];
  for (let ts = NIGHT.start; ts < NIGHT.end; ts += 10 * MS_PER_SECOND) {
    flags.push(wearer.getState(ts).disturbance?.phase === 'arousal');
  }
  return countRisingEdges(flags);
}

it('gives the same state for a seed and time, whatever was read before', () => {
  const wearer = createWearer({ seed: 3, timeZone });
  wearer.listSleeps(LAST_90_DAYS);

  expect(wearer.getState(NOW)).toEqual(createWearer({ seed: 3, timeZone }).getState(NOW));
});

it('sleeps once every night', () => {
  expect(listNights(createWearer({ timeZone }))).toHaveLength(90);
});

it.each([
  ['awake', 2, 10],
  ['light', 45, 60],
  ['deep', 13, 23],
  ['rem', 18, 26],
])(
  'spends a typical share of the night in stage %s: %d to %d percent',
  (stage, minPercent, maxPercent) => {
    const segments = listNights(createWearer({ timeZone })).flatMap((night) => night.stages);

    const stageMs = sum(segments.filter((segment) => segment.stage === stage).map(getDurationMs));
    const percent = (100 * stageMs) / sum(segments.map(getDurationMs));

    expect(percent).toBeGreaterThan(minPercent);
    expect(percent).toBeLessThan(maxPercent);
  },
);

it('has a heart rate at least 10 bpm lower in the night than before it', () => {
  const wearer = createWearer({ timeZone });

  const differences = listNights(wearer).map(
    ({ start }) =>
      wearer.getState(start - MS_PER_HOUR).heartRate -
      wearer.getState(start + 4 * MS_PER_HOUR).heartRate,
  );

  expect(mean(differences)).toBeGreaterThan(10);
});

it('counts no steps while the ring charges', () => {
  const wearer = createWearer({ timeZone });

  expect(wearer.countSteps(wearer.findLastCharge(NOW))).toBe(0);
});

it('has exactly disturbanceCount disturbances', () => {
  expect(countDisturbances({ disturbanceCount: 16 })).toBe(16);
});

it('has about disturbancesPerHour disturbances per hour', () => {
  const disturbanceCount = countDisturbances({ disturbancesPerHour: 20 });

  expect(disturbanceCount).toBeGreaterThan(95);
  expect(disturbanceCount).toBeLessThan(145);
});

it('produces 60 pulses in a minute at 60 bpm', () => {
  const generateSample = createPulseGenerator(createRandom(1));
  const state = {
    heartRate: 60,
    breathsPerMinute: 15,
    disturbance: null,
    isMoving: false,
    isWorn: true,
  };

  const samples = Array.from({ length: 1524 }, () => generateSample(state));

  expect(countRisingEdges(samples.map(({ opticalA }) => opticalA > 41_430))).toBe(60);
});
