/** @file A dose as a row that opens a sheet to mark or correct it. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dose, DoseChoice } from '../../../domain/medications/dose';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { DoseButtons } from './DoseButtons';
import { useDoseContent } from './useDoseContent';
import { useMarkDose } from './useMedications';

export function DoseRow({ dose }: { dose: Dose }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const content = useDoseContent(dose);
  const markDose = useMarkDose(dose.id);
  const [isOpen, setIsOpen] = useState(false);

  function saveChoice(choice: DoseChoice): void {
    setIsOpen(false);
    markDose(choice);
  }

  return (
    <>
      <ListRow {...content} onPress={() => setIsOpen(true)} />
      <Sheet title={formatRelativeDate(dose.date)} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ListRow {...content} />
        {dose.status === 'autoSkipped' && (
          <Text variant="secondary">{t('medications.autoSkipNote')}</Text>
        )}
        <DoseButtons isPrimary onChoose={saveChoice} />
        {dose.loggedAt !== null && (
          <Button
            variant="link"
            label={t('medications.actions.undo')}
            onPress={() => saveChoice('pending')}
          />
        )}
      </Sheet>
    </>
  );
}
