/** @file The dial of a spot check: its progress and its live or final value. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors } from '../../../config/tokens';
import { SPOT_CHECK_DURATION_MS, type SpotCheckType } from '../../../domain/spotCheck/spotCheck';
import { MS_PER_SECOND } from '../../../domain/time/units';
import { MISSING_VALUE } from '../../../services/language/formatter';
import type { SpotCheckState } from '../../../services/spotCheck/spotCheckSession';
import { Dial } from '../../components/Dial';
import { useNow } from '../../hooks/useNow';
import { METRIC_STYLES } from '../Metrics/metricStyles';
import { useMetricFormat } from '../Metrics/useMetricFormat';
import { PulseHalo } from './PulseHalo';
import { SPOT_CHECK_METRICS } from './spotCheckMetrics';

const MAX_SIZE = 224;
/** Leaves room for the instructions on a short screen. */
const MAX_SCREEN_HEIGHT_FRACTION = 0.265;

type Props = { type: SpotCheckType; state: SpotCheckState };

export function SpotCheckDial({ type, state }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MS_PER_SECOND);
  const size = Math.min(MAX_SIZE, useSafeAreaFrame().height * MAX_SCREEN_HEIGHT_FRACTION);
  const { formatValue, unit } = useMetricFormat(SPOT_CHECK_METRICS[type]);
  const { icon, color } = METRIC_STYLES[SPOT_CHECK_METRICS[type]];
  const dialProps = {
    size,
    icon,
    iconColor: color,
    value: MISSING_VALUE,
    label: unit,
    progress: 0,
  };
  const isWarmingUp = state.status === 'measuring' && state.liveValue === null;

  function renderDial(): ReactElement {
    switch (state.status) {
      case 'measuring':
        return (
          <Dial
            {...dialProps}
            value={formatValue(state.liveValue)}
            label={isWarmingUp ? t('heart.spotCheck.warmingUp') : unit}
            progress={(now - state.startedAt) / SPOT_CHECK_DURATION_MS}
            isLive
          />
        );
      case 'complete':
        return <Dial {...dialProps} value={formatValue(state.result.value)} progress={1} />;
      case 'failed':
        return <Dial {...dialProps} icon="alert-circle" iconColor={colors.warning} />;
      default:
        return <Dial {...dialProps} />;
    }
  }

  return (
    <View style={{ marginTop: size / 10 }}>
      {(isWarmingUp || state.status === 'connecting') && <PulseHalo />}
      {renderDial()}
    </View>
  );
}
