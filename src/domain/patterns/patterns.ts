/** @file Compares each tag's nights with the others and decides which differences are patterns. */

import { sum } from 'd3-array';

import { roundToDecimals } from '../math/arithmetic';
import type { DailySummary } from '../summary/dailySummary';
import { isCustomTag, type NightTags, type Tag } from '../tags/tag';
import { getUtcMidnight, getWeekday } from '../time/localDate';
import { MS_PER_DAY } from '../time/units';
import type { Night } from './nightModel';
import { estimateTagEffect, type TagEffect } from './tagEffect';

export const PATTERN_DAY_COUNT = 90;
export const PATTERN_METRICS = ['sleepScore', 'restingHr', 'hrv'] as const;
export const MIN_TAGGED_NIGHT_COUNT = 6;
export const MIN_UNTAGGED_NIGHT_COUNT = 14;

/**
 * The nominal probability of any false pattern, divided among all comparisons (Bonferroni). It is
 * below the customary 5%, because the tests are repeated after every night.
 */
const FAMILY_ERROR_RATE = 0.01;
const SUMMARY_FIELDS = { sleepScore: 'sleepScore', restingHr: 'restingHr', hrv: 'hrvAvg' } as const;
const WEEKEND_WAKE_DAYS = [6, 0];

export type PatternMetric = (typeof PATTERN_METRICS)[number];

/** The values have one decimal. `isClear` means that the displayed interval excludes zero. */
export type MetricEffect = TagEffect & { metric: PatternMetric; isClear: boolean };

export type TagPattern = {
  tag: Tag;
  /** `confounded` means that the tag coincides with weekends or with one long period. */
  status: 'clear' | 'unclear' | 'confounded' | 'fewTaggedNights' | 'fewUntaggedNights';
  taggedNightCount: number;
  untaggedNightCount: number;
  /** Omits a metric that cannot be estimated. */
  effects: MetricEffect[];
};

type TaggedNight = Night & { summary: DailySummary; tagIds: readonly string[] };
type NightCounts = Pick<TagPattern, 'taggedNightCount' | 'untaggedNightCount'>;
type TagSample = { tag: Tag; nights: TaggedNight[]; counts: NightCounts };

function listNights(
  summaries: readonly DailySummary[],
  nightTags: readonly NightTags[],
): TaggedNight[] {
  const tagIdsByDate = new Map(nightTags.map(({ id, tagIds }) => [id, tagIds]));
  return summaries
    .filter(({ sleepScore }) => sleepScore !== null)
    .map((summary) => ({
      summary,
      dayIndex: getUtcMidnight(summary.id) / MS_PER_DAY,
      isWeekend: WEEKEND_WAKE_DAYS.includes(getWeekday(summary.id)),
      tagIds: tagIdsByDate.get(summary.id) ?? [],
    }));
}

function countNights(tagFlags: readonly boolean[]): NightCounts {
  const taggedNightCount = sum(tagFlags, Number);
  return { taggedNightCount, untaggedNightCount: tagFlags.length - taggedNightCount };
}

function findShortage(counts: NightCounts): 'fewTaggedNights' | 'fewUntaggedNights' | null {
  if (counts.taggedNightCount < MIN_TAGGED_NIGHT_COUNT) return 'fewTaggedNights';
  return counts.untaggedNightCount < MIN_UNTAGGED_NIGHT_COUNT ? 'fewUntaggedNights' : null;
}

function getEffectStatus(effects: readonly MetricEffect[]): TagPattern['status'] {
  if (effects.length === 0) return 'confounded';
  return effects.some(({ isClear }) => isClear) ? 'clear' : 'unclear';
}

/**
 * A night is a valid control only if the wearer could have tagged it: from the first use of a custom
 * tag, and from the first use of any tag for a built-in one.
 */
function listComparableNights(nights: readonly TaggedNight[], tag: Tag): TaggedNight[] {
  const startIndex = nights.findIndex(({ tagIds }) =>
    isCustomTag(tag) ? tagIds.includes(tag.id) : tagIds.length > 0,
  );
  return startIndex === -1 ? [] : nights.slice(startIndex);
}

function estimateMetricEffect(
  { tag, nights }: TagSample,
  metric: PatternMetric,
  errorRate: number,
): MetricEffect | null {
  const observations = nights.flatMap(({ dayIndex, isWeekend, summary, tagIds }) => {
    const value = summary[SUMMARY_FIELDS[metric]];
    return value === null ? [] : { dayIndex, isWeekend, value, isTagged: tagIds.includes(tag.id) };
  });
  if (findShortage(countNights(observations.map(({ isTagged }) => isTagged)))) return null;
  const effect = estimateTagEffect(observations, errorRate);
  if (!effect) return null;

  const difference = roundToDecimals(effect.difference, 1);
  const low = roundToDecimals(effect.low, 1);
  const high = roundToDecimals(effect.high, 1);
  return { metric, difference, low, high, isClear: low > 0 || high < 0 };
}

function createTagSample(allNights: readonly TaggedNight[], tag: Tag): TagSample {
  const nights = listComparableNights(allNights, tag);
  return { tag, nights, counts: countNights(nights.map(({ tagIds }) => tagIds.includes(tag.id))) };
}

/** Returns one pattern per tag that `nightTags` uses. `summaries` must be in date order. */
export function findPatterns(
  summaries: readonly DailySummary[],
  nightTags: readonly NightTags[],
  tags: readonly Tag[],
): TagPattern[] {
  const nights = listNights(summaries, nightTags);
  const samples = tags
    .filter(({ id }) => nightTags.some(({ tagIds }) => tagIds.includes(id)))
    .map((tag) => createTagSample(nights, tag));
  const testedTagCount = samples.filter(({ counts }) => !findShortage(counts)).length;
  const errorRate = FAMILY_ERROR_RATE / (Math.max(testedTagCount, 1) * PATTERN_METRICS.length);

  return samples.map((sample) => {
    const { tag, counts } = sample;
    const effects = PATTERN_METRICS.flatMap(
      (metric) => estimateMetricEffect(sample, metric, errorRate) ?? [],
    );
    return { tag, ...counts, effects, status: findShortage(counts) ?? getEffectStatus(effects) };
  });
}
