/** @file The touch layer of a chart. It owns the selection, so that scrubbing does not redraw the plot. */

import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Circle, Line } from 'react-native-svg';

import { colors, MAX_COMPACT_FONT_SCALE, radii } from '../../../config/tokens';
import { clampNumber } from '../../../domain/math/arithmetic';
import { useServices } from '../../context/ServicesContext';
import { Text } from '../Text';
import { estimateLabelWidth } from './chartGeometry';
import { PlotSvg } from './PlotSvg';

const DISMISS_DELAY_MS = 3000;
const TOOLTIP_PADDING = 10;

export type ChartSelection = {
  fraction: number;
  label: string;
  marker?: { y: number; color: string };
};

type Props = {
  width: number;
  height: number;
  findSelection: (fraction: number) => ChartSelection | null;
};

export function Scrubber({ width, height, findSelection }: Props): ReactElement {
  const { clock } = useServices().platform;
  const [touchX, setTouchX] = useState<number | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  // A vertical drag fails the pan, so that the screen scrolls.
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: () => setIsDragging(true),
    onUpdate: ({ x }) => setTouchX(x),
    onDeactivate: () => setIsDragging(false),
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: ({ x }) => setTouchX(x) });
  const gesture = useCompetingGestures(pan, tap);

  useEffect(() => {
    if (touchX === null || isDragging) return;
    return clock.setTimer(() => setTouchX(null), DISMISS_DELAY_MS);
  }, [clock, touchX, isDragging]);

  const selection = touchX === null ? null : findSelection(clampNumber(touchX / width, 0, 1));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ position: 'absolute', width, height }}>
        {selection && <SelectionOverlay selection={selection} width={width} height={height} />}
      </View>
    </GestureDetector>
  );
}

type SelectionOverlayProps = { selection: ChartSelection; width: number; height: number };

function SelectionOverlay({
  selection: { fraction, label, marker },
  width,
  height,
}: SelectionOverlayProps): ReactElement {
  const x = fraction * width;
  return (
    <>
      <PlotSvg width={width} height={height}>
        <Line
          x1={x}
          x2={x}
          y1={0}
          y2={height}
          stroke={colors.textSecondary}
          strokeDasharray={[3, 3]}
        />
        {marker && (
          <Circle
            cx={x}
            cy={marker.y}
            r={4.5}
            fill={colors.text}
            stroke={marker.color}
            strokeWidth={2}
          />
        )}
      </PlotSvg>
      <XStack position="absolute" top={-10} left={0} right={0}>
        <YStack
          flexShrink={1}
          width={Math.max(0, x - estimateLabelWidth(label) / 2 - TOOLTIP_PADDING)}
        />
        <YStack
          maxWidth="100%"
          paddingHorizontal={TOOLTIP_PADDING}
          paddingVertical={4}
          borderRadius={radii.field}
          backgroundColor={colors.field}
        >
          <Text
            variant="caption"
            fontWeight="700"
            color={colors.textOnLight}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            hasTabularDigits
          >
            {label}
          </Text>
        </YStack>
      </XStack>
    </>
  );
}
