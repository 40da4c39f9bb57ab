/** @file The time and number fields of the reminder form. */

import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatClockTime, parseClockTime } from '../../../domain/reminders/clockTime';
import {
  REMINDER_LIMITS,
  type ReminderFields,
  type ReminderFormValues,
} from '../../../domain/reminders/reminderSettings';
import type { IconName } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { TimeField } from '../../components/TimeField';

export type ReminderControl = Control<ReminderFormValues, unknown, ReminderFields>;

type TimeInputProps = { control: ReminderControl; name: 'briefTime' | 'workStart' | 'workEnd' };

export function ReminderTimeInput({ control, name }: TimeInputProps): ReactElement {
  const { t } = useTranslation();
  // Only `workEnd` can be invalid, and a change of `workStart` validates it again.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'workEnd' } });
  return (
    <TimeField
      label={t(`reminders.settings.${name}`)}
      minuteOfDay={parseClockTime(field.value)}
      onChange={(minuteOfDay) => field.onChange(formatClockTime(minuteOfDay))}
      error={fieldState.invalid ? t('reminders.settings.workEndError') : undefined}
    />
  );
}

type NumberInputProps = {
  control: ReminderControl;
  name: keyof typeof REMINDER_LIMITS;
  icon: IconName;
  unit: string;
};

export function ReminderNumberInput({ name, ...fieldProps }: NumberInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...fieldProps}
      name={name}
      label={t(`reminders.settings.${name}`)}
      inputMode="numeric"
      errorMessage={t('reminders.settings.numberError', REMINDER_LIMITS[name])}
    />
  );
}
