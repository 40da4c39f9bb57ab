/** @file The Today tab. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/Headline';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { HeartRateDial } from '../Heart/HeartRateDial';
import { DueDoses } from '../Medications/DueDoses';
import { AccountSyncNotice } from '../Privacy/AccountSyncNotice';
import { UnreadAlertCard } from '../Reminders/alerts/UnreadAlertCard';
import { NoRingScreen } from '../Ring/NoRingScreen';
import { RingNotices } from '../Ring/RingNotices';
import { RingStatusCard } from '../Ring/RingStatusCard';
import { RingStatusPill } from '../Ring/RingStatusPill';
import { useIsRingPaired, useRingRefresh } from '../Ring/useRing';
import { ActivityCard } from './ActivityCard';
import { BufferExpiryNotice } from './BufferExpiryNotice';
import { FeaturedNotificationOffer, FeaturedReportCard } from './FeaturedCards';
import { LiveReadingsCard } from './LiveReadingsCard';
import { MorningBriefCard } from './MorningBriefCard';
import { RecoveryDial } from './RecoveryDial';
import { RecoveryHeadline } from './RecoveryHeadline';
import { useIsHistoryEmpty } from './useIsHistoryEmpty';
import { useReadiness } from './useReadiness';
import { VitalGrid, VitalGridSkeleton } from './VitalGrid';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRingRefresh();
  const isRingPaired = useIsRingPaired();
  const isHistoryEmpty = useIsHistoryEmpty();
  const hasStorageConsent = useHasStorageConsent();
  const readiness = useReadiness();
  const recoveryState = readiness.data?.recoveryState;
  const title = t('common.tabs.today');

  if (!isRingPaired && isHistoryEmpty) {
    return (
      <NoRingScreen title={title} sky="dawn">
        <DueDoses isPrimary={false} />
        <AccountSyncNotice />
      </NoRingScreen>
    );
  }

  const dial = hasStorageConsent ? (
    <RecoveryDial state={recoveryState} onPress={() => navigation.navigate('Recovery')} />
  ) : (
    <HeartRateDial />
  );
  return (
    <Screen isRoot title={title} headerAction={<RingStatusPill />} hero={dial} refresh={refresh}>
      {hasStorageConsent && recoveryState && <RecoveryHeadline state={recoveryState} />}
      <UnreadAlertCard />
      <DueDoses />
      <RingNotices />
      {hasStorageConsent && isRingPaired && <BufferExpiryNotice />}
      <AccountSyncNotice />
      {hasStorageConsent ? (
        <>
          <MorningBriefCard />
          <FeaturedReportCard />
          <QueryContent query={readiness} skeleton={<VitalGridSkeleton />}>
            {({ vitals }) => <VitalGrid vitals={vitals} />}
          </QueryContent>
        </>
      ) : (
        <LiveReadingsCard />
      )}
      <FeaturedNotificationOffer />
      <SectionTitle title={t('today.activity.title')} />
      <ActivityCard />
      <RingStatusCard />
    </Screen>
  );
}
