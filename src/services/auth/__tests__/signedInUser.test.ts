import { createVirtualClock } from '../../../../dev/clock/virtualClock';
import { createJsonStore } from '../../../data/store/jsonStore';
import { createMemoryKeyValueStore } from '../../../data/store/memoryKeyValueStore';
import { resolveSignedInUser } from '../signedInUser';

const FIREBASE_USER = { uid: 'user-1', email: 'ana@example.com' };
const EXPECTED_USER = { id: 'user-1', email: 'ana@example.com' };

function createFixture() {
  const clock = createVirtualClock(0, 'UTC');
  const logError = jest.fn();
  const deviceStore = createJsonStore(createMemoryKeyValueStore(), 'device/', logError);

  /** Firebase reports `currentUser` after `delayMs`. */
  function resolveUser(currentUser, delayMs = 0) {
    const readiness = new Promise((resolve) => clock.setTimer(resolve, delayMs));
    const auth = { currentUser, authStateReady: () => readiness };
    return clock.runUntilSettled(resolveSignedInUser(auth, deviceStore, { clock, logError }));
  }

  return { clock, deviceStore, resolveUser };
}

it('returns the cached user after one second when the network stalls', async () => {
  const { clock, resolveUser } = createFixture();
  await resolveUser(FIREBASE_USER);

  expect(await resolveUser(FIREBASE_USER, 60_000)).toEqual(EXPECTED_USER);
  expect(clock.getNow()).toBe(1000);
});

it('waits for Firebase when no user is cached', async () => {
  expect(await createFixture().resolveUser(FIREBASE_USER, 60_000)).toEqual(EXPECTED_USER);
});

it('returns null when Firebase has ended the cached session', async () => {
  const { resolveUser } = createFixture();
  await resolveUser(FIREBASE_USER);

  expect(await resolveUser(null)).toBeNull();
});

it('does not return a signed-out user when the network stalls', async () => {
  const { resolveUser } = createFixture();
  await resolveUser(FIREBASE_USER);
  await resolveUser(null);

  expect(await resolveUser(null, 60_000)).toBeNull();
});

it('returns the user when the cache cannot be written', async () => {
  const { deviceStore, resolveUser } = createFixture();
  jest.spyOn(deviceStore, 'write').mockRejectedValue(new Error('disk is full'));

  expect(await resolveUser(FIREBASE_USER)).toEqual(EXPECTED_USER);
});
