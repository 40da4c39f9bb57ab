/** @file Reads the available tags, a night's tags and their patterns. */

import { sort } from 'd3-array';
import type { TFunction } from 'i18next';

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { customTagCollection, nightTagsCollection } from '../../data/collections/tags';
import type { LocalStore } from '../../data/store/localStore';
import { findPatterns, PATTERN_DAY_COUNT, type TagPattern } from '../../domain/patterns/patterns';
import { BUILT_IN_TAG_IDS, isCustomTag, type Tag } from '../../domain/tags/tag';
import { addDays, getTrailingRange, type LocalDate } from '../../domain/time/localDate';

export const TAG_SOURCES = [customTagCollection, nightTagsCollection];
export const PATTERN_SOURCES = [...TAG_SOURCES, dailySummaryCollection];

export type TagChoice = { tag: Tag; isSelected: boolean };

export function getTagName(tag: Tag, t: TFunction): string {
  return isCustomTag(tag) ? tag.name : t(`patterns.tags.${tag.id}`);
}

/** The built-in tags, then the wearer's own in the order of their creation. */
export async function loadTags(store: LocalStore): Promise<Tag[]> {
  const customTags = await store.getRepository(customTagCollection).list();
  return [
    ...BUILT_IN_TAG_IDS.map((id) => ({ id, name: null })),
    ...sort(customTags, ({ createdAt }) => createdAt),
  ];
}

export async function loadTagChoices(store: LocalStore, wakeDate: LocalDate): Promise<TagChoice[]> {
  const [tags, nightTags] = await Promise.all([
    loadTags(store),
    store.getRepository(nightTagsCollection).get(wakeDate),
  ]);
  return tags.map((tag) => ({ tag, isSelected: nightTags?.tagIds.includes(tag.id) ?? false }));
}

/** Clear patterns first, then by the number of nights. Tonight's tags are listed without a night. */
export async function loadPatterns(store: LocalStore, today: LocalDate): Promise<TagPattern[]> {
  const range = getTrailingRange(today, PATTERN_DAY_COUNT);
  const [summaries, nightTags, tags] = await Promise.all([
    store.getRepository(dailySummaryCollection).list(range),
    store.getRepository(nightTagsCollection).list({ from: range.from, to: addDays(today, 1) }),
    loadTags(store),
  ]);
  return sort(
    findPatterns(summaries, nightTags, tags),
    ({ status }) => status !== 'clear',
    ({ taggedNightCount }) => -taggedNightCount,
  );
}
