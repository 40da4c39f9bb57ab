/** @file The positions on Today of the one card that `selectFeaturedCard` chooses. */

import type { ReactElement } from 'react';

import { getTodayCardQuery } from '../../../services/queries/todayQueries';
import { selectFeaturedCard, type FeaturedCard } from '../../../services/reports/featuredCard';
import { useTimeZone } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useUnreadAlert } from '../Reminders/alerts/useUnreadAlert';
import { NotificationOffer } from '../Reminders/NotificationOffer';
import { useIsNotificationOfferDue } from '../Reminders/useIsNotificationOfferDue';
import { TodayReportCard } from '../Reports/TodayReportCard';
import { useReloadIndex } from './useReloadIndex';

/** Null until every candidate has loaded, so that no card appears only to be replaced. */
function useFeaturedCard(): FeaturedCard | null {
  const alert = useUnreadAlert();
  const isOfferDue = useIsNotificationOfferDue();
  const { data: reportCard = null, isPending } = useStoreQuery(getTodayCardQuery(), [
    useReloadIndex(),
    useTimeZone(),
  ]);
  if (isPending || alert === undefined) return null;
  return selectFeaturedCard({ hasUnreadAlert: alert !== null, isOfferDue, reportCard });
}

export function FeaturedReportCard(): ReactElement | null {
  const card = useFeaturedCard();
  return card && card.kind !== 'notificationOffer' ? <TodayReportCard card={card} /> : null;
}

export function FeaturedNotificationOffer(): ReactElement | null {
  return useFeaturedCard()?.kind === 'notificationOffer' ? <NotificationOffer /> : null;
}
