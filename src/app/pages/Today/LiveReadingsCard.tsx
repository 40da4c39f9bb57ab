/** @file The ring's latest readings, which replace the vitals while storage is off. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sample } from '../../../domain/samples/sample';
import { SectionTitle } from '../../components/Headline';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Quantity } from '../../components/Quantity';
import { QueryContent } from '../../components/QueryContent';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useLatestReadings } from '../Heart/useHeartReadings';
import { MetricInfoSheet } from '../Metrics/MetricInfoSheet';
import { METRIC_STYLES, type Metric } from '../Metrics/metricStyles';
import { useIsMetricSupported } from '../Metrics/useIsMetricSupported';
import { useMetricFormat } from '../Metrics/useMetricFormat';

function ReadingRow({ metric, sample }: { metric: Metric; sample: Sample | null }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatValue, unit } = useMetricFormat(metric);
  const emptyMessage = t(
    useIsMetricSupported(metric) ? 'today.liveReadings.waiting' : 'metrics.unsupported',
  );
  const { icon, color } = METRIC_STYLES[metric];
  return (
    <MetricInfoSheet metric={metric}>
      {(openSheet) => (
        <Touchable onPress={openSheet}>
          <ListRow
            icon={icon}
            iconColor={color}
            title={t(`metrics.${metric}.name`)}
            subtitle={sample ? formatTime(sample.ts) : emptyMessage}
            trailing={
              <Quantity value={formatValue(sample?.value ?? null)} unit={sample ? unit : ''} />
            }
          />
        </Touchable>
      )}
    </MetricInfoSheet>
  );
}

export function LiveReadingsCard(): ReactElement {
  const { t } = useTranslation();
  const latestReadings = useLatestReadings();
  return (
    <>
      <SectionTitle title={t('today.liveReadings.title')} />
      <QueryContent query={latestReadings}>
        {({ hr, stress, temp }) => (
          <ListGroup>
            <ReadingRow metric="heartRate" sample={hr} />
            <ReadingRow metric="stress" sample={stress} />
            <ReadingRow metric="temperature" sample={temp} />
          </ListGroup>
        )}
      </QueryContent>
    </>
  );
}
