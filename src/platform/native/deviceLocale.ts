/** @file Reads the phone's language and region settings. */

import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../DeviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    unitSystem: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric',
  };
}
