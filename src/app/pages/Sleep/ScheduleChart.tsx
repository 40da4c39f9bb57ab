/** @file One floating bar per night, from sleep onset down to waking. */

import type { ReactElement } from 'react';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { stageColors } from '../../../config/tokens';
import type { SleepHabits } from '../../../domain/sleep/sleepHabits';
import { getClockDifferenceMin, wrapMinuteOfDay } from '../../../domain/sleep/sleepTiming';
import { addDays, countDaysBetween, type DateRange } from '../../../domain/time/localDate';
import { getDateTicks } from '../../components/charts/axisTicks';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { GridLines } from '../../components/charts/GridLines';
import type { ChartSelection } from '../../components/charts/Scrubber';
import { useFormatter } from '../../hooks/useFormatter';

const CHART_HEIGHT = 120;
const VERTICAL_PADDING = 6;
const BAR_WIDTH = 8;

type Props = { habits: SleepHabits; range: DateRange };

export function ScheduleChart({ habits, range }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatMinuteOfDay } = formatter;
  const { nights, usualOnsetMinute, usualWakeMinute } = habits;
  const dayCount = countDaysBetween(range.from, range.to) + 1;

  // `top` and `bottom` are minutes after the usual onset, so that a bar is continuous over midnight.
  const bars = nights.map(({ date, onsetMinute, wakeMinute }) => {
    const top = getClockDifferenceMin(onsetMinute, usualOnsetMinute);
    const fraction = (countDaysBetween(range.from, date) + 0.5) / dayCount;
    return { fraction, top, bottom: top + wrapMinuteOfDay(wakeMinute - onsetMinute) };
  });
  const usualBottom = wrapMinuteOfDay(usualWakeMinute - usualOnsetMinute);
  const bounds = [0, usualBottom, ...bars.flatMap(({ top, bottom }) => [top, bottom])];
  const scaleY = scaleLinear(
    [Math.min(...bounds), Math.max(...bounds)],
    [VERTICAL_PADDING, CHART_HEIGHT - VERTICAL_PADDING],
  );
  const yTicks = [
    { y: scaleY(0), label: formatMinuteOfDay(usualOnsetMinute) },
    { y: scaleY(usualBottom), label: formatMinuteOfDay(usualWakeMinute) },
  ];

  function findSelection(fraction: number): ChartSelection {
    const index = Math.min(dayCount - 1, Math.floor(fraction * dayCount));
    const date = addDays(range.from, index);
    const night = nights.find((candidate) => candidate.date === date);
    const times = night
      ? `${formatMinuteOfDay(night.onsetMinute)} – ${formatMinuteOfDay(night.wakeMinute)}`
      : t('sleep.empty.pastTitle');
    return {
      fraction: (index + 0.5) / dayCount,
      label: `${formatDate(date, 'monthDay')} · ${times}`,
    };
  }

  return (
    <ChartFrame
      summary={t('sleep.routine.scheduleSummary', { nightCount: nights.length })}
      height={CHART_HEIGHT}
      xTicks={getDateTicks(range, formatter)}
      yTicks={yTicks}
      findSelection={findSelection}
    >
      {(width) => (
        <>
          <GridLines isDashed ticks={yTicks} width={width} />
          {bars.map(({ fraction, top, bottom }) => (
            <Rect
              key={fraction}
              x={fraction * width - BAR_WIDTH / 2}
              y={scaleY(top)}
              width={BAR_WIDTH}
              height={scaleY(bottom) - scaleY(top)}
              rx={BAR_WIDTH / 2}
              fill={stageColors.light}
            />
          ))}
        </>
      )}
    </ChartFrame>
  );
}
