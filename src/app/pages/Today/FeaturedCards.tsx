/** @file The positions on Today of the one card that `selectFeaturedCard` chooses. */

import type { ReactElement } from 'react';

import { MS_PER_MINUTE } from '../../../domain/time/units';
import { getTodayCardQuery } from '../../../services/queries/todayQueries';
import { selectFeaturedCard, type FeaturedCard } from '../../../services/reports/featuredCard';
import { useIntervalIndex, useTimeZone } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useUnreadAlert } from '../Reminders/alerts/useUnreadAlert';
import { NotificationOffer } from '../Reminders/NotificationOffer';
import { useIsNotificationOfferDue } from '../Reminders/useIsNotificationOfferDue';
import { TodayReportCard } from '../Reports/TodayReportCard';

/** Cards appear and expire without a write. Every full local hour is a multiple of this. */
const RELOAD_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** Null until every candidate has loaded, so that no card appears only to be replaced. */
function useFeaturedCard(): FeaturedCard | null {
  const alert = useUnreadAlert();
  const isOfferDue = useIsNotificationOfferDue();
  const { data: reportCard = null, isPending } = useStoreQuery(getTodayCardQuery(), [
    useIntervalIndex(RELOAD_INTERVAL_MS),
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
