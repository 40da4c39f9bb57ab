/** @file What every chart shares: measured width, axis labels, scrubber and screen reader summary. */

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type TextProps } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { max } from 'd3-array';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE, sizes, typography } from '../../../config/tokens';
import { Text } from '../Text';
import { estimateLabelWidth, positionAxisLabels, type AxisTick } from './chartGeometry';
import { PlotSvg } from './PlotSvg';
import { Scrubber, type ChartSelection } from './Scrubber';
import { useLayoutWidth } from './useLayoutWidth';

const LABEL_HEIGHT = typography.caption.lineHeight;
const LABEL_MARGIN = 6;
/** Extra width on each side of an x label, so that an underestimated label is not truncated. */
const LABEL_PADDING = 12;
/** Aligns the time axes of stacked charts whose values differ in length. */
const MIN_Y_LABEL_WIDTH = estimateLabelWidth('00.0');
const CARD_INSET = sizes.screenMargin + sizes.cardPadding + 1;

type Props = {
  summary: string;
  height: number;
  xTicks: readonly AxisTick[];
  yTicks: readonly { y: number; label: string }[];
  yAxisSide?: 'left' | 'right';
  /** Centred on a plot that has no data. */
  emptyMessage?: string | null;
  findSelection: (fraction: number) => ChartSelection | null;
  /** Returns the plot's SVG elements. */
  children: (plotWidth: number) => ReactNode;
};

function AxisLabel(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      position="absolute"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      {...props}
    />
  );
}

export function ChartFrame({
  summary,
  height,
  xTicks,
  yTicks,
  yAxisSide = 'right',
  emptyMessage,
  findSelection,
  children,
}: Props): ReactElement {
  // A chart usually fills a card, so the first render already has the final width.
  const [width, onLayout] = useLayoutWidth(useSafeAreaFrame().width - 2 * CARD_INSET);
  const yAxisWidth =
    max(
      yTicks,
      ({ label }) => Math.max(estimateLabelWidth(label), MIN_Y_LABEL_WIDTH) + LABEL_MARGIN,
    ) ?? 0;
  const plotWidth = width - yAxisWidth;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      accessibilityHint={emptyMessage ?? undefined}
      onLayout={onLayout}
      style={{ height: height + LABEL_MARGIN + LABEL_HEIGHT }}
    >
      {yTicks.map(({ y, label }) => (
        <AxisLabel key={y} top={y - LABEL_HEIGHT / 2} {...{ [yAxisSide]: 0 }}>
          {label}
        </AxisLabel>
      ))}
      <YStack
        position="absolute"
        left={yAxisSide === 'left' ? yAxisWidth : 0}
        width={plotWidth}
        height={height}
      >
        <PlotSvg width={plotWidth} height={height}>
          {children(plotWidth)}
        </PlotSvg>
        {positionAxisLabels(xTicks, plotWidth).map(({ label, left, width: labelWidth }) => (
          <AxisLabel
            key={left}
            top={height + LABEL_MARGIN}
            left={left - LABEL_PADDING}
            width={labelWidth + 2 * LABEL_PADDING}
            textAlign="center"
          >
            {label}
          </AxisLabel>
        ))}
        {emptyMessage ? (
          <YStack position="absolute" inset={0} justifyContent="center">
            <Text
              variant="secondary"
              textAlign="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {emptyMessage}
            </Text>
          </YStack>
        ) : (
          <Scrubber width={plotWidth} height={height} findSelection={findSelection} />
        )}
      </YStack>
    </View>
  );
}
