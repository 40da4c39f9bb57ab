/** @file Explains an empty chart whose samples are being downloaded from the account. */

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getRetentionStartId } from '../../../data/account/retention';
import { uploadedSamples } from '../../../data/account/uploadPolicies';
import { getUtcDate } from '../../../domain/time/localDate';
import type { TimeRange } from '../../../domain/time/timeZone';
import { useUserServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Null unless `range` precedes the days that the phone retains and a download is pending. */
export function useSampleDownloadMessage(range: TimeRange): string | null {
  const { t } = useTranslation();
  const { accountSync, platform } = useUserServices();
  const isOnline = useIsOnline();
  const isDownloadPending = useStore(accountSync.state, (state) => state.isLoadingOlderSamples);
  if (!isDownloadPending) return null;

  const firstRetainedDate = getRetentionStartId(uploadedSamples, platform.clock.getNow());
  if (getUtcDate(range.start) >= firstRetainedDate) return null;
  return t(isOnline ? 'common.loading' : 'common.needsConnection');
}
