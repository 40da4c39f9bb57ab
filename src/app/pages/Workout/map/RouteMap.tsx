/** @file A route over the offline basemap, with pan and zoom. */

import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors, mapColors, radii, sizes } from '../../../../config/tokens';
import { fitCamera } from '../../../../domain/map/camera';
import type { Position } from '../../../../domain/map/coordinates';
import { METERS_PER_DISTANCE_UNIT } from '../../../../domain/units/conversion';
import { projectNearRoute, projectRoute } from '../../../../domain/workout/projectedRoute';
import type { RoutePoint } from '../../../../domain/workout/route';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUnitSystem } from '../../../hooks/useProfile';
import { MapCanvas } from './MapCanvas';
import { MapControls, MapFooter } from './MapOverlays';
import { RouteMarkers } from './RouteMarkers';
import { TownLabels } from './TownLabels';
import { useBasemap } from './useBasemap';
import { useMapCamera } from './useMapCamera';
import { useRenderFrame } from './useRenderFrame';

const MAP_HEIGHT = 300;
/** Keeps the fitted route clear of the controls and the footer. */
const FIT_PADDING = { x: 60, y: 46 };

type Props = {
  route: readonly RoutePoint[];
  /** Given during a workout, when `route` can still be empty. */
  currentPosition?: Position;
};

export function RouteMap({ route, currentPosition }: Props): ReactElement {
  const { t } = useTranslation();
  const unitSystem = useUnitSystem();
  const distance = useFormatter().formatDistance(route.at(-1)?.distanceM ?? 0, unitSystem, 2);
  const [width, setWidth] = useState(useSafeAreaFrame().width - 2 * sizes.screenMargin);
  const size = { width, height: MAP_HEIGHT };

  const projected = useMemo(
    () => projectRoute(route, METERS_PER_DISTANCE_UNIT[unitSystem]),
    [route, unitSystem],
  );
  const currentPoint = currentPosition && projectNearRoute(currentPosition, route);
  const fittedCamera = fitCamera([...projected.corners, ...(currentPoint ? [currentPoint] : [])], {
    width: width - 2 * FIT_PADDING.x,
    height: MAP_HEIGHT - 2 * FIT_PADDING.y,
  });
  const mapCamera = useMapCamera(fittedCamera, size);
  const { camera } = mapCamera;
  const frame = useRenderFrame(camera, size);
  const basemap = useBasemap(frame);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={styles.map}
    >
      <GestureDetector gesture={mapCamera.gesture}>
        <View
          accessible
          role="img"
          aria-label={t('workout.map.summary', { distance: `${distance.value} ${distance.unit}` })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <MapCanvas
            camera={camera}
            size={size}
            frame={frame}
            basemap={basemap}
            route={projected}
          />
          <TownLabels camera={camera} size={size} towns={basemap.towns} route={projected} />
          <RouteMarkers camera={camera} size={size} route={projected} currentPoint={currentPoint} />
        </View>
      </GestureDetector>
      <MapFooter camera={camera} />
      <MapControls {...mapCamera} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: mapColors.land,
  },
});
