/** @file The doses that are due now, on Today. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isDoseCurrent } from '../../../domain/medications/dose';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/useNow';
import { DoseCard } from './DoseCard';
import { useTodayDoses } from './useMedications';

type Props = {
  /** False on a screen that has another primary button. */
  isPrimary?: boolean;
};

export function DueDoses({ isPrimary = true }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const currentDoses = useTodayDoses().data?.filter((dose) => isDoseCurrent(dose, now)) ?? [];
  const hiddenDoses = currentDoses.filter(({ status }) => status === 'pending').slice(1);
  const visibleDoses = currentDoses.filter((dose) => !hiddenDoses.includes(dose));

  return (
    <>
      {visibleDoses.map((dose) => (
        <DoseCard key={dose.id} dose={dose} isPrimary={isPrimary} />
      ))}
      {hiddenDoses.length > 0 && (
        <ListGroup>
          <ListRow
            icon="medical-outline"
            title={t('medications.moreDue', { count: hiddenDoses.length })}
            onPress={() => navigation.navigate('Medications')}
          />
        </ListGroup>
      )}
    </>
  );
}
