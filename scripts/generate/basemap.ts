/** @file Writes assets/basemap.zip: one deflated JSON entry per tile. */

import { writeFileSync } from 'node:fs';
import { cross, range, rollup } from 'd3-array';
import { strToU8, zipSync } from 'fflate';
import GeoJSONVT from 'geojson-vt';
import simplify from 'simplify-js';

import {
  BASEMAP_LEVELS,
  getTileName,
  OPEN_SEA_ENTRY_NAME,
  TILE_BUFFER,
  type BasemapLevel,
  type FlatPath,
  type TileAddress,
  type TileContent,
  type Town,
} from '../../src/domain/map/basemapFormat';
import { getWorldWidthM, projectPosition } from '../../src/domain/map/coordinates';
import { encodeDeltas } from '../../src/domain/map/deltaCoding';
import { loadCities, loadInlandWater, loadSeas, type GeoJson } from './basemap/sources';

const OUTPUT_FILE = 'assets/basemap.zip';
const MAX_ARCHIVE_BYTES = 8_000_000;
/** A fixed modification time makes the archive reproducible. */
const ENTRY_MTIME = '2020-01-01T12:00:00';
/** For tiles without a town. Most of them are polar, and their shores would exceed the size limit. */
const REMOTE_TOLERANCE_M = 300;

type LevelSources = { water: GeoJson[]; rivers: GeoJson[]; minPopulation: number };

function createPathReader(
  sources: GeoJson[],
  { zoom, extent }: BasemapLevel,
): (address: TileAddress) => FlatPath[] {
  // geojson-vt does not simplify tiles at `maxZoom`.
  const options = { extent, maxZoom: zoom + 1, tolerance: 1, buffer: TILE_BUFFER };
  const indexes = sources.map((source) => new GeoJSONVT(source, options));
  return ({ column, row }) =>
    indexes
      .flatMap((index) => index.getTile(zoom, column, row)?.features ?? [])
      .flatMap((feature) => (feature.type === 1 ? [] : feature.geometry))
      .map((points) => points.flat());
}

function simplifyRemoteShore(ring: FlatPath, { level, row }: TileAddress): FlatPath {
  const unitM = getWorldWidthM((row + 0.5) / 2 ** level.zoom) / 2 ** level.zoom / level.extent;
  const points = range(0, ring.length, 2).map((index) => ({
    x: ring[index] ?? 0,
    y: ring[index + 1] ?? 0,
  }));
  return simplify(points, REMOTE_TOLERANCE_M / unitM, true).flatMap(({ x, y }) => [x, y]);
}

function groupTownsByTile(level: BasemapLevel, minPopulation: number): Map<string, Town[]> {
  const tileCount = 2 ** level.zoom;
  const locatedTowns = loadCities()
    .filter(({ population }) => population >= minPopulation)
    .map(({ name, population, loc }) => {
      const { x, y } = projectPosition({ lon: loc.coordinates[0], lat: loc.coordinates[1] });
      const address = { level, column: Math.floor(x * tileCount), row: Math.floor(y * tileCount) };
      const town: Town = [
        name,
        Math.floor((x * tileCount - address.column) * level.extent),
        Math.floor((y * tileCount - address.row) * level.extent),
        Math.round(population / 1000),
      ];
      return { tileName: getTileName(address), town };
    });
  return rollup(
    locatedTowns,
    (group) => group.map(({ town }) => town),
    ({ tileName }) => tileName,
  );
}

function getRingArea(ring: FlatPath): number {
  let doubleArea = 0;
  for (let index = 0; index + 3 < ring.length; index += 2) {
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = ring.slice(index, index + 4);
    doubleArea += x1 * y2 - x2 * y1;
  }
  return Math.abs(doubleArea) / 2;
}

function coversTile(ring: FlatPath, extent: number): boolean {
  return getRingArea(ring) >= (extent + 2 * TILE_BUFFER) ** 2;
}

/** Clipping leaves rings without area. Inside an island, the sea and its hole both cover the tile and cancel. */
function removeInvisibleRings(rings: FlatPath[], { extent }: BasemapLevel): FlatPath[] {
  const coveringRings = rings.filter((ring) => coversTile(ring, extent));
  const cancellingRings = coveringRings.slice(coveringRings.length % 2);
  return rings.filter((ring) => getRingArea(ring) > 0 && !cancellingRings.includes(ring));
}

const entries: Record<string, Uint8Array> = {};
const openSeaTileNames: string[] = [];

function addLevel(level: BasemapLevel, sources: LevelSources): void {
  const readWater = createPathReader(sources.water, level);
  const readRivers = createPathReader(sources.rivers, level);
  const townsByTile = groupTownsByTile(level, sources.minPopulation);
  const encodePath = (path: FlatPath): FlatPath => encodeDeltas(path, 2);

  for (const [row, column] of cross(range(2 ** level.zoom), range(2 ** level.zoom))) {
    const address = { level, column, row };
    const name = getTileName(address);
    const towns = townsByTile.get(name) ?? [];
    const rings = readWater(address).map((ring) =>
      towns.length > 0 ? ring : simplifyRemoteShore(ring, address),
    );
    const water = removeInvisibleRings(rings, level);
    const rivers = readRivers(address);
    const hasShore = water.some((ring) => !coversTile(ring, level.extent));
    if (hasShore || rivers.length > 0 || towns.length > 0) {
      const content: TileContent = {
        water: water.map(encodePath),
        rivers: rivers.map(encodePath),
        towns,
      };
      entries[name] = strToU8(JSON.stringify(content));
    } else if (water.length > 0) {
      openSeaTileNames.push(name);
    }
  }
}

// The lakes and rivers are drawn at 1:50,000,000, which is too coarse for the detail level.
addLevel(BASEMAP_LEVELS.overview, {
  water: [loadSeas(), loadInlandWater('lakes')],
  rivers: [loadInlandWater('rivers')],
  minPopulation: 50_000,
});
addLevel(BASEMAP_LEVELS.detail, { water: [loadSeas()], rivers: [], minPopulation: 0 });
entries[OPEN_SEA_ENTRY_NAME] = strToU8(JSON.stringify(openSeaTileNames));

const archive = zipSync(entries, { level: 9, mtime: ENTRY_MTIME });
if (archive.length > MAX_ARCHIVE_BYTES) {
  throw new RangeError(
    `archive.length must be at most ${MAX_ARCHIVE_BYTES}, received ${archive.length}`,
  );
}
writeFileSync(OUTPUT_FILE, archive);
console.log(
  JSON.stringify({ archiveBytes: archive.length, entryCount: Object.keys(entries).length }),
);
