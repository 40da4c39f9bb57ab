import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { SAMPLE_SOURCES, SAMPLE_TYPES } from '../../src/domain/samples/sample';
import { packSamples } from '../../src/domain/samples/sampleDay';
import workout from './fixtures/workouts.json';
import {
  createRecordDocument,
  GRANTED_CONSENT,
  setUpRulesEnvironment,
  WITHDRAWN_CONSENT,
} from './rulesEnvironment';

const createAccount = setUpRulesEnvironment('demo-rules-records');

const WORKOUT_PATH = `workouts/${workout.id}`;
const TOMBSTONE = { id: workout.id, isDeleted: true };

async function writeAsOwner(path, data, accountOptions = {}) {
  const { getOwnerReference } = await createAccount(accountOptions);
  await setDoc(getOwnerReference(path), data);
}

function replaceWorkout(storedRecord, document) {
  return writeAsOwner(WORKOUT_PATH, document, {
    documents: { [WORKOUT_PATH]: createRecordDocument(storedRecord, { editedAt: 1000 }) },
  });
}

describe('edits', () => {
  it('allows a later edit', async () => {
    await assertSucceeds(
      replaceWorkout(workout, createRecordDocument(workout, { editedAt: 1001 })),
    );
  });

  it('allows the retry of an edit', async () => {
    await assertSucceeds(
      replaceWorkout(workout, createRecordDocument(workout, { editedAt: 1000 })),
    );
  });

  it('denies an earlier edit', async () => {
    await assertFails(replaceWorkout(workout, createRecordDocument(workout, { editedAt: 999 })));
  });

  it('denies replacing a record with an edit of unknown time', async () => {
    const document = createRecordDocument(workout, { editedAt: 0 });

    await assertFails(
      writeAsOwner(WORKOUT_PATH, document, { documents: { [WORKOUT_PATH]: document } }),
    );
  });

  it('denies an updatedAt that the client chose', async () => {
    const document = createRecordDocument(workout, { updatedAt: new Date(0) });

    await assertFails(writeAsOwner(WORKOUT_PATH, document));
  });

  it('denies an id that differs from the document id', async () => {
    await assertFails(writeAsOwner('workouts/other-id', createRecordDocument(workout)));
  });

  it('allows a write under a new grant', async () => {
    const consent = { ...GRANTED_CONSENT, consentVersion: 1 };
    const document = createRecordDocument(workout, { consentVersion: 1 });

    await assertSucceeds(writeAsOwner(WORKOUT_PATH, document, { consent }));
  });
});

describe('tombstones', () => {
  it('allows a tombstone to replace a later edit', async () => {
    await assertSucceeds(replaceWorkout(workout, createRecordDocument(TOMBSTONE, { editedAt: 1 })));
  });

  it('denies a later edit of a deleted record', async () => {
    await assertFails(replaceWorkout(TOMBSTONE, createRecordDocument(workout, { editedAt: 2000 })));
  });

  it('denies a tombstone with content', async () => {
    await assertFails(writeAsOwner(WORKOUT_PATH, createRecordDocument(workout, TOMBSTONE)));
  });
});

describe('samples', () => {
  function writeSeries(series) {
    return writeAsOwner('samples/1970-01-01', createRecordDocument({ id: '1970-01-01', series }));
  }

  it('allows every type and source', async () => {
    const samples = SAMPLE_TYPES.flatMap((type) =>
      SAMPLE_SOURCES.map((source) => ({ type, source, ts: 0, value: 1 })),
    );

    await assertSucceeds(writeSeries(packSamples(samples)[0].series));
  });

  it('denies an unknown series', async () => {
    await assertFails(writeSeries({ flow_spot: { 0: 1 } }));
  });

  it('denies an oversized series', async () => {
    await assertFails(writeSeries({ hr_ring: { ...Array(10_001).fill(60) } }));
  });
});

describe('collections that a client cannot write', () => {
  it('denies an unknown collection', async () => {
    await assertFails(writeAsOwner('notes/1', createRecordDocument({ id: '1' })));
  });

  it('denies a subcollection of a record', async () => {
    await assertFails(writeAsOwner(`${WORKOUT_PATH}/laps/1`, createRecordDocument({ id: '1' })));
  });

  it('denies the period toggle in the health store settings', async () => {
    const settings = { id: 'current', enabled: true, types: { period: true } };

    await assertFails(writeAsOwner('syncSettings/current', createRecordDocument(settings)));
  });

  it('denies cycle data', async () => {
    const entry = { id: '2027-01-08', flow: 'medium', symptoms: ['cramps'] };

    await assertFails(writeAsOwner('cycleEntries/2027-01-08', createRecordDocument(entry)));
  });

  describe('insights', () => {
    const consent = { ...GRANTED_CONSENT, aiInsights: true };
    const insight = createRecordDocument({ id: '1', summary: 'text', messages: ['question'] });

    it('denies a client-written insight', async () => {
      await assertFails(writeAsOwner('insights/1', insight, { consent }));
    });

    it("denies resetting an insight's questions", async () => {
      const account = await createAccount({ consent, documents: { 'insights/1': insight } });

      await assertFails(updateDoc(account.getOwnerReference('insights/1'), { messages: [] }));
    });

    it('denies deleting an insight', async () => {
      const account = await createAccount({ consent, documents: { 'insights/1': insight } });

      await assertFails(deleteDoc(account.getOwnerReference('insights/1')));
    });
  });
});

describe('revisions', () => {
  const path = 'revisions/current';
  const revisions = { consentVersion: 0, collections: { workouts: { revision: 1 } } };

  it('allows the owner to write', async () => {
    await assertSucceeds(writeAsOwner(path, revisions));
  });

  it('denies a write after withdrawal', async () => {
    await assertFails(writeAsOwner(path, revisions, { consent: WITHDRAWN_CONSENT }));
  });

  it('denies a plan field', async () => {
    await assertFails(writeAsOwner(path, { ...revisions, plan: 'premium' }));
  });

  it("denies another user's write", async () => {
    await assertFails(setDoc((await createAccount()).getOtherUserReference(path), revisions));
  });

  it("denies another user's read", async () => {
    await assertFails(getDoc((await createAccount()).getOtherUserReference(path)));
  });
});
