/** @file Formats numbers, durations, times and dates in one language, for screens and notifications. */

import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { TFunction } from 'i18next';

import { DATE_LOCALES } from '../../config/dateLocales';
import type { Locale } from '../../domain/account/locale';
import type { UnitSystem } from '../../domain/account/profile';
import { countDaysBetween, getUtcMidnight, type LocalDate } from '../../domain/time/localDate';
import { getMinuteOfDayAtOffset, getUtcOffsetMin } from '../../domain/time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/units';
import { METERS_PER_DISTANCE_UNIT } from '../../domain/units/conversion';
import type { Clock } from '../../platform/Clock';
import { getToday } from '../../utils/today';

/** Shown for a value that was not measured. */
export const MISSING_VALUE = '—';

const DATE_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  full: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export type FormattedQuantity = { value: string; unit: string };

/** Each function that accepts null formats it as `MISSING_VALUE`. */
export type Formatter = {
  formatNumber: (value: number | null, fractionDigits?: number) => string;
  formatSignedNumber: (value: number | null, fractionDigits?: number) => string;
  formatPercent: (percent: number | null) => string;
  formatDuration: (minutes: number | null) => string;
  formatDistance: (
    meters: number | null,
    unitSystem: UnitSystem,
    fractionDigits?: number,
  ) => FormattedQuantity;
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** A short label for a chart axis, such as "06:00" or "6 AM". */
  formatHour: (hourOfDay: number) => string;
  /** Without `utcOffsetMin`, the phone's current time zone applies. */
  formatTime: (ts: number, utcOffsetMin?: number) => string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** For a date outside a sentence: it starts with a capital letter in every language. */
  formatDateTitle: (date: LocalDate, style: DateStyle) => string;
  /** "Today", "Yesterday" or the date. */
  formatRelativeDate: (date: LocalDate, today?: LocalDate) => string;
  formatTimeAgo: (ts: number) => string;
};

type Options = {
  locale: Locale;
  languageTag: string;
  uses24HourClock: boolean;
  clock: Clock;
  t: TFunction;
};

export function createFormatter({
  locale,
  languageTag,
  uses24HourClock,
  clock,
  t,
}: Options): Formatter {
  // Constructing an Intl formatter is a native call on Hermes, so each is created once.
  const numberFormats: Record<number, Intl.NumberFormat> = {};
  const dateFormats: Record<string, Intl.DateTimeFormat> = {};
  const hourOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };

  function formatWallClock(
    wallTs: number,
    styleName: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    dateFormats[styleName] ??= new Intl.DateTimeFormat(languageTag, {
      ...options,
      timeZone: 'UTC',
    });
    return dateFormats[styleName].format(wallTs);
  }

  function formatNumber(value: number | null, fractionDigits = 0): string {
    if (value === null) return MISSING_VALUE;
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return numberFormats[fractionDigits].format(value);
  }

  function formatSignedNumber(value: number | null, fractionDigits = 0): string {
    if (value === null) return MISSING_VALUE;
    const magnitude = formatNumber(Math.abs(value), fractionDigits);
    if (magnitude === formatNumber(0, fractionDigits)) return magnitude;
    return `${value > 0 ? '+' : '−'}${magnitude}`;
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    return formatWallClock(minuteOfDay * MS_PER_MINUTE, 'time', {
      ...hourOptions,
      minute: '2-digit',
    });
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return formatWallClock(getUtcMidnight(date), style, DATE_STYLES[style]);
  }

  function formatDateTitle(date: LocalDate, style: DateStyle): string {
    const text = formatDate(date, style);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  return {
    formatNumber,
    formatSignedNumber,
    formatMinuteOfDay,
    formatDate,
    formatDateTitle,

    formatPercent: (percent) =>
      percent === null ? MISSING_VALUE : t('common.percent', { value: formatNumber(percent) }),

    formatDuration(totalMinutes) {
      if (totalMinutes === null) return MISSING_VALUE;
      const hours = Math.floor(Math.round(totalMinutes) / MINUTES_PER_HOUR);
      const minutes = Math.round(totalMinutes) % MINUTES_PER_HOUR;
      if (hours === 0) return t('common.duration.minutes', { minutes });
      if (minutes === 0) return t('common.duration.hours', { hours });
      return t('common.duration.hoursMinutes', { hours, minutes });
    },

    formatDistance: (meters, unitSystem, fractionDigits = 1) => ({
      value: formatNumber(
        meters === null ? null : meters / METERS_PER_DISTANCE_UNIT[unitSystem],
        fractionDigits,
      ),
      unit: t(`common.units.distance.${unitSystem}`),
    }),

    formatHour: (hourOfDay) =>
      formatWallClock(hourOfDay * MINUTES_PER_HOUR * MS_PER_MINUTE, 'hour', hourOptions),

    formatTime: (ts, utcOffsetMin = getUtcOffsetMin(ts, clock.getTimeZone())) =>
      formatMinuteOfDay(getMinuteOfDayAtOffset(ts, utcOffsetMin)),

    formatRelativeDate(date, today = getToday(clock)) {
      const daysAgo = countDaysBetween(date, today);
      if (daysAgo === -1) return t('common.tomorrow');
      if (daysAgo === 0) return t('common.today');
      if (daysAgo === 1) return t('common.yesterday');
      const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
      return formatDateTitle(date, isCurrentYear ? 'weekdayMonthDay' : 'full');
    },

    formatTimeAgo(ts) {
      const now = clock.getNow();
      if (now - ts < MS_PER_MINUTE) return t('common.justNow');
      return formatDistanceStrict(ts, now, {
        addSuffix: true,
        roundingMethod: 'trunc',
        locale: DATE_LOCALES[locale],
      });
    },
  };
}
