/** @file Sleep stages over time, as a full chart and as a thumbnail. */

import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Rect } from 'react-native-svg';

import { colors, stageColors } from '../../../config/tokens';
import {
  SLEEP_STAGES,
  type SleepRecord,
  type SleepStage,
} from '../../../domain/sleep/sleepSession';
import { ChartFrame } from './ChartFrame';
import type { ChartSelection } from './Scrubber';
import { useLayoutWidth } from './useLayoutWidth';
import { useSleepClock } from './useSleepClock';

const CHART_HEIGHT = 128;
const BAR_HEIGHT_FRACTION = 0.68;
const MIN_BAR_WIDTH = 2;

function getStageY(stage: SleepStage, height: number): number {
  return ((SLEEP_STAGES.indexOf(stage) + 0.5) * height) / SLEEP_STAGES.length;
}

type StageBarsProps = { sleep: SleepRecord; width: number; height: number };

function StageBars({ sleep, width, height }: StageBarsProps): ReactElement[] {
  const scaleX = scaleLinear([sleep.start, sleep.end], [0, width]);
  const barHeight = (height / SLEEP_STAGES.length) * BAR_HEIGHT_FRACTION;

  return sleep.stages.map(({ stage, start, end }, index) => {
    const next = sleep.stages[index + 1];
    const y = getStageY(stage, height);
    const barWidth = Math.max(MIN_BAR_WIDTH, scaleX(end) - scaleX(start));
    return (
      <Fragment key={start}>
        {next?.start === end && (
          <Line
            x1={scaleX(end)}
            x2={scaleX(end)}
            y1={y}
            y2={getStageY(next.stage, height)}
            stroke={colors.track}
          />
        )}
        <Rect
          x={Math.min(scaleX(start), width - barWidth)}
          y={y - barHeight / 2}
          width={barWidth}
          height={barHeight}
          rx={Math.min(barHeight / 4, barWidth / 2)}
          fill={stageColors[stage]}
        />
      </Fragment>
    );
  });
}

/** Fills the width of its parent. */
export function HypnogramThumbnail({ sleep, height }: Omit<StageBarsProps, 'width'>): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  return (
    <View aria-hidden onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <StageBars sleep={sleep} width={width} height={height} />
      </Svg>
    </View>
  );
}

type Props = { sleep: SleepRecord };

export function Hypnogram({ sleep }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange, xTicks } = useSleepClock(sleep);

  function findSelection(fraction: number): ChartSelection {
    const ts = sleep.start + fraction * (sleep.end - sleep.start);
    const segment = sleep.stages.find(({ start, end }) => start <= ts && ts <= end);
    const label = segment
      ? `${t(`common.stages.${segment.stage}`)} · ${formatTimeRange(segment)}`
      : t('common.noReadings');
    return { fraction, label };
  }

  return (
    <ChartFrame
      summary={t('sleep.stages.summary', {
        start: formatTime(sleep.start),
        end: formatTime(sleep.end),
      })}
      height={CHART_HEIGHT}
      xTicks={xTicks}
      yTicks={SLEEP_STAGES.map((stage) => ({
        y: getStageY(stage, CHART_HEIGHT),
        label: t(`common.stages.${stage}`),
      }))}
      yAxisSide="left"
      findSelection={findSelection}
    >
      {(width) => <StageBars sleep={sleep} width={width} height={CHART_HEIGHT} />}
    </ChartFrame>
  );
}
