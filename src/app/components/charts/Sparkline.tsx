/** @file A small trend line without axes. The text beside it states the values. */

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { scaleLinear } from 'd3-scale';
import { Line } from 'react-native-svg';

import { colors } from '../../../config/tokens';
import { countDaysBetween, type DateRange } from '../../../domain/time/localDate';
import { getValueDomain, type ValueBand, type ValueLimits } from './chartGeometry';
import { LineSeries } from './LineSeries';
import { PlotSvg } from './PlotSvg';
import { getDatePoints, type DatedValue } from './TrendChart';
import { useLayoutWidth } from './useLayoutWidth';

const HEIGHT = 40;
const MARKER_PADDING = 5;

type Props = ValueLimits & {
  range: DateRange;
  values: readonly DatedValue[];
  color: string;
  band: ValueBand | null;
};

export function Sparkline({ range, values, color, band, ...limits }: Props): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const points = getDatePoints(values, range);

  return (
    <View aria-hidden onLayout={onLayout} style={{ height: HEIGHT }}>
      <PlotSvg width={width} height={HEIGHT}>
        {!band && (
          <Line
            x2={width}
            y1={HEIGHT / 2}
            y2={HEIGHT / 2}
            stroke={colors.track}
            strokeWidth={2}
            strokeDasharray={[2, 6]}
            strokeLinecap="round"
          />
        )}
        {points.length > 0 && (
          <LineSeries
            points={points}
            maxGap={1}
            color={color}
            band={band}
            hasEndMarker
            width={width}
            height={HEIGHT}
            scaleX={scaleLinear(
              [0, countDaysBetween(range.from, range.to)],
              [0, width - MARKER_PADDING],
            )}
            scaleY={scaleLinear(getValueDomain(points, limits, band), [
              HEIGHT - MARKER_PADDING,
              MARKER_PADDING,
            ])}
          />
        )}
      </PlotSvg>
    </View>
  );
}
