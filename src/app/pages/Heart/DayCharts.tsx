/** @file Heart rate, stress and skin temperature over a selected day. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMeanValue } from '../../../domain/summary/sampleStatistics';
import type { LocalDate } from '../../../domain/time/localDate';
import type { HeartDay } from '../../../services/heart/heartReadings';
import { DateStepper } from '../../components/calendar/DateStepper';
import { getDayTicks } from '../../components/charts/axisTicks';
import { QueryContent } from '../../components/QueryContent';
import { useFormatter } from '../../hooks/useFormatter';
import { useTimeZone, useToday } from '../../hooks/useNow';
import { SampleChartCard } from '../Metrics/SampleChartCard';
import { useHeartDay } from './useHeartReadings';

const SECONDARY_CHART_HEIGHT = 84;

function DayChartCards({ day }: { day: HeartDay }): ReactElement {
  const formatter = useFormatter();
  const timeZone = useTimeZone();
  const axis = { range: day.range, xTicks: getDayTicks(day.date, timeZone, formatter) };
  return (
    <>
      <SampleChartCard {...axis} metric="heartRate" samples={day.hr} />
      <SampleChartCard
        {...axis}
        metric="stress"
        trendMetric="stress"
        samples={day.stress}
        average={getMeanValue(day.stress)}
        height={SECONDARY_CHART_HEIGHT}
      />
      <SampleChartCard
        {...axis}
        metric="temperature"
        trendMetric="temperatureDeviation"
        samples={day.temp}
        height={SECONDARY_CHART_HEIGHT}
      />
    </>
  );
}

export function DayCharts({ hasDatePicker }: { hasDatePicker: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  // Null follows the current date past midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const date = pastDate ?? today;
  const dayQuery = useHeartDay(date);
  return (
    <>
      {hasDatePicker && (
        <DateStepper
          date={date}
          label={formatRelativeDate(date)}
          sheetTitle={t('heart.chooseDay')}
          maxDate={today}
          onChange={(nextDate) => setPastDate(nextDate === today ? null : nextDate)}
        />
      )}
      <QueryContent query={dayQuery}>{(day) => <DayChartCards day={day} />}</QueryContent>
    </>
  );
}
