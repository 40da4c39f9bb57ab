/** @file A saved workout's heart rate over time, with notes on gaps and back-filled readings. */

import { useMemo, type ReactElement } from 'react';
import { range } from 'd3-array';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { resampleHeartRates } from '../../../domain/workout/heartRates';
import { hasHeartRateGap } from '../../../domain/workout/savedBackfill';
import type { WorkoutDetail } from '../../../domain/workout/trackCodec';
import { getActiveSec, isOutdoorType } from '../../../domain/workout/workout';
import { Card, CardHeader } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { StatRow } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { getTimeTicks } from './timeTicks';
import { useWorkoutFormat } from './useWorkoutFormat';

const POINT_COUNT = 180;

export function HeartRateChartCard({ workout, track }: WorkoutDetail): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatNumber, formatPercent, formatTime } = formatter;
  const { getHeartRateStats } = useWorkoutFormat();
  const { start, end, utcOffsetMin } = workout;
  const stepMs = (end - start) / POINT_COUNT;
  const points = useMemo(
    () =>
      resampleHeartRates(track.heartRates, range(start, end, stepMs), track.pauses).map(
        ({ ts, bpm }) => ({ x: ts, y: bpm }),
      ),
    [track, start, end, stepMs],
  );
  const coveragePct = Math.floor((100 * workout.heartRateSec) / getActiveSec(workout));

  return (
    <Card>
      <CardHeader title={t('workout.heartRate.title')} icon="heart" iconColor={colors.heartRate} />
      {isOutdoorType(workout.type) && <StatRow stats={getHeartRateStats(workout)} />}
      <LineChart
        summary={t('workout.heartRate.summary', { average: workout.avgHr, highest: workout.maxHr })}
        points={points}
        maxGap={1.5 * stepMs}
        color={colors.heartRate}
        isFilled
        xRange={{ start, end }}
        xTicks={getTimeTicks(workout, formatter)}
        minYSpan={30}
        formatPoint={({ x, y }) =>
          `${formatTime(x, utcOffsetMin)} · ${formatNumber(y)} ${t('common.units.bpm')}`
        }
      />
      {hasHeartRateGap(workout) && (
        <Text variant="caption">
          {t('workout.heartRate.partial', { percent: formatPercent(coveragePct) })}
        </Text>
      )}
      {track.heartRates.some(({ source }) => source === 'log') && (
        <Text variant="caption">{t('workout.heartRate.fromLog')}</Text>
      )}
    </Card>
  );
}
