/** @file The time of the last export, or why nothing is exported. */

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import { getLocalDate } from '../../../domain/time/timeZone';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useUserServices } from '../../context/ServicesContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useTimeZone } from '../../hooks/useNow';
import { useRelativeDate } from '../../hooks/useRelativeDate';

type Props = { lastExportTs: number | null };

export function ExportStatusCard({ lastExportTs }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { healthExport } = useUserServices();
  const { status } = useStore(healthExport.state);
  const hasConsent = useHasStorageConsent();
  const timeZone = useTimeZone();

  function describeLastExport(): string {
    if (status === 'running') return t('healthStore.status.running');
    if (lastExportTs === null) return t('healthStore.status.never');
    return t('healthStore.status.exportedAt', {
      date: formatRelativeDate(getLocalDate(lastExportTs, timeZone)),
      time: formatTime(lastExportTs),
    });
  }

  if (!hasConsent) {
    return (
      <ListGroup>
        <ListRow
          icon="cloud-outline"
          iconColor={colors.spo2}
          title={t('healthStore.status.needsStorage')}
          subtitle={t('healthStore.status.needsStorageMessage')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    );
  }

  if (status === 'failed') {
    return (
      <Notice
        icon="alert-circle-outline"
        iconColor={colors.warning}
        title={t('healthStore.status.failed')}
        message={t('healthStore.status.failedMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => void healthExport.exportNow() }}
      />
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon={lastExportTs === null ? 'time-outline' : 'checkmark-done-outline'}
        iconColor={lastExportTs === null ? colors.textSecondary : colors.positive}
        title={t('healthStore.status.exported')}
        subtitle={describeLastExport()}
        trailing={status === 'running' && <ActivityIndicator aria-hidden color={colors.accent} />}
      />
    </ListGroup>
  );
}
