/** @file An active study: tonight's status, the bedtime checklist and the nights so far. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canRecordOnBattery } from '../../../domain/breathing/batteryBudget';
import { STUDY_NIGHT_COUNT, type BreathingStudy } from '../../../domain/breathing/breathingStudy';
import { wasStoppedDuring } from '../../../domain/breathing/nightSchedule';
import { listCountedNights } from '../../../domain/breathing/studyProgress';
import type { BreathingOverview } from '../../../services/breathing/breathingOverview';
import type { RingState } from '../../../services/ring/RingService';
import { Headline } from '../../components/Headline';
import { useFormatter } from '../../hooks/useFormatter';
import { useRingState } from '../Ring/useRing';
import { BedtimeChecklist } from './BedtimeChecklist';
import { NightList } from './NightList';
import { RequirementNotices } from './RequirementNotices';

type Status = 'unavailable' | 'stopped' | 'scheduled' | 'disconnected' | 'battery' | 'monitoring';

function getStatus(
  { hasCapableRing, openNight, nightRecordings, usualSleepRange }: BreathingOverview,
  { connection, battery }: RingState,
): Status {
  if (!hasCapableRing) return 'unavailable';
  if (!openNight)
    return wasStoppedDuring(nightRecordings, usualSleepRange) ? 'stopped' : 'scheduled';
  if (connection !== 'connected') return 'disconnected';
  return battery && !canRecordOnBattery(battery) ? 'battery' : 'monitoring';
}

type Props = { study: BreathingStudy; overview: BreathingOverview };

export function StudyProgress({ study, overview }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const status = useRingState((ringState) => getStatus(overview, ringState));
  const { openNight, usualSleepRange } = overview;
  const earlierNights = listCountedNights(study).filter(({ date }) => date !== openNight?.date);
  return (
    <>
      <Headline
        title={t('breathing.progress.title', {
          night: earlierNights.length + 1,
          total: STUDY_NIGHT_COUNT,
        })}
        message={t(`breathing.progress.status.${status}`, {
          time: formatTime(openNight?.end ?? usualSleepRange.start),
        })}
      />
      <RequirementNotices support={overview.support} />
      <NightList nights={study.nights} recordings={overview.nightRecordings} />
      {overview.hasCapableRing && <BedtimeChecklist isNightOpen={openNight !== null} />}
    </>
  );
}
