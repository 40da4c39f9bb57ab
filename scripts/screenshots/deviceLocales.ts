/** @file Phone settings whose times and units are longer than the default ones. */

import type { DeviceLocale } from '../../src/platform/DeviceLocale';

export const US_DEVICE_LOCALE: DeviceLocale = {
  languageTags: ['en-US'],
  firstWeekday: 0,
  uses24HourClock: false,
  unitSystem: 'imperial',
};
