/** @file A route in the map's world coordinates. */

import { extent, groups } from 'd3-array';

import { projectPosition, unwrapLongitude, type Point, type Position } from '../map/coordinates';
import { getDistanceMarkers, type RoutePoint } from './route';
import { getRoundIntervalM } from './splits';

export type ProjectedRoute = {
  /** Alternating x and y. */
  segments: number[][];
  start: Point | undefined;
  end: Point | undefined;
  /** Opposite corners of the bounding box, or none for an empty route. */
  corners: Point[];
  /** `unitCount` is the distance in kilometres or miles. */
  markers: (Point & { unitCount: number })[];
  /** Evenly spaced points, which labels avoid. */
  samplePoints: Point[];
};

const MAX_MARKER_COUNT = 10;
const SAMPLE_POINT_COUNT = 60;

/** Keeps a route across the antimeridian continuous. */
export function projectNearRoute({ lat, lon }: Position, route: readonly RoutePoint[]): Point {
  return projectPosition({ lat, lon: unwrapLongitude(lon, route[0]?.lon ?? lon) });
}

export function projectRoute(route: readonly RoutePoint[], unitM: number): ProjectedRoute {
  const totalDistanceM = route.at(-1)?.distanceM ?? 0;
  const points = route.map((point) => ({
    ...projectNearRoute(point, route),
    segmentIndex: point.segmentIndex,
  }));
  const [minX = 0, maxX = 0] = extent(points, ({ x }) => x);
  const [minY = 0, maxY = 0] = extent(points, ({ y }) => y);
  const projectMarkers = (intervalM: number): ProjectedRoute['markers'] =>
    getDistanceMarkers(route, intervalM).map((marker) => ({
      ...projectNearRoute(marker, route),
      unitCount: Math.round(marker.distanceM / unitM),
    }));

  return {
    segments: groups(points, ({ segmentIndex }) => segmentIndex).map(([, segment]) =>
      segment.flatMap(({ x, y }) => [x, y]),
    ),
    start: points[0],
    end: points.at(-1),
    corners:
      points.length === 0
        ? []
        : [
            { x: minX, y: minY },
            { x: maxX, y: maxY },
          ],
    markers: projectMarkers(getRoundIntervalM(totalDistanceM, unitM, MAX_MARKER_COUNT)),
    samplePoints: projectMarkers(Math.max(1, totalDistanceM / SAMPLE_POINT_COUNT)),
  };
}
