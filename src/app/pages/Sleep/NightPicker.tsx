/** @file Selects a wake date. The calendar marks the dates that have a sleep. */

import { useState, type ReactElement } from 'react';
import { max, min } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { stageColors } from '../../../config/tokens';
import type { SleepRecord } from '../../../domain/sleep/sleepSession';
import { isDaytimeSleep } from '../../../domain/sleep/sleepTiming';
import type { DateRange, LocalDate } from '../../../domain/time/localDate';
import { getSleepMonthQuery } from '../../../services/queries/sleepQueries';
import type { DayMark } from '../../components/calendar/CalendarDay';
import { DateStepper } from '../../components/calendar/DateStepper';
import { getMonthStart } from '../../components/calendar/MonthCalendar';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

type Props = {
  date: LocalDate;
  /** The sleep that the screen shows. */
  shownSleep?: SleepRecord;
  recordedDates: DateRange;
  onChange: (date: LocalDate) => void;
};

export function NightPicker({ date, shownSleep, recordedDates, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTitle } = useFormatter();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(date));
  const { data: sleeps } = useStoreQuery(getSleepMonthQuery(monthStart));
  const mark: DayMark = { shape: 'dot', color: stageColors.light, label: t('sleep.recorded') };
  const isCurrentYear = date.startsWith(today.slice(0, 'YYYY'.length));
  const todayLabel = t(
    shownSleep && isDaytimeSleep(shownSleep) ? 'common.today' : 'sleep.lastNight',
  );
  const dateLabel = formatDateTitle(date, isCurrentYear ? 'weekdayMonthDay' : 'full');

  return (
    <DateStepper
      date={date}
      label={date === today ? todayLabel : dateLabel}
      sheetTitle={t('sleep.pickNight')}
      minDate={min([recordedDates.from, today])}
      maxDate={max([recordedDates.to, today])}
      getMark={(markDate) => (sleeps?.some((sleep) => sleep.date === markDate) ? mark : undefined)}
      onChange={onChange}
      onMonthChange={(month) => setMonthStart(getMonthStart(month))}
    />
  );
}
