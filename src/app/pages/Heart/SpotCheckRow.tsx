/** @file One past spot check. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { SpotCheck } from '../../../domain/spotCheck/spotCheck';
import { getDateAtOffset } from '../../../domain/time/localDate';
import { ListRow } from '../../components/ListRow';
import { Quantity } from '../../components/Quantity';
import { useFormatter } from '../../hooks/useFormatter';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { METRIC_STYLES } from '../Metrics/metricStyles';
import { useMetricFormat } from '../Metrics/useMetricFormat';
import { SPOT_CHECK_METRICS } from './spotCheckMetrics';

type Props = {
  spotCheck: SpotCheck;
  /** Defaults to the name of its type. */
  title?: string;
};

export function SpotCheckRow({ spotCheck, title }: Props): ReactElement {
  const { type, ts, utcOffsetMin, value } = spotCheck;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatRelativeDate = useRelativeDate();
  const { formatValue, unit } = useMetricFormat(SPOT_CHECK_METRICS[type]);
  const { icon, color } = METRIC_STYLES[SPOT_CHECK_METRICS[type]];
  const date = getDateAtOffset(ts, utcOffsetMin);
  return (
    <View accessible>
      <ListRow
        icon={icon}
        iconColor={color}
        title={title ?? t(`heart.spotCheck.types.${type}`)}
        subtitle={`${formatRelativeDate(date)} · ${formatTime(ts, utcOffsetMin)}`}
        trailing={<Quantity value={formatValue(value)} unit={unit} />}
      />
    </View>
  );
}
