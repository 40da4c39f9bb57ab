/** @file The tags with which the wearer marks the evening before a sleep. */

import { z } from 'zod';

import { normalizeText, VISIBLE_CHARACTER_PATTERN } from '../input/typedInput';
import { localDateSchema } from '../time/localDate';

export const BUILT_IN_TAG_IDS = [
  'alcohol',
  'lateCaffeine',
  'lateMeal',
  'lateWorkout',
  'travel',
  'illness',
] as const;

export const MAX_TAG_NAME_LENGTH = 24;
export const MAX_CUSTOM_TAG_COUNT = 12;
/** Above the number of tags, because a night keeps the ids of removed ones. */
const MAX_NIGHT_TAG_COUNT = 40;

export const customTagSchema = z.object({
  /** Random, so that a name can be added again after its record was deleted. */
  id: z.string(),
  name: z.string().min(1).max(MAX_TAG_NAME_LENGTH),
  createdAt: z.number(),
});

export const nightTagsSchema = z.object({
  /** The wake date of the sleep that follows the evening. */
  id: localDateSchema,
  /** Empty after the last tag is cleared. The record stays, because a deletion would be final. */
  tagIds: z.array(z.string().max(64)).max(MAX_NIGHT_TAG_COUNT),
});

export const tagFormSchema = z.object({
  name: z
    .string()
    .transform(normalizeText)
    .pipe(customTagSchema.shape.name.regex(VISIBLE_CHARACTER_PATTERN)),
});

export type BuiltInTagId = (typeof BUILT_IN_TAG_IDS)[number];
export type CustomTag = z.infer<typeof customTagSchema>;
export type NightTags = z.infer<typeof nightTagsSchema>;

/** A built-in tag has no stored name, because its name is translated. */
export type Tag = { id: BuiltInTagId; name: null } | CustomTag;

export function isCustomTag(tag: Tag): tag is CustomTag {
  return tag.name !== null;
}

export function isSameTagName(a: string, b: string): boolean {
  return a.toUpperCase() === b.toUpperCase();
}

export function applyTagChoice(tagIds: string[], tagId: string, isSelected: boolean): string[] {
  if (!isSelected) return tagIds.filter((id) => id !== tagId);
  return tagIds.includes(tagId) ? tagIds : [...tagIds, tagId].slice(-MAX_NIGHT_TAG_COUNT);
}
