/** @file The rows that switch to another sleep of the day and edit a sleep. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { stageColors } from '../../../config/tokens';
import type { Sleep } from '../../../domain/sleep/resolveSleeps';
import { getSleepStatistics } from '../../../domain/sleep/sleepStatistics';
import { useSleepClock } from '../../components/charts/useSleepClock';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';

type OtherSleepRowProps = { sleep: Sleep; isMainSleep: boolean; onPress: () => void };

export function OtherSleepRow({ sleep, isMainSleep, onPress }: OtherSleepRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { formatTimeRange } = useSleepClock(sleep);
  const secondaryKind = sleep.score === null ? 'nap' : 'other';
  const kind = isMainSleep ? 'main' : secondaryKind;
  const { asleepMin } = getSleepStatistics(sleep.stages);

  return (
    <ListRow
      icon={kind === 'nap' ? 'bed-outline' : 'moon-outline'}
      iconColor={stageColors.light}
      title={`${t(`sleep.kinds.${kind}`)} · ${formatDuration(asleepMin)}`}
      subtitle={formatTimeRange(sleep)}
      onPress={onPress}
    />
  );
}

export function EditSleepRow({ sleep }: { sleep: Sleep }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="create-outline"
      title={t('sleep.edit.title')}
      subtitle={t(sleep.isCorrected ? 'sleep.edit.edited' : 'sleep.edit.hint')}
      onPress={() => navigation.navigate('EditSleep', { sleepSessionId: sleep.id })}
    />
  );
}
