/** @file One vital of the Today screen, compared with the wearer's usual range. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { getRangePosition } from '../../../domain/baseline/baseline';
import { getStressLevel } from '../../../domain/heart/stressLevel';
import type { Formatter } from '../../../services/language/formatter';
import type { Vital } from '../../../services/today/readiness';
import { Card } from '../../components/Card';
import { Sparkline } from '../../components/charts/Sparkline';
import { Icon } from '../../components/Icon';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { METRIC_STYLES } from '../Metrics/metricStyles';
import { getTrendSeries } from '../Metrics/trendSeries';
import { useIsMetricSupported } from '../Metrics/useIsMetricSupported';
import { useMetricFormat } from '../Metrics/useMetricFormat';

function formatComparison(
  { metric, value, isMeasured, trend: { baseline } }: Vital,
  t: TFunction,
  { formatSignedNumber }: Formatter,
): string {
  if (!isMeasured) return t('today.vitals.noReading');
  if (value === null || !baseline) return t('metrics.learningRange');

  const difference = value - baseline.median;
  if (metric === 'hrv') {
    const percent = formatSignedNumber((100 * difference) / baseline.median);
    return t('today.vitals.versusBaseline', { percent });
  }
  if (metric === 'restingHr') {
    if (difference === 0) return t('today.vitals.sameAsUsual');
    return difference > 0
      ? t('today.vitals.aboveUsual', { difference })
      : t('today.vitals.belowUsual', { difference: -difference });
  }
  return t(`metrics.rangePositions.${getRangePosition(value, baseline)}`);
}

export function VitalTile({ vital }: { vital: Vital }): ReactElement {
  const { metric, value, trend } = vital;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const format = useMetricFormat(metric);
  const isSupported = useIsMetricSupported(metric);
  const { icon, color } = METRIC_STYLES[metric];

  function getUnitLabel(): string {
    if (value === null) return '';
    return metric === 'stress'
      ? t(`today.vitals.stressLevels.${getStressLevel(value)}`)
      : format.unit;
  }

  return (
    <Touchable onPress={() => navigation.navigate('Metric', { metric })} style={{ flexGrow: 1 }}>
      <Card style={{ flexGrow: 1, gap: 6, paddingHorizontal: 14 }}>
        <XStack alignItems="center" gap={6}>
          <Icon name={icon} color={color} size={16} />
          <Text variant="secondary" flexShrink={1}>
            {t(`today.vitals.names.${metric}`)}
          </Text>
        </XStack>
        <Quantity variant="value" value={format.formatValue(value)} unit={getUnitLabel()} />
        <Sparkline {...getTrendSeries(trend, format)} />
        <YStack gap={2}>
          <Text variant="caption" color={colors.text} letterSpacing={-0.2}>
            {isSupported ? formatComparison(vital, t, formatter) : t('metrics.unsupported')}
          </Text>
          {trend.baseline && (
            <Text variant="caption">
              {t('today.vitals.usualRange', {
                low: format.formatValue(trend.baseline.low),
                high: format.formatValue(trend.baseline.high),
              })}
            </Text>
          )}
        </YStack>
      </Card>
    </Touchable>
  );
}
