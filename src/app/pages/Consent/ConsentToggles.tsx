/** @file The storage and AI consent switches with their explanations. */

import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { ConsentChoice } from '../../../domain/account/consent';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';

type ToggleCardProps = ComponentProps<typeof ToggleRow> & { description: string };

function ToggleCard({ description, ...toggleProps }: ToggleCardProps): ReactElement {
  return (
    <Card style={{ gap: 0, paddingTop: 4 }}>
      <ToggleRow {...toggleProps} />
      <Text variant="secondary">{description}</Text>
    </Card>
  );
}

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
        description={t('consent.storage.description')}
        value={choice.storeHealthData}
        isDisabled={isDisabled}
        onChange={(storeHealthData) => onChange({ storeHealthData, aiInsights: false })}
      />
      <ToggleCard
        icon="sparkles-outline"
        title={t('consent.ai.title')}
        description={t('consent.ai.description')}
        value={choice.aiInsights}
        isDisabled={isDisabled || !choice.storeHealthData}
        onChange={(aiInsights) => onChange({ ...choice, aiInsights })}
      />
    </>
  );
}
