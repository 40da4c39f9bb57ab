/** @file Explains why a date has no sleep and offers the next step. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../../domain/time/localDate';
import type { SleepDay } from '../../../services/sleep/sleepDay';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Skeleton } from '../../components/Skeleton';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useToday } from '../../hooks/useNow';
import { NightChargeNotice } from '../Battery/NightChargeNotice';
import { RingNotices } from '../Ring/RingNotices';
import { useIsRingPaired, useIsRingSyncing } from '../Ring/useRing';
import { DeletedSleepNotice } from './DeletedSleepNotice';
import { useIsSleepUnsynced } from './useIsSleepUnsynced';

function NoSleepReason({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const hasStorageConsent = useHasStorageConsent();
  const isPaired = useIsRingPaired();
  const isSyncing = useIsRingSyncing();
  const isUnsynced = useIsSleepUnsynced(date);

  if (!hasStorageConsent)
    return (
      <Headline title={t('sleep.empty.storageTitle')} message={t('sleep.empty.storageMessage')} />
    );
  if (isUnsynced && isSyncing) {
    return (
      <>
        <Headline title={t('sleep.empty.syncingTitle')} message={t('sleep.empty.syncingMessage')} />
        <Skeleton />
      </>
    );
  }
  if (isUnsynced)
    return <Headline title={t('sleep.unsynced.title')} message={t('sleep.unsynced.message')} />;
  if (date < today)
    return <Headline title={t('sleep.empty.pastTitle')} message={t('sleep.empty.pastMessage')} />;
  if (!isPaired)
    return <Headline title={t('sleep.unpaired.title')} message={t('sleep.unpaired.message')} />;
  return (
    <>
      <Headline title={t('sleep.empty.title')} message={t('sleep.empty.message')} />
      <NightChargeNotice />
    </>
  );
}

type Props = { day: SleepDay; onSelectDate: (date: LocalDate) => void };

export function NoSleepContent({
  day: { date, recordedDates, deletedSessions },
  onSelectDate,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {deletedSessions.length === 0 && <NoSleepReason date={date} />}
      {deletedSessions.map((session) => (
        <DeletedSleepNotice key={session.id} session={session} />
      ))}
      <RingNotices />
      {recordedDates && recordedDates.to < date && (
        <Button
          variant="secondary"
          label={t('sleep.empty.showLatest')}
          onPress={() => onSelectDate(recordedDates.to)}
        />
      )}
    </>
  );
}
