/** @file The warning or explanation that precedes a dose's buttons. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { Dose } from '../../../domain/medications/dose';
import { IconText } from '../../components/IconText';
import { Text } from '../../components/Text';

type Props = { dose: Dose };

export function DoseNote({ dose: { status, hasDoubleDoseRisk } }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'autoSkipped' || status === 'superseded')
    return <Text variant="secondary">{t(`medications.notes.${status}`)}</Text>;
  if (!hasDoubleDoseRisk) return null;

  return (
    <IconText
      icon="warning-outline"
      iconColor={colors.warning}
      color={colors.text}
      marginBottom={10}
    >
      {t('medications.doubleDoseWarning')}
    </IconText>
  );
}
