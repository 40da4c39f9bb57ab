import { getCalendars, getLocales } from 'expo-localization';

import { getDeviceLocale } from '../deviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: 'es-MX' }, { languageTag: 'en-US' }]);
  getCalendars.mockReturnValue([{}]);
});

it('lists the language tags in order of preference', () => {
  expect(getDeviceLocale().languageTags).toEqual(['es-MX', 'en-US']);
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 0],
])('maps firstWeekday=%s to %i', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(getDeviceLocale().firstWeekday).toBe(expected);
});

it.each([
  [false, false],
  [true, true],
  [null, true],
])('maps uses24hourClock=%s to %s', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(getDeviceLocale().uses24HourClock).toBe(expected);
});

it.each([
  ['us', 'imperial'],
  ['uk', 'metric'],
  ['metric', 'metric'],
  [null, 'metric'],
])('maps measurementSystem=%s to %s', (measurementSystem, expected) => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', measurementSystem }]);

  expect(getDeviceLocale().unitSystem).toBe(expected);
});
