/** @file The emulated Firebase project. A `demo-` project id never reaches a real service. */

export const EMULATOR_HOST = '127.0.0.1';
export const FIREBASE_OPTIONS = { projectId: 'demo-dawnring', apiKey: 'demo-api-key' };
