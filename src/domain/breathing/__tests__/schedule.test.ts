import { createSleepRecord } from '../../../../test/support/sleep';
import { MS_PER_MINUTE } from '../../time/units';
import { getNextSegmentStart } from '../batteryBudget';
import { getUsualSleepRange, isPlausibleSleepTime } from '../nightSchedule';
import { updateRestPeriod } from '../restPeriod';

describe('getNextSegmentStart after a first segment, with 300 minutes left', () => {
  function getNextStartMin({ batteryPct, batteryUsedPct = 2, isUsable = true }) {
    const range = { start: 0, end: 10 * MS_PER_MINUTE };
    const segment = { ...range, batteryUsedPct, usableRanges: isUsable ? [range] : [], trains: [] };
    const night = { end: 310 * MS_PER_MINUTE, segments: [segment] };
    return getNextSegmentStart(night, batteryPct, range.end) / MS_PER_MINUTE;
  }

  it('is immediate when the drain leaves 15%', () => {
    expect(getNextStartMin({ batteryPct: 75 })).toBe(10);
  });

  it('is 30 minutes after the last start when the drain leaves 14%', () => {
    expect(getNextStartMin({ batteryPct: 74 })).toBe(30);
  });

  it('does not treat a jump of the reported level as drain', () => {
    expect(getNextStartMin({ batteryPct: 75, batteryUsedPct: 12 })).toBe(10);
  });

  it('is delayed after a segment without a usable pulse', () => {
    expect(getNextStartMin({ batteryPct: 100, isUsable: false })).toBe(30);
  });
});

describe('getUsualSleepRange', () => {
  const daytimeSleeps = [createSleepRecord('2027-01-07T08:30+01:00', [['light', 390]])];

  it.each([
    ['the coming night without history', [], '01-08T12:00', '01-08T23:00', '01-09T07:00'],
    ['the current night after midnight', [], '01-09T02:00', '01-08T23:00', '01-09T07:00'],
    [
      'daytime hours for a shift worker',
      daytimeSleeps,
      '01-08T20:00',
      '01-09T08:30',
      '01-09T15:00',
    ],
  ])('returns %s', (_, sleeps, now, expectedStart, expectedEnd) => {
    const parseTime = (time) => Date.parse(`2027-${time}+01:00`);

    expect(getUsualSleepRange(sleeps, parseTime(now), 'Europe/Madrid')).toEqual({
      start: parseTime(expectedStart),
      end: parseTime(expectedEnd),
    });
  });
});

describe('isPlausibleSleepTime', () => {
  const night = createSleepRecord('2027-01-05T23:00+01:00', [['light', 480]]);
  const noon = Date.parse('2027-01-08T12:00+01:00');

  it.each([
    ['21:59', false],
    ['22:00', true],
    ['07:59', true],
    ['08:00', false],
  ])('at %s is %s after a sleep from 23:00 to 07:00', (time, expected) => {
    expect(isPlausibleSleepTime([night], Date.parse(`2027-01-08T${time}+01:00`))).toBe(expected);
  });

  it('includes the hours of one daytime sleep among nights', () => {
    const daytimeSleep = createSleepRecord('2027-01-07T08:30+01:00', [['light', 390]]);

    expect(isPlausibleSleepTime([night, daytimeSleep], noon)).toBe(true);
  });

  it('is true at noon without any sleep', () => {
    expect(isPlausibleSleepTime([], noon)).toBe(true);
  });
});

describe('updateRestPeriod', () => {
  it.each([
    ['continues after 9 steps', 5009, 100],
    ['restarts after 10 steps', 5010, 200],
    ['continues when the total resets at midnight', 0, 100],
  ])('%s', (_, steps, expectedStart) => {
    expect(updateRestPeriod({ start: 100, steps: 5000 }, steps, 200).start).toBe(expectedStart);
  });
});
