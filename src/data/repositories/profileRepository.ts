/** @file Reads and edits the wearer's profile. */

import { DEFAULT_PROFILE, type Profile } from '../../domain/account/profile';
import { profileCollection } from '../collections/profile';
import type { LocalStore } from '../store/localStore';

export type ProfileRepository = {
  read: () => Promise<Profile>;
  update: (changes: Partial<Omit<Profile, 'id'>>) => Promise<void>;
};

export function createProfileRepository(store: LocalStore): ProfileRepository {
  const repository = store.getRepository(profileCollection);
  const { id } = DEFAULT_PROFILE;

  return {
    read: async () => (await repository.get(id)) ?? DEFAULT_PROFILE,
    update: (changes) =>
      repository.update(id, (stored) => ({ ...(stored ?? DEFAULT_PROFILE), ...changes })),
  };
}
