import { MS_PER_DAY, MS_PER_MINUTE } from '../../time/units';
import { appendBatteryReading } from '../batteryLog';
import { getSecondPassValue, resolveRingLog } from '../resolveRingLog';

const NOW = Date.parse('2027-01-08T12:00:00Z');

describe('appendBatteryReading', () => {
  const reading = { ts: NOW, percent: 50, isCharging: false };

  it('skips an unchanged reading within 30 minutes', () => {
    expect(appendBatteryReading([reading], { ...reading, ts: NOW + 29 * MS_PER_MINUTE })).toEqual([
      reading,
    ]);
  });

  it.each([
    ['older than 30 days', NOW - 31 * MS_PER_DAY],
    ['in the future', NOW + 1],
  ])('drops a reading that is %s', (_name, ts) => {
    expect(appendBatteryReading([{ ...reading, ts }], reading)).toEqual([reading]);
  });

  it('keeps at most 2000 readings', () => {
    const log = Array.from({ length: 2000 }, (_, index) => ({
      ...reading,
      percent: 60,
      ts: NOW - 2000 + index,
    }));

    expect(appendBatteryReading(log, reading)).toHaveLength(2000);
  });
});

describe('resolveRingLog', () => {
  const options = {
    clockPeriods: [{ start: 0, utcOffsetMin: 0, timeZone: 'UTC', isConfirmed: true }],
    historyStartAt: 0,
    now: NOW,
  };
  const resolveSlot = (changes) =>
    resolveRingLog(
      { slots: [{ type: 'hr', wallTs: NOW, slotMinutes: 5, value: 60, ...changes }], sleeps: [] },
      options,
    ).samples;

  it('keeps the current slot', () => {
    expect(resolveSlot({})).toEqual([{ type: 'hr', source: 'ring', ts: NOW, value: 60 }]);
  });

  it.each([
    { wallTs: NOW + MS_PER_MINUTE },
    { value: 255 },
    { type: 'spo2', value: 101 },
    { type: 'steps', value: 0 },
  ])('drops the slot %j', (changes) => {
    expect(resolveSlot(changes)).toEqual([]);
  });

  it('drops a sleep that ends in the future', () => {
    const bounds = { start: NOW - 300 * MS_PER_MINUTE, end: NOW + 60 * MS_PER_MINUTE };
    const sleeps = [{ ...bounds, stages: [{ stage: 'light', ...bounds }] }];

    expect(resolveRingLog({ slots: [], sleeps }, options).sleepRecords).toEqual([]);
  });
});

describe('getSecondPassValue', () => {
  it.each([
    ['hr', 70, 60, 70],
    ['hr', 60, 60, null],
    ['hr', 60, null, null],
    ['steps', 150, 100, 50],
    ['steps', 40, 100, 40],
    ['steps', 100, 100, null],
    ['steps', 100, null, 100],
  ])('maps %s value=%i and firstPassValue=%s to %s', (type, value, firstPassValue, expected) => {
    expect(getSecondPassValue({ type, value }, firstPassValue)).toBe(expected);
  });
});
