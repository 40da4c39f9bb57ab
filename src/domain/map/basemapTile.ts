/** @file Decodes single tiles from the basemap archive. */

import { strFromU8, unzipSync } from 'fflate';

import {
  getTileName,
  OPEN_SEA_ENTRY_NAME,
  TILE_BUFFER,
  type FlatPath,
  type TileAddress,
  type TileContent,
} from './basemapFormat';
import type { Point } from './coordinates';
import { decodeDeltas } from './deltaCoding';
import type { PathSpace } from './renderFrame';

/** `x` and `y` are world coordinates. */
export type MapTown = Point & { name: string; populationThousands: number };

export type BasemapTile = {
  space: PathSpace;
  water: FlatPath[];
  rivers: FlatPath[];
  towns: MapTown[];
};

/** Inflates only the entry called `name`. Returns null if it is absent. */
function readEntry(archive: Uint8Array, name: string): unknown {
  const bytes = unzipSync(archive, { filter: (entry) => entry.name === name })[name];
  return bytes ? JSON.parse(strFromU8(bytes)) : null;
}

export function decodeTile(archive: Uint8Array, address: TileAddress): BasemapTile {
  const { zoom, extent } = address.level;
  const origin = { x: address.column / 2 ** zoom, y: address.row / 2 ** zoom };
  const unitSize = 1 / 2 ** zoom / extent;
  const space = { origin, unitSize };
  const tileName = getTileName(address);
  const content = readEntry(archive, tileName) as TileContent | null;

  if (!content) {
    const isOpenSea = (readEntry(archive, OPEN_SEA_ENTRY_NAME) as string[]).includes(tileName);
    const [min, max] = [-TILE_BUFFER, extent + TILE_BUFFER];
    return {
      space,
      water: isOpenSea ? [[min, min, max, min, max, max, min, max]] : [],
      rivers: [],
      towns: [],
    };
  }
  return {
    space,
    water: content.water.map((deltas) => decodeDeltas(deltas, 2)),
    rivers: content.rivers.map((deltas) => decodeDeltas(deltas, 2)),
    towns: content.towns.map(([name, x, y, populationThousands]) => ({
      name,
      x: origin.x + x * unitSize,
      y: origin.y + y * unitSize,
      populationThousands,
    })),
  };
}
