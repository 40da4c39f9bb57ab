/** @file Today's dose log and the list of medications. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { Dose } from '../../../domain/medications/dose';
import { Button } from '../../components/Button';
import { Headline, SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { NotificationAccessNotice } from '../Reminders/NotificationAccessNotice';
import { DoseCard } from './DoseCard';
import { MedicationCard } from './MedicationCard';
import { useMedications, useTodayDoses } from './useMedications';

function TodayLog({ doses }: { doses: readonly Dose[] }): ReactElement {
  const { t } = useTranslation();
  if (doses.length === 0) {
    return (
      <Notice
        icon="checkmark-done"
        iconColor={colors.positive}
        title={t('medications.noDoses.title')}
        message={t('medications.noDoses.message')}
      />
    );
  }

  const firstPendingDose = doses.find(({ status }) => status === 'pending');
  return (
    <>
      {doses.map((dose) => (
        <DoseCard key={dose.id} dose={dose} isPrimary={dose === firstPendingDose} />
      ))}
    </>
  );
}

export function MedicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const medicationsQuery = useMedications();
  const dosesQuery = useTodayDoses();
  const title = t('more.rows.Medications');
  const openAddForm = (): void => navigation.navigate('AddMedication');

  if (medicationsQuery.data?.length === 0) {
    return (
      <Screen hasBrandRing title={title}>
        <Headline title={t('medications.empty.title')} message={t('medications.empty.message')} />
        <Button icon="add" label={t('medications.addMedication')} onPress={openAddForm} />
      </Screen>
    );
  }

  const addButton = (
    <Pill
      icon="add"
      label={t('medications.add')}
      accessibilityLabel={t('medications.addMedication')}
      onPress={openAddForm}
    />
  );
  return (
    <Screen title={title} headerAction={addButton}>
      <QueryContent query={medicationsQuery}>
        {(medications) => (
          <>
            <NotificationAccessNotice channels={['dose']} />
            <SectionTitle title={t('common.today')} />
            <QueryContent query={dosesQuery}>{(doses) => <TodayLog doses={doses} />}</QueryContent>
            <SectionTitle title={t('medications.yourMedications')} />
            {medications.map((medication) => (
              <MedicationCard key={medication.id} medication={medication} />
            ))}
            <ListGroup>
              <ListRow
                icon="stats-chart"
                iconColor={colors.positive}
                title={t('medications.history.title')}
                subtitle={t('medications.history.hint')}
                onPress={() => navigation.navigate('DoseHistory')}
              />
            </ListGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
