/** @file The dial that holds the recovery score. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RECOVERY_SCORE, type RecoveryState } from '../../../domain/recovery/recoveryScore';
import { Dial } from '../../components/Dial';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';

type Props = { state: RecoveryState | undefined; onPress?: () => void };

export function RecoveryDial({ state, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDate } = useFormatter();
  const today = useToday();
  const { score, date } = state?.status === 'ready' ? state.recovery : { score: null, date: today };
  const name = t('metrics.recovery.name');
  return (
    <Dial
      value={formatNumber(score)}
      label={date === today ? name : `${name}\n${formatRelativeDate(date)}`}
      progress={(score ?? 0) / MAX_RECOVERY_SCORE}
      onPress={onPress}
    />
  );
}
