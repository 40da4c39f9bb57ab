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

/** Without history, there is no earlier day to select and no trend to open. */
type Props = { hasHistory: boolean };

function DayChartCards({ day, hasHistory }: Props & { day: HeartDay }): ReactElement {
  const formatter = useFormatter();
  const timeZone = useTimeZone();
  const dayProps = {
    range: day.range,
    xTicks: getDayTicks(day.date, timeZone, formatter),
    trendDate: day.date,
  };
  return (
    <>
      <SampleChartCard {...dayProps} metric="heartRate" samples={day.hr} />
      <SampleChartCard
        {...dayProps}
        metric="stress"
        trendMetric={hasHistory ? 'stress' : undefined}
        samples={day.stress}
        average={getMeanValue(day.stress)}
        height={SECONDARY_CHART_HEIGHT}
      />
      <SampleChartCard
        {...dayProps}
        metric="temperature"
        trendMetric={hasHistory ? 'temperatureDeviation' : undefined}
        samples={day.temp}
        height={SECONDARY_CHART_HEIGHT}
      />
    </>
  );
}

export function DayCharts({ hasHistory }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  // Null follows the current date past midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const date = pastDate ?? today;
  const dayQuery = useHeartDay(date);
  return (
    <>
      {hasHistory && (
        <DateStepper
          date={date}
          label={formatRelativeDate(date)}
          sheetTitle={t('heart.chooseDay')}
          maxDate={today}
          onChange={(nextDate) => setPastDate(nextDate === today ? null : nextDate)}
        />
      )}
      <QueryContent query={dayQuery}>
        {(day) => <DayChartCards day={day} hasHistory={hasHistory} />}
      </QueryContent>
    </>
  );
}
