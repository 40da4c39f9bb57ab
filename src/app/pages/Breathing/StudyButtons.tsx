/** @file The actions of a study. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { BreathingOverview } from '../../../services/breathing/breathingOverview';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/DestructiveButton';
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
  const { breathing } = useUserServices();
  return (
    <DestructiveButton
      label={t('breathing.cancel.action')}
      confirmation={{
        title: t('breathing.cancel.title'),
        message: t('breathing.cancel.message'),
        confirmLabel: t('breathing.cancel.confirm'),
      }}
      runAction={breathing.cancelStudy}
    />
  );
}
