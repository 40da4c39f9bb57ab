/** @file The Skip and Taken buttons of a dose. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseChoice } from '../../../domain/medications/dose';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

type Props = { isPrimary: boolean; onChoose: (choice: DoseChoice) => void };

export function DoseButtons({ isPrimary, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('medications.actions.skip')}
        onPress={() => onChoose('skipped')}
      />
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t('medications.actions.taken')}
        onPress={() => onChoose('taken')}
      />
    </ButtonRow>
  );
}
