/** @file The battery level over the last seven days. */

import type { ReactElement } from 'react';
import { extent } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { BatteryReading } from '../../../domain/ring/batteryLog';
import { getTrailingRange } from '../../../domain/time/localDate';
import { containsInstant } from '../../../domain/time/ranges';
import { getDayRange, getLocalDate } from '../../../domain/time/timeZone';
import { MS_PER_HOUR } from '../../../domain/time/units';
import { getDateTicks } from '../../components/charts/axisTicks';
import { LineChart } from '../../components/charts/LineChart';
import { useFormatter } from '../../hooks/useFormatter';
import { useTimeZone, useToday } from '../../hooks/useNow';

const DAY_COUNT = 7;
/** One sync a day, at a varying time, still draws a line. */
const MAX_GAP_MS = 30 * MS_PER_HOUR;
/** A shorter series is too narrow to read on an axis of `DAY_COUNT` days. */
const MIN_SPAN_MS = 12 * MS_PER_HOUR;

type Props = { readings: readonly BatteryReading[] };

export function BatteryChart({ readings }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDate, formatPercent, formatTime } = formatter;
  const timeZone = useTimeZone();
  const dateRange = getTrailingRange(useToday(), DAY_COUNT);
  const { start } = getDayRange(dateRange.from, timeZone);
  const { end } = getDayRange(dateRange.to, timeZone);
  const points = readings
    .filter(({ ts }) => containsInstant({ start, end }, ts))
    .map(({ ts, percent }) => ({ x: ts, y: percent }));
  const [firstTs = 0, lastTs = 0] = extent(points, ({ x }) => x);
  if (lastTs - firstTs < MIN_SPAN_MS) return null;
  const [min = null, max = null] = extent(points, ({ y }) => y);

  return (
    <LineChart
      isFilled
      hasEndMarker
      points={points}
      color={colors.positive}
      maxGap={MAX_GAP_MS}
      minYSpan={100}
      maxY={100}
      xRange={{ start, end }}
      xTicks={getDateTicks(dateRange, formatter)}
      summary={t('battery.chartSummary', { min: formatPercent(min), max: formatPercent(max) })}
      formatAxisValue={formatPercent}
      formatPoint={({ x, y }) =>
        `${formatPercent(y)} · ${formatDate(getLocalDate(x, timeZone), 'weekdayShort')} ${formatTime(x)}`
      }
    />
  );
}
