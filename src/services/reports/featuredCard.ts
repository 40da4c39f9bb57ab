/** @file Limits Today to one dismissible card at a time. */

import type { TodayCard } from './todayCard';

export type FeaturedCard = TodayCard | { kind: 'notificationOffer' };

type Candidates = { hasUnreadAlert: boolean; isOfferDue: boolean; reportCard: TodayCard | null };

/**
 * An unread alert has its own card and defers every other. The offer precedes the tag prompt, which
 * would otherwise hide it on every evening.
 */
export function selectFeaturedCard(candidates: Candidates): FeaturedCard | null {
  const { hasUnreadAlert, isOfferDue, reportCard } = candidates;
  if (hasUnreadAlert) return null;
  if (reportCard && reportCard.kind !== 'tagPrompt') return reportCard;
  return isOfferDue ? { kind: 'notificationOffer' } : reportCard;
}
