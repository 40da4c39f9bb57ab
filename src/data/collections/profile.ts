/** @file The collection that holds the wearer's profile. */

import { profileSchema, type Profile } from '../../domain/account/profile';
import { getSingleShardKey, type Collection } from '../store/collection';

export const profileCollection: Collection<Profile> = {
  name: 'profile',
  schema: profileSchema,
  requiresConsent: false,
  getShardKey: getSingleShardKey,
};
