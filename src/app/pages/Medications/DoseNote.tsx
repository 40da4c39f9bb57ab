/** @file The warning or explanation that precedes a dose's buttons. */

import type { ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { Dose } from '../../../domain/medications/dose';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

export function DoseNote({
  dose: { status, hasDoubleDoseRisk },
}: {
  dose: Dose;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'autoSkipped' || status === 'superseded')
    return <Text variant="secondary">{t(`medications.notes.${status}`)}</Text>;
  if (!hasDoubleDoseRisk) return null;

  return (
    <XStack gap={8} marginBottom={10}>
      <Icon name="warning-outline" color={colors.warning} />
      <Text variant="secondary" color={colors.text} flex={1}>
        {t('medications.doubleDoseWarning')}
      </Text>
    </XStack>
  );
}
