/** @file A study's main number: its rate when complete, otherwise its counted nights. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STUDY_NIGHT_COUNT, type BreathingStudy } from '../../../domain/breathing/breathingStudy';
import { Dial } from '../../components/Dial';
import { useFormatter } from '../../hooks/useFormatter';
import { getStudyVerdict } from './studyVerdict';

type Props = { study: BreathingStudy };

export function StudyDial({ study }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const verdict = getStudyVerdict(study, t);
  const { eventsPerHour, nightsDone } = study;
  return verdict ? (
    <Dial
      value={formatNumber(eventsPerHour, 1)}
      label={t('breathing.result.unit')}
      color={verdict.color}
    />
  ) : (
    <Dial
      value={formatNumber(nightsDone)}
      label={t('breathing.progress.dialLabel', { total: STUDY_NIGHT_COUNT })}
      progress={nightsDone / STUDY_NIGHT_COUNT}
    />
  );
}
