import { MS_PER_MINUTE } from '../../time/units';
import { isInRestingHour, listEpisodes, selectAlertEpisodes } from '../heartRateAlert';
import { isProbablyAsleep, isWithinWorkHours } from '../moveReminder';
import { appendStepTotal, countStepsSince } from '../stepLog';

const THRESHOLDS = { hrHigh: 120, hrLow: 40 };

/** One reading per five minutes from the epoch. Null is a missing reading. */
function createReadings(values) {
  return values.flatMap((value, index) =>
    value === null ? [] : { ts: index * 5 * MS_PER_MINUTE, value },
  );
}

describe('listEpisodes', () => {
  it('reports two consecutive readings above the limit with their mean', () => {
    expect(listEpisodes(createReadings([80, 124, 130, 80]), THRESHOLDS)).toEqual([
      {
        kind: 'high',
        start: 5 * MS_PER_MINUTE,
        end: 10 * MS_PER_MINUTE,
        meanBpm: 127,
        thresholdBpm: 120,
      },
    ]);
  });

  it.each([
    ['a single reading', [80, 130, 80]],
    ['readings at the high limit', [120, 120, 120]],
    ['readings at the low limit', [40, 40, 40]],
    ['a normal reading in between', [130, 90, 130]],
    ['a missing reading in between', [130, null, 130]],
    ['alternating high and low readings', [130, 35, 130]],
  ])('finds no episode in %s', (_case, values) => {
    expect(listEpisodes(createReadings(values), THRESHOLDS)).toEqual([]);
  });
});

it('omits an episode that overlaps a saved workout', () => {
  const episodes = listEpisodes(createReadings([130, 130, 130, 130]), THRESHOLDS);
  const workouts = [{ start: 0, end: 7 * MS_PER_MINUTE }];

  expect(selectAlertEpisodes(episodes, { workouts, alertTimes: [] })).toMatchObject([
    { start: 10 * MS_PER_MINUTE },
  ]);
});

it.each([
  [0, true],
  [20, false],
])(
  'decides on an hour without a steps row when the history starts at minute %d',
  (minute, expected) => {
    const episode = { start: 30 * MS_PER_MINUTE, end: 40 * MS_PER_MINUTE };

    expect(
      isInRestingHour(episode, [], { historyStart: minute * MS_PER_MINUTE, timeZone: 'UTC' }),
    ).toBe(expected);
  },
);

it.each([
  ['Friday 05:00', '2027-01-08T05:00Z', false],
  ['Friday 22:00', '2027-01-08T22:00Z', true],
  ['Saturday 05:59', '2027-01-09T05:59Z', true],
  ['Saturday 06:00', '2027-01-09T06:00Z', false],
  ['Saturday 23:00', '2027-01-09T23:00Z', false],
])('decides whether %s is in a Friday shift from 22:00 to 06:00', (_label, time, expected) => {
  const hours = { workStart: '22:00', workEnd: '06:00', workDays: [5] };

  expect(isWithinWorkHours(hours, Date.parse(time), 'UTC')).toBe(expected);
});

it('treats an interval that overlaps a recorded sleep as asleep at any heart rate', () => {
  const sleep = { start: 0, end: 20 * MS_PER_MINUTE, avgHr: 55 };

  expect(
    isProbablyAsleep({ start: 0, end: 50 * MS_PER_MINUTE }, createReadings([80, 80]), [sleep]),
  ).toBe(true);
});

describe('countStepsSince', () => {
  const createLog = (...totals) =>
    totals.reduce(
      (log, [minute, steps, date = '2027-01-08']) =>
        appendStepTotal(log, { ts: minute * MS_PER_MINUTE, steps, date }),
      [],
    );

  it('counts from the last total before the start', () => {
    expect(countStepsSince(createLog([0, 100], [8, 130], [20, 135]), 10 * MS_PER_MINUTE)).toBe(5);
  });

  it('continues across midnight', () => {
    expect(countStepsSince(createLog([0, 9000], [5, 9040], [10, 7, '2027-01-09']), 0)).toBe(47);
  });

  it('is null without a total before the start', () => {
    expect(countStepsSince(createLog([5, 100], [10, 100]), 0)).toBeNull();
  });

  it('is null after the ring has reset its total', () => {
    expect(countStepsSince(createLog([0, 900], [10, 0]), 0)).toBeNull();
  });
});
