/** @file A white field that shows a time of day and opens the system's time picker. */

import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';

import { colors, radii, sizes } from '../../config/tokens';
import { useServices } from '../context/ServicesContext';
import { useFormatter } from '../hooks/useFormatter';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon?: IconName;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
  error?: string;
};

export function TimeField({
  label,
  icon = 'time-outline',
  minuteOfDay,
  onChange,
  error,
}: Props): ReactElement {
  const { platform, language } = useServices();
  const time = useFormatter().formatMinuteOfDay(minuteOfDay);
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <YStack gap={6}>
      <Touchable
        aria-label={`${label}, ${time}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={styles.field}
      >
        <Icon name={icon} color={colors.placeholder} />
        <XStack flex={1} flexWrap="wrap" justifyContent="space-between" columnGap={10}>
          <Text color={colors.placeholder} flexShrink={1}>
            {label}
          </Text>
          <Text variant="bodyStrong" color={colors.textOnLight}>
            {time}
          </Text>
        </XStack>
      </Touchable>
      {isOpen && (
        <platform.TimePicker
          minuteOfDay={minuteOfDay}
          languageTag={language.getLanguageTag()}
          uses24HourClock={platform.getDeviceLocale().uses24HourClock}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      {error ? <ErrorText message={error} /> : null}
    </YStack>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 6,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
});
