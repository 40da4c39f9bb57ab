/** @file A month grid on react-native-calendars, with the locale's names and first weekday. */

import type { ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-calendars';

import { addDays, getWeekday, type LocalDate } from '../../../domain/time/localDate';
import { useServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { CalendarDay, CalendarDayContext, type CalendarDayOptions } from './CalendarDay';

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const DAYS_PER_WEEK = 7;

type Props = Omit<CalendarDayOptions, 'today'> & {
  /** Any date of the visible month. */
  month: LocalDate;
  /** Receives the first date of the month. */
  onMonthChange: (month: LocalDate) => void;
};

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

/** The library's own header reads a global locale, so it is replaced by the rows above the grid. */
function EmptyHeader(): null {
  return null;
}

export function MonthCalendar({ month, onMonthChange, ...dayOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateTitle } = useFormatter();
  const today = useToday();
  const { firstWeekday } = useServices().platform.getDeviceLocale();
  const { minDate, maxDate } = dayOptions;
  const monthStart = getMonthStart(month);
  const nextMonthStart = getMonthStart(addDays(monthStart, 31));
  const weekStart = addDays(monthStart, firstWeekday - getWeekday(monthStart));

  return (
    <YStack>
      <XStack alignItems="center">
        <IconButton
          label={t('common.calendar.previousMonth')}
          icon="chevron-back"
          isDisabled={minDate !== undefined && minDate >= monthStart}
          onPress={() => onMonthChange(getMonthStart(addDays(monthStart, -1)))}
        />
        <Text role="heading" variant="bodyStrong" flex={1} textAlign="center">
          {formatDateTitle(monthStart, 'monthYear')}
        </Text>
        <IconButton
          label={t('common.calendar.nextMonth')}
          icon="chevron-forward"
          isDisabled={maxDate !== undefined && maxDate < nextMonthStart}
          onPress={() => onMonthChange(nextMonthStart)}
        />
      </XStack>
      <XStack aria-hidden paddingVertical={6}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <Text key={index} variant="caption" flex={1} textAlign="center">
            {formatDate(addDays(weekStart, index), 'weekdayInitial')}
          </Text>
        ))}
      </XStack>
      <CalendarDayContext value={{ ...dayOptions, today }}>
        <Calendar
          key={monthStart}
          initialDate={monthStart}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={THEME}
          style={{ paddingLeft: 0, paddingRight: 0 }}
        />
      </CalendarDayContext>
    </YStack>
  );
}
