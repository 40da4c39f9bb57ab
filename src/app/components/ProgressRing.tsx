/** @file A circular progress arc around centred content. */

import { useId, type ReactElement, type ReactNode } from 'react';
import { YStack } from '@tamagui/stacks';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../config/tokens';
import { useAnimatedProgress } from './useAnimatedProgress';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type Props = {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  /** Defaults to the gold gradient. */
  color?: string;
  fill?: string;
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  fill = 'none',
  children,
}: Props): ReactElement {
  const gradientId = useId();
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));
  const semicircle = `a${radius},${radius} 0 0 1 0,`;

  return (
    <YStack width={size} height={size}>
      <Svg width={size} height={size} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.accentLight} />
            <Stop offset={0.45} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accentDeep} />
          </LinearGradient>
        </Defs>
        <Circle cx={center} cy={center} r={center} fill={fill} />
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={colors.track}
          strokeWidth={strokeWidth}
        />
        {progress > 0 && (
          <AnimatedPath
            d={`M${center},${strokeWidth / 2} ${semicircle}${2 * radius} ${semicircle}${-2 * radius}`}
            fill="none"
            stroke={color ?? `url(#${gradientId})`}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <YStack position="absolute" inset={strokeWidth} alignItems="center" justifyContent="center">
        {children}
      </YStack>
    </YStack>
  );
}
