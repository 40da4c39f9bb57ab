/** @file Says why a paired ring does not sync, or which logs failed. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Notice } from '../../components/Notice';
import { BluetoothNotice } from './BluetoothNotice';
import { formatLogTypes } from './ringStatus';
import { useRingRefresh, useRingState } from './useRing';

export function SyncProblemNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isRefreshing, onRefresh } = useRingRefresh();
  const problem = useRingState((state) => state.connectionProblem);
  const failedLogTypes = useRingState((state) => state.failedLogTypes);

  if (problem) return <BluetoothNotice problem={problem} onRetry={onRefresh} />;
  if (failedLogTypes.length === 0) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      iconColor={colors.warning}
      title={t('ring.sync.failedTitle')}
      message={t('ring.sync.failedMessage', { logs: formatLogTypes(failedLogTypes, t) })}
      action={{ label: t('common.tryAgain'), onPress: onRefresh, isBusy: isRefreshing }}
    />
  );
}
