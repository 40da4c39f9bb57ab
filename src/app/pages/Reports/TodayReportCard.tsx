/** @file A dismissible card on Today: body signals, a new weekly report or the tag prompt. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';

import { colors } from '../../../config/tokens';
import { dismissTodayCard, type TodayCard } from '../../../services/reports/todayCard';
import { IconButton } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useUserServices } from '../../context/ServicesContext';
import { TagRow } from '../Patterns/TagRow';
import { BodySignalsCard } from './BodySignalsCard';
import { formatDateRange } from './reportFormat';
import { useFormatContext } from './useFormatContext';

type Props = { card: TodayCard };

function DismissButton({ card }: Props): ReactElement {
  const { t } = useFormatContext();
  const { store } = useUserServices();
  const { mutate: dismissCard } = useMutation({ mutationFn: () => dismissTodayCard(store, card) });
  return (
    <YStack marginVertical={-10} marginRight={-10}>
      <IconButton
        label={t('reports.dismiss')}
        icon="close"
        color={colors.textSecondary}
        onPress={dismissCard}
      />
    </YStack>
  );
}

export function TodayReportCard({ card }: Props): ReactElement {
  const context = useFormatContext();
  const { t } = context;
  const navigation = useNavigation();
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
