import { fitCamera, getScaleBar, getScreenPoint, panCamera, zoomCamera } from '../camera';
import { getDistanceM } from '../coordinates';

const SIZE = { width: 300, height: 200 };
const CAMERA = { x: 0.5, y: 0.5, scale: 2 ** 20 };

it.each([
  [{ lat: 0, lon: 0 }, { lat: 0.01, lon: 0 }, 1105.7],
  [{ lat: 60, lon: 10 }, { lat: 60, lon: 10.01 }, 558],
  [{ lat: 0, lon: 179.995 }, { lat: 0, lon: -179.995 }, 1113.2],
])('measures %j to %j on the WGS 84 ellipsoid', (from, to, expectedM) => {
  expect(getDistanceM(from, to)).toBeCloseTo(expectedM, 1);
});

it('fits the limiting dimension of the points', () => {
  const points = [
    { x: 0.5, y: 0.5 },
    { x: 0.501, y: 0.501 },
  ];

  expect(fitCamera(points, SIZE).scale).toBeCloseTo(200_000);
});

it('limits the scale for a single point', () => {
  expect(fitCamera([{ x: 0.2, y: 0.3 }], SIZE)).toEqual({ x: 0.2, y: 0.3, scale: 2 ** 24 });
});

it('moves the content with a pan', () => {
  expect(getScreenPoint(CAMERA, panCamera(CAMERA, { x: 30, y: -20 }), SIZE)).toEqual({
    x: 180,
    y: 80,
  });
});

it('keeps the focus of a zoom in place', () => {
  const focusedPoint = { x: 0.5 + 64 / CAMERA.scale, y: 0.5 };

  expect(getScreenPoint(focusedPoint, zoomCamera(CAMERA, 4, { x: 64, y: 0 }), SIZE)).toEqual({
    x: 214,
    y: 100,
  });
});

it.each([
  [2 ** 20, 'metric', { value: 2, unit: 'large', lengthPx: expect.closeTo(52.33) }],
  [2 ** 24, 'metric', { value: 200, unit: 'small', lengthPx: expect.closeTo(83.73) }],
  [2 ** 24, 'imperial', { value: 500, unit: 'small', lengthPx: expect.closeTo(63.8) }],
])('chooses a round scale bar at scale=%s in %s units', (scale, unitSystem, expected) => {
  expect(getScaleBar({ ...CAMERA, scale }, unitSystem)).toEqual(expected);
});
