/** @file The Skip and Taken buttons of a dose. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseChoice } from '../../../domain/medications/dose';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

type Props = {
  /** Names the dose for screen readers, where a screen has several. */
  hint?: string;
  isPrimary: boolean;
  onChoose: (choice: DoseChoice) => void;
};

export function DoseButtons({ hint, isPrimary, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('medications.actions.skip')}
        accessibilityHint={hint}
        onPress={() => onChoose('skipped')}
      />
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t('medications.actions.taken')}
        accessibilityHint={hint}
        onPress={() => onChoose('taken')}
      />
    </ButtonRow>
  );
}
