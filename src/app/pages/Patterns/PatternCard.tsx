/** @file One tag's verdict, with its differences or its progress toward a comparison. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import {
  MIN_TAGGED_NIGHT_COUNT,
  MIN_UNTAGGED_NIGHT_COUNT,
  type MetricEffect,
  type PatternMetric,
  type TagPattern,
} from '../../../domain/patterns/patterns';
import { getTagName } from '../../../services/patterns/tagReader';
import { Card, CardHeader } from '../../components/Card';
import { Divider } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { EffectRow } from './EffectRow';
import { IntervalLegend } from './IntervalPlot';
import { describePattern } from './patternText';
import { getTagIcon } from './tagIcons';

/** All tags share a metric's axis, so that their plots can be compared. */
function getAxisLimit(effects: readonly MetricEffect[], metric: PatternMetric): number {
  const magnitudes = effects
    .filter((effect) => effect.metric === metric)
    .flatMap(({ low, high }) => [-low, high]);
  return Math.max(1, ...magnitudes);
}

/** The fraction of the required nights. Null once there are enough. */
function getNightProgress({
  status,
  taggedNightCount,
  untaggedNightCount,
}: TagPattern): number | null {
  if (status === 'fewTaggedNights') return taggedNightCount / MIN_TAGGED_NIGHT_COUNT;
  if (status === 'fewUntaggedNights') return untaggedNightCount / MIN_UNTAGGED_NIGHT_COUNT;
  return null;
}

type Props = { pattern: TagPattern; allEffects: readonly MetricEffect[]; hasLegend: boolean };

export function PatternCard({ pattern, allEffects, hasLegend }: Props): ReactElement {
  const { t } = useTranslation();
  const { tag, taggedNightCount: count, effects } = pattern;
  const isClear = pattern.status === 'clear';
  const progress = getNightProgress(pattern);
  return (
    <Card>
      <CardHeader
        icon={getTagIcon(tag)}
        iconColor={isClear ? colors.accent : colors.textSecondary}
        title={getTagName(tag, t)}
        trailing={<Text variant="secondary">{t('patterns.nightCount', { count })}</Text>}
      />
      {progress !== null && <ProgressBar progress={progress} color={colors.muted} />}
      <Text variant={isClear ? 'body' : 'secondary'}>{describePattern(pattern, t)}</Text>
      {effects.map((effect) => (
        <EffectRow
          key={effect.metric}
          effect={effect}
          axisLimit={getAxisLimit(allEffects, effect.metric)}
        />
      ))}
      {hasLegend && (
        <>
          <Divider />
          <IntervalLegend />
        </>
      )}
    </Card>
  );
}
