/** @file Explains why a date has no sleep and offers the next step. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canHaveUnsyncedSleep } from '../../../domain/gaps/unsyncedSleep';
import type { LocalDate } from '../../../domain/time/localDate';
import { getDayRange } from '../../../domain/time/timeZone';
import type { SleepDay } from '../../../services/sleep/sleepDay';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { useHasStorageConsent } from '../../hooks/useHasStorageConsent';
import { useNow, useTimeZone, useToday } from '../../hooks/useNow';
import { NightChargeNotice } from '../Battery/NightChargeNotice';
import { RingNotices } from '../Ring/RingNotices';
import { useIsRingPaired, useRingState } from '../Ring/useRing';
import { DeletedSleepNotice } from './SleepRows';

function NoSleepReason({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const now = useNow();
  const dayRange = getDayRange(date, useTimeZone());
  const hasStorageConsent = useHasStorageConsent();
  const isPaired = useIsRingPaired();
  const isSyncing = useRingState(({ syncProgress }) => syncProgress !== null);
  const isUnread = useRingState(
    ({ lastSyncAt, failedLogTypes }) =>
      failedLogTypes.includes('sleep') || canHaveUnsyncedSleep(dayRange, lastSyncAt, now),
  );

  if (!hasStorageConsent)
    return (
      <Headline title={t('sleep.empty.storageTitle')} message={t('sleep.empty.storageMessage')} />
    );
  if (isPaired && isUnread) {
    const state = isSyncing ? 'syncing' : 'unread';
    return (
      <Headline title={t(`sleep.empty.${state}Title`)} message={t(`sleep.empty.${state}Message`)} />
    );
  }
  if (date < today)
    return <Headline title={t('sleep.empty.pastTitle')} message={t('sleep.empty.pastMessage')} />;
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
