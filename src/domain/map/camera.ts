/** @file The map's view: fitting, panning, zooming and the scale bar. */

import { extent } from 'd3-array';

import type { UnitSystem } from '../account/profile';
import { clampNumber } from '../math/arithmetic';
import { METERS_PER_DISTANCE_UNIT } from '../units/conversion';
import { getWorldWidthM, type Point } from './coordinates';

/** `x` and `y` are the world coordinates of the view's centre. `scale` is the world's width in pixels. */
export type Camera = Point & { scale: number };

export type Size = { width: number; height: number };

export type ScaleBar = {
  lengthPx: number;
  value: number;
  /** `large` is kilometres or miles, `small` is metres or feet. */
  unit: 'large' | 'small';
};

export const MIN_SCALE = 2 ** 14;
export const MAX_SCALE = 2 ** 26;
/** A short route is shown with about 600 m of its surroundings. */
const MAX_FIT_SCALE = 2 ** 24;
const MAX_SCALE_BAR_PX = 84;
const METERS_PER_SMALL_UNIT: Record<UnitSystem, number> = { metric: 1, imperial: 0.3048 };

/** Centres `points` at the largest scale at which they fit into `size`. */
export function fitCamera(points: readonly Point[], { width, height }: Size): Camera {
  const [minX = 0.5, maxX = 0.5] = extent(points, ({ x }) => x);
  const [minY = 0.5, maxY = 0.5] = extent(points, ({ y }) => y);
  const scale = Math.min(MAX_FIT_SCALE, width / (maxX - minX), height / (maxY - minY));
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2, scale: Math.max(MIN_SCALE, scale) };
}

/** Moves the map's content by `offsetPx`. */
export function panCamera({ x, y, scale }: Camera, offsetPx: Point): Camera {
  return { x: x - offsetPx.x / scale, y: clampNumber(y - offsetPx.y / scale, 0, 1), scale };
}

/** The content at `focusPx`, an offset from the view's centre, stays in place. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focusPx: Point = { x: 0, y: 0 },
): Camera {
  const scale = clampNumber(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const shift = 1 - scale / camera.scale;
  return panCamera({ ...camera, scale }, { x: focusPx.x * shift, y: focusPx.y * shift });
}

export function getScreenPoint({ x, y }: Point, camera: Camera, { width, height }: Size): Point {
  return {
    x: (x - camera.x) * camera.scale + width / 2,
    y: (y - camera.y) * camera.scale + height / 2,
  };
}

/** The longest length of 1, 2 or 5 times a power of ten that fits the bar. */
export function getScaleBar({ y, scale }: Camera, unitSystem: UnitSystem): ScaleBar {
  const maxLengthM = (MAX_SCALE_BAR_PX * getWorldWidthM(y)) / scale;
  const unit = maxLengthM >= METERS_PER_DISTANCE_UNIT[unitSystem] ? 'large' : 'small';
  const maxValue =
    maxLengthM / (unit === 'large' ? METERS_PER_DISTANCE_UNIT : METERS_PER_SMALL_UNIT)[unitSystem];
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = ([5, 2].find((digit) => digit * magnitude <= maxValue) ?? 1) * magnitude;
  return { lengthPx: (MAX_SCALE_BAR_PX * value) / maxValue, value, unit };
}
