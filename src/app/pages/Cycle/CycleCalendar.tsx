/** @file The month of logged days and likely start dates, with its legend. */

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors, radii, sizes } from '../../../config/tokens';
import { isBleedingDay } from '../../../domain/cycle/periods';
import type { DateRange, LocalDate } from '../../../domain/time/localDate';
import { containsDate } from '../../../domain/time/ranges';
import { getCycleMonthQuery } from '../../../services/cycle/cycleQueries';
import type { DayMark } from '../../components/calendar/CalendarDay';
import { getMonthStart, MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

const CARD_PADDING = 5;
/** Seven touch targets, the padding and the border. Where the margins leave less, the card spans the screen. */
const MIN_CARD_WIDTH = 7 * sizes.touchTarget + 2 * (CARD_PADDING + 1);

type Props = { predictedRange?: DateRange; onSelect: (date: LocalDate) => void };

export function CycleCalendar({ predictedRange, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const isFullWidth = useSafeAreaFrame().width - 2 * sizes.screenMargin < MIN_CARD_WIDTH;
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(today));
  const query = useStoreQuery(getCycleMonthQuery(month));

  const marks = {
    period: { shape: 'filled', color: colors.cycle, label: t('cycle.marks.period') },
    predicted: { shape: 'dashed', color: colors.cycle, label: t('cycle.marks.predicted') },
    noFlow: { shape: 'dot', color: colors.cycle, label: t('cycle.marks.noFlow') },
  } satisfies Record<string, DayMark>;

  function getMark(date: LocalDate): DayMark | undefined {
    const entry = query.data?.find(({ id }) => id === date);
    if (entry) return isBleedingDay(entry) ? marks.period : marks.noFlow;
    const isPredicted = predictedRange && containsDate(predictedRange, date);
    return isPredicted ? marks.predicted : undefined;
  }

  return (
    <QueryContent query={query} skeleton={<Skeleton contentHeight={250} />}>
      {() => (
        <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
          <MonthCalendar
            month={month}
            onMonthChange={setMonth}
            getMark={getMark}
            isDateDisabled={(date) => date > today}
            onSelect={onSelect}
          />
          <XStack aria-hidden flexWrap="wrap" justifyContent="center" columnGap={14} rowGap={4}>
            {Object.values(marks).map(({ shape, label }) => (
              <XStack key={shape} alignItems="center" gap={6}>
                <View style={[styles.swatch, styles[shape]]} />
                <Text variant="caption">{label}</Text>
              </XStack>
            ))}
          </XStack>
        </Card>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 6, paddingHorizontal: CARD_PADDING },
  fullWidthCard: {
    marginHorizontal: -sizes.screenMargin,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  swatch: { width: 12, height: 12, borderRadius: radii.round },
  filled: { backgroundColor: colors.cycle },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.cycle },
  dot: { width: 4, height: 4, backgroundColor: colors.cycle },
});
