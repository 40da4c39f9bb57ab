/** @file The six components of a sleep score, each with its measurement, points and weight. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors, stageColors } from '../../../config/tokens';
import type { ScoredSleep } from '../../../domain/sleep/resolveSleeps';
import {
  SCORE_COMPONENTS,
  SCORE_WEIGHTS_PCT,
  type ScoreComponent,
} from '../../../domain/sleep/sleepScore';
import { getSleepStatistics } from '../../../domain/sleep/sleepStatistics';
import { Card, CardHeader } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { MetricInfoButton } from '../Metrics/MetricInfoButton';

const WARNING_THRESHOLD_POINTS = 60;

type RowProps = { component: ScoreComponent; points: number; measurement: string };

function ComponentRow({ component, points, measurement }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const name = t(`sleep.components.${component}`);
  const weight = formatPercent(SCORE_WEIGHTS_PCT[component]);

  return (
    <View
      accessible
      aria-label={t('sleep.components.summary', { name, measurement, points, weight })}
      style={{ gap: 5 }}
    >
      <XStack justifyContent="space-between" gap={8}>
        <Text flexShrink={1}>{name}</Text>
        <Text variant="bodyStrong">{formatNumber(points)}</Text>
      </XStack>
      <ProgressBar
        progress={points / 100}
        color={points < WARNING_THRESHOLD_POINTS ? colors.warning : stageColors.light}
      />
      <XStack justifyContent="space-between" flexWrap="wrap" columnGap={8}>
        <Text variant="caption" color={colors.text}>
          {measurement}
        </Text>
        <Text variant="caption">{t('sleep.components.weight', { weight })}</Text>
      </XStack>
    </View>
  );
}

type Props = { sleep: ScoredSleep };

export function ScoreComponentsCard({ sleep }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatter();
  const { asleepMin, efficiencyPct, stageMin, latencyMin, longAwakeningCount } = getSleepStatistics(
    sleep.stages,
  );
  const measurements: Record<ScoreComponent, string> = {
    duration: formatDuration(asleepMin),
    efficiency: formatPercent(efficiencyPct),
    deep: formatDuration(stageMin.deep),
    rem: formatDuration(stageMin.rem),
    latency: latencyMin === null ? t('common.notMeasured') : formatDuration(latencyMin),
    restfulness: t('sleep.components.longAwakenings', { count: longAwakeningCount }),
  };

  return (
    <Card style={{ gap: 14 }}>
      <CardHeader
        title={t('sleep.components.title')}
        accessory={<MetricInfoButton metric="sleepScore" />}
      />
      {SCORE_COMPONENTS.map((component) => (
        <ComponentRow
          key={component}
          component={component}
          points={sleep.components[component]}
          measurement={measurements[component]}
        />
      ))}
      {latencyMin === null && <Text variant="caption">{t('sleep.components.latencyNote')}</Text>}
    </Card>
  );
}
