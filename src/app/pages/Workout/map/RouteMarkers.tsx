/** @file The markers on a route: start, distances, and the finish or the current position. */

import type { ReactElement } from 'react';
import { YStack, type YStackProps } from '@tamagui/stacks';

import { applyOpacity, colors, radii } from '../../../../config/tokens';
import { getScreenPoint, type Camera, type Size } from '../../../../domain/map/camera';
import type { Point } from '../../../../domain/map/coordinates';
import type { ProjectedRoute } from '../../../../domain/workout/projectedRoute';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

const MARKER_DIAMETER = 22;

function CircleMarker({
  center,
  diameter,
  ...props
}: YStackProps & { center: Point; diameter: number }): ReactElement {
  return (
    <YStack
      position="absolute"
      style={{ left: center.x - diameter / 2, top: center.y - diameter / 2 }}
      width={diameter}
      height={diameter}
      alignItems="center"
      justifyContent="center"
      borderRadius={radii.round}
      {...props}
    />
  );
}

/** Omits the markers that would cover an earlier one or an end of the route, as on laps or in a wide view. */
function selectVisibleMarkers(
  { markers, start, end }: ProjectedRoute,
  scale: number,
): ProjectedRoute['markers'] {
  const visibleMarkers: ProjectedRoute['markers'] = [];
  for (const marker of markers) {
    const isCovering = [start, end, ...visibleMarkers].some(
      (other) =>
        other && Math.hypot(other.x - marker.x, other.y - marker.y) * scale < MARKER_DIAMETER,
    );
    if (!isCovering) visibleMarkers.push(marker);
  }
  return visibleMarkers;
}

type Props = { camera: Camera; size: Size; route: ProjectedRoute; currentPoint?: Point };

export function RouteMarkers({ camera, size, route, currentPoint }: Props): ReactElement {
  const getCenter = (point: Point): Point => getScreenPoint(point, camera, size);
  return (
    <>
      {selectVisibleMarkers(route, camera.scale).map((marker) => (
        <CircleMarker
          key={marker.unitCount}
          center={getCenter(marker)}
          diameter={marker.unitCount < 100 ? MARKER_DIAMETER : MARKER_DIAMETER + 6}
          borderWidth={1.5}
          borderColor={colors.accent}
          backgroundColor={colors.tabBar}
        >
          <Text variant="label" fontSize={11} lineHeight={14} maxFontSizeMultiplier={1}>
            {marker.unitCount}
          </Text>
        </CircleMarker>
      ))}
      {route.start && (
        <CircleMarker center={getCenter(route.start)} diameter={12} backgroundColor={colors.text} />
      )}
      {route.end && !currentPoint && (
        <CircleMarker
          center={getCenter(route.end)}
          diameter={MARKER_DIAMETER}
          backgroundColor={colors.text}
        >
          <Icon name="flag" color={colors.textOnLight} size={12} />
        </CircleMarker>
      )}
      {currentPoint && (
        <CircleMarker
          center={getCenter(currentPoint)}
          diameter={34}
          backgroundColor={applyOpacity(colors.accent, 0.24)}
        >
          <YStack
            width={17}
            height={17}
            borderRadius={radii.round}
            borderWidth={2.5}
            borderColor={colors.text}
            backgroundColor={colors.accent}
          />
        </CircleMarker>
      )}
    </>
  );
}
