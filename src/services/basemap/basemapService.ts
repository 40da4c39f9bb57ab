/** @file Loads the basemap archive on first use, and caches the most recently viewed tiles. */

import type { TileAddress } from '../../domain/map/basemapFormat';
import { decodeTile, type BasemapTile } from '../../domain/map/basemapTile';
import type { UserContext } from '../UserContext';

const MAX_CACHED_TILE_COUNT = 8;

export type BasemapService = {
  loadTiles: (addresses: readonly TileAddress[]) => Promise<BasemapTile[]>;
};

export function createBasemapService({ platform }: Pick<UserContext, 'platform'>): BasemapService {
  /** In order of last use. */
  const tilesByKey = new Map<string, BasemapTile>();
  let archiveRequest: Promise<Uint8Array> | null = null;

  function loadArchive(): Promise<Uint8Array> {
    archiveRequest ??= platform.readBasemap().catch((error: unknown) => {
      archiveRequest = null;
      throw error;
    });
    return archiveRequest;
  }

  function getTile(archive: Uint8Array, address: TileAddress): BasemapTile {
    const key = JSON.stringify(address);
    const tile = tilesByKey.get(key) ?? decodeTile(archive, address);
    tilesByKey.delete(key);
    tilesByKey.set(key, tile);
    for (const staleKey of [...tilesByKey.keys()].slice(0, -MAX_CACHED_TILE_COUNT))
      tilesByKey.delete(staleKey);
    return tile;
  }

  return {
    async loadTiles(addresses) {
      const archive = await loadArchive();
      return addresses.map((address) => getTile(archive, address));
    },
  };
}
