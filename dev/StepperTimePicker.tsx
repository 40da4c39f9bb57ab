/** @file A time picker for the browser and tests, where datetimepicker renders nothing. */

import type { ReactElement } from 'react';
import { XStack } from '@tamagui/stacks';

import { Pill } from '../src/app/components/Pill';
import { MINUTES_PER_DAY } from '../src/domain/time/units';
import type { TimePickerProps } from '../src/platform/TimePicker';

const STEPS = [
  { label: '−1h', minutes: -60 },
  { label: '−5m', minutes: -5 },
  { label: '+5m', minutes: 5 },
  { label: '+1h', minutes: 60 },
];

export function StepperTimePicker({ minuteOfDay, onChange }: TimePickerProps): ReactElement {
  return (
    <XStack justifyContent="center" flexWrap="wrap" gap={4}>
      {STEPS.map(({ label, minutes }) => (
        <Pill
          key={label}
          label={label}
          onPress={() => onChange((minuteOfDay + minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY)}
        />
      ))}
    </XStack>
  );
}
