/** @file Loads the basemap archive on first use, and caches the most recently viewed tiles. */

import { lru } from 'tiny-lru';

import type { TileAddress } from '../../domain/map/basemapFormat';
import { decodeTile, type BasemapTile } from '../../domain/map/basemapTile';
import type { UserContext } from '../UserContext';

const MAX_CACHED_TILE_COUNT = 8;

export type BasemapService = {
  loadTiles: (addresses: readonly TileAddress[]) => Promise<BasemapTile[]>;
};

export function createBasemapService({ platform }: Pick<UserContext, 'platform'>): BasemapService {
  const tileCache = lru<BasemapTile>(MAX_CACHED_TILE_COUNT);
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
    const tile = tileCache.get(key) ?? decodeTile(archive, address);
    tileCache.set(key, tile);
    return tile;
  }

  return {
    async loadTiles(addresses) {
      const archive = await loadArchive();
      return addresses.map((address) => getTile(archive, address));
    },
  };
}
