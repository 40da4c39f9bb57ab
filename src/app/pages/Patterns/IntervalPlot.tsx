/** @file Draws a difference and its interval against a zero line, and the legend of such plots. */

import type { ReactElement } from 'react';
import { styled } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { applyOpacity, colors, radii } from '../../../config/tokens';
import type { TagEffect } from '../../../domain/patterns/tagEffect';
import { Text } from '../../components/Text';

const DOT_SIZE = 12;

const Dot = styled(YStack, { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.round });
const Bar = styled(YStack, { height: 8, borderRadius: radii.round });
const ZeroLine = styled(YStack, {
  width: 2,
  height: 18,
  borderRadius: 1,
  backgroundColor: colors.text,
});

type Props = {
  effect: TagEffect;
  /** The magnitude at either end of the axis. */
  axisLimit: number;
  color: string;
};

export function IntervalPlot({ effect, axisLimit, color }: Props): ReactElement {
  const getOffset = (value: number): `${number}%` => `${50 + (50 * value) / axisLimit}%`;
  return (
    <YStack height={18} justifyContent="center">
      <YStack height={1} backgroundColor={colors.track} />
      <Bar
        position="absolute"
        left={getOffset(effect.low)}
        right={getOffset(-effect.high)}
        backgroundColor={applyOpacity(color, 0.4)}
      />
      <ZeroLine position="absolute" alignSelf="center" />
      <Dot
        position="absolute"
        left={getOffset(effect.difference)}
        marginLeft={-DOT_SIZE / 2}
        backgroundColor={color}
      />
    </YStack>
  );
}

export function IntervalLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack aria-hidden flexWrap="wrap" justifyContent="center" columnGap={14} rowGap={4}>
      <XStack alignItems="center" gap={6}>
        <Dot backgroundColor={colors.textSecondary} />
        <Text variant="caption">{t('patterns.legend.difference')}</Text>
      </XStack>
      <XStack alignItems="center" gap={6}>
        <Bar width={22} backgroundColor={applyOpacity(colors.textSecondary, 0.4)} />
        <Text variant="caption">{t('patterns.legend.interval')}</Text>
      </XStack>
      <XStack alignItems="center" gap={6}>
        <ZeroLine height={14} />
        <Text variant="caption">{t('patterns.legend.zero')}</Text>
      </XStack>
    </XStack>
  );
}
