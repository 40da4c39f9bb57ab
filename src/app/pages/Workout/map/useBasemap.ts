/** @file The basemap's paths and towns around the view. */

import { useMemo } from 'react';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { MapTown } from '../../../../domain/map/basemapTile';
import {
  buildPathData,
  listFrameTiles,
  type RenderFrame,
} from '../../../../domain/map/renderFrame';
import { useUserServices } from '../../../context/ServicesContext';

/** Each tile has its own path, because overlapping tiles would cancel under the even-odd rule. */
export type BasemapLayers = { waterPaths: string[]; riverPaths: string[]; towns: MapTown[] };

/** The layers are empty while the tiles load or after a failure; the grid and route still show. */
export function useBasemap(frame: RenderFrame): BasemapLayers {
  const { basemap } = useUserServices();
  const addresses = listFrameTiles(frame);
  const { data: tiles } = useQuery({
    queryKey: ['basemapTiles', addresses],
    queryFn: () => basemap.loadTiles(addresses),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    // The service bounds its own cache.
    gcTime: 0,
  });

  return useMemo(() => {
    const buildLayer = (layer: 'water' | 'rivers'): string[] =>
      (tiles ?? [])
        .map((tile) => tile[layer].map((path) => buildPathData(path, tile.space, frame)).join(''))
        .filter((pathData) => pathData !== '');
    return {
      waterPaths: buildLayer('water'),
      riverPaths: buildLayer('rivers'),
      towns: (tiles ?? []).flatMap(({ towns }) => towns),
    };
  }, [tiles, frame]);
}
