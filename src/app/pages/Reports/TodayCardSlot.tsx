/** @file Shows at most one card on Today: body signals, a new weekly report or the tag prompt. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { XStack, YStack } from 'tamagui';

import { colors } from '../../../config/tokens';
import { MS_PER_MINUTE } from '../../../domain/time/units';
import {
  dismissTodayCard,
  loadTodayCard,
  TODAY_CARD_SOURCES,
  type TodayCard,
} from '../../../services/reports/todayCard';
import { IconButton } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useUserServices } from '../../context/ServicesContext';
import { useIntervalIndex, useTimeZone } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { TagRow } from '../Patterns/TagRow';
import { BodySignalsCard } from './BodySignalsCard';
import { formatDateRange } from './reportFormat';
import { useFormatContext } from './useFormatContext';

/** Cards appear and expire without a write. Every full local hour is a multiple of this. */
const RELOAD_INTERVAL_MS = 15 * MS_PER_MINUTE;

function DismissButton({ card }: { card: TodayCard }): ReactElement {
  const { t } = useFormatContext();
  const { store } = useUserServices();
  const { mutate: dismissCard } = useMutation({ mutationFn: () => dismissTodayCard(store, card) });
  return (
    <YStack marginRight={-10}>
      <IconButton
        label={t('reports.dismiss')}
        icon="close"
        color={colors.textSecondary}
        onPress={dismissCard}
      />
    </YStack>
  );
}

export function TodayCardSlot(): ReactElement | null {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
  const { data: card } = useStoreQuery({
    key: ['todayCard', useIntervalIndex(RELOAD_INTERVAL_MS), useTimeZone()],
    sources: TODAY_CARD_SOURCES,
    load: loadTodayCard,
  });
  if (!card) return null;

  const dismissButton = <DismissButton card={card} />;
  if (card.kind === 'bodySignals')
    return <BodySignalsCard signals={card.signals} dismissButton={dismissButton} />;

  return (
    <ListGroup>
      <XStack alignItems="center">
        <YStack flex={1}>
          {card.kind === 'weeklyReport' ? (
            <ListRow
              icon="stats-chart"
              title={t('reports.weekly.ready')}
              subtitle={formatDateRange(card.week, 'monthDay', context)}
              trailing={null}
              onPress={() => navigation.navigate('WeeklyReport')}
            />
          ) : (
            <TagRow wakeDate={card.date} title={t('patterns.tagThisEvening')} hasChevron={false} />
          )}
        </YStack>
        {dismissButton}
      </XStack>
    </ListGroup>
  );
}
