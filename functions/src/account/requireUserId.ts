/** @file Identifies the account that a callable request may change. */

import { HttpsError, type CallableRequest } from 'firebase-functions/v2/https';
import { z } from 'zod';

const requestSchema = z.object({ userId: z.unknown() });

/**
 * The SDK sends the token of whoever is signed in at that moment. A request that names `userId`
 * therefore cannot reach the next account on the same phone.
 */
export function requireUserId({ auth, data }: CallableRequest<unknown>): string {
  if (!auth) throw new HttpsError('unauthenticated', 'request.auth is required');
  const userId = requestSchema.safeParse(data).data?.userId ?? auth.uid;
  if (userId !== auth.uid) {
    throw new HttpsError('permission-denied', 'data.userId must equal request.auth.uid');
  }
  return auth.uid;
}
