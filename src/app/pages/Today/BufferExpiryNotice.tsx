/** @file Warns before unsynced days expire from the ring's buffer. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { getBufferExpiryWarning } from '../../../domain/gaps/bufferExpiry';
import { getLocalDate } from '../../../domain/time/timeZone';
import { Notice } from '../../components/Notice';
import { useTimeZone, useToday } from '../../hooks/useNow';
import { useRingRefresh, useRingState } from '../Ring/useRing';

export function BufferExpiryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const timeZone = useTimeZone();
  const lastSyncAt = useRingState((state) => state.lastSyncAt);
  const { isRefreshing, onRefresh } = useRingRefresh();
  if (lastSyncAt === null) return null;
  const warning = getBufferExpiryWarning(getLocalDate(lastSyncAt, timeZone), today);
  if (!warning) return null;

  const count = warning.remainingDayCount;
  const stage = count === 0 ? 'expired' : 'expiring';
  return (
    <Notice
      icon="hourglass-outline"
      iconColor={colors.warning}
      title={t(`today.bufferExpiry.${stage}Title`)}
      message={t(`today.bufferExpiry.${stage}Message`, { count })}
      action={{ label: t('today.bufferExpiry.action'), onPress: onRefresh, isBusy: isRefreshing }}
    />
  );
}
