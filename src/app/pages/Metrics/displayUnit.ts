/** @file The unit and precision in which each metric is displayed. */

import type { TFunction } from 'i18next';

import type { UnitSystem } from '../../../domain/account/profile';
import {
  convertTemperature,
  convertTemperatureDelta,
  METERS_PER_DISTANCE_UNIT,
} from '../../../domain/units/conversion';
import type { Metric } from './metricStyles';

type DisplayUnit = {
  unit: string;
  fractionDigits?: number;
  isSigned?: boolean;
  convertValue?: (storedValue: number) => number;
};

export function getDisplayUnit(metric: Metric, unitSystem: UnitSystem, t: TFunction): DisplayUnit {
  switch (metric) {
    case 'heartRate':
    case 'overnightHr':
    case 'restingHr':
      return { unit: t('common.units.bpm') };
    case 'hrv':
      return { unit: t('common.units.ms') };
    case 'spo2':
      return { unit: '%' };
    case 'breathingRate':
      return { unit: t('common.units.breathsPerMin'), fractionDigits: 1 };
    case 'calories':
      return { unit: t('common.units.kcal') };
    case 'distance':
      return {
        unit: t(`common.units.distance.${unitSystem}`),
        fractionDigits: 1,
        convertValue: (meters) => meters / METERS_PER_DISTANCE_UNIT[unitSystem],
      };
    case 'temperature':
      return {
        unit: t(`common.units.temperature.${unitSystem}`),
        fractionDigits: 1,
        convertValue: (celsius) => convertTemperature(celsius, unitSystem),
      };
    case 'temperatureDeviation':
      return {
        unit: t(`common.units.temperature.${unitSystem}`),
        fractionDigits: 1,
        isSigned: true,
        convertValue: (deltaC) => convertTemperatureDelta(deltaC, unitSystem),
      };
    default:
      return { unit: '' };
  }
}
