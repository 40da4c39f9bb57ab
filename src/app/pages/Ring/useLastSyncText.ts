/** @file How long ago the ring last synced, updated every minute. */

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useRingState } from './useRing';

export function useLastSyncText(): string | null {
  const { formatTimeAgo } = useFormatter();
  const lastSyncAt = useRingState((state) => state.lastSyncAt);
  useNow();
  return lastSyncAt === null ? null : formatTimeAgo(lastSyncAt);
}
