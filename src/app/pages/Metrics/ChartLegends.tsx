/** @file The legends that name a chart's shaded areas. */

import type { ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { applyOpacity, colors } from '../../../config/tokens';
import type { Baseline } from '../../../domain/baseline/baseline';
import type { ChartGap } from '../../components/charts/chartGeometry';
import { Text } from '../../components/Text';
import { METRIC_STYLES, type Metric } from './metricStyles';
import { useMetricFormat } from './useMetricFormat';

const MAX_LISTED_GAP_COUNT = 3;

function LegendItem({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <XStack alignItems="center" gap={8}>
      <YStack width={12} height={12} borderRadius={3} backgroundColor={color} />
      <Text variant="caption" flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
}

type UsualRangeLegendProps = {
  metric: Metric;
  baseline: Baseline;
  /** `usualAverage` is for a chart of single readings, which vary more than their averages. */
  labelKey: 'usualRange' | 'usualAverage';
};

export function UsualRangeLegend({
  metric,
  baseline,
  labelKey,
}: UsualRangeLegendProps): ReactElement {
  const { t } = useTranslation();
  const { formatBand } = useMetricFormat(metric);
  return (
    <LegendItem
      color={applyOpacity(METRIC_STYLES[metric].color, 0.3)}
      label={t(`metrics.${labelKey}`, formatBand(baseline))}
    />
  );
}

/** Lists the longest gaps. The scrubber names every gap. */
export function GapLegend({ gaps }: { gaps: readonly ChartGap[] }): ReactElement[] {
  const longestGaps = sort(gaps, ({ start, end }) => start - end).slice(0, MAX_LISTED_GAP_COUNT);
  return sort(longestGaps, ({ start }) => start).map(({ start, label }) => (
    <LegendItem key={start} color={colors.track} label={label} />
  ));
}
