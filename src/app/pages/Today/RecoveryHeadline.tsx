/** @file The sentence under the recovery dial: the score's meaning, or why there is no score. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { MIN_BASELINE_DAY_COUNT } from '../../../domain/baseline/baseline';
import { getRecoveryBand } from '../../../domain/recovery/recoveryReasons';
import type { RecoveryState } from '../../../domain/recovery/recoveryScore';
import { formatRecoverySentence } from '../../../services/today/recoverySentence';
import { Headline } from '../../components/Headline';
import { IconBadge } from '../../components/Icon';
import { useRingState } from '../Ring/useRing';

/** The nights of the baseline, and the first scored night. */
const REQUIRED_NIGHT_COUNT = MIN_BASELINE_DAY_COUNT + 1;

function LearningProgress({ nightCount }: { nightCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.learning.progress', {
        nightCount,
        requiredNightCount: REQUIRED_NIGHT_COUNT,
      })}
      style={{ flexDirection: 'row', justifyContent: 'center', gap: 10, paddingBottom: 12 }}
    >
      {range(REQUIRED_NIGHT_COUNT).map((index) =>
        index < nightCount ? (
          <IconBadge key={index} name="moon" />
        ) : (
          <IconBadge key={index} name="moon-outline" color={colors.muted} />
        ),
      )}
    </View>
  );
}

export function RecoveryHeadline({ state }: { state: RecoveryState }): ReactElement {
  const { t } = useTranslation();
  const isSyncing = useRingState(({ syncProgress }) => syncProgress !== null);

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
      <>
        <Headline
          title={t('today.learning.title')}
          message={t('today.learning.message', { count: state.remainingNightCount })}
        />
        <LearningProgress nightCount={REQUIRED_NIGHT_COUNT - state.remainingNightCount} />
      </>
    );
  }
  const textKey = isSyncing ? 'today.syncing' : 'today.noSleep';
  return <Headline title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />;
}
