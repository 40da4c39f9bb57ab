/** @file Formats the values of facts and inserts them into phrases. */

import type { Locale } from '../../account/locale';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../time/units';
import { convertTemperature, convertTemperatureDelta } from '../../units/conversion';
import type { FactUnit } from '../insightContext';
import type { TextFormat } from '../insightRequest';
import { enSummary } from './phrases/enSummary';
import { esSummary } from './phrases/esSummary';
import type { SummaryPhrases } from './phrases/Phrases';
import { zhSummary } from './phrases/zhSummary';

export const SUMMARY_PHRASES: Record<Locale, SummaryPhrases> = {
  en: enSummary,
  es: esSummary,
  zh: zhSummary,
};

export function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/{(\w+)}/g, (_placeholder, name: string) => {
    if (values[name] === undefined) throw new Error(`values.${name} is required by the template`);
    return String(values[name]);
  });
}

function formatNumber(value: number, fractionDigits: number, format: TextFormat): string {
  return value.toLocaleString(format.languageTag ?? format.locale, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

function formatDegrees(degrees: number, format: TextFormat): string {
  return `${formatNumber(degrees, 1, format)}\u00a0${format.unitSystem === 'metric' ? '°C' : '°F'}`;
}

function formatDuration(totalMinutes: number, { units }: SummaryPhrases): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (totalMinutes === 1) return units.oneMinute;
  if (hours === 0) return fillTemplate(units.minutes, { minutes });
  return fillTemplate(minutes === 0 ? units.hours : units.hoursMinutes, { hours, minutes });
}

function formatMinuteOfDay(minuteOfDay: number, format: TextFormat): string {
  return new Date(minuteOfDay * MS_PER_MINUTE).toLocaleTimeString(
    format.languageTag ?? format.locale,
    {
      timeZone: 'UTC',
      hour: format.uses24HourClock ? '2-digit' : 'numeric',
      hourCycle: format.uses24HourClock ? 'h23' : 'h12',
      minute: '2-digit',
    },
  );
}

export function formatValue(value: number, unit: FactUnit, format: TextFormat): string {
  const phrases = SUMMARY_PHRASES[format.locale];
  if (unit === 'minutes') return formatDuration(Math.round(value), phrases);
  if (unit === 'minuteOfDay') return formatMinuteOfDay(value, format);
  if (unit === 'celsius')
    return formatDegrees(convertTemperature(value, format.unitSystem), format);
  const fractionDigits = unit === 'breathsPerMin' ? 1 : 0;
  return fillTemplate(phrases.units[unit], { value: formatNumber(value, fractionDigits, format) });
}

/** Formats the magnitude of `difference`; the sentence states its direction. */
export function formatDifference(difference: number, unit: FactUnit, format: TextFormat): string {
  const magnitude = Math.abs(difference);
  return unit === 'celsius'
    ? formatDegrees(convertTemperatureDelta(magnitude, format.unitSystem), format)
    : formatValue(magnitude, unit === 'minuteOfDay' ? 'minutes' : unit, format);
}
