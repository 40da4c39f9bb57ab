/** @file The time picker on datetimepicker: a dialog on Android and an inline wheel on iOS. */

import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';

import { getMinuteOfDayAtOffset } from '../../domain/time/timeZone';
import { MS_PER_MINUTE } from '../../domain/time/units';
import type { TimePickerProps } from '../TimePicker';

/** The picker edits an instant, so the time is placed on a fixed date in UTC. */
const REFERENCE_MIDNIGHT = Date.UTC(2020, 0, 15);

export function NativeTimePicker({
  minuteOfDay,
  languageTag,
  uses24HourClock,
  onChange,
  onClose,
}: TimePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  // On Android a new callback identity reopens the dialog, which discards the time being chosen.
  const callbacksRef = useRef({ onChange, onClose });
  useEffect(() => {
    callbacksRef.current = { onChange, onClose };
  });
  const handleDismiss = useCallback(() => callbacksRef.current.onClose(), []);
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      if (isDialog) callbacksRef.current.onClose();
      callbacksRef.current.onChange(getMinuteOfDayAtOffset(date.getTime(), 0));
    },
    [isDialog],
  );

  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      themeVariant="dark"
      timeZoneName="UTC"
      locale={languageTag}
      is24Hour={uses24HourClock}
      value={new Date(REFERENCE_MIDNIGHT + minuteOfDay * MS_PER_MINUTE)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
