import { createSleepRecord, createSleeps } from '../../../../test/support/sleep';
import { calculateSleepHabits } from '../sleepHabits';

/** Each entry of `sleeps` is `[day and time in January 2027, minutes asleep]`. */
function calculateHabits(sleeps) {
  const records = sleeps.map(([start, asleepMin]) =>
    createSleepRecord(`2027-01-${start}+01:00`, [['light', asleepMin]]),
  );
  return calculateSleepHabits(createSleeps(records), 480, 'Europe/Madrid');
}

const SEVEN_HOUR_NIGHTS = [
  ['01T23:00', 420],
  ['02T23:00', 420],
  ['06T23:00', 420],
];

it('needs three main sleeps', () => {
  expect(calculateHabits(SEVEN_HOUR_NIGHTS.slice(1))).toBeNull();
});

it('adds no debt for unrecorded nights', () => {
  expect(calculateHabits(SEVEN_HOUR_NIGHTS).debtMin).toBe(180);
});

it('subtracts a nap from the debt', () => {
  expect(calculateHabits([...SEVEN_HOUR_NIGHTS, ['07T15:00', 45]]).debtMin).toBe(135);
});

it('does not offset a short night with earlier long nights', () => {
  expect(
    calculateHabits([
      ['01T22:00', 600],
      ['02T22:00', 600],
      ['03T23:00', 400],
    ]).debtMin,
  ).toBe(80);
});

it('measures regularity across midnight', () => {
  const habits = calculateHabits([
    ['01T23:30', 420],
    ['03T00:00', 420],
    ['04T00:30', 420],
  ]);

  expect(habits).toMatchObject({ usualOnsetMinute: 0, usualWakeMinute: 420, variationMin: 20 });
});

it('measures regularity across noon', () => {
  const habits = calculateHabits([
    ['01T11:30', 420],
    ['02T12:00', 420],
    ['03T12:30', 420],
  ]);

  expect(habits).toMatchObject({ usualOnsetMinute: 720, variationMin: 20 });
});

it('suggests 21:45 for an 8 hour goal and a usual wake time of 06:00', () => {
  expect(calculateHabits(SEVEN_HOUR_NIGHTS).suggestedBedtimeMinute).toBe(21 * 60 + 45);
});
