import { findNearestTown, layOutTownLabels } from '../townLabels';

const LAYOUT = {
  camera: { x: 150, y: 100, scale: 1 },
  size: { width: 300, height: 200 },
  obstacles: [],
  getTextWidth: () => 60,
};

function createTown(name, x, y, populationThousands = 1) {
  return { name, x, y, populationThousands };
}

it('keeps the larger of two towns whose labels collide', () => {
  const labels = layOutTownLabels(
    [createTown('Village', 100, 104), createTown('City', 100, 100, 900)],
    LAYOUT,
  );

  expect(labels.map(({ town }) => town.name)).toEqual(['City']);
});

it('flips a label at the right edge', () => {
  expect(layOutTownLabels([createTown('Edge', 280, 100)], LAYOUT)[0].dotSide).toBe('right');
});

it('omits a label under an obstacle', () => {
  const obstacles = [{ x: 90, y: 90, width: 20, height: 20 }];

  expect(layOutTownLabels([createTown('Covered', 100, 100)], { ...LAYOUT, obstacles })).toEqual([]);
});

it('gives the distance and bearing of the nearest town', () => {
  const towns = [createTown('North', 0.5, 0.4995), createTown('East', 0.5001, 0.5)];

  expect(findNearestTown(towns, { x: 0.5, y: 0.5 })).toEqual({
    name: 'East',
    distanceM: expect.closeTo(4007.5),
    bearingDeg: 90,
  });
});

it('names no town beyond 50 km', () => {
  expect(findNearestTown([createTown('Far', 0.502, 0.5)], { x: 0.5, y: 0.5 })).toBeNull();
});
