/** @file One card per tag: its verdict, what would help, and its differences. */

import type { ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import type { TFunction } from 'i18next';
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
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { EffectRow } from './EffectRow';
import { IntervalLegend } from './IntervalPlot';
import { getTagIcon } from './tagIcons';

type Props = { patterns: readonly TagPattern[] };

/** All tags share a metric's axis, so that their plots can be compared. */
function getAxisLimit(effects: readonly MetricEffect[], metric: PatternMetric): number {
  const magnitudes = effects
    .filter((effect) => effect.metric === metric)
    .flatMap(({ low, high }) => [-low, high]);
  return Math.max(1, ...magnitudes);
}

function listClearDifferences(effects: readonly MetricEffect[], t: TFunction): string {
  const phrases = effects
    .filter(({ isClear }) => isClear)
    .map(({ metric, low }) => t(`patterns.differences.${metric}.${low > 0 ? 'higher' : 'lower'}`));
  if (phrases.length === 1) return phrases.join('');
  return t('patterns.listEnd', {
    items: phrases.slice(0, -1).join(t('common.listSeparator')),
    lastItem: phrases.at(-1),
  });
}

function describePattern(pattern: TagPattern, t: TFunction): string {
  const { status, effects, taggedNightCount, untaggedNightCount } = pattern;
  switch (status) {
    case 'clear':
      return t('patterns.clearMessage', { differences: listClearDifferences(effects, t) });
    case 'fewTaggedNights':
      return t(`patterns.advice.${status}`, { count: MIN_TAGGED_NIGHT_COUNT - taggedNightCount });
    case 'fewUntaggedNights':
      return t(`patterns.advice.${status}`, {
        count: MIN_UNTAGGED_NIGHT_COUNT - untaggedNightCount,
      });
    default:
      return t(`patterns.advice.${status}`);
  }
}

export function PatternCards({ patterns }: Props): ReactElement {
  const { t } = useTranslation();
  const allEffects = patterns.flatMap(({ effects }) => effects);

  function renderCard(pattern: TagPattern): ReactElement {
    const { tag, taggedNightCount: count, effects } = pattern;
    const isClear = pattern.status === 'clear';
    return (
      <Card key={tag.id} style={{ paddingTop: 6 }}>
        <YStack>
          <ListRow
            icon={getTagIcon(tag)}
            iconColor={isClear ? colors.accent : colors.textSecondary}
            title={getTagName(tag, t)}
            subtitle={t(isClear ? 'patterns.clearPattern' : 'patterns.noPattern')}
            trailing={<Text variant="label">{t('patterns.nightCount', { count })}</Text>}
          />
          <Text variant={isClear ? 'body' : 'secondary'}>{describePattern(pattern, t)}</Text>
        </YStack>
        {effects.map((effect) => (
          <EffectRow
            key={effect.metric}
            effect={effect}
            axisLimit={getAxisLimit(allEffects, effect.metric)}
          />
        ))}
      </Card>
    );
  }

  return (
    <>
      {allEffects.length > 0 && <IntervalLegend />}
      {patterns.map(renderCard)}
    </>
  );
}
