/** @file The actions of a study. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { BreathingOverview } from '../../../services/breathing/breathingOverview';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useUserServices } from '../../context/ServicesContext';

const ACTIONS = {
  start: { method: 'startStudy', labelKey: 'breathing.start', variant: 'primary' },
  restart: { method: 'startStudy', labelKey: 'breathing.startAgain', variant: 'secondary' },
  startNight: {
    method: 'startNight',
    labelKey: 'breathing.progress.startNight',
    variant: 'primary',
  },
  stopNight: {
    method: 'stopNight',
    labelKey: 'breathing.progress.stopNight',
    variant: 'secondary',
  },
} as const;

function getMainAction({ study, openNight }: BreathingOverview): keyof typeof ACTIONS {
  if (study?.state === 'active') return openNight ? 'stopNight' : 'startNight';
  return study ? 'restart' : 'start';
}

export function MainActionButton({ overview }: { overview: BreathingOverview }): ReactElement {
  const { t } = useTranslation();
  const { breathing, platform } = useUserServices();
  const { method, labelKey, variant } = ACTIONS[getMainAction(overview)];
  const request = useMutation({
    mutationFn: breathing[method],
    onSuccess: () => platform.playHaptic('selection'),
  });
  return (
    <Button
      label={t(labelKey)}
      variant={variant}
      isBusy={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}

export function CancelStudyButton(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useMutation({ mutationFn: useUserServices().breathing.cancelStudy });
  return (
    <>
      <Button
        label={t('breathing.cancel.action')}
        variant="destructive"
        isBusy={cancellation.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        title={t('breathing.cancel.title')}
        message={t('breathing.cancel.message')}
        confirmLabel={t('breathing.cancel.confirm')}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          cancellation.mutate();
        }}
      />
    </>
  );
}
