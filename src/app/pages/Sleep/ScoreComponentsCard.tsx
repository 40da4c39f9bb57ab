/** @file The six components of a sleep score, with their measurements, points and weights. */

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

/** `measurement` is null for a component that was not measured. */
type RowProps = { component: ScoreComponent; points: number; measurement: string | null };

function getBarColor({ points, measurement }: RowProps): string {
  if (measurement === null) return colors.track;
  return points < WARNING_THRESHOLD_POINTS ? colors.warning : stageColors.light;
}

function ComponentRow(props: RowProps): ReactElement {
  const { component, points } = props;
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const name = t(`sleep.components.${component}`);
  const measurement = props.measurement ?? t('common.notMeasured');
  const weight = formatPercent(SCORE_WEIGHTS_PCT[component]);

  return (
    <View
      accessible
      aria-label={t('sleep.components.summary', { name, measurement, points, weight })}
      style={{ gap: 6 }}
    >
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap={8}>
        <Text>{name}</Text>
        <Text variant="secondary">
          {`${measurement} · `}
          <Text variant="secondary" color={colors.text} fontWeight="700">
            {formatNumber(points)}
          </Text>
        </Text>
      </XStack>
      <ProgressBar progress={points / 100} color={getBarColor(props)} />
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
  const measurements: Record<ScoreComponent, string | null> = {
    duration: formatDuration(asleepMin),
    efficiency: formatPercent(efficiencyPct),
    deep: formatDuration(stageMin.deep),
    rem: formatDuration(stageMin.rem),
    latency: latencyMin === null ? null : formatDuration(latencyMin),
    restfulness: t('sleep.components.longAwakenings', { count: longAwakeningCount }),
  };
  const weightsNote = t('sleep.components.weights', {
    duration: formatPercent(SCORE_WEIGHTS_PCT.duration),
    efficiency: formatPercent(SCORE_WEIGHTS_PCT.efficiency),
    latency: formatPercent(SCORE_WEIGHTS_PCT.latency),
  });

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
      <Text variant="caption">
        {latencyMin === null ? `${weightsNote} ${t('sleep.components.latencyNote')}` : weightsNote}
      </Text>
    </Card>
  );
}
