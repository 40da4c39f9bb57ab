/** @file Geographic positions, the distance between them and their Web Mercator projection. */

import { clampNumber } from '../math/arithmetic';

/** WGS 84 degrees. */
export type Position = { lat: number; lon: number };

export type Point = { x: number; y: number };

const EQUATORIAL_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_MERCATOR_LAT = 85.0511;

/** The equivalent of `lon` that is within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/**
 * Uses the ellipsoid's radii of curvature at the mean latitude, which suits consecutive fixes.
 * A spherical formula is off by up to 0.5%, and Vincenty's iteration is too slow to replay a long workout.
 */
export function getDistanceM(from: Position, to: Position): number {
  const meanLatRad = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * Math.sin(meanLatRad) ** 2;
  const primeVerticalRadiusM = EQUATORIAL_RADIUS_M / Math.sqrt(curvatureTerm);
  const meridionalRadiusM = (primeVerticalRadiusM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm;
  const lonDelta = unwrapLongitude(to.lon, from.lon) - from.lon;
  return (
    RADIANS_PER_DEGREE *
    Math.hypot(
      lonDelta * primeVerticalRadiusM * Math.cos(meanLatRad),
      (to.lat - from.lat) * meridionalRadiusM,
    )
  );
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: from.lon + fraction * (unwrapLongitude(to.lon, from.lon) - from.lon),
  };
}

/** Returns world coordinates: the world is the unit square, with its origin in the north-west. */
export function projectPosition({ lat, lon }: Position): Point {
  const latRad = clampNumber(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

/** The ground length of one world unit at the latitude of `worldY`. */
export function getWorldWidthM(worldY: number): number {
  return (2 * Math.PI * EQUATORIAL_RADIUS_M) / Math.cosh((0.5 - worldY) * 2 * Math.PI);
}
