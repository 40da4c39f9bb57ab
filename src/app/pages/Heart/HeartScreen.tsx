/** @file The Heart tab. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { RecentAlerts } from '../Reminders/alerts/RecentAlerts';
import { NoRingScreen } from '../Ring/NoRingScreen';
import { RingNotices } from '../Ring/RingNotices';
import { RingStatusPill } from '../Ring/RingStatusPill';
import { useIsRingPaired, useRingRefresh } from '../Ring/useRing';
import { useIsHistoryEmpty } from '../Today/useIsHistoryEmpty';
import { DayCharts } from './DayCharts';
import { HeartRateDial } from './HeartRateDial';
import { HeartTrends } from './HeartTrends';
import { RecentSpotChecks } from './RecentSpotChecks';
import { RestingRateHeadline } from './RestingRateHeadline';

export function HeartScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRingRefresh();
  const isRingPaired = useIsRingPaired();
  const isHistoryEmpty = useIsHistoryEmpty();
  const hasStorageConsent = useHasStorageConsent();
  const title = t('common.tabs.heart');

  if (!isRingPaired && isHistoryEmpty) return <NoRingScreen title={title} sky="dusk" />;

  return (
    <Screen
      isRoot
      title={title}
      sky="dusk"
      headerAction={<RingStatusPill />}
      hero={<HeartRateDial />}
      refresh={refresh}
    >
      {hasStorageConsent && <RestingRateHeadline />}
      {isRingPaired && (
        <Button
          icon="pulse"
          label={t('heart.spotCheck.title')}
          onPress={() => navigation.navigate('SpotCheck')}
        />
      )}
      <RingNotices />
      <DayCharts hasHistory={hasStorageConsent} />
      {hasStorageConsent && <HeartTrends />}
      <RecentAlerts />
      <RecentSpotChecks />
    </Screen>
  );
}
