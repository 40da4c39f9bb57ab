import { getTileName } from '../basemapFormat';
import { buildPathData, getRenderFrame, listFrameTiles, WORLD_SPACE } from '../renderFrame';

const SIZE = { width: 300, height: 200 };
const UNIT_FRAME = { x: 0, y: 0, scale: 1, radiusPx: 10 };

function listTileNames(camera) {
  return listFrameTiles(getRenderFrame(camera, SIZE)).map(getTileName);
}

it('keeps the frame during a small pan and zoom', () => {
  expect(getRenderFrame({ x: 0.50005, y: 0.5, scale: 1.5 * 2 ** 20 }, SIZE)).toEqual({
    x: 0.5,
    y: 0.5,
    scale: 2 ** 20,
    radiusPx: 278,
  });
});

it('needs one detail tile for a town-sized view', () => {
  expect(listTileNames({ x: 0.504, y: 0.371, scale: 2 ** 22 })).toEqual(['7/47/64']);
});

it('uses the overview level for a wide view', () => {
  expect(listTileNames({ x: 0.53, y: 0.34, scale: 2 ** 16 })).toEqual(['4/5/8']);
});

it('wraps tiles around the antimeridian', () => {
  expect(listTileNames({ x: 1, y: 0.371, scale: 2 ** 22 })).toEqual(['7/47/127', '7/47/0']);
});

it('omits a path that lies beyond one side', () => {
  expect(buildPathData([20, 0, 30, 5, 20, 9], WORLD_SPACE, UNIT_FRAME)).toBe('');
});

it('keeps only the ends of an excursion beyond one side', () => {
  expect(buildPathData([0, 0, 20, 0, 90, 1, 80, 2, 20, 3, 0, 3], WORLD_SPACE, UNIT_FRAME)).toBe(
    'M0.0,0.0L20.0,0.0L20.0,3.0L0.0,3.0',
  );
});

it('keeps a ring that surrounds the frame', () => {
  expect(buildPathData([-20, -20, 20, -20, 20, 20, -20, 20], WORLD_SPACE, UNIT_FRAME)).toBe(
    'M-20.0,-20.0L20.0,-20.0L20.0,20.0L-20.0,20.0',
  );
});
