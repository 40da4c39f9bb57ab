/** @file The result of a finished study. One that was cancelled has no rate and no band. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { calculateEventsPerHour } from '../../../domain/breathing/breathingBand';
import type { BreathingStudy } from '../../../domain/breathing/breathingStudy';
import {
  getAnalyzedMin,
  getCoveragePct,
  hasLowCoverage,
  listCountedNights,
} from '../../../domain/breathing/studyProgress';
import { Card, CardHeader } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Notice } from '../../components/Notice';
import { StatRow } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { BandScaleCard } from './BandScaleCard';
import { NightList } from './NightList';
import { getStudyVerdict } from './studyVerdict';

type Props = { study: BreathingStudy };

export function StudyResult({ study }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber, formatPercent } = useFormatter();
  const verdict = getStudyVerdict(study, t);
  const { band, eventsPerHour } = study;
  if (!verdict || band === null || eventsPerHour === null) {
    return (
      <>
        <Headline
          title={t('breathing.past.noResult')}
          message={t('breathing.past.noResultMessage')}
        />
        <NightList nights={study.nights} recordings={[]} />
      </>
    );
  }

  const nightStats = listCountedNights(study).map(({ date, eventCount, usableMin }) => ({
    label: `${formatDate(date, 'monthDay')}\n${formatDuration(usableMin)}`,
    value: formatNumber(calculateEventsPerHour(eventCount, usableMin), 1),
    unit: t('breathing.result.perHour'),
  }));
  return (
    <>
      <Headline
        title={verdict.name}
        message={t('breathing.result.summary', {
          count: study.events.length,
          duration: formatDuration(getAnalyzedMin(study)),
        })}
      />
      {hasLowCoverage(study) && (
        <Notice
          icon="alert-circle"
          iconColor={colors.warning}
          title={t('breathing.result.lowCoverage.title', {
            percent: formatPercent(getCoveragePct(study)),
          })}
          message={t('breathing.result.lowCoverage.message')}
        />
      )}
      <BandScaleCard eventsPerHour={eventsPerHour} />
      <Card style={{ paddingBottom: 12 }}>
        <CardHeader title={t('breathing.nights.title')} />
        <StatRow stats={nightStats} />
      </Card>
      <Card>
        <CardHeader title={t('breathing.result.adviceTitle')} />
        <Text>{t(`breathing.result.advice.${band}`)}</Text>
        <Text variant="caption">{t('breathing.disclaimer')}</Text>
      </Card>
    </>
  );
}
