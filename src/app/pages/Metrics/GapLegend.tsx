/** @file Names the longest gaps of a chart. The scrubber names every gap. */

import type { ReactElement } from 'react';
import { XStack, YStack } from '@tamagui/stacks';
import { sort } from 'd3-array';

import { colors } from '../../../config/tokens';
import type { ChartGap } from '../../components/charts/chartGeometry';
import { Text } from '../../components/Text';

const MAX_LISTED_GAP_COUNT = 3;

export function GapLegend({ gaps }: { gaps: readonly ChartGap[] }): ReactElement | null {
  if (gaps.length === 0) return null;
  const longestGaps = sort(gaps, ({ start, end }) => start - end).slice(0, MAX_LISTED_GAP_COUNT);
  return (
    <YStack gap={4}>
      {sort(longestGaps, ({ start }) => start).map(({ start, label }) => (
        <XStack key={start} alignItems="center" gap={8}>
          <YStack width={12} height={12} borderRadius={3} backgroundColor={colors.track} />
          <Text variant="caption" flexShrink={1}>
            {label}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}
