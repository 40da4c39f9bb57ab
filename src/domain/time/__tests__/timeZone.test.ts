import fc from 'fast-check';

import {
  getDayRange,
  getInstant,
  getLocalDate,
  getMinuteOfDay,
  getUtcOffsetMin,
} from '../timeZone';

const NEW_YORK = 'America/New_York';

it.each([
  ['2026-03-08T06:59:59Z', NEW_YORK, -300],
  ['2026-03-08T07:00:00Z', NEW_YORK, -240],
  ['2026-06-01T00:00:00Z', 'Asia/Kathmandu', 345],
  ['2026-06-01T00:00:00Z', 'UTC', 0],
])('returns the offset at %s in %s', (instant, timeZone, expected) => {
  expect(getUtcOffsetMin(Date.parse(instant), timeZone)).toBe(expected);
});

it("uses the device's offset for a zone name that Intl rejects", () => {
  const date = new Date('2026-06-01T00:00:00Z');

  expect(getUtcOffsetMin(date.getTime(), 'Region/Unknown') + date.getTimezoneOffset()).toBe(0);
});

it('returns the local minute of day', () => {
  expect(getMinuteOfDay(Date.parse('2026-01-02T01:30:00Z'), NEW_YORK)).toBe(1230);
});

it('maps a skipped time to the next valid minute', () => {
  expect(getInstant('2026-03-08', 150, NEW_YORK)).toBe(Date.parse('2026-03-08T03:00:00-04:00'));
});

it('maps a repeated time to its first occurrence', () => {
  expect(getInstant('2026-11-01', 90, NEW_YORK)).toBe(Date.parse('2026-11-01T01:30:00-04:00'));
});

it.each([
  ['2026-03-08', 23],
  ['2026-11-01', 25],
])('gives %s a length of %i hours', (date, expectedHours) => {
  const { start, end } = getDayRange(date, NEW_YORK);

  expect((end - start) / 3_600_000).toBe(expectedHours);
});

it('puts every instant inside the range of its local date', () => {
  const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) });
  const timeZones = fc.constantFrom(NEW_YORK, 'America/Santiago', 'Australia/Lord_Howe');

  fc.assert(
    fc.property(instants, timeZones, (ts, timeZone) => {
      const { start, end } = getDayRange(getLocalDate(ts, timeZone), timeZone);
      return start <= ts && ts < end;
    }),
    { seed: 1 },
  );
});
