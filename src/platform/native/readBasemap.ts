/** @file Reads the basemap archive, which ships as an asset outside the JavaScript bundle. */

import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import basemapModuleId from '../../../assets/basemap.zip';

export async function readBasemap(): Promise<Uint8Array> {
  // In a release build this copies an Android resource to the cache; it uses no network.
  const { localUri } = await Asset.fromModule(basemapModuleId).downloadAsync();
  if (localUri === null) throw new Error('basemap asset has localUri=null after downloadAsync');
  return new File(localUri).bytes();
}
