/** @file A study's nights, newest first, each with whether it counted and why not. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { StudyNight } from '../../../domain/breathing/breathingStudy';
import { getUsableMin, type NightRecording } from '../../../domain/breathing/nightRecording';
import { SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';

function RecordingRow({ recording }: { recording: NightRecording }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTitle, formatDuration } = useFormatter();
  const usableMin = getUsableMin(recording.segments);
  const hasEnded = useNow() >= recording.end || recording.stoppedAt !== null;
  return hasEnded ? (
    <ListRow
      icon="hourglass-outline"
      iconColor={colors.breathing}
      title={formatDateTitle(recording.date, 'weekdayMonthDay')}
      subtitle={t('breathing.nights.pending')}
    />
  ) : (
    <ListRow
      icon="pulse"
      iconColor={colors.breathing}
      title={t('breathing.nights.monitoring')}
      subtitle={
        usableMin > 0
          ? t('breathing.nights.analyzedSoFar', { duration: formatDuration(usableMin) })
          : t('breathing.nights.firstUpdate')
      }
    />
  );
}

type Props = { nights: readonly StudyNight[]; recordings: readonly NightRecording[] };

export function NightList({ nights, recordings }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTitle, formatDuration } = useFormatter();
  const pendingRecordings = recordings.filter(({ date }) =>
    nights.every((night) => night.date !== date),
  );
  if (nights.length + pendingRecordings.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('breathing.nights.title')} />
      <ListGroup>
        {pendingRecordings.toReversed().map((recording) => (
          <RecordingRow key={recording.date} recording={recording} />
        ))}
        {nights.toReversed().map(({ date, outcome, usableMin }) => (
          <ListRow
            key={date}
            icon={outcome === 'counted' ? 'checkmark' : 'close'}
            iconColor={outcome === 'counted' ? colors.positive : colors.warning}
            title={formatDateTitle(date, 'weekdayMonthDay')}
            subtitle={t(`breathing.nights.outcomes.${outcome}`, {
              duration: formatDuration(usableMin),
            })}
          />
        ))}
      </ListGroup>
    </>
  );
}
