/** @file How long ago the ring last synced, updated every minute. */

import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { formatRingStatus } from './ringStatus';
import { useRingState } from './useRing';

export function useLastSyncText(): string | null {
  const { formatTimeAgo } = useFormatter();
  const lastSyncAt = useRingState((state) => state.lastSyncAt);
  useNow();
  return lastSyncAt === null ? null : formatTimeAgo(lastSyncAt);
}

/** The connection and the last sync, or the progress of a running sync. */
export function useSyncStatusText(): string {
  const { t } = useTranslation();
  const state = useRingState((ringState) => ringState);
  const time = useLastSyncText();
  const status = formatRingStatus(state, t);
  return time && !state.syncProgress ? `${status} · ${t('ring.sync.syncedAgo', { time })}` : status;
}
