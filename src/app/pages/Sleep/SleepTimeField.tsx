/** @file Edits the start or end of a sleep as a time of day. */

import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findNearestInstant, sleepRangeErrorSchema } from '../../../domain/sleep/sleepRangeForm';
import type { SleepRecord } from '../../../domain/sleep/sleepSession';
import { getSleepMinuteOfDay } from '../../../domain/sleep/sleepTiming';
import type { TimeRange } from '../../../domain/time/timeZone';
import { TimeField } from '../../components/TimeField';
import { useTimeZone } from '../../hooks/useNow';

const FIELDS = {
  start: { icon: 'moon-outline', labelKey: 'sleep.fellAsleep' },
  end: { icon: 'sunny-outline', labelKey: 'sleep.wokeUp' },
} as const;

type Props = { control: Control<TimeRange>; name: keyof TimeRange; sleep: SleepRecord };

export function SleepTimeField({ control, name, sleep }: Props): ReactElement {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const { field, fieldState } = useController({ control, name, rules: { deps: ['start', 'end'] } });
  const errorCode = sleepRangeErrorSchema.safeParse(fieldState.error?.message).data;

  return (
    <TimeField
      icon={FIELDS[name].icon}
      label={t(FIELDS[name].labelKey)}
      minuteOfDay={getSleepMinuteOfDay(sleep, field.value, timeZone)}
      onChange={(minuteOfDay) =>
        field.onChange(findNearestInstant(sleep, sleep[name], minuteOfDay, timeZone))
      }
      error={errorCode && t(`sleep.edit.errors.${errorCode}`)}
    />
  );
}
