/** @file Explains a Bluetooth problem and offers its next step. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { ConnectionProblem } from '../../../ring/connectionProblem';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';

type Props = {
  problem: ConnectionProblem | 'scan-failed';
  /** Whether the next step is the screen's main action. */
  isPrimary?: boolean;
  onRetry?: () => void;
};

const ICONS: Partial<Record<Props['problem'], IconName>> = {
  'location-off': 'location-outline',
  'unsupported-ring': 'close-circle-outline',
};

export function BluetoothNotice({ problem, isPrimary, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const settingsAction = { label: t('common.openSettings'), onPress: platform.openSystemSettings };
  const retryAction =
    onRetry && problem !== 'unsupported'
      ? { label: t('common.tryAgain'), onPress: onRetry }
      : undefined;
  const action = problem === 'permission-denied' ? settingsAction : retryAction;
  return (
    <Notice
      icon={ICONS[problem] ?? 'bluetooth'}
      iconColor={colors.warning}
      title={t(`ring.problems.${problem}.title`)}
      message={t(`ring.problems.${problem}.message`)}
      action={action && { ...action, variant: isPrimary ? 'primary' : 'secondary' }}
    />
  );
}
