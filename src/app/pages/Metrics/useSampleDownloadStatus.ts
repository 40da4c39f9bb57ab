/** @file Whether a chart waits for samples that only the account holds. */

import { useStore } from 'zustand';

import { getRetentionStartId } from '../../../data/account/retention';
import { uploadedSamples } from '../../../data/account/uploadPolicies';
import { getUtcDate } from '../../../domain/time/localDate';
import type { TimeRange } from '../../../domain/time/timeZone';
import { getHasAllSampleDaysQuery } from '../../../services/queries/chartQueries';
import { useUserServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** Null unless a sample day of `range` is missing and a pending download can supply it. */
export function useSampleDownloadStatus({
  start,
  end,
}: TimeRange): 'downloading' | 'offline' | null {
  const { accountSync } = useUserServices();
  const now = useNow();
  const isOnline = useIsOnline();
  const isUnreachable = useStore(accountSync.state, (state) => state.isUnreachable);
  const isRetained = getUtcDate(start) >= getRetentionStartId(uploadedSamples, now);
  // Retained days arrive with a new phone's first download, and older days on request.
  const isDownloadPending = useStore(accountSync.state, (state) =>
    isRetained ? state.download !== null : state.isLoadingOlderSamples,
  );
  const { data: hasSamples } = useStoreQuery(getHasAllSampleDaysQuery({ start, end }));

  if (!isDownloadPending || hasSamples !== false) return null;
  return isOnline && !isUnreachable ? 'downloading' : 'offline';
}
