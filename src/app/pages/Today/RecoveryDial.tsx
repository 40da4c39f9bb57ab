/** @file The dial that holds the recovery score. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RECOVERY_SCORE, type RecoveryState } from '../../../domain/recovery/recoveryScore';
import { Dial } from '../../components/Dial';
import { useFormatter } from '../../hooks/useFormatter';

type Props = { state: RecoveryState | undefined; onPress?: () => void };

export function RecoveryDial({ state, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const score = state?.status === 'ready' ? state.recovery.score : null;
  return (
    <Dial
      value={formatNumber(score)}
      label={t('metrics.recovery.name')}
      progress={(score ?? 0) / MAX_RECOVERY_SCORE}
      onPress={onPress}
    />
  );
}
