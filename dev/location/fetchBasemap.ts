/** @file Loads the basemap archive from Metro's asset server. */

import { Asset } from 'expo-asset';

import basemapModuleId from '../../assets/basemap.zip';

export async function fetchBasemap(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(basemapModuleId).uri);
  if (!response.ok) throw new Error(`basemap request failed with status=${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
