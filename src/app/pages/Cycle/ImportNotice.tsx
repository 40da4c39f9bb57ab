/** @file Why nothing was imported. It is not a sheet, because iOS may still be dismissing its permission modal. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useHealthStoreName, useOpenHealthStore } from '../HealthStore/useHealthStore';

const NOTICES = {
  noRecords: { textKey: 'cycle.import.noRecords', actionKey: 'healthStore.open' },
  denied: { textKey: 'cycle.import.denied', actionKey: 'healthStore.open' },
  updateRequired: {
    textKey: 'healthStore.updateRequired',
    actionKey: 'healthStore.updateRequired.action',
  },
  unavailable: { textKey: 'healthStore.unavailable', actionKey: null },
} as const;

type Props = { status: keyof typeof NOTICES };

export function ImportNotice({ status }: Props): ReactElement {
  const { t } = useTranslation();
  const store = useHealthStoreName();
  const openHealthStore = useOpenHealthStore();
  const { textKey, actionKey } = NOTICES[status];
  const title = t(`${textKey}.title`, { store });
  useAnnouncement(title);

  return (
    <Notice
      icon="alert-circle-outline"
      iconColor={colors.warning}
      title={title}
      message={t(`${textKey}.message`, { store })}
      action={actionKey ? { label: t(actionKey, { store }), onPress: openHealthStore } : undefined}
    />
  );
}
