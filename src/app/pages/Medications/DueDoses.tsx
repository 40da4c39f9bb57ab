/** @file The doses that are due now, on Today. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ListRow';
import { DoseCard } from './DoseCard';
import { useTodayDoses } from './useMedications';

type Props = { /** False on a screen that has another primary button. */ isPrimary?: boolean };

export function DueDoses({ isPrimary = true }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstDose, ...otherDoses] =
    useTodayDoses().data?.filter(({ status }) => status === 'pending') ?? [];
  if (!firstDose) return null;

  return (
    <>
      <DoseCard key={firstDose.id} dose={firstDose} isPrimary={isPrimary} />
      {otherDoses.length > 0 && (
        <ListGroup>
          <ListRow
            icon="medical-outline"
            title={t('medications.moreDue', { count: otherDoses.length })}
            onPress={() => navigation.navigate('Medications')}
          />
        </ListGroup>
      )}
    </>
  );
}
