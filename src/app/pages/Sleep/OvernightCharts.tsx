/** @file The heart rate, HRV, blood oxygen and breathing rate of one sleep. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SleepDay, SleepDetail } from '../../../services/sleep/sleepDay';
import { useSleepClock } from '../../components/charts/useSleepClock';
import { SectionTitle } from '../../components/Headline';
import { BreathingRateEmptyState } from '../Breathing/BreathingRateEmptyState';
import { SampleChartCard } from '../Metrics/SampleChartCard';

type Props = SleepDetail & Pick<SleepDay, 'baselines'>;

export function OvernightCharts({ sleep, samples, baselines }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime, xTicks } = useSleepClock(sleep);
  const timeAxis = { range: { start: sleep.start, end: sleep.end }, formatTime, xTicks };
  const isNap = sleep.score === null;
  const nightBaselines = isNap ? null : baselines;
  // A nap often has fewer than the two hourly readings that a line needs.
  const isShown = (type: keyof typeof samples): boolean => !isNap || samples[type].length > 1;

  return (
    <>
      <SectionTitle title={t('sleep.vitals')} />
      <SampleChartCard
        {...timeAxis}
        metric="overnightHr"
        samples={samples.hr}
        average={sleep.avgHr}
        baseline={nightBaselines?.hr}
      />
      {isShown('hrv') && (
        <SampleChartCard
          {...timeAxis}
          metric="hrv"
          samples={samples.hrv}
          average={sleep.avgHrv}
          baseline={nightBaselines?.hrv}
        />
      )}
      {isShown('spo2') && (
        <SampleChartCard
          {...timeAxis}
          metric="spo2"
          samples={samples.spo2}
          average={sleep.avgSpo2}
          baseline={nightBaselines?.spo2}
        />
      )}
      {isShown('resp') && (
        <SampleChartCard
          {...timeAxis}
          metric="breathingRate"
          title={t('sleep.breathing.title')}
          note={t('sleep.breathing.note')}
          samples={samples.resp}
          average={sleep.avgResp}
          baseline={nightBaselines?.resp}
          emptyContent={<BreathingRateEmptyState sleep={sleep} />}
        />
      )}
    </>
  );
}
