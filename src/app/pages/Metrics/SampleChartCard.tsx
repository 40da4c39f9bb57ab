/** @file A card that charts one metric's samples over a day or a sleep and names its gaps. */

import type { ReactElement, ReactNode } from 'react';
import { YStack } from '@tamagui/stacks';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { Baseline } from '../../../domain/baseline/baseline';
import type { Gap } from '../../../domain/gaps/gaps';
import type { Sample } from '../../../domain/samples/sample';
import type { LocalDate } from '../../../domain/time/localDate';
import type { TimeRange } from '../../../domain/time/timeZone';
import { MS_PER_MINUTE } from '../../../domain/time/units';
import type { TrendMetric } from '../../../domain/trends/metricTrend';
import { Card } from '../../components/Card';
import type { AxisTick } from '../../components/charts/chartGeometry';
import { LineChart } from '../../components/charts/LineChart';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { GapLegend, UsualRangeLegend } from './ChartLegends';
import { getChartSummary } from './chartSummary';
import { MetricCardHeader } from './MetricCardHeader';
import { METRIC_STYLES } from './metricStyles';
import { convertBand } from './trendSeries';
import { useGaps } from './useGaps';
import { useIsMetricSupported } from './useIsMetricSupported';
import { useMetricFormat } from './useMetricFormat';
import { useSampleDownloadStatus } from './useSampleDownloadStatus';

/** Samples further apart form a gap. Each limit tolerates a missed slot of the ring's log. */
const MAX_INTERVALS_MIN = {
  heartRate: 20,
  overnightHr: 20,
  stress: 75,
  temperature: 75,
  hrv: 150,
  spo2: 150,
  breathingRate: 150,
};

type Props = {
  metric: keyof typeof MAX_INTERVALS_MIN;
  /** Defaults to the metric's name. */
  title?: string;
  /** A caption under the chart. */
  note?: string;
  /** In time order and inside `range`. */
  samples: readonly Sample[];
  range: TimeRange;
  xTicks: readonly AxisTick[];
  /** Defaults to the time in the phone's time zone. */
  formatTime?: (ts: number) => string;
  /** Without it, the header shows the lowest and the highest value. */
  average?: number | null;
  /** The baseline of `average`, shown as a band. */
  baseline?: Baseline | null;
  /** Replaces the chart when there are no samples and none to download. */
  emptyContent?: ReactNode;
  trendMetric?: TrendMetric;
  trendDate?: LocalDate;
  height?: number;
};

/** A history that starts inside an empty chart still awaits its first reading. */
function formatEmptyCause(cause: Gap['cause'], t: TFunction): string {
  return t(cause === 'not-stored' ? 'metrics.emptyTitle' : `metrics.gapCauses.${cause}`);
}

function SampleChart(props: Props): ReactNode {
  const formatter = useFormatter();
  const {
    metric,
    samples,
    range,
    xTicks,
    baseline,
    note,
    emptyContent,
    height,
    formatTime = formatter.formatTime,
  } = props;
  const { t } = useTranslation();
  const format = useMetricFormat(metric);
  const maxIntervalMs = MAX_INTERVALS_MIN[metric] * MS_PER_MINUTE;
  const gaps = useGaps(samples, range, maxIntervalMs);
  const downloadStatus = useSampleDownloadStatus(range);
  const emptyMessage = useIsMetricSupported(metric)
    ? formatEmptyCause(gaps[0]?.cause ?? 'no-readings', t)
    : t('metrics.unsupported');

  const { color, limits } = METRIC_STYLES[metric];
  const values = samples.map(({ value }) => value);
  const isEmpty = samples.length === 0;
  if (isEmpty && !downloadStatus && emptyContent) return emptyContent;

  const chartGaps = (isEmpty ? [] : gaps).map(({ start, end, cause }) => ({
    start,
    end,
    label: `${t(`metrics.gapCauses.${downloadStatus ? 'not-downloaded' : cause}`)} · ${formatTime(start)}–${formatTime(end)}`,
  }));

  return (
    <>
      <LineChart
        {...limits}
        summary={getChartSummary(metric, values, format, t)}
        points={samples.map(({ ts, value }) => ({ x: ts, y: format.convertValue(value) }))}
        maxGap={maxIntervalMs}
        gaps={chartGaps}
        band={baseline && convertBand(baseline, format)}
        color={color}
        isFilled={!baseline}
        hasEndMarker
        xRange={range}
        xTicks={xTicks}
        formatPoint={({ x, y }) => `${formatTime(x)} · ${format.formatDisplayValue(y)}`}
        emptyMessage={downloadStatus ? t(`metrics.download.${downloadStatus}`) : emptyMessage}
        height={height}
      />
      {!isEmpty && (baseline || chartGaps.length > 0) && (
        <YStack gap={4}>
          {baseline && (
            <UsualRangeLegend metric={metric} baseline={baseline} labelKey="usualAverage" />
          )}
          <GapLegend gaps={chartGaps} />
        </YStack>
      )}
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </>
  );
}

export function SampleChartCard(props: Props): ReactElement {
  const { metric, title, samples, average = null, trendMetric, trendDate } = props;
  const { formatExtent, formatAverage } = useMetricFormat(metric);
  const figure =
    average === null ? formatExtent(samples.map(({ value }) => value)) : formatAverage(average);
  return (
    <Card>
      <MetricCardHeader
        metric={metric}
        title={title}
        trendMetric={trendMetric}
        trendDate={trendDate}
        figure={figure}
      />
      <SampleChart {...props} />
    </Card>
  );
}
