/** @file The collections of the wearer's own tags and of each night's tags. */

import {
  customTagSchema,
  nightTagsSchema,
  type CustomTag,
  type NightTags,
} from '../../domain/tags/tag';
import { getMonthShardKey, getSingleShardKey, type Collection } from '../store/collection';

export const customTagCollection: Collection<CustomTag> = {
  name: 'customTags',
  schema: customTagSchema,
  requiresConsent: true,
  getShardKey: getSingleShardKey,
};

export const nightTagsCollection: Collection<NightTags> = {
  name: 'nightTags',
  schema: nightTagsSchema,
  requiresConsent: true,
  getShardKey: getMonthShardKey,
};
