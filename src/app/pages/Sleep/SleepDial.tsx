/** @file The dial with a sleep's score, or with a nap's duration. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { stageColors } from '../../../config/tokens';
import type { Sleep } from '../../../domain/sleep/resolveSleeps';
import { getSleepStatistics } from '../../../domain/sleep/sleepStatistics';
import { Dial } from '../../components/Dial';
import { useFormatter } from '../../hooks/useFormatter';

type Props = {
  sleep: Sleep;
  /** Only the score of a main sleep is in the trend. */
  isMainSleep: boolean;
};

export function SleepDial({ sleep, isMainSleep }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const openTrend = (): void =>
    navigation.navigate('Metric', { metric: 'sleepScore', date: sleep.date });

  return sleep.score === null ? (
    <Dial
      icon="moon"
      color={stageColors.light}
      value={formatNumber(getSleepStatistics(sleep.stages).asleepMin)}
      label={t('sleep.napMinutes')}
    />
  ) : (
    <Dial
      value={formatNumber(sleep.score)}
      label={t('sleep.score')}
      progress={sleep.score / 100}
      onPress={isMainSleep ? openTrend : undefined}
    />
  );
}
