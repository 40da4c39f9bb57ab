/** @file A deleted sleep, with the action that restores it. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { SleepSession } from '../../../domain/sleep/sleepSession';
import { useSleepClock } from '../../components/charts/useSleepClock';
import { Notice } from '../../components/Notice';
import { useUserServices } from '../../context/ServicesContext';

export function DeletedSleepNotice({ session }: { session: SleepSession }): ReactElement {
  const { t } = useTranslation();
  const { history } = useUserServices();
  const { formatTimeRange } = useSleepClock(session);
  const restore = useMutation({ mutationFn: () => history.restoreSleep(session.id) });
  return (
    <Notice
      icon="trash-outline"
      iconColor={colors.textSecondary}
      title={t('sleep.edit.deleted')}
      message={formatTimeRange(session)}
      action={{ label: t('sleep.edit.undo'), isBusy: restore.isPending, onPress: restore.mutate }}
    />
  );
}
