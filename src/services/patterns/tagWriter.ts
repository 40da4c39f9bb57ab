/** @file Tags and untags nights, and adds and removes the wearer's own tags. */

import { customTagCollection, nightTagsCollection } from '../../data/collections/tags';
import type { LocalStore } from '../../data/store/localStore';
import { LOCALES } from '../../domain/account/locale';
import {
  applyTagChoice,
  isCustomTag,
  isSameTagName,
  MAX_CUSTOM_TAG_COUNT,
  tagFormSchema,
} from '../../domain/tags/tag';
import type { LocalDate } from '../../domain/time/localDate';
import type { UserContext } from '../UserContext';
import { getTagName, loadTags } from './tagReader';

export function setNightTag(
  store: LocalStore,
  { wakeDate, tagId, isSelected }: { wakeDate: LocalDate; tagId: string; isSelected: boolean },
): Promise<void> {
  return store.getRepository(nightTagsCollection).update(wakeDate, (stored) => ({
    id: wakeDate,
    tagIds: applyTagChoice(stored?.tagIds ?? [], tagId, isSelected),
  }));
}

/** Resolves to the tag's id. A built-in tag matches by its name in any language. */
export async function findOrCreateTag(
  { store, platform, language }: Pick<UserContext, 'store' | 'platform' | 'language'>,
  typedName: string,
): Promise<string> {
  const { name } = tagFormSchema.parse({ name: typedName });
  const tags = await loadTags(store);
  const translators = LOCALES.map((locale) => language.i18n.getFixedT(locale));
  const existingTag = tags.find((tag) =>
    translators.some((t) => isSameTagName(getTagName(tag, t), name)),
  );
  if (existingTag) return existingTag.id;

  const customTagCount = tags.filter(isCustomTag).length;
  if (customTagCount >= MAX_CUSTOM_TAG_COUNT)
    throw new RangeError(
      `customTagCount must be below ${MAX_CUSTOM_TAG_COUNT}, received ${customTagCount}`,
    );

  const tag = { id: platform.createId(), name, createdAt: platform.clock.getNow() };
  await store.getRepository(customTagCollection).put([tag]);
  return tag.id;
}

/** Deletes the name. Nights keep `tagId`, which every reader then ignores. */
export function removeCustomTag(store: LocalStore, tagId: string): Promise<void> {
  return store.getRepository(customTagCollection).remove(tagId);
}
