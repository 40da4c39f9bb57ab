/** @file Reports the state of account storage on Today. It renders nothing while all is well. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import type { DownloadProgress } from '../../../services/accountSync/AccountSyncService';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useUserServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { WithdrawalPendingNotice } from './WithdrawalPendingNotice';

function DownloadCard({ downloadedCount, totalCount }: DownloadProgress): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const subtitle = totalCount
    ? t('storage.download.progress', {
        downloadedCount: formatNumber(downloadedCount),
        totalCount: formatNumber(totalCount),
      })
    : t('storage.download.starting');

  return (
    <Card style={{ gap: 2, paddingTop: 6 }}>
      <ListRow
        icon="cloud-download-outline"
        title={t('storage.download.title')}
        subtitle={subtitle}
      />
      <ProgressBar progress={totalCount ? downloadedCount / totalCount : 0} />
    </Card>
  );
}

function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { accountSync } = useUserServices();
  const isUnreachable = useStore(accountSync.state, (state) => state.isUnreachable);
  const download = useStore(accountSync.state, (state) => state.download);
  const isOnline = useIsOnline();
  if (isOnline && !isUnreachable) return download && <DownloadCard {...download} />;

  const textKey = isOnline ? 'unreachable' : 'offline';
  return (
    <Notice
      icon="cloud-offline-outline"
      iconColor={colors.warning}
      title={t(`storage.${textKey}.title`)}
      message={t(download ? 'storage.download.paused' : `storage.${textKey}.message`)}
    />
  );
}

export function AccountSyncNotice(): ReactElement {
  const { t } = useTranslation();
  const { accountSync } = useUserServices();
  const isStorageFull = useStore(accountSync.state, (state) => state.isStorageFull);
  const refusedWriteCount = useStore(accountSync.state, (state) => state.refusedWriteCount);
  const hasStorageConsent = useHasStorageConsent();
  const dismissal = useMutation({ mutationFn: accountSync.dismissRefusedWrites });

  return (
    <>
      {isStorageFull && (
        <Notice
          icon="alert-circle-outline"
          iconColor={colors.error}
          title={t('storage.full.title')}
          message={t('storage.full.message')}
        />
      )}
      {refusedWriteCount > 0 && (
        <Notice
          icon="cloud-upload-outline"
          iconColor={colors.warning}
          title={t('storage.refused.title', { count: refusedWriteCount })}
          message={t('storage.refused.message')}
          action={{ label: t('storage.refused.dismiss'), onPress: dismissal.mutate }}
        />
      )}
      {hasStorageConsent ? <ConnectionNotice /> : <WithdrawalPendingNotice />}
    </>
  );
}
