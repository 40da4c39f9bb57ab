/** @file One day of a `MonthCalendar`. Its options arrive by context, because the library memoizes days. */

import { createContext, use, type ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import type { DateData } from 'react-native-calendars';

import { colors, radii } from '../../../config/tokens';
import type { LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** `label` tells screen readers what the mark means. */
export type DayMark = { shape: 'filled' | 'dashed' | 'dot'; color: string; label: string };

export type CalendarDayOptions = {
  today: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  getMark?: (date: LocalDate) => DayMark | undefined;
  /** Disables dates inside the bounds without limiting the visible months. */
  isDateDisabled?: (date: LocalDate) => boolean;
  onSelect: (date: LocalDate) => void;
};

export const CalendarDayContext = createContext<CalendarDayOptions | null>(null);

type Props = { date?: DateData };

export function CalendarDay({ date: dateData }: Props): ReactElement | null {
  const options = use(CalendarDayContext);
  const { formatDate } = useFormatter();
  if (!options || !dateData) return null;

  const date = dateData.dateString;
  const { today, minDate = date, maxDate = date, getMark, isDateDisabled, onSelect } = options;
  const mark = getMark?.(date);
  const isFilled = mark?.shape === 'filled';
  const isDashed = mark?.shape === 'dashed';
  const markBorderColor = isDashed ? mark.color : 'transparent';

  return (
    <Touchable
      aria-label={[formatDate(date, 'full'), mark?.label].filter(Boolean).join(', ')}
      disabled={date < minDate || date > maxDate || isDateDisabled?.(date)}
      onPress={() => onSelect(date)}
      // A mark stays legible on a disabled date.
      style={[{ minWidth: 0, alignSelf: 'stretch', alignItems: 'center' }, mark && { opacity: 1 }]}
    >
      <YStack
        width={36}
        maxWidth="100%"
        aspectRatio={1}
        alignItems="center"
        justifyContent="center"
        borderRadius={radii.round}
        borderWidth={date === today ? 2 : 1.5}
        borderStyle={isDashed ? 'dashed' : 'solid'}
        borderColor={date === today ? colors.accent : markBorderColor}
        backgroundColor={isFilled ? mark.color : 'transparent'}
      >
        <Text
          variant={isFilled || date === today ? 'bodyStrong' : 'body'}
          color={isFilled ? colors.textOnLight : colors.text}
          maxFontSizeMultiplier={1.3}
        >
          {dateData.day}
        </Text>
        {mark?.shape === 'dot' && (
          <YStack
            position="absolute"
            bottom={1}
            width={4}
            height={4}
            borderRadius={radii.round}
            backgroundColor={mark.color}
          />
        )}
      </YStack>
    </Touchable>
  );
}
