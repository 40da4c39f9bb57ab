import { spawnSync } from 'node:child_process';

import { scripts } from '../../package.json';

function runBuildHook(environment) {
  return spawnSync(scripts['eas-build-post-install'], {
    shell: true,
    encoding: 'utf8',
    env: { PATH: process.env.PATH, ...environment },
  });
}

it('fails a production build and names the missing variable', () => {
  expect(runBuildHook({ EAS_BUILD_PROFILE: 'production' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_FIREBASE_API_KEY must be set'),
  });
});

it('accepts a production build with both variables', () => {
  const { status } = runBuildHook({
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  });

  expect(status).toBe(0);
});

it('accepts a development build without variables', () => {
  expect(runBuildHook({ EAS_BUILD_PROFILE: 'development' }).status).toBe(0);
});
