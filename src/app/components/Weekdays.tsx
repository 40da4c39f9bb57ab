/** @file Weekday circles, as a summary and as a picker. They start on the phone's first weekday. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors, radii, sizes } from '../../config/tokens';
import { ALL_WEEKDAYS } from '../../domain/reminders/clockTime';
import { addDays, getWeekday } from '../../domain/time/localDate';
import { useServices } from '../context/ServicesContext';
import { useFormatter } from '../hooks/useFormatter';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { Touchable } from './Touchable';

const REFERENCE_SUNDAY = '2023-01-01';

function useWeekdays(): { day: number; initial: string; name: string }[] {
  const { formatDate } = useFormatter();
  const { firstWeekday } = useServices().platform.getDeviceLocale();
  return ALL_WEEKDAYS.map((offset) => addDays(REFERENCE_SUNDAY, firstWeekday + offset)).map(
    (date) => ({
      day: getWeekday(date),
      initial: formatDate(date, 'weekdayInitial'),
      name: formatDate(date, 'weekday'),
    }),
  );
}

type CircleProps = { initial: string; isSelected: boolean; isLarge?: boolean };

function WeekdayCircle({ initial, isSelected, isLarge }: CircleProps): ReactElement {
  const size = isLarge ? 38 : 24;
  return (
    <YStack
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={radii.round}
      backgroundColor={isSelected ? colors.breathing : colors.cardBottom}
    >
      <Text
        variant={isLarge ? 'label' : 'caption'}
        fontWeight={isSelected ? '700' : '400'}
        color={isSelected ? colors.textOnLight : colors.textSecondary}
        maxFontSizeMultiplier={1.3}
      >
        {initial}
      </Text>
    </YStack>
  );
}

export function WeekdaySummary({ days }: { days: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const weekdays = useWeekdays();
  const names = weekdays.filter(({ day }) => days.includes(day)).map(({ name }) => name);
  return (
    <View
      accessible
      role="img"
      aria-label={
        names.length === weekdays.length ? t('reminders.weekdays.everyDay') : names.join(', ')
      }
    >
      <XStack justifyContent="space-between" maxWidth={224}>
        {weekdays.map(({ day, initial }) => (
          <WeekdayCircle key={day} initial={initial} isSelected={days.includes(day)} />
        ))}
      </XStack>
    </View>
  );
}

type PickerProps = {
  label: string;
  days: readonly number[];
  isInvalid: boolean;
  /** Receives the days in ascending order. */
  onChange: (days: number[]) => void;
};

export function WeekdayPicker({ label, days, isInvalid, onChange }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const weekdays = useWeekdays();
  // On a narrow screen, seven touch targets need two rows.
  const columnCount = useSafeAreaFrame().width >= sizes.regularScreenWidth ? 7 : 4;

  function toggleDay(day: number): void {
    platform.playHaptic('selection');
    onChange(days.includes(day) ? days.filter((other) => other !== day) : sort([...days, day]));
  }

  return (
    <YStack gap={6}>
      <XStack
        role="group"
        aria-label={label}
        flexWrap="wrap"
        justifyContent="center"
        marginHorizontal={-14}
      >
        {weekdays.map(({ day, initial, name }) => (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={days.includes(day)}
            onPress={() => toggleDay(day)}
            style={{ alignItems: 'center', width: `${94 / columnCount}%` }}
          >
            <WeekdayCircle isLarge initial={initial} isSelected={days.includes(day)} />
          </Touchable>
        ))}
      </XStack>
      {isInvalid && <ErrorText message={t('reminders.weekdays.error')} />}
    </YStack>
  );
}
