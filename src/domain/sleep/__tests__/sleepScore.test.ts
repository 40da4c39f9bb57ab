import { createSleepRecord } from '../../../../test/support/sleep';
import { scoreSleepRecord } from '../sleepRecord';
import { getScoreBand } from '../sleepScore';
import { getSleepStatistics } from '../sleepStatistics';

const START = '2027-01-07T23:00+01:00';
const scoreRuns = (runs) => scoreSleepRecord(createSleepRecord(START, runs));
const measureRuns = (runs) => getSleepStatistics(createSleepRecord(START, runs).stages);

describe('getSleepStatistics', () => {
  it('counts only the awakenings between the first and last sleep segment', () => {
    const runs = [
      ['awake', 20],
      ['light', 100],
      ['awake', 4],
      ['deep', 50],
      ['awake', 5],
      ['rem', 30],
      ['awake', 15],
    ];

    expect(measureRuns(runs)).toMatchObject({
      latencyMin: 20,
      wasoMin: 9,
      awakeningCount: 2,
      longAwakeningCount: 1,
    });
  });

  it('excludes a gap from efficiency', () => {
    expect(
      measureRuns([
        ['light', 90],
        ['gap', 50],
        ['awake', 10],
      ]).efficiencyPct,
    ).toBe(90);
  });

  it('counts a gap between two records as a long awakening', () => {
    const runs = [
      ['light', 200],
      ['gap', 30],
      ['light', 200],
    ];

    expect(measureRuns(runs).longAwakeningCount).toBe(1);
  });

  it('has no latency when the recording starts asleep', () => {
    expect(measureRuns([['light', 200]]).latencyMin).toBeNull();
  });

  it.each(['awake', 'gap'])('ends the longest stretch at a segment of type %s', (interruption) => {
    const runs = [
      ['light', 60],
      ['deep', 40],
      [interruption, 2],
      ['light', 90],
    ];

    expect(measureRuns(runs).longestStretchMin).toBe(100);
  });
});

describe('scoreSleepRecord', () => {
  it('weights the rounded components', () => {
    expect(scoreSleepRecord(createSleepRecord(START))).toMatchObject({
      components: { duration: 85, efficiency: 95, deep: 89, rem: 78, latency: 86, restfulness: 83 },
      score: 86,
    });
  });

  it.each([
    [240, 50],
    [480, 100],
    [600, 100],
  ])('gives %i minutes asleep %i duration points', (asleepMin, expected) => {
    expect(scoreRuns([['light', asleepMin]]).components.duration).toBe(expected);
  });

  it.each([
    [20, 100],
    [40, 50],
    [90, 0],
  ])('gives a latency of %i minutes %i points', (latencyMin, expected) => {
    expect(
      scoreRuns([
        ['awake', latencyMin],
        ['light', 400],
      ]).components.latency,
    ).toBe(expected);
  });

  it.each([
    { awakeningCount: 1, awakeMin: 5, expected: 100 },
    { awakeningCount: 2, awakeMin: 5, expected: 62 },
    { awakeningCount: 4, awakeMin: 5, expected: 31 },
    { awakeningCount: 4, awakeMin: 4, expected: 100 },
  ])(
    'gives 8 hours with $awakeningCount awakenings of $awakeMin minutes $expected restfulness points',
    ({ awakeningCount, awakeMin, expected }) => {
      const stretch = ['light', 480 / (awakeningCount + 1)];
      const laterRuns = Array.from({ length: awakeningCount }, () => [
        ['awake', awakeMin],
        stretch,
      ]);

      expect(scoreRuns([stretch, ...laterRuns.flat()]).components.restfulness).toBe(expected);
    },
  );

  it('gives 5 hours without an awakening 100 restfulness points', () => {
    expect(scoreRuns([['light', 300]]).components.restfulness).toBe(100);
  });

  it('does not score 179 minutes', () => {
    expect(scoreRuns([['light', 179]])).toMatchObject({ score: null, components: null });
  });

  it('scores 180 minutes in the daytime', () => {
    const record = createSleepRecord('2027-01-08T11:00+01:00', [['light', 180]]);

    expect(scoreSleepRecord(record).score).toBe(39);
  });

  it('assigns a sleep to its local wake date', () => {
    const record = createSleepRecord('2027-01-07T22:00+10:00', [['light', 420]], 600);

    expect(scoreSleepRecord(record).date).toBe('2027-01-08');
  });
});

it.each([
  { hourCount: 4, expected: 'low' },
  { hourCount: 5.5, expected: 'fair' },
  { hourCount: 7, expected: 'good' },
  { hourCount: 8, expected: 'excellent' },
])(
  'rates $hourCount uninterrupted hours with typical stages as $expected',
  ({ hourCount, expected }) => {
    const { score } = scoreRuns([
      ['deep', hourCount * 12],
      ['light', hourCount * 36],
      ['rem', hourCount * 12],
    ]);

    expect(getScoreBand(score)).toBe(expected);
  },
);
