/** @file The sentence under the recovery dial: the score's meaning, or why there is no score. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRecoveryBand } from '../../../domain/recovery/recoveryReasons';
import type { RecoveryState } from '../../../domain/recovery/recoveryScore';
import { formatRecoverySentence } from '../../../services/today/recoverySentence';
import { Headline } from '../../components/Headline';
import { useToday } from '../../hooks/useNow';
import { useIsRingPaired, useIsRingSyncing } from '../Ring/useRing';
import { useIsSleepUnsynced } from '../Sleep/useIsSleepUnsynced';

export function RecoveryHeadline({ state }: { state: RecoveryState }): ReactElement {
  const { t } = useTranslation();
  const isPaired = useIsRingPaired();
  const isSyncing = useIsRingSyncing();
  const isUnsynced = useIsSleepUnsynced(useToday());

  if (state.status === 'ready') {
    const { score, contributions } = state.recovery;
    return (
      <Headline
        title={t(`today.recovery.bands.${getRecoveryBand(score)}`)}
        message={formatRecoverySentence(contributions, t)}
      />
    );
  }
  if (state.status === 'learning') {
    return (
      <Headline
        title={t('today.learning.title')}
        message={t('today.learning.message', { count: state.remainingNightCount })}
      />
    );
  }
  if (!isPaired)
    return <Headline title={t('sleep.unpaired.title')} message={t('sleep.unpaired.message')} />;
  const idleTextKey = isUnsynced ? 'sleep.unsynced' : 'today.noSleep';
  const textKey = isSyncing ? 'today.syncing' : idleTextKey;
  return <Headline title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />;
}
