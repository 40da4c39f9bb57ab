/** @file The dial that holds the recovery score, or the progress toward the first one. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_BASELINE_DAY_COUNT } from '../../../domain/baseline/baseline';
import { MAX_RECOVERY_SCORE, type RecoveryState } from '../../../domain/recovery/recoveryScore';
import { Dial } from '../../components/Dial';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';

/** The nights of the baseline, and the first scored night. */
const REQUIRED_NIGHT_COUNT = MIN_BASELINE_DAY_COUNT + 1;

type Props = { state: RecoveryState | undefined; onPress?: () => void };

export function RecoveryDial({ state, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDate } = useFormatter();
  const today = useToday();

  if (state?.status === 'learning') {
    const nightCount = REQUIRED_NIGHT_COUNT - state.remainingNightCount;
    return (
      <Dial
        value={`${nightCount}/${REQUIRED_NIGHT_COUNT}`}
        label={t('today.learning.dialLabel')}
        progress={nightCount / REQUIRED_NIGHT_COUNT}
        onPress={onPress}
      />
    );
  }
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
