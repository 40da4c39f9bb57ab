/** @file Chooses and positions the town labels of a view. */

import { least } from 'd3-array';

import type { MapTown } from './basemapTile';
import { getScreenPoint, type Camera, type Size } from './camera';
import { getWorldWidthM, type Point } from './coordinates';

/** `x` and `y` are the top left corner, in screen pixels. */
export type Box = Point & Size;

/** The town's dot is at the `dotSide` end of `box`. */
export type TownLabel = { town: MapTown; box: Box; dotSide: 'left' | 'right' };

export type NearestTown = { name: string; distanceM: number; bearingDeg: number };

export const TOWN_DOT_SIZE = 6;

const MAX_LABEL_COUNT = 6;
const MAX_CANDIDATE_COUNT = 40;
const LABEL_HEIGHT = 16;
const LABEL_MARGIN = 6;
const MAX_NEAREST_TOWN_DISTANCE_M = 50_000;

type Layout = {
  camera: Camera;
  size: Size;
  obstacles: readonly Box[];
  getTextWidth: (text: string) => number;
};

function hasOverlap(a: Box, b: Box): boolean {
  return (
    a.x < b.x + b.width + LABEL_MARGIN &&
    b.x < a.x + a.width + LABEL_MARGIN &&
    a.y < b.y + b.height + LABEL_MARGIN &&
    b.y < a.y + a.height + LABEL_MARGIN
  );
}

function isInsideView({ x, y, width, height }: Box, size: Size): boolean {
  return Math.min(x, y, size.width - x - width, size.height - y - height) >= LABEL_MARGIN;
}

/** Larger towns have priority. A label never overlaps an obstacle or another label. */
export function layOutTownLabels(
  towns: readonly MapTown[],
  { camera, size, obstacles, getTextWidth }: Layout,
): TownLabel[] {
  const candidates = towns
    .filter(
      ({ x, y }) =>
        Math.abs(x - camera.x) * camera.scale < size.width / 2 &&
        Math.abs(y - camera.y) * camera.scale < size.height / 2,
    )
    .sort((a, b) => b.populationThousands - a.populationThousands)
    .slice(0, MAX_CANDIDATE_COUNT);

  const labels: TownLabel[] = [];
  const isFree = ({ box }: TownLabel): boolean =>
    isInsideView(box, size) &&
    !labels.some((label) => hasOverlap(label.box, box)) &&
    !obstacles.some((obstacle) => hasOverlap(obstacle, box));

  for (const town of candidates) {
    const { x, y } = getScreenPoint(town, camera, size);
    const box = {
      y: y - LABEL_HEIGHT / 2,
      width: getTextWidth(town.name) + TOWN_DOT_SIZE,
      height: LABEL_HEIGHT,
    };
    const options: TownLabel[] = [
      { town, box: { ...box, x: x - TOWN_DOT_SIZE / 2 }, dotSide: 'left' },
      { town, box: { ...box, x: x + TOWN_DOT_SIZE / 2 - box.width }, dotSide: 'right' },
    ];
    const label = options.find(isFree);
    if (label) labels.push(label);
    if (labels.length === MAX_LABEL_COUNT) break;
  }
  return labels;
}

/** Orients a view that holds no town. `bearingDeg` is clockwise from north. */
export function findNearestTown(towns: readonly MapTown[], center: Point): NearestTown | null {
  const getDistanceM = ({ x, y }: Point): number =>
    Math.hypot(x - center.x, y - center.y) * getWorldWidthM(center.y);
  const town = least(towns, getDistanceM);
  if (!town || getDistanceM(town) > MAX_NEAREST_TOWN_DISTANCE_M) return null;
  const bearingDeg = (Math.atan2(town.x - center.x, center.y - town.y) * 180) / Math.PI;
  return { name: town.name, distanceM: getDistanceM(town), bearingDeg };
}
