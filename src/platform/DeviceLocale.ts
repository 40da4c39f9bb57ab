/** @file The phone's language and region settings. */

import type { UnitSystem } from '../domain/account/profile';

export type DeviceLocale = {
  /** BCP 47 tags in order of preference. */
  languageTags: readonly string[];
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  unitSystem: UnitSystem;
};
