/** @file "Export my data": what the archive holds, its progress and its result. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/screen/Screen';
import { ScreenWakeLock } from '../../components/ScreenWakeLock';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDataExport } from './useDataExport';

const CONTENTS = [
  { name: 'csv', icon: 'grid-outline', iconColor: colors.positive },
  { name: 'json', icon: 'code-slash-outline', iconColor: colors.breathing },
  { name: 'cycle', icon: 'lock-closed-outline', iconColor: colors.heartRate },
] as const;

const NOTICE_ICONS = {
  complete: { icon: 'checkmark-circle-outline', iconColor: colors.positive },
  partial: { icon: 'cloud-offline-outline', iconColor: colors.warning },
  storageOff: { icon: 'phone-portrait-outline', iconColor: colors.spo2 },
  failed: { icon: 'alert-circle-outline', iconColor: colors.error },
} as const;

function ExportNotice({ kind }: { kind: keyof typeof NOTICE_ICONS }): ReactElement {
  const { t } = useTranslation();
  const text = t(`privacy.export.${kind}`, { returnObjects: true });
  useAnnouncement(text.title);
  return <Notice {...NOTICE_ICONS[kind]} {...text} />;
}

function ExportProgress({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return (
    <Card>
      <ScreenWakeLock />
      <CardHeader
        title={t('privacy.export.running')}
        trailing={
          <Text variant="bodyStrong" color={colors.accent} hasTabularDigits>
            {formatPercent(percent)}
          </Text>
        }
      />
      <ProgressBar progress={percent / 100} />
      <Text variant="secondary">{t('privacy.export.keepOpen')}</Text>
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const hasStorageConsent = useHasStorageConsent();
  const isOnline = useIsOnline();
  const { status, percent, startExport, cancelExport } = useDataExport();

  const footer =
    status === 'running' ? (
      <Button label={t('common.cancel')} variant="secondary" onPress={cancelExport} />
    ) : (
      <Button icon="share-outline" label={t('privacy.export.start')} onPress={startExport} />
    );

  return (
    <Screen title={t('privacy.export.title')} footer={footer}>
      <Headline title={t('privacy.export.headline')} message={t('privacy.export.message')} />
      {status === 'running' && <ExportProgress percent={percent} />}
      {status === 'failed' && <ExportNotice kind="failed" />}
      {(status === 'partial' || (hasStorageConsent && !isOnline)) && (
        <ExportNotice kind="partial" />
      )}
      {(status === 'complete' || status === 'partial') && <ExportNotice kind="complete" />}
      {!hasStorageConsent && <ExportNotice kind="storageOff" />}
      <ListGroup>
        {CONTENTS.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            {...t(`privacy.export.${name}`, { returnObjects: true })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
