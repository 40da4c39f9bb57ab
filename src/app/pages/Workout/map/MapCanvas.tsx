/** @file The map's SVG layers: water, rivers, the grid and the route's polyline. */

import { useMemo, type ReactElement } from 'react';
import { range } from 'd3-array';
import Svg, { G, Path } from 'react-native-svg';

import { colors, mapColors } from '../../../../config/tokens';
import { getScaleBar, getScreenPoint, type Camera, type Size } from '../../../../domain/map/camera';
import type { Point } from '../../../../domain/map/coordinates';
import { buildPathData, WORLD_SPACE, type RenderFrame } from '../../../../domain/map/renderFrame';
import type { ProjectedRoute } from '../../../../domain/workout/projectedRoute';
import { useUnitSystem } from '../../../hooks/useProfile';
import type { BasemapLayers } from './useBasemap';

function buildGridPath(origin: Point, spacingPx: number, { width, height }: Size): string {
  const columns = range(origin.x % spacingPx, width, spacingPx).map(
    (x) => `M${x.toFixed(1)},0V${height}`,
  );
  const rows = range(origin.y % spacingPx, height, spacingPx).map(
    (y) => `M0,${y.toFixed(1)}H${width}`,
  );
  return [...columns, ...rows].join('');
}

type Props = {
  camera: Camera;
  size: Size;
  frame: RenderFrame;
  basemap: BasemapLayers;
  route: ProjectedRoute;
};

export function MapCanvas({ camera, size, frame, basemap, route }: Props): ReactElement {
  const routePath = useMemo(
    () => route.segments.map((segment) => buildPathData(segment, WORLD_SPACE, frame)).join(''),
    [route, frame],
  );
  const zoom = camera.scale / frame.scale;
  const offset = getScreenPoint(frame, camera, size);
  const transform = `translate(${offset.x.toFixed(2)} ${offset.y.toFixed(2)}) scale(${zoom})`;
  // One grid cell is as long as the scale bar.
  const gridPath = buildGridPath(
    getScreenPoint(route.start ?? frame, camera, size),
    getScaleBar(camera, useUnitSystem()).lengthPx,
    size,
  );

  return (
    <Svg {...size}>
      <G transform={transform}>
        {basemap.waterPaths.map((path, index) => (
          <Path key={index} d={path} fill={mapColors.water} fillRule="evenodd" />
        ))}
        {basemap.riverPaths.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={mapColors.water}
            strokeWidth={1.5 / zoom}
          />
        ))}
      </G>
      <Path d={gridPath} stroke={mapColors.grid} />
      <G
        transform={transform}
        fill="none"
        stroke={colors.accent}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={routePath} strokeWidth={12 / zoom} strokeOpacity={0.12} />
        <Path d={routePath} strokeWidth={4 / zoom} />
      </G>
    </Svg>
  );
}
