/**
 * @file The square around the view for which paths are built. It changes in steps, so that most
 * pan and zoom updates only transform the existing paths.
 */

import { cross, range } from 'd3-array';

import { BASEMAP_LEVELS, type TileAddress } from './basemapFormat';
import type { Camera, Size } from './camera';
import type { Point } from './coordinates';

/** Path coordinates are pixels from the frame's centre. */
export type RenderFrame = Camera & { radiusPx: number };

/** Maps path coordinates to world coordinates: `origin + value * unitSize`. */
export type PathSpace = { origin: Point; unitSize: number };

export const WORLD_SPACE: PathSpace = { origin: { x: 0, y: 0 }, unitSize: 1 };

const STEP_PX = 256;
const MIN_DETAIL_SCALE = 2 ** 17;

export function getRenderFrame(camera: Camera, { width, height }: Size): RenderFrame {
  const scale = 2 ** Math.floor(Math.log2(camera.scale));
  const roundToStep = (value: number): number =>
    (Math.round((value * scale) / STEP_PX) * STEP_PX) / scale;
  return {
    x: roundToStep(camera.x),
    y: roundToStep(camera.y),
    scale,
    radiusPx: (Math.max(width, height) + STEP_PX) / 2,
  };
}

export function listFrameTiles({ x, y, scale, radiusPx }: RenderFrame): TileAddress[] {
  const level = scale >= MIN_DETAIL_SCALE ? BASEMAP_LEVELS.detail : BASEMAP_LEVELS.overview;
  const tileCount = 2 ** level.zoom;
  const listIndices = (center: number): number[] =>
    range(
      Math.floor((center - radiusPx / scale) * tileCount),
      Math.ceil((center + radiusPx / scale) * tileCount),
    );
  const rows = listIndices(y).filter((row) => row >= 0 && row < tileCount);
  return cross(listIndices(x), rows, (column, row) => ({ level, column, row }));
}

/** One bit for each side of the frame beyond which the point lies. */
function getOutcode(x: number, y: number, radiusPx: number): number {
  return (
    (x < -radiusPx ? 1 : 0) |
    (x > radiusPx ? 2 : 0) |
    (y < -radiusPx ? 4 : 0) |
    (y > radiusPx ? 8 : 0)
  );
}

/**
 * Returns SVG path data for `path`, which holds alternating x and y. A point is omitted when it and
 * its neighbours lie beyond the same side of the frame, which changes neither stroke nor fill inside it.
 */
export function buildPathData(
  path: readonly number[],
  { origin, unitSize }: PathSpace,
  frame: RenderFrame,
): string {
  const points: (Point & { outcode: number })[] = [];
  let commonOutcode = ~0;
  for (let index = 0; index < path.length; index += 2) {
    const x = (origin.x + (path[index] ?? 0) * unitSize - frame.x) * frame.scale;
    const y = (origin.y + (path[index + 1] ?? 0) * unitSize - frame.y) * frame.scale;
    const outcode = getOutcode(x, y, frame.radiusPx);
    commonOutcode &= outcode;
    if (outcode & (points.at(-1)?.outcode ?? 0) & (points.at(-2)?.outcode ?? 0)) points.pop();
    points.push({ x, y, outcode });
  }
  if (commonOutcode !== 0) return '';
  return `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
}
