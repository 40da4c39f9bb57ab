/** @file One metric's difference on a tag's nights, with its interval. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { MetricEffect } from '../../../domain/patterns/patterns';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { METRIC_STYLES } from '../Metrics/metricStyles';
import { useMetricFormat } from '../Metrics/useMetricFormat';
import { IntervalPlot } from './IntervalPlot';

type Props = { effect: MetricEffect; axisLimit: number };

function getIntervalSide({ low, high }: MetricEffect): 'left' | 'center' | 'right' {
  if (high < 0) return 'left';
  return low > 0 ? 'right' : 'center';
}

export function EffectRow({ effect, axisLimit }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatter();
  const { metric, isClear } = effect;
  const { unit } = useMetricFormat(metric);
  const hasLargeText = useHasLargeText();
  const name = t(`patterns.metrics.${metric}`);
  const difference = formatSignedNumber(effect.difference, 1);
  const interval = t('patterns.interval', {
    low: formatSignedNumber(effect.low, 1),
    high: formatSignedNumber(effect.high, 1),
  });
  const summary = t('patterns.effectSummary', {
    name,
    interval,
    difference: `${difference} ${unit}`.trim(),
    verdict: t(isClear ? 'patterns.clearPattern' : 'patterns.noPattern'),
  });

  return (
    <View accessible role="img" aria-label={summary}>
      <XStack alignItems="center" flexWrap="wrap" columnGap={12}>
        <YStack width={hasLargeText ? '100%' : '38%'}>
          <Text variant="caption">{name}</Text>
          <Quantity value={difference} unit={unit} variant={isClear ? 'section' : 'secondary'} />
        </YStack>
        <YStack flexGrow={1} flexBasis="50%" gap={2}>
          <IntervalPlot
            effect={effect}
            axisLimit={axisLimit}
            color={isClear ? METRIC_STYLES[metric].color : colors.textSecondary}
          />
          <Text variant="caption" textAlign={getIntervalSide(effect)}>
            {interval}
          </Text>
        </YStack>
      </XStack>
    </View>
  );
}
