/** @file Selects a date with previous and next arrows, or from a calendar sheet. */

import { useState, type ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors, MAX_COMPACT_FONT_SCALE, radii } from '../../../config/tokens';
import { addDays, type LocalDate } from '../../../domain/time/localDate';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { CalendarDayOptions, DayMark } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';

/** On a narrower screen, the label needs the calendar icon's space. */
const MIN_ICON_SCREEN_WIDTH = 375;
/** Extends the calendar into the sheet's padding, so that seven touch targets fit in 320 points. */
const CALENDAR_OVERHANG = 14;

type Props = Pick<CalendarDayOptions, 'minDate' | 'maxDate' | 'getMark'> & {
  date: LocalDate;
  label: string;
  sheetTitle: string;
  /** What the arrows do. They move by one day by default. */
  step?: { dayCount: number; previousLabel: string; nextLabel: string };
  onChange: (date: LocalDate) => void;
  /** Receives a date of the month for which `getMark` will be called. */
  onMonthChange?: (month: LocalDate) => void;
};

export function DateStepper({
  date,
  label,
  sheetTitle,
  step,
  minDate,
  maxDate,
  getMark,
  onChange,
  onMonthChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const hasIcon = useSafeAreaFrame().width >= MIN_ICON_SCREEN_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  const [month, setMonth] = useState(date);
  const previousDate = addDays(date, -(step?.dayCount ?? 1));
  const followingDate = addDays(date, step?.dayCount ?? 1);
  const selectedMark: DayMark = {
    shape: 'filled',
    color: colors.accent,
    label: t('common.calendar.selected'),
  };

  function showMonth(nextMonth: LocalDate): void {
    setMonth(nextMonth);
    setIsOpen(true);
    onMonthChange?.(nextMonth);
  }

  function selectDate(nextDate: LocalDate): void {
    setIsOpen(false);
    onChange(nextDate);
  }

  return (
    <XStack
      alignItems="center"
      flexShrink={1}
      borderRadius={radii.round}
      borderWidth={1}
      // Offsets the border, so that every tab's header has the same height.
      marginVertical={-1}
      borderColor={colors.border}
      backgroundColor={colors.inset}
    >
      <IconButton
        label={step?.previousLabel ?? t('common.calendar.previousDay')}
        icon="chevron-back"
        isDisabled={minDate !== undefined && previousDate < minDate}
        onPress={() => onChange(previousDate)}
      />
      <Touchable
        aria-label={`${sheetTitle}, ${label}`}
        onPress={() => showMonth(date)}
        style={{ flexDirection: 'row', alignItems: 'center', gap: 6, flexGrow: 1, flexShrink: 1 }}
      >
        {hasIcon && <Icon name="calendar-outline" size={16} />}
        <Text
          variant="label"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          textAlign="center"
          flexShrink={1}
        >
          {label}
        </Text>
      </Touchable>
      <IconButton
        label={step?.nextLabel ?? t('common.calendar.nextDay')}
        icon="chevron-forward"
        isDisabled={maxDate !== undefined && followingDate > maxDate}
        onPress={() => onChange(followingDate)}
      />
      <Sheet title={sheetTitle} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <YStack marginHorizontal={-CALENDAR_OVERHANG}>
          <MonthCalendar
            month={month}
            minDate={minDate}
            maxDate={maxDate}
            getMark={(markDate) => (markDate === date ? selectedMark : getMark?.(markDate))}
            onMonthChange={showMonth}
            onSelect={selectDate}
          />
        </YStack>
      </Sheet>
    </XStack>
  );
}
