/** @file The result of a finished study. One that was cancelled has no rate and no band. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateEventsPerHour } from '../../../domain/breathing/breathingBand';
import type { BreathingStudy } from '../../../domain/breathing/breathingStudy';
import { getAnalyzedMin, listCountedNights } from '../../../domain/breathing/studyProgress';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { StatRow } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { BandScaleCard } from './BandScaleCard';
import { NightList } from './NightList';

type Props = { study: BreathingStudy };

export function StudyResult({ study }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber } = useFormatter();
  const { band, eventsPerHour } = study;
  if (band === null || eventsPerHour === null) {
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
        title={t(`breathing.bands.${band}.name`)}
        message={t('breathing.result.summary', {
          count: study.events.length,
          duration: formatDuration(getAnalyzedMin(study)),
        })}
      />
      <BandScaleCard eventsPerHour={eventsPerHour} />
      <Card style={{ paddingBottom: 12 }}>
        <StatRow stats={nightStats} />
      </Card>
      <Card>
        <Text>{t(`breathing.result.advice.${band}`)}</Text>
        <Text variant="secondary">{t('breathing.disclaimer')}</Text>
      </Card>
    </>
  );
}
