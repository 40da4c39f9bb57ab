/** @file The header of a metric's chart card. It opens the metric's trend or its explanation. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import type { LocalDate } from '../../../domain/time/localDate';
import type { TrendMetric } from '../../../domain/trends/metricTrend';
import type { FormattedQuantity } from '../../../services/language/formatter';
import { CardHeader } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Quantity } from '../../components/Quantity';
import { Touchable } from '../../components/Touchable';
import { MetricInfoButton } from './MetricInfoButton';
import { METRIC_STYLES, type Metric } from './metricStyles';

type Props = {
  metric: Metric;
  /** Defaults to the metric's name. */
  title?: string;
  figure: FormattedQuantity | null;
  /** The trend that a press opens. Without it, the header has a "How this is measured" button. */
  trendMetric?: TrendMetric;
  /** The last date of that trend. Defaults to today. */
  trendDate?: LocalDate;
};

export function MetricCardHeader({
  metric,
  title,
  figure,
  trendMetric,
  trendDate,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, color } = METRIC_STYLES[metric];
  const header = (
    <CardHeader
      title={title ?? t(`metrics.${metric}.name`)}
      icon={icon}
      iconColor={color}
      trailing={figure && <Quantity {...figure} />}
      accessory={
        trendMetric ? (
          <Icon name="chevron-forward" color={colors.textSecondary} size={18} />
        ) : (
          <MetricInfoButton metric={metric} />
        )
      }
    />
  );

  if (!trendMetric) return header;

  return (
    <Touchable
      onPress={() => navigation.navigate('Metric', { metric: trendMetric, date: trendDate })}
      style={styles.link}
    >
      {header}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so that the header keeps its height.
  link: { marginVertical: -9, paddingVertical: 9, marginRight: -4 },
});
