/** @file Today's distance and active calories against their goals. Each opens its metric. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../../config/tokens';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { METRIC_STYLES } from '../Metrics/metricStyles';
import { useMetricFormat } from '../Metrics/useMetricFormat';
import { useTodayActivity } from '../Today/useTodayActivity';

type GoalBarProps = { metric: 'distance' | 'calories'; value: number | null; goal: number };

function GoalBar({ metric, value, goal }: GoalBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue, formatWithUnit } = useMetricFormat(metric);
  const hasLargeText = useHasLargeText();
  const { icon, color } = METRIC_STYLES[metric];
  return (
    <Touchable
      onPress={() => navigation.navigate('Metric', { metric })}
      style={{
        flexGrow: 1,
        flexBasis: hasLargeText ? '100%' : 0,
        gap: 4,
        justifyContent: 'space-between',
      }}
    >
      <XStack alignItems="center" gap={6}>
        <Icon name={icon} color={color} size={14} />
        <Text variant="caption" flexShrink={1}>
          {t(`metrics.${metric}.name`)}
        </Text>
      </XStack>
      <Quantity
        value={formatValue(value)}
        unit={t('activity.goal', { goal: formatWithUnit(goal) })}
      />
      <ProgressBar progress={(value ?? 0) / goal} color={color} />
    </Touchable>
  );
}

export function GoalBars(): ReactElement | null {
  const activity = useTodayActivity();
  if (!activity) return null;
  const { totals, goals } = activity;
  return (
    <XStack flexWrap="wrap" gap={sizes.screenMargin} paddingBottom={10}>
      <GoalBar metric="distance" value={totals.distanceM} goal={goals.distanceM} />
      <GoalBar metric="calories" value={totals.activeKcal} goal={goals.activeKcal} />
    </XStack>
  );
}
