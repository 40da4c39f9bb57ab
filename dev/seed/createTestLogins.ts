/** @file Creates the test logins that the Authentication emulator lacks, and prints them all. */

import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes, createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth';

import { createFirebaseClient } from '../../src/data/firebase/firebaseClient';
import { EMULATOR_HOST, FIREBASE_OPTIONS } from '../firebaseProject';
import { TEST_LOGINS } from './testLogins';

const { auth } = createFirebaseClient({
  options: FIREBASE_OPTIONS,
  appName: 'test-logins',
  authPersistence: inMemoryPersistence,
  emulatorHost: EMULATOR_HOST,
});

console.log('\nTest logins (email, password):');
for (const { label, email, password } of Object.values(TEST_LOGINS)) {
  try {
    await createUserWithEmailAndPassword(auth, email, password);
  } catch (error) {
    const isExistingAccount =
      error instanceof FirebaseError && error.code === AuthErrorCodes.EMAIL_EXISTS;
    if (!isExistingAccount) throw error;
  }
  console.log(`  ${label}: ${email}  ${password}`);
}
console.log();
