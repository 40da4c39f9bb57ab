/** @file The icon of each tag. */

import { isCustomTag, type BuiltInTagId, type Tag } from '../../../domain/tags/tag';
import type { IconName } from '../../components/Icon';

const BUILT_IN_ICONS: Record<BuiltInTagId, IconName> = {
  alcohol: 'wine',
  lateCaffeine: 'cafe',
  lateMeal: 'restaurant',
  lateWorkout: 'barbell',
  travel: 'airplane',
  illness: 'thermometer',
};

export function getTagIcon(tag: Tag): IconName {
  return isCustomTag(tag) ? 'pricetag' : BUILT_IN_ICONS[tag.id];
}
