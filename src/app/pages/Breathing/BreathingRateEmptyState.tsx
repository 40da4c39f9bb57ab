/** @file Says why a sleep has no breathing rate, and what to do about it. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TimeRange } from '../../../domain/time/timeZone';
import { getMissingBreathingRateCauseQuery } from '../../../services/queries/breathingQueries';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useRingState } from '../Ring/useRing';

type Props = { sleep: TimeRange };

export function BreathingRateEmptyState({ sleep: { start, end } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ring = useRingState((state) => state.ring);
  const { data: cause } = useStoreQuery(getMissingBreathingRateCauseQuery(ring, { start, end }));
  return (
    <>
      <Text variant="secondary">
        {cause ? t(`breathing.rate.missing.${cause}`) : t('common.noReadings')}
      </Text>
      {(cause === 'turnedOff' || cause === 'probeFailed') && (
        <Button
          label={t('breathing.rate.openSettings')}
          variant="secondary"
          onPress={() => navigation.navigate('Breathing')}
        />
      )}
    </>
  );
}
