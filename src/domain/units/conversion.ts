/** @file Conversions from the stored metric units to the wearer's unit system. */

import type { UnitSystem } from '../account/profile';

/** Metres in one kilometre or one mile. */
export const METERS_PER_DISTANCE_UNIT: Record<UnitSystem, number> = {
  metric: 1000,
  imperial: 1609.344,
};

/** Centimetres in one centimetre or one inch. */
export const CM_PER_HEIGHT_UNIT: Record<UnitSystem, number> = { metric: 1, imperial: 2.54 };

/** Kilograms in one kilogram or one pound. */
export const KG_PER_WEIGHT_UNIT: Record<UnitSystem, number> = { metric: 1, imperial: 0.45359237 };

export const INCHES_PER_FOOT = 12;
export const CM_PER_METER = 100;

export function convertTemperatureDelta(deltaC: number, unitSystem: UnitSystem): number {
  return unitSystem === 'metric' ? deltaC : deltaC * 1.8;
}

export function convertTemperature(celsius: number, unitSystem: UnitSystem): number {
  return unitSystem === 'metric' ? celsius : celsius * 1.8 + 32;
}
