/** @file Describes a tag's pattern, or what it would take to find one. */

import type { TFunction } from 'i18next';

import {
  MIN_TAGGED_NIGHT_COUNT,
  MIN_UNTAGGED_NIGHT_COUNT,
  type MetricEffect,
  type TagPattern,
} from '../../../domain/patterns/patterns';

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

export function describePattern(pattern: TagPattern, t: TFunction): string {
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
