/** @file The ring's connection and last sync, or the progress of a running sync. */

import { useTranslation } from 'react-i18next';

import { formatRingStatus } from './ringStatus';
import { useLastSyncText } from './useLastSyncText';
import { useRingState } from './useRing';

export function useSyncStatusText(): string {
  const { t } = useTranslation();
  const state = useRingState((ringState) => ringState);
  const time = useLastSyncText();
  const status = formatRingStatus(state, t);
  return time && !state.syncProgress ? `${status} · ${t('ring.sync.syncedAgo', { time })}` : status;
}
