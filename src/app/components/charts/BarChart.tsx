/** @file A bar chart with axes, a scrubber and an optional goal line. */

import type { ReactElement } from 'react';
import { max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { colors } from '../../../config/tokens';
import { ChartFrame } from './ChartFrame';
import { getValueTicks, type AxisTick } from './chartGeometry';
import { GridLines } from './GridLines';
import type { ChartSelection } from './Scrubber';

const TOP_PADDING = 8;
const BAR_WIDTH_FRACTION = 0.64;
const MIN_BAR_HEIGHT = 2;
const MIN_TICK_DISTANCE = 24;
/** The smallest span whose ticks are all integers. */
const MIN_Y_SPAN = 3;

type Props = {
  summary: string;
  /** One per bar. Null was not measured and has no bar. */
  values: readonly (number | null)[];
  xTicks: readonly AxisTick[];
  color: string;
  /** Bars below the goal are muted. */
  goal?: number;
  formatAxisValue: (value: number) => string;
  formatBar: (value: number | null, index: number) => string;
  emptyMessage?: string;
  height?: number;
};

export function BarChart({
  summary,
  values,
  xTicks,
  color,
  goal,
  formatAxisValue,
  formatBar,
  emptyMessage,
  height = 116,
}: Props): ReactElement {
  const { t } = useTranslation();
  const maxValue = max(values, (value) => value);
  const isEmpty = maxValue === undefined;
  const maxY = Math.max(maxValue ?? 0, goal ?? 0, MIN_Y_SPAN);
  const scaleY = scaleLinear([0, maxY], [height, TOP_PADDING]);
  const goalTicks =
    goal === undefined || isEmpty ? [] : [{ y: scaleY(goal), label: t('common.goal') }];
  const valueTicks = (isEmpty ? [] : getValueTicks([0, maxY]))
    .map((value) => ({ y: scaleY(value), label: formatAxisValue(value) }))
    .filter(({ y }) =>
      goalTicks.every((goalTick) => Math.abs(goalTick.y - y) >= MIN_TICK_DISTANCE),
    );

  function findSelection(fraction: number): ChartSelection {
    const index = Math.min(values.length - 1, Math.floor(fraction * values.length));
    return {
      fraction: (index + 0.5) / values.length,
      label: formatBar(values[index] ?? null, index),
    };
  }

  function renderBar(value: number, index: number, slotWidth: number): ReactElement {
    const barWidth = slotWidth * BAR_WIDTH_FRACTION;
    const barHeight = Math.max(MIN_BAR_HEIGHT, height - scaleY(value));
    return (
      <Rect
        key={index}
        x={(index + 0.5) * slotWidth - barWidth / 2}
        y={height - barHeight}
        width={barWidth}
        height={barHeight}
        rx={Math.min(7, barWidth / 2, barHeight / 2)}
        fill={value >= (goal ?? 0) ? color : colors.muted}
      />
    );
  }

  return (
    <ChartFrame
      summary={summary}
      height={height}
      xTicks={xTicks}
      yTicks={[...valueTicks, ...goalTicks]}
      emptyMessage={isEmpty ? (emptyMessage ?? t('common.noReadings')) : null}
      findSelection={findSelection}
    >
      {(width) => (
        <>
          <GridLines ticks={valueTicks} width={width} />
          <GridLines isDashed ticks={goalTicks} width={width} />
          {values.map(
            (value, index) => value !== null && renderBar(value, index, width / values.length),
          )}
        </>
      )}
    </ChartFrame>
  );
}
