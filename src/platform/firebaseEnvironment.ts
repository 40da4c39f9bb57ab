/** @file Validates the Firebase options that the build inlines from the environment. */

import type { FirebaseSettings } from './FirebaseSettings';

type Environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY?: string;
  EXPO_PUBLIC_FIREBASE_PROJECT_ID?: string;
  EXPO_PUBLIC_FIREBASE_EMULATOR_HOST?: string;
};

function requireVariable(environment: Environment, name: keyof Environment): string {
  const value = environment[name]?.trim();
  if (!value) throw new Error(`${name} must be set when the app is bundled; see .env.example`);
  return value;
}

export function parseFirebaseEnvironment(
  environment: Environment,
  isRelease: boolean,
): Pick<FirebaseSettings, 'options' | 'emulatorHost'> {
  const emulatorHost = environment.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST?.trim() || null;
  if (isRelease && emulatorHost !== null) {
    throw new Error(
      `EXPO_PUBLIC_FIREBASE_EMULATOR_HOST must be unset in a release build, received ${emulatorHost}`,
    );
  }
  return {
    emulatorHost,
    options: {
      apiKey: requireVariable(environment, 'EXPO_PUBLIC_FIREBASE_API_KEY'),
      projectId: requireVariable(environment, 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
    },
  };
}
