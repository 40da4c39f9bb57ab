/** @file The sky, stars and hills behind the top of a screen, optionally with the rising brand ring. */

import { memo, useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors, skies, SKY_STOP_OFFSETS, stageColors, type SkyName } from '../../../config/tokens';
import { createHillPaths, createSparklePath, SPARKLES, STARS } from './skyGeometry';

const HILL_HEIGHT = 104;
const RING = { radius: 62, strokeWidth: 20, centerAboveBottom: 114 };
const GLOW_RADIUS = 150;
/** In a taller sky only the darkest band stretches, so that white text keeps its contrast. */
const MAX_GRADIENT_HEIGHT = 300;

// The stars stay below the title and above the hills.
const TALL_STAR_FIELD = { topAboveBottom: 208, height: 92 };
const SHORT_STAR_FIELD = { topAboveBottom: 110, height: 34 };

type Props = {
  name: SkyName;
  width: number;
  height: number;
  hasGlow: boolean;
  hasBrandRing: boolean;
};

function getStopOffsets(height: number): number[] {
  const scale = Math.min(1, MAX_GRADIENT_HEIGHT / height);
  return SKY_STOP_OFFSETS.map((offset) => (offset === 0 ? 0 : 1 - (1 - offset) * scale));
}

export const Sky = memo(function Sky({
  name,
  width,
  height,
  hasGlow,
  hasBrandRing,
}: Props): ReactElement {
  const id = useId();
  const { stops, hills, hasStars } = skies[name];
  const stopOffsets = getStopOffsets(height);
  const hillFills = [hills[0], hills[1], `url(#${id}hill)`];
  const ringCenterY = height - RING.centerAboveBottom;
  const starField = hasGlow ? TALL_STAR_FIELD : SHORT_STAR_FIELD;
  const getStarY = (fraction: number): number =>
    height - starField.topAboveBottom + fraction * starField.height;

  return (
    <Svg width={width} height={height} style={{ position: 'absolute', bottom: 0 }} aria-hidden>
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          {stops.map((color, index) => (
            <Stop key={color} offset={stopOffsets[index]} stopColor={color} />
          ))}
        </LinearGradient>
        <LinearGradient id={`${id}hill`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={hills[2]} />
          <Stop offset={0.95} stopColor={colors.background} />
        </LinearGradient>
        <LinearGradient id={`${id}ring`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.accentLight} />
          <Stop offset={0.5} stopColor={colors.accent} />
          <Stop offset={1} stopColor={colors.accentDeep} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={stageColors.awake} stopOpacity={0.8} />
          <Stop offset={0.5} stopColor={stageColors.awake} stopOpacity={0.26} />
          <Stop offset={1} stopColor={stageColors.awake} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={width} height={height - 2} fill={`url(#${id}sky)`} />
      {hasGlow && (
        <Circle cx={width / 2} cy={ringCenterY - 8} r={GLOW_RADIUS} fill={`url(#${id}glow)`} />
      )}
      {hasStars && (
        <G fill={colors.text}>
          {STARS.map(([x, y, radius]) => (
            <Circle key={x} cx={x * width} cy={getStarY(y)} r={radius} opacity={0.7} />
          ))}
          {SPARKLES.map(([x, y, radius]) => (
            <Path key={x} d={createSparklePath(x * width, getStarY(y), radius)} />
          ))}
        </G>
      )}
      {hasBrandRing && (
        <Circle
          cx={width / 2}
          cy={ringCenterY}
          r={RING.radius}
          fill="none"
          stroke={`url(#${id}ring)`}
          strokeWidth={RING.strokeWidth}
        />
      )}
      {createHillPaths(width, height + 1, HILL_HEIGHT).map((path, index) => (
        <Path key={index} d={path} fill={hillFills[index]} />
      ))}
    </Svg>
  );
});
