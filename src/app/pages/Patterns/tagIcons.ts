/** @file The icon of each tag. */

import { isCustomTag, type BuiltInTagId, type Tag } from '../../../domain/tags/tag';
import type { IconName } from '../../components/Icon';

const BUILT_IN_ICONS: Record<BuiltInTagId, IconName> = {
  alcohol: 'wine-outline',
  lateCaffeine: 'cafe-outline',
  lateMeal: 'restaurant-outline',
  lateWorkout: 'barbell-outline',
  travel: 'airplane-outline',
  illness: 'thermometer-outline',
};

export function getTagIcon(tag: Tag): IconName {
  return isCustomTag(tag) ? 'pricetag-outline' : BUILT_IN_ICONS[tag.id];
}
