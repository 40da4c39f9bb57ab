/** @file Calls the functions that delete an account's data. Both are safe to repeat. */

import { httpsCallable, type Functions } from 'firebase/functions';

import type { WithdrawalRequest } from '../../domain/account/consent';
import type { Clock } from '../../platform/Clock';
import { applyTimeout } from '../../utils/timers';

const CALL_TIMEOUT_MS = 180_000;

export type AccountFunctions = {
  withdrawConsent: (request: WithdrawalRequest) => Promise<void>;
  deleteAccount: () => Promise<void>;
};

export function createAccountFunctions(
  functions: Functions,
  userId: string,
  clock: Clock,
): AccountFunctions {
  // The SDK's own timeout starts only after it has obtained a token.
  async function callFunction(name: keyof AccountFunctions, request = {}): Promise<void> {
    const sendRequest = httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS });
    await applyTimeout(sendRequest({ ...request, userId }), clock, CALL_TIMEOUT_MS);
  }

  return {
    withdrawConsent: (request) => callFunction('withdrawConsent', request),
    deleteAccount: () => callFunction('deleteAccount'),
  };
}
