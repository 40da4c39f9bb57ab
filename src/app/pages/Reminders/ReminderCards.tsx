/** @file One card for each reminder. Its switch applies at once; its fields belong to the form. */

import type { ReactElement, ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { INACTIVE_STEP_LIMIT } from '../../../domain/alerts/moveReminder';
import type { ReminderSwitch } from '../../../domain/reminders/reminderSettings';
import { updateReminderSettings } from '../../../services/reminders/reminderSettings';
import type { ListRowContent } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { ToggleCard } from '../../components/ToggleCard';
import { WeekdayPicker } from '../../components/Weekdays';
import { useUserServices } from '../../context/ServicesContext';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { ReminderNumberInput, ReminderTimeInput, type ReminderControl } from './ReminderInputs';
import { useReminderSettings, useRequestNotifications } from './useReminders';

type Props = { control: ReminderControl };
type ReminderCardProps = ListRowContent & { name: ReminderSwitch; children?: ReactNode };

function ReminderCard({ name, ...content }: ReminderCardProps): ReactElement {
  const { store } = useUserServices();
  const isOn = useReminderSettings().data?.[name] ?? false;
  const requestNotifications = useRequestNotifications();
  const toggleRequest = useMutation({
    mutationFn: (value: boolean) => updateReminderSettings(store, { [name]: value }),
    onSuccess(_result, value) {
      if (value) requestNotifications();
    },
  });

  return <ToggleCard {...content} value={isOn} onChange={toggleRequest.mutate} />;
}

export function MorningBriefSettings({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const hasStorageConsent = useHasStorageConsent();
  return (
    <ReminderCard
      name="morningBrief"
      icon="sunny-outline"
      title={t('reminders.channels.morningBrief')}
      subtitle={t(`reminders.settings.${hasStorageConsent ? 'morningBrief' : 'needsStorage'}`)}
    >
      <ReminderTimeInput control={control} name="briefTime" />
    </ReminderCard>
  );
}

export function HeartRateAlertSettings({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = t('common.units.bpm');
  return (
    <ReminderCard
      name="hrAlerts"
      icon="heart-outline"
      iconColor={colors.heartRate}
      title={t('reminders.channels.heartRate')}
      subtitle={t('reminders.settings.hrAlerts')}
    >
      <ReminderNumberInput control={control} name="hrHigh" icon="arrow-up" unit={unit} />
      <ReminderNumberInput control={control} name="hrLow" icon="arrow-down" unit={unit} />
    </ReminderCard>
  );
}

export function MoveReminderSettings({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const [workStart, workEnd] = useWatch({ control, name: ['workStart', 'workEnd'] });
  const {
    field: { value: workDays, onChange },
    fieldState,
  } = useController({ control, name: 'workDays' });
  return (
    <ReminderCard
      name="moveReminder"
      icon="walk-outline"
      iconColor={colors.spo2}
      title={t('reminders.channels.move')}
      subtitle={t('reminders.settings.moveReminder', { stepCount: INACTIVE_STEP_LIMIT })}
    >
      <ReminderNumberInput
        control={control}
        name="inactivityMin"
        icon="hourglass-outline"
        unit={t('reminders.settings.minuteUnit')}
      />
      <ReminderTimeInput control={control} name="workStart" />
      <ReminderTimeInput control={control} name="workEnd" />
      {workEnd < workStart && (
        <Text variant="secondary">{t('reminders.settings.overnightShift')}</Text>
      )}
      <Text variant="label" marginTop={4} marginBottom={-6}>
        {t('reminders.settings.workDays')}
      </Text>
      <WeekdayPicker
        label={t('reminders.settings.workDays')}
        days={workDays}
        isInvalid={fieldState.invalid}
        onChange={onChange}
      />
    </ReminderCard>
  );
}

export function BatteryReminderSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <ReminderCard
      name="batteryReminder"
      icon="battery-half-outline"
      iconColor={colors.positive}
      title={t('reminders.channels.battery')}
      subtitle={t('reminders.settings.batteryReminder')}
    />
  );
}
