/** @file A dose in today's log, with the action that its status allows. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { applyOpacity, colors } from '../../../config/tokens';
import type { Dose } from '../../../domain/medications/dose';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useToday } from '../../hooks/useNow';
import { DoseButtons } from './DoseButtons';
import { DoseNote } from './DoseNote';
import { DoseRow } from './DoseRow';
import { useDoseContent } from './useDoseContent';
import { useMarkDose } from './useMedications';

function UndoButton({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const text = t('medications.actions.undo');
  const label = `${text}, ${name}`;
  if (hasLargeText)
    return (
      <IconButton
        label={label}
        icon="arrow-undo-outline"
        color={colors.textSecondary}
        onPress={onPress}
      />
    );

  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Text variant="secondary" textAlign="right">
        {text}
      </Text>
    </Touchable>
  );
}

type Props = {
  dose: Dose;
  /** Whether it holds the screen's primary button. */
  isPrimary: boolean;
};

export function DoseCard({ dose, isPrimary }: Props): ReactElement {
  const content = useDoseContent(dose, useToday());
  const markDose = useMarkDose(dose.id);

  if (dose.status === 'pending') {
    return (
      <Card style={styles.pendingCard}>
        <ListRow {...content} />
        <DoseNote dose={dose} />
        <DoseButtons
          hint={`${content.title}, ${content.subtitle}`}
          isPrimary={isPrimary && !dose.hasDoubleDoseRisk}
          onChoose={markDose}
        />
      </Card>
    );
  }

  return (
    <ListGroup>
      {dose.loggedAt === null ? (
        <DoseRow dose={dose} />
      ) : (
        <ListRow
          {...content}
          trailing={<UndoButton name={dose.name} onPress={() => markDose('pending')} />}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  pendingCard: { gap: 2, paddingTop: 4, borderColor: applyOpacity(colors.accent, 0.6) },
});
