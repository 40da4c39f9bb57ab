/** @file Names the vitals that were far from the wearer's baseline. It names no condition. */

import type { ReactElement, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import { colors } from '../../../config/tokens';
import { isFavorableSignal, type BodySignal } from '../../../domain/bodySignals/bodySignals';
import { Card, CardHeader } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { getDisplayUnit } from '../Metrics/displayUnit';
import { METRIC_STYLES } from '../Metrics/metricStyles';
import { useFormatContext } from './useFormatContext';

type Props = { signals: readonly BodySignal[]; dismissButton: ReactNode };

function SignalRow({ metric, difference }: BodySignal): ReactElement {
  const { t, formatter, unitSystem } = useFormatContext();
  const navigation = useNavigation();
  const { unit, fractionDigits, convertValue } = getDisplayUnit(metric, unitSystem, t);
  const magnitude = Math.abs(convertValue?.(difference) ?? difference);
  return (
    <ListRow
      icon={METRIC_STYLES[metric].icon}
      iconColor={METRIC_STYLES[metric].color}
      title={t(`metrics.${metric}.name`)}
      subtitle={t(difference > 0 ? 'reports.bodySignals.above' : 'reports.bodySignals.below', {
        difference: `${formatter.formatNumber(magnitude, fractionDigits)} ${unit}`,
      })}
      onPress={() => navigation.navigate('Metric', { metric })}
    />
  );
}

export function BodySignalsCard({ signals, dismissButton }: Props): ReactElement {
  const { t } = useFormatContext();
  const isFavorable = signals.every(isFavorableSignal);
  return (
    <Card style={{ gap: 0 }}>
      <CardHeader
        title={t('reports.bodySignals.title')}
        icon="body"
        iconColor={colors.warning}
        accessory={dismissButton}
      />
      <Text variant="secondary" marginTop={10} marginBottom={4}>
        {t('reports.bodySignals.intro')}
      </Text>
      {signals.map((signal) => (
        <SignalRow key={signal.metric} {...signal} />
      ))}
      <Text variant="secondary" marginTop={4}>
        {t(isFavorable ? 'reports.bodySignals.favorableAdvice' : 'reports.bodySignals.advice')}
      </Text>
    </Card>
  );
}
