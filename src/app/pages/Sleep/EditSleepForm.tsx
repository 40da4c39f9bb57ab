/** @file Corrects the start and end of a sleep, restores the recorded ones, or deletes the sleep. */

import { useEffect, useState, type ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSleepRangeSchema } from '../../../domain/sleep/sleepRangeForm';
import { clipStages } from '../../../domain/sleep/sleepRecord';
import type { EditableSleep } from '../../../services/sleep/editableSleep';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useSleepClock } from '../../components/charts/useSleepClock';
import { DestructiveButton } from '../../components/DestructiveButton';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useUserServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { SleepTimeField } from './SleepTimeField';
import { StagesCard } from './StagesCard';

export function EditSleepForm({ sleep, recorded, otherSleeps }: EditableSleep): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { history } = useUserServices();
  const { formatTimeRange } = useSleepClock(recorded);
  const now = useNow();
  const [isDeleted, setIsDeleted] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    mode: 'onChange',
    defaultValues: { start: sleep.start, end: sleep.end },
    resolver: zodResolver(createSleepRangeSchema({ recorded, otherSleeps, now })),
  });
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const change = useMutation({
    mutationFn: (writeChange: () => Promise<void>) => writeChange(),
  });
  const isFinished = change.isSuccess || isDeleted;
  const saveRange = handleSubmit((range) =>
    change.mutate(() => history.correctSleep(sleep.id, range)),
  );

  // Runs after the render that disables `UnsavedChangesGuard`.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Screen
      sky="night"
      title={t('sleep.edit.title')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isDirty}
          isBusy={change.isPending}
          onPress={() => void saveRange()}
        />
      }
    >
      <Card>
        <SleepTimeField control={control} name="start" sleep={recorded} />
        <SleepTimeField control={control} name="end" sleep={recorded} />
        <Text variant="secondary">
          {t('sleep.edit.recorded', { range: formatTimeRange(recorded) })}
        </Text>
        {(start < recorded.start || end > recorded.end) && (
          <Text variant="secondary">{t('sleep.edit.addedTimeNote')}</Text>
        )}
      </Card>
      {start < end && (
        <StagesCard
          sleep={{ ...recorded, start, end, stages: clipStages(recorded.stages, { start, end }) }}
        />
      )}
      {sleep.isCorrected && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('sleep.edit.restore')}
          isDisabled={change.isPending}
          onPress={() => change.mutate(() => history.restoreSleep(sleep.id))}
        />
      )}
      <DestructiveButton
        label={t('sleep.edit.delete')}
        confirmation={{
          title: t('sleep.edit.deleteTitle'),
          message: t('sleep.edit.deleteMessage'),
          confirmLabel: t('sleep.edit.deleteConfirm'),
        }}
        runAction={() => history.deleteSleep(sleep.id)}
        onSuccess={() => setIsDeleted(true)}
      />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isFinished} />
    </Screen>
  );
}
