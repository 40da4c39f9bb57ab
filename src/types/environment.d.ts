/** @file Types environment variables as strings; Expo's declaration leaves them as `any`. */

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_FIREBASE_API_KEY?: string;
    EXPO_PUBLIC_FIREBASE_PROJECT_ID?: string;
    EXPO_PUBLIC_FIREBASE_EMULATOR_HOST?: string;
  }
}
