/** @file Asks whether to import the days that the ring recorded before pairing or consent. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { Text } from '../../components/Text';
import { useUserServices } from '../../context/ServicesContext';
import { useRingState } from './useRing';

type Props = {
  /** Whether the answer is the screen's main action. */
  isPrimary?: boolean;
  onAnswered?: () => void;
};

export function ImportQuestion({ isPrimary, onAnswered }: Props): ReactElement {
  const { t } = useTranslation();
  const { ring } = useUserServices();
  const answer = useMutation({
    mutationFn: ring.answerImportChoice,
    onSuccess: () => onAnswered?.(),
  });
  return (
    <Card>
      <CardHeader icon="download" title={t('ring.import.title')} />
      <Text variant="secondary">{t('ring.import.message')}</Text>
      <Button
        label={t('ring.import.accept')}
        variant={isPrimary ? 'primary' : 'secondary'}
        isDisabled={answer.isPending}
        onPress={() => answer.mutate(true)}
      />
      <Button
        label={t('ring.import.decline')}
        variant="secondary"
        isDisabled={answer.isPending}
        onPress={() => answer.mutate(false)}
      />
    </Card>
  );
}

export function ImportChoiceCard(): ReactElement | null {
  return useRingState((state) => state.isImportChoicePending) ? <ImportQuestion /> : null;
}
