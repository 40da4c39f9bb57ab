/** @file Steps through the weeks that have a report. */

import type { ReactElement } from 'react';

import { DAYS_PER_WEEK } from '../../../domain/reports/week';
import { countDaysBetween, type DateRange, type LocalDate } from '../../../domain/time/localDate';
import { DateStepper } from '../../components/calendar/DateStepper';
import { useToday } from '../../hooks/useNow';
import { formatDateRange } from './reportFormat';
import { useFormatContext } from './useFormatContext';

/** The label of an older week includes the year. */
const MAX_YEARLESS_AGE_DAYS = 180;

type Props = { week: DateRange; minDate: LocalDate; onChange: (date: LocalDate) => void };

export function WeekPicker({ week, minDate, onChange }: Props): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const today = useToday();
  const isRecent = countDaysBetween(week.from, today) <= MAX_YEARLESS_AGE_DAYS;
  return (
    <DateStepper
      date={week.from}
      label={formatDateRange(week, isRecent ? 'monthDay' : 'full', context)}
      sheetTitle={t('reports.weekly.pickWeek')}
      step={{
        dayCount: DAYS_PER_WEEK,
        previousLabel: t('reports.weekly.previousWeek'),
        nextLabel: t('reports.weekly.nextWeek'),
      }}
      minDate={minDate}
      maxDate={today}
      onChange={onChange}
    />
  );
}
