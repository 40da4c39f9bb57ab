/** @file The settings of the morning brief, heart rate alerts, move reminders and battery reminder. */

import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  formatReminderForm,
  reminderFormSchema,
  type ReminderFields,
} from '../../../domain/reminders/reminderSettings';
import { NOTIFICATION_CHANNELS } from '../../../platform/PushService';
import { updateReminderSettings } from '../../../services/reminders/reminderSettings';
import { Button } from '../../components/Button';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useUserServices } from '../../context/ServicesContext';
import { PairRingCard } from '../Ring/PairRingCard';
import { useIsRingPaired } from '../Ring/useRing';
import { BackgroundSection } from './BackgroundSection';
import { NotificationAccessNotice } from './NotificationAccessNotice';
import {
  BatteryReminderSettings,
  HeartRateAlertSettings,
  MorningBriefSettings,
  MoveReminderSettings,
} from './ReminderCards';
import { useReminderSettings } from './useReminders';

function ReminderForm({ initialFields }: { initialFields: ReminderFields }): ReactElement {
  const { t } = useTranslation();
  const { store, platform } = useUserServices();
  const isRingPaired = useIsRingPaired();
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(reminderFormSchema),
    defaultValues: formatReminderForm(initialFields),
  });
  const saveRequest = useMutation({
    mutationFn: (fields: ReminderFields) => updateReminderSettings(store, fields),
    onSuccess(_result, fields) {
      reset(formatReminderForm(fields));
      Keyboard.dismiss();
      platform.playHaptic('success');
      showToast('success', t('common.saved'));
    },
  });
  // The invalid field can be outside the visible part of the screen.
  const submitForm = handleSubmit(
    (fields) => saveRequest.mutate(fields),
    () => showToast('error', t('reminders.settings.invalid')),
  );

  return (
    <Screen
      title={t('more.rows.Reminders')}
      footer={
        isDirty && (
          <Button
            label={t('common.save')}
            isBusy={saveRequest.isPending}
            onPress={() => void submitForm()}
          />
        )
      }
    >
      {!isRingPaired && <PairRingCard />}
      <NotificationAccessNotice channels={NOTIFICATION_CHANNELS} />
      <MorningBriefSettings control={control} />
      <BatteryReminderSettings />
      <HeartRateAlertSettings control={control} />
      <MoveReminderSettings control={control} />
      <Text variant="secondary" paddingHorizontal={4}>
        {t('reminders.settings.timingNote')}
      </Text>
      {isRingPaired && <BackgroundSection />}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} />
    </Screen>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const settingsQuery = useReminderSettings();
  if (settingsQuery.data) return <ReminderForm initialFields={settingsQuery.data} />;

  return (
    <Screen title={t('more.rows.Reminders')}>
      <QueryContent query={settingsQuery}>{() => null}</QueryContent>
    </Screen>
  );
}
