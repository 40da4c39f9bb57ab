import { parseFirebaseEnvironment } from '../firebaseEnvironment';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
};
const EMULATOR_ENVIRONMENT = { ...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_EMULATOR_HOST: '127.0.0.1' };

it('returns the options and the emulator host in a development build', () => {
  expect(parseFirebaseEnvironment(EMULATOR_ENVIRONMENT, false)).toEqual({
    options: { apiKey: 'key', projectId: 'project' },
    emulatorHost: '127.0.0.1',
  });
});

it('rejects an emulator host in a release build', () => {
  expect(() => parseFirebaseEnvironment(EMULATOR_ENVIRONMENT, true)).toThrow('must be unset');
});

it('names a missing variable', () => {
  expect(() =>
    parseFirebaseEnvironment({ ...ENVIRONMENT, EXPO_PUBLIC_FIREBASE_PROJECT_ID: '' }, true),
  ).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID must be set');
});
