/** @file Today's steps, distance and active calories as progress toward their goals. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MAX_COMPACT_FONT_SCALE } from '../../../config/tokens';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { METRIC_STYLES } from '../Metrics/metricStyles';
import { useMetricFormat } from '../Metrics/useMetricFormat';
import { useStoredActivity, useTodayActivity } from './useTodayActivity';

type GoalRingProps = {
  metric: 'steps' | 'distance' | 'calories';
  value: number | null;
  goal: number;
};

function GoalRing({ metric, value, goal }: GoalRingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatValue, formatWithUnit } = useMetricFormat(metric);
  const { icon, color } = METRIC_STYLES[metric];
  const goalLabel = t(metric === 'steps' ? 'today.activity.stepGoal' : 'today.activity.goal', {
    goal: formatWithUnit(goal),
  });

  return (
    <Touchable
      aria-label={`${t(`metrics.${metric}.name`)}, ${formatValue(value)} ${goalLabel}`}
      onPress={() => navigation.navigate('Metric', { metric })}
      style={{ flex: 1, alignItems: 'center', justifyContent: 'flex-start' }}
    >
      <ProgressRing progress={(value ?? 0) / goal} size={76} strokeWidth={9} color={color}>
        <Icon name={icon} color={color} size={22} />
      </ProgressRing>
      <Text variant="section" marginTop={6} maxFontSizeMultiplier={1.2} hasTabularDigits>
        {formatValue(value)}
      </Text>
      <Text variant="caption" textAlign="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {goalLabel}
      </Text>
    </Touchable>
  );
}

function GoalRings(): ReactElement | null {
  const activity = useTodayActivity();
  if (!activity) return null;
  const { totals, goals } = activity;
  return (
    <Card style={{ flexDirection: 'row', gap: 4, paddingHorizontal: 8 }}>
      <GoalRing metric="steps" value={totals.steps} goal={goals.steps} />
      <GoalRing metric="distance" value={totals.distanceM} goal={goals.distanceM} />
      <GoalRing metric="calories" value={totals.activeKcal} goal={goals.activeKcal} />
    </Card>
  );
}

export function ActivityCard(): ReactElement {
  return <QueryContent query={useStoredActivity()}>{() => <GoalRings />}</QueryContent>;
}
