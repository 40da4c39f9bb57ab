/** @file A dose as a row that opens a sheet to mark or correct it. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dose, DoseChoice } from '../../../domain/medications/dose';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { DoseButtons } from './DoseButtons';
import { DoseNote } from './DoseNote';
import { useDoseContent } from './useDoseContent';
import { useMarkDose } from './useMedications';

export function DoseRow({ dose }: { dose: Dose }): ReactElement {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate();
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
        <DoseNote dose={dose} />
        <DoseButtons
          isPrimary={dose.status !== 'superseded' && !dose.hasDoubleDoseRisk}
          onChoose={saveChoice}
        />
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
