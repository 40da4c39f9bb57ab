/** @file A dose in today's log, with the action that its status allows. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { applyOpacity, colors } from '../../../config/tokens';
import type { Dose } from '../../../domain/medications/dose';
import { Card } from '../../components/Card';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../hooks/useNow';
import { DoseButtons } from './DoseButtons';
import { DoseNote } from './DoseNote';
import { DoseRow } from './DoseRow';
import { useDoseContent } from './useDoseContent';
import { useMarkDose } from './useMedications';

type Props = {
  dose: Dose;
  /** Whether it holds the screen's primary button. */
  isPrimary: boolean;
};

export function DoseCard({ dose, isPrimary }: Props): ReactElement {
  const { t } = useTranslation();
  const content = useDoseContent(dose, useToday());
  const markDose = useMarkDose(dose.id);

  if (dose.status === 'pending') {
    return (
      <Card style={styles.pendingCard}>
        <ListRow {...content} />
        <DoseNote dose={dose} />
        <DoseButtons isPrimary={isPrimary && !dose.hasDoubleDoseRisk} onChoose={markDose} />
      </Card>
    );
  }

  const undoLabel = t('medications.actions.undo');
  const undoButton = (
    <Touchable aria-label={`${undoLabel}, ${dose.name}`} onPress={() => markDose('pending')}>
      <Text variant="secondary" textAlign="right">
        {undoLabel}
      </Text>
    </Touchable>
  );
  return (
    <ListGroup>
      {dose.loggedAt === null ? (
        <DoseRow dose={dose} />
      ) : (
        <ListRow {...content} trailing={undoButton} />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  pendingCard: { gap: 2, paddingTop: 4, borderColor: applyOpacity(colors.accent, 0.6) },
});
