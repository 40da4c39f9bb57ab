import { readBasemap } from '../../../../test/support/basemap';
import { BASEMAP_LEVELS } from '../../../domain/map/basemapFormat';
import { projectPosition } from '../../../domain/map/coordinates';
import { findNearestTown } from '../../../domain/map/townLabels';
import { createBasemapService } from '../basemapService';

const basemap = createBasemapService({ platform: { readBasemap } });
const ADDRESS = { level: BASEMAP_LEVELS.detail, column: 64, row: 47 };

async function loadTileAt({ x, y }, level = BASEMAP_LEVELS.detail) {
  const [column, row] = [x, y].map((value) => Math.floor(value * 2 ** level.zoom));
  return (await basemap.loadTiles([{ level, column, row }]))[0];
}

/** Applies the even-odd rule with a ray toward the east. */
function isInWater({ space, water }, point) {
  const x = (point.x - space.origin.x) / space.unitSize;
  const y = (point.y - space.origin.y) / space.unitSize;
  let crossingCount = 0;
  for (const ring of water) {
    for (let index = 0; index < ring.length; index += 2) {
      const [x1, y1, x2, y2] = [0, 1, 2, 3].map((offset) => ring[(index + offset) % ring.length]);
      if (y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) crossingCount += 1;
    }
  }
  return crossingCount % 2 === 1;
}

it('ships an archive of at most 8 MB', async () => {
  expect((await readBasemap()).length).toBeLessThanOrEqual(8_000_000);
});

it.each([
  ['central Barcelona', 41.387, 2.17, 'detail', false],
  ['the sea off Barcelona', 41.375, 2.22, 'detail', true],
  ['Central Park', 40.782, -73.965, 'detail', false],
  ['the open Atlantic', 30, -40, 'detail', true],
  ['the Sahara', 22, 12, 'detail', false],
  ['the Australian interior', -24, 127, 'detail', false],
  ['Lake Michigan', 43.5, -87, 'overview', true],
])('classifies %s', async (_name, lat, lon, levelName, expectedIsWater) => {
  const point = projectPosition({ lat, lon });

  expect(isInWater(await loadTileAt(point, BASEMAP_LEVELS[levelName]), point)).toBe(
    expectedIsWater,
  );
});

it.each([
  ['Ushuaia', -54.81, -68.31],
  ['Reykjavík', 64.135, -21.895],
  ['Alice Springs', -23.698, 133.884],
])('holds the town of %s', async (expectedName, lat, lon) => {
  const point = projectPosition({ lat, lon });

  expect(findNearestTown((await loadTileAt(point)).towns, point).name).toBe(expectedName);
});

it('decodes a tile once', async () => {
  const [firstTile] = await basemap.loadTiles([ADDRESS]);

  expect((await basemap.loadTiles([ADDRESS]))[0]).toBe(firstTile);
});

it('reads the archive again after a failure', async () => {
  const readArchive = jest.fn(readBasemap).mockRejectedValueOnce(new Error('no space'));
  const service = createBasemapService({ platform: { readBasemap: readArchive } });
  await expect(service.loadTiles([ADDRESS])).rejects.toThrow('no space');

  await expect(service.loadTiles([ADDRESS])).resolves.toHaveLength(1);
});
