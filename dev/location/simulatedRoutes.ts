/** @file Closed loops that a simulated wearer follows. */

import { bisectRight, cumsum, pairs, range } from 'd3-array';

import { getDistanceM, interpolatePosition, type Position } from '../../src/domain/map/coordinates';

/** Returns the position after `distanceM` along the loop. */
export type SimulatedRoute = (distanceM: number) => Position;

type LoopShape = { center: Position; lengthM: number; widthM: number; rotationRad: number };

const METERS_PER_DEGREE = 111_200;
const VERTEX_COUNT = 720;

/** An ellipse with bends. */
function getLoopPosition(
  { center, lengthM, widthM, rotationRad }: LoopShape,
  angle: number,
): Position {
  const bend =
    1 + 0.16 * Math.sin(3 * angle + 1) + 0.08 * Math.sin(7 * angle) + 0.02 * Math.sin(17 * angle);
  const alongM = (bend * lengthM * Math.cos(angle)) / 2;
  const acrossM = (bend * widthM * Math.sin(angle)) / 2;
  const eastM = alongM * Math.cos(rotationRad) - acrossM * Math.sin(rotationRad);
  const northM = alongM * Math.sin(rotationRad) + acrossM * Math.cos(rotationRad);
  return {
    lat: center.lat + northM / METERS_PER_DEGREE,
    lon: center.lon + eastM / (METERS_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180)),
  };
}

function createLoop(shape: LoopShape): SimulatedRoute {
  const getVertex = (index: number): Position =>
    getLoopPosition(shape, (2 * Math.PI * index) / VERTEX_COUNT);
  const edgeEndsM = cumsum(pairs(range(VERTEX_COUNT + 1).map(getVertex), getDistanceM));
  return (distanceM) => {
    const lapDistanceM = distanceM % (edgeEndsM.at(-1) ?? 1);
    const index = bisectRight(edgeEndsM, lapDistanceM);
    const edgeStartM = edgeEndsM[index - 1] ?? 0;
    const fraction = (lapDistanceM - edgeStartM) / ((edgeEndsM[index] ?? 0) - edgeStartM);
    return interpolatePosition(getVertex(index), getVertex(index + 1), fraction);
  };
}

export const SIMULATED_ROUTES = {
  coast: createLoop({
    center: { lat: 41.3975, lon: 2.1975 },
    lengthM: 2900,
    widthM: 1200,
    rotationRad: 0.85,
  }),
  inland: createLoop({
    center: { lat: 40.4153, lon: -3.6835 },
    lengthM: 1200,
    widthM: 700,
    rotationRad: 1.8,
  }),
  hills: createLoop({
    center: { lat: 41.445, lon: 2.095 },
    lengthM: 9000,
    widthM: 5500,
    rotationRad: 0.6,
  }),
};
