import { buildSync } from 'esbuild';

import { dependencies } from '../../package.json';

const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;

// The emulator also resolves the app's packages; a deployment installs only `dependencies`.
it('declares exactly the packages that the bundle imports', () => {
  const { metafile } = buildSync({
    entryPoints: [`${__dirname}/../index.ts`],
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
  });

  const packageNames = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports)
    .filter(({ path }) => !path.startsWith('node:'))
    .map(({ path }) => PACKAGE_NAME_PATTERN.exec(path)[0]);
  expect(new Set(packageNames)).toEqual(new Set(Object.keys(dependencies)));
});
