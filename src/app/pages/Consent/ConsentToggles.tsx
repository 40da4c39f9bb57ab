/** @file The storage and AI consent switches with their explanations. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { ConsentChoice } from '../../../domain/account/consent';
import { IconText } from '../../components/IconText';
import { ToggleCard } from '../../components/ToggleCard';

type Props = {
  choice: ConsentChoice;
  isDisabled?: boolean;
  onChange: (choice: ConsentChoice) => void;
};

export function ConsentToggles({ choice, isDisabled, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ToggleCard
        icon="cloud-outline"
        iconColor={colors.spo2}
        title={t('consent.storage.title')}
        subtitle={t('consent.storage.description')}
        value={choice.storeHealthData}
        isDisabled={isDisabled}
        onChange={(storeHealthData) => onChange({ storeHealthData, aiInsights: false })}
      />
      <ToggleCard
        icon="sparkles-outline"
        title={t('consent.ai.title')}
        subtitle={t('consent.ai.description')}
        value={choice.aiInsights}
        isDisabled={isDisabled || !choice.storeHealthData}
        onChange={(aiInsights) => onChange({ ...choice, aiInsights })}
      >
        {!choice.storeHealthData && (
          <IconText icon="information-circle-outline" iconColor={colors.spo2} color={colors.text}>
            {t('consent.ai.needsStorage')}
          </IconText>
        )}
      </ToggleCard>
    </>
  );
}
