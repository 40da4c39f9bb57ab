import { createSleepRecord } from '../../../../test/support/sleep';
import { createSleepRangeSchema, findNearestInstant } from '../sleepRangeForm';
import { getSleepMinuteOfDay } from '../sleepTiming';

const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}+01:00`);
const recorded = createSleepRecord('2027-01-07T23:00+01:00');
const springNight = createSleepRecord('2027-03-27T23:00+01:00', [['light', 420]], 120);

describe('createSleepRangeSchema', () => {
  const schema = createSleepRangeSchema({
    recorded,
    otherSleeps: [
      { start: parseTime('07T19:00'), end: parseTime('07T20:00') },
      { start: parseTime('08T08:00'), end: parseTime('08T08:30') },
    ],
    now: parseTime('08T09:30'),
  });

  it('accepts a range that extends the recording', () => {
    expect(
      schema.safeParse({ start: parseTime('07T22:00'), end: parseTime('08T07:00') }).success,
    ).toBe(true);
  });

  it.each([
    ['08T03:00', '08T03:00', 'end', 'endBeforeStart'],
    ['07T23:00', '08T10:00', 'end', 'inFuture'],
    ['07T19:30', '08T06:00', 'start', 'overlap'],
    ['07T23:00', '08T08:10', 'end', 'overlap'],
    ['08T06:00', '08T07:00', 'end', 'noSleep'],
  ])('rejects %s to %s at %s with %s', (start, end, field, message) => {
    const { error } = schema.safeParse({ start: parseTime(start), end: parseTime(end) });

    expect(error.issues).toMatchObject([{ path: [field], message }]);
  });
});

describe('findNearestInstant', () => {
  it('moves a start past midnight to the next date', () => {
    expect(findNearestInstant(recorded, recorded.start, 30, 'Europe/Madrid')).toBe(
      parseTime('08T00:30'),
    );
  });

  it('applies a daylight saving change between the two instants', () => {
    expect(findNearestInstant(springNight, springNight.start, 240, 'Europe/Madrid')).toBe(
      Date.parse('2027-03-28T04:00+02:00'),
    );
  });
});

describe('getSleepMinuteOfDay', () => {
  it('uses the offset before a daylight saving change for the start', () => {
    expect(getSleepMinuteOfDay(springNight, springNight.start, 'Europe/Madrid')).toBe(23 * 60);
  });

  it('keeps the recorded offset after travel', () => {
    expect(getSleepMinuteOfDay(recorded, recorded.start, 'Asia/Tokyo')).toBe(23 * 60);
  });
});
