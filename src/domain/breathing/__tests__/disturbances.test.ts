import { range, sum } from 'd3-array';

import { createRandom } from '../../../../dev/simulator/wearer/random';
import { analyzeSegment } from '../signal/cyclicVariation';
import { selectDisturbanceTimes } from '../signal/disturbances';

/** 60 bpm with sinus arrhythmia, and a surge of 12 bpm at each of `surgeSeconds`. */
function createReadings(surgeSeconds = [], durationSec = 600) {
  return range(durationSec).map((second) => ({
    ts: second * 1000,
    bpm:
      60 +
      2 * Math.sin(1.5 * second) +
      sum(surgeSeconds, (surgeSecond) => 12 * Math.exp(-(((second - surgeSecond) / 7) ** 2))),
  }));
}

function findEventSeconds(...analyses) {
  const trains = analyses.flatMap((analysis) => analysis.trains);
  return selectDisturbanceTimes(trains, 1).map((ts) => ts / 1000);
}

function createTrain(startMin, surgeCount, similarity) {
  return { surgeTimes: range(surgeCount).map((index) => (startMin + index) * 60_000), similarity };
}

describe('events', () => {
  it('finds each surge of a train with uneven spacing', () => {
    const analysis = analyzeSegment(createReadings([100, 150, 210, 262, 320]));

    expect(findEventSeconds(analysis)).toEqual([100, 150, 210, 262, 320]);
  });

  it.each([
    ['a steady pulse', []],
    ['three consecutive surges', [100, 150, 200]],
    ['surges at the interval of the stream requests', [60, 180, 300, 420, 540]],
  ])('finds none in %s', (_, surgeSeconds) => {
    expect(findEventSeconds(analyzeSegment(createReadings(surgeSeconds)))).toEqual([]);
  });

  it('finds none in random variation', () => {
    const { getUniform } = createRandom(1);
    const readings = range(600).map((second) => ({
      ts: second * 1000,
      bpm: getUniform('bpm', second, 50, 70),
    }));

    expect(findEventSeconds(analyzeSegment(readings))).toEqual([]);
  });

  it.each([
    ['is too short in either segment', [520, 570, 620, 670]],
    ['is found in both segments', [400, 450, 500, 550, 610, 660]],
  ])('counts each surge once when a train %s', (_, surgeSeconds) => {
    const readings = createReadings(surgeSeconds, 1200);
    const [first, second] = [readings.slice(0, 600), readings.slice(600)];

    expect(findEventSeconds(analyzeSegment(first), analyzeSegment(second, first))).toEqual(
      surgeSeconds,
    );
  });
});

describe('usable time', () => {
  it('includes a gap of 10 s', () => {
    expect(analyzeSegment(createReadings().toSpliced(300, 10)).usableRanges).toEqual([
      { start: 0, end: 600_000 },
    ]);
  });

  it('excludes a gap of 60 s', () => {
    expect(analyzeSegment(createReadings().toSpliced(300, 60)).usableRanges).toEqual([
      { start: 0, end: 300_000 },
      { start: 360_000, end: 600_000 },
    ]);
  });

  it('excludes the overlap with the previous segment', () => {
    const readings = createReadings([], 1200);

    expect(analyzeSegment(readings.slice(600), readings.slice(0, 600)).usableRanges).toEqual([
      { start: 600_000, end: 1_200_000 },
    ]);
  });

  it.each([
    ['no readings', []],
    ['a run under 3 minutes', createReadings([], 170)],
    ['a run that is half gaps', createReadings().filter((_, second) => second % 20 < 10)],
  ])('is empty for %s', (_, readings) => {
    expect(analyzeSegment(readings).usableRanges).toEqual([]);
  });
});

describe('the adaptive threshold', () => {
  const irregularTrain = createTrain(100, 5, 0.5);

  it('rejects an irregular train on an otherwise undisturbed night', () => {
    expect(selectDisturbanceTimes([irregularTrain], 4)).toEqual([]);
  });

  it('accepts it on a night with frequent regular trains', () => {
    expect(selectDisturbanceTimes([createTrain(0, 40, 0.8), irregularTrain], 4)).toHaveLength(45);
  });
});
