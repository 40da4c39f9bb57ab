/** @file The link to past studies, and the setting for the overnight breathing rate. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { BreathingOverview } from '../../../services/breathing/breathingOverview';
import { SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ToggleCard } from '../../components/ToggleCard';
import { useUserServices } from '../../context/ServicesContext';

type Props = { overview: BreathingOverview };

export function BreathingOptions({ overview }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rateSetting = useMutation({ mutationFn: useUserServices().breathing.setRateEnabled });
  const hasRateSetting = overview.support !== 'unsupportedModel';

  return (
    <>
      {overview.hasPastStudies && (
        <ListGroup>
          <ListRow
            icon="time-outline"
            iconColor={colors.breathing}
            title={t('breathing.past.title')}
            onPress={() => navigation.navigate('BreathingHistory')}
          />
        </ListGroup>
      )}
      {hasRateSetting && (
        <>
          <SectionTitle title={t('breathing.rate.sectionTitle')} />
          <ToggleCard
            icon="cloudy-night-outline"
            iconColor={colors.breathing}
            title={t('breathing.rate.title')}
            subtitle={t('breathing.rate.description')}
            value={overview.isRateEnabled}
            onChange={rateSetting.mutate}
          />
        </>
      )}
    </>
  );
}
