/** @file Registers Inter's weights with the browser, where Tamagui ignores the font's `face` map. */

import { Asset } from 'expo-asset';

import { fontAssets, fontFaces } from '../../src/config/fonts';

export function registerFontWeights(): void {
  for (const [weight, { normal }] of Object.entries(fontFaces)) {
    const { uri } = Asset.fromModule(fontAssets[normal]);
    document.fonts.add(new FontFace('Inter', `url("${uri}")`, { weight }));
  }
}
