// Installed copies of the app hold data in this form. Add entries to the fixture; never edit one.

import { readdirSync } from 'node:fs';

import { createVirtualClock } from '../../dev/clock/virtualClock';
import { getEditCollection } from '../../src/data/account/editLog';
import { UPLOADED_COLLECTIONS } from '../../src/data/account/uploadedCollections';
import { uploadLogValue } from '../../src/data/account/uploadLog';
import { getLedgerCollection } from '../../src/data/collections/healthStore';
import { createCycleRepository, cycleEntryCollection } from '../../src/data/cycle/cycleRepository';
import { createWorkoutRepository } from '../../src/data/repositories/workoutRepository';
import { createMemoryKeyValueStore } from '../../src/data/store/memoryKeyValueStore';
import fixture from '../fixtures/storageVersion1.json';
import { restartPhone, signUpPhone, waitForState } from '../support/accountPhones';
import { hasAuthUser, readUserDocument } from '../support/firestore';
import { stopPhone } from '../support/phone';
import { createTestContext } from '../support/userContext';

const FIXTURE_USER_ID = 'user-1';
const COLLECTIONS_DIRECTORY = `${__dirname}/../../src/data/collections`;
const DEFINITIONS = [
  ...readdirSync(COLLECTIONS_DIRECTORY)
    .flatMap((fileName) =>
      Object.values(jest.requireActual(`${COLLECTIONS_DIRECTORY}/${fileName}`)),
    )
    .filter(({ schema }) => schema),
  ...UPLOADED_COLLECTIONS.filter(({ collection }) => !collection.requiresConsent).map(
    ({ collection }) => getEditCollection(collection),
  ),
  getLedgerCollection('sleep'),
  cycleEntryCollection,
  uploadLogValue,
];

const { [`pendingDeletion/${FIXTURE_USER_ID}`]: deletionMarker, ...ACTIVE_USER_ENTRIES } = fixture;

async function writeEntries(keyValueStore, entries, userId = FIXTURE_USER_ID) {
  const replaceUserId = (text) => text.replace(FIXTURE_USER_ID, userId);
  for (const [key, value] of Object.entries(entries)) {
    await keyValueStore.setItem(replaceUserId(key), replaceUserId(JSON.stringify(value)));
  }
}

describe('the store', () => {
  async function openStore() {
    const keyValueStore = createMemoryKeyValueStore();
    await writeEntries(keyValueStore, fixture);
    return (await createTestContext({ keyValueStore })).context.store;
  }

  it.each(DEFINITIONS)('reads every field of $name', async (definition) => {
    const store = await openStore();
    const keyPattern = new RegExp(`(general|health)/${definition.name}(/shard/.*)?$`);
    const [, { data: expected }] = Object.entries(fixture).find(([key]) => keyPattern.test(key));

    const data = await (definition.getShardKey
      ? store.getRepository(definition).list()
      : store.getValue(definition).read());

    expect({ data }).toMatchObject({ data: expected });
  });

  it.each(DEFINITIONS.filter(({ getShardKey }) => getShardKey))(
    'finds a record of $name by its id',
    async (collection) => {
      const repository = (await openStore()).getRepository(collection);
      const [record] = await repository.list();

      expect(await repository.get(record.id)).toEqual(record);
    },
  );

  it("decodes a workout's track", async () => {
    const workouts = createWorkoutRepository(await openStore(), createVirtualClock(0));

    expect((await workouts.getDetail('2027-01-08_1799395200000')).track).toMatchObject({
      route: [
        { ts: 1_799_395_200_000, lat: 40.4168, lon: -3.7038, distanceM: 0 },
        { ts: 1_799_395_260_000, lat: 40.4186, lon: -3.7038, distanceM: 200 },
      ],
      heartRates: [{ ts: 1_799_395_200_000, bpm: 148, source: 'stream' }],
      pauses: [{ start: 1_799_395_320_000, end: 1_799_395_380_000 }],
    });
  });
});

describe('the app', () => {
  async function launchWithEntries(entries) {
    const phone = await signUpPhone();
    await stopPhone(phone);
    await writeEntries(phone.platform.keyValueStore, entries, phone.user.id);
    const getItem = jest.spyOn(phone.platform.keyValueStore, 'getItem');
    return { ...(await restartPhone(phone)), getItem };
  }

  async function listReadKeys(entries) {
    const { getItem, store, user } = await launchWithEntries(entries);
    await createCycleRepository(store).fillEmptyDates([{ id: '2027-01-07' }]);
    return getItem.mock.calls.map(([key]) => key.replace(user.id, FIXTURE_USER_ID));
  }

  it('reads every key whose definition is private to its module', async () => {
    // isRingWorkoutOpen is read only while no workout awaits the ring.
    const { [`user/${FIXTURE_USER_ID}/health/workoutsAwaitingRing`]: _, ...idleEntries } =
      ACTIVE_USER_ENTRIES;

    const readKeys = [
      ...(await listReadKeys(ACTIVE_USER_ENTRIES)),
      ...(await listReadKeys(idleEntries)),
    ];

    const unreadKeys = Object.keys(ACTIVE_USER_ENTRIES)
      .filter((key) => !DEFINITIONS.some(({ name }) => `${key}/`.includes(`/${name}/`)))
      .filter((key) => !readKeys.includes(key));
    expect(unreadKeys).toEqual([]);
  });

  it('logs no unreadable value', async () => {
    const { controls } = await launchWithEntries(ACTIVE_USER_ENTRIES);

    expect(controls.calls.loggedErrors).toEqual([]);
  });

  it('restores the interrupted workout', async () => {
    const { workout } = await launchWithEntries(ACTIVE_USER_ENTRIES);

    expect(workout.state.getState().status).toBe('interrupted');
  });

  it('uploads the queued edit', async () => {
    const { accountSync, user } = await launchWithEntries(ACTIVE_USER_ENTRIES);

    await accountSync.syncNow();

    expect(await readUserDocument(user.id, 'profile/current')).toMatchObject({ weightKg: 62 });
  });

  it('resumes a pending deletion', async () => {
    const phone = await signUpPhone();
    const entries = { [`pendingDeletion/${FIXTURE_USER_ID}`]: deletionMarker };
    await writeEntries(phone.platform.keyValueStore, entries, phone.user.id);

    const { services } = await restartPhone(phone);

    await waitForState(services.session, ({ userServices }) => userServices === null);
    expect(await hasAuthUser(phone.user.id)).toBe(false);
  });
});
