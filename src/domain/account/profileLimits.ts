/** @file The accepted range of each number in the profile form, in its displayed unit. */

import type { UnitSystem } from './profile';

export const PROFILE_NUMBER_FIELDS = [
  'birthYear',
  'height',
  'weight',
  'steps',
  'distance',
  'activeKcal',
  'sleep',
] as const;

export type ProfileNumberField = (typeof PROFILE_NUMBER_FIELDS)[number];

export type ProfileLimits = Record<
  ProfileNumberField,
  { min: number; max: number; isInteger?: boolean }
>;

const MIN_AGE_YEARS = 10;
const MAX_AGE_YEARS = 120;

const LIMITS_BY_UNIT_SYSTEM = {
  metric: {
    height: { min: 90, max: 245 },
    weight: { min: 25, max: 300 },
    distance: { min: 0.1, max: 100 },
  },
  imperial: {
    height: { min: 36, max: 96 },
    weight: { min: 55, max: 660 },
    distance: { min: 0.1, max: 62 },
  },
};

export function getProfileLimits(unitSystem: UnitSystem, currentYear: number): ProfileLimits {
  return {
    ...LIMITS_BY_UNIT_SYSTEM[unitSystem],
    birthYear: {
      min: currentYear - MAX_AGE_YEARS,
      max: currentYear - MIN_AGE_YEARS,
      isInteger: true,
    },
    steps: { min: 100, max: 100_000, isInteger: true },
    activeKcal: { min: 10, max: 5000, isInteger: true },
    sleep: { min: 4, max: 12 },
  };
}
