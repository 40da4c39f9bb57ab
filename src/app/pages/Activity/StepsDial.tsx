/** @file Today's steps against their goal. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Dial } from '../../components/Dial';
import { useFormatter } from '../../hooks/useFormatter';
import { useTodayActivity } from '../Today/useTodayActivity';

export function StepsDial(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const activity = useTodayActivity();
  const steps = activity?.totals.steps ?? null;
  const goal = activity?.goals.steps ?? null;
  return (
    <Dial
      value={formatNumber(steps)}
      label={t('activity.stepGoal', { goal: formatNumber(goal) })}
      progress={steps && goal ? steps / goal : 0}
      onPress={() => navigation.navigate('Metric', { metric: 'steps' })}
    />
  );
}
