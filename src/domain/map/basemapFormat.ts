/** @file The layout of the basemap archive, shared by its generator and its reader. */

export const BASEMAP_LEVELS = {
  /** `extent` is the number of coordinate units along a tile's edge. */
  overview: { zoom: 4, extent: 2048 },
  detail: { zoom: 7, extent: 8192 },
} as const;

export type BasemapLevel = (typeof BASEMAP_LEVELS)[keyof typeof BASEMAP_LEVELS];

/** `column` can lie outside the world, for a view across the antimeridian. */
export type TileAddress = { level: BasemapLevel; column: number; row: number };

/** Alternating x and y in tile units. In the archive, each value is a delta from the previous point. */
export type FlatPath = number[];

export type Town = [name: string, x: number, y: number, populationThousands: number];

export type TileContent = {
  /** Polygon rings, filled by the even-odd rule. */
  water: FlatPath[];
  rivers: FlatPath[];
  towns: Town[];
};

/** Tiles overlap by this many units, which hides their seams. */
export const TILE_BUFFER = 8;

/** The entry that lists the names of tiles that are all sea. Any other absent tile is empty land. */
export const OPEN_SEA_ENTRY_NAME = 'open-sea';

export function getTileName({ level: { zoom }, column, row }: TileAddress): string {
  const columnCount = 2 ** zoom;
  return `${zoom}/${row}/${((column % columnCount) + columnCount) % columnCount}`;
}
