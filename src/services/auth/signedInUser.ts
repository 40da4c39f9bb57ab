/** @file Determines the signed-in user without waiting for a stalled network. */

import isEqual from 'fast-deep-equal';
import type { Auth } from 'firebase/auth';
import { z } from 'zod';

import type { JsonStore } from '../../data/store/jsonStore';
import type { Platform } from '../../platform/Platform';
import { applyTimeout } from '../../utils/timers';

const CACHED_USER_KEY = 'signedInUser';
const SESSION_RESTORE_TIMEOUT_MS = 1000;

const signedInUserSchema = z.object({ id: z.string(), email: z.string().nullable() });

export type SignedInUser = z.infer<typeof signedInUserSchema>;

export function removeCachedUser(deviceStore: JsonStore): Promise<void> {
  return deviceStore.remove(CACHED_USER_KEY);
}

/**
 * Firebase reports a stored session only after a request that can take 60 s. Until then the cached
 * user applies; call this function again when the auth state changes.
 */
export async function resolveSignedInUser(
  auth: Auth,
  deviceStore: JsonStore,
  { clock, logError }: Pick<Platform, 'clock' | 'logError'>,
): Promise<SignedInUser | null> {
  const cachedUser = await deviceStore.read(CACHED_USER_KEY, signedInUserSchema);
  if (cachedUser) {
    try {
      await applyTimeout(auth.authStateReady(), clock, SESSION_RESTORE_TIMEOUT_MS);
    } catch {
      return cachedUser;
    }
  }

  await auth.authStateReady();
  const user = auth.currentUser && { id: auth.currentUser.uid, email: auth.currentUser.email };
  if (!isEqual(user, cachedUser)) {
    const update = user ? deviceStore.write(CACHED_USER_KEY, user) : removeCachedUser(deviceStore);
    await update.catch((error) => logError('cache signed-in user', error));
  }
  return user;
}
