import { readBasemap } from '../readBasemap';

jest.mock('../../../../assets/basemap.zip', () => 7);

// An embedded Android asset has no readable URI until `downloadAsync` copies it.
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (moduleId) => ({
      localUri: null,
      downloadAsync: async () => ({ localUri: `file:///cache/asset-${moduleId}.zip` }),
    }),
  },
}));

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    async bytes() {
      if (uri !== 'file:///cache/asset-7.zip') throw new Error(`uri=${uri} does not exist`);
      return Uint8Array.of(0x50, 0x4b);
    },
  })),
}));

it('reads the local copy of the bundled asset', async () => {
  expect(await readBasemap()).toEqual(Uint8Array.of(0x50, 0x4b));
});
