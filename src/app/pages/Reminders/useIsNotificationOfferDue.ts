/** @file Whether the one-time offer of notifications awaits an answer. */

import { useRingState } from '../Ring/useRing';
import { useReminderState } from './useReminders';

export function useIsNotificationOfferDue(): boolean {
  const hasSynced = useRingState(({ lastSyncAt }) => lastSyncAt !== null);
  const isAnswered = useReminderState(({ choice }) => choice !== null);
  return hasSynced && !isAnswered;
}
