import { selectFeaturedCard } from '../featuredCard';

function selectKind({ reportKind, hasUnreadAlert = false, isOfferDue = true }) {
  const reportCard = reportKind && { kind: reportKind };
  return selectFeaturedCard({ hasUnreadAlert, isOfferDue, reportCard })?.kind;
}

it('selects no card while an alert is unread', () => {
  expect(selectKind({ reportKind: 'bodySignals', hasUnreadAlert: true })).toBeUndefined();
});

it.each([
  ['bodySignals', 'bodySignals'],
  ['weeklyReport', 'weeklyReport'],
  ['tagPrompt', 'notificationOffer'],
  [null, 'notificationOffer'],
])('given the offer and the report card %s, selects %s', (reportKind, expectedKind) => {
  expect(selectKind({ reportKind })).toBe(expectedKind);
});

it('selects the tag prompt after the offer is answered', () => {
  expect(selectKind({ reportKind: 'tagPrompt', isOfferDue: false })).toBe('tagPrompt');
});
