import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, getDocs, setDoc, writeBatch } from 'firebase/firestore';
import { z } from 'zod';

import { UPLOADED_COLLECTIONS } from '../../src/data/account/uploadedCollections';
import {
  createRecordDocument,
  GRANTED_CONSENT,
  RULES,
  setUpRulesEnvironment,
  WITHDRAWN_CONSENT,
} from './rulesEnvironment';

const createAccount = setUpRulesEnvironment('demo-rules-collections');

const COLLECTIONS = UPLOADED_COLLECTIONS.map(({ collection, writer }) => {
  const record = jest.requireActual(`./fixtures/${collection.name}.json`);
  return { ...collection, writer, record, path: `${collection.name}/${record.id}` };
});
const PHONE_COLLECTIONS = COLLECTIONS.filter(({ writer }) => writer !== 'server');

function listAllowedFields(name) {
  const [rule] = RULES.split(`match /${name}/{recordId}`)[1].split('match /');
  const [, fieldList] = /hasOnlyFields\(data, \[([^\]]*)\]/.exec(rule);
  return ['id', ...fieldList.match(/\w+/g)];
}

/** Each enum member and null, for the fields that accept them. */
function listAlternativeValues(schema) {
  return Object.entries(schema.shape).flatMap(([field, fieldSchema]) => {
    const isNullable = fieldSchema instanceof z.ZodNullable;
    const valueSchema = isNullable ? fieldSchema.unwrap() : fieldSchema;
    const options = valueSchema instanceof z.ZodEnum ? valueSchema.options : [];
    return [...options, ...(isNullable ? [null] : [])].map((value) => [field, value]);
  });
}

function createOversizedValue(value) {
  if (typeof value === 'string') return 'x'.repeat(500_001);
  const items = Array(10_001).fill(0);
  return Array.isArray(value) ? items : { ...value, ...items };
}

describe.each(COLLECTIONS)('reading $name', ({ path, record, schema }) => {
  let account;

  beforeAll(async () => {
    account = await createAccount({ documents: { [path]: createRecordDocument(record) } });
  });

  it('has a fixture that the schema accepts', () => {
    expect(schema.parse(record)).toEqual(record);
  });

  it('lets the owner list the records', async () => {
    await assertSucceeds(getDocs(account.getOwnerReference(path).parent));
  });

  it('denies another user', async () => {
    await assertFails(getDoc(account.getOtherUserReference(path)));
  });

  it('denies a signed-out client', async () => {
    await assertFails(getDoc(account.getSignedOutReference(path)));
  });
});

it('allows one batch with a record of every collection that a phone writes', async () => {
  const { getOwnerReference } = await createAccount();
  const batch = writeBatch(getOwnerReference().firestore);

  for (const { path, record } of PHONE_COLLECTIONS) {
    batch.set(getOwnerReference(path), createRecordDocument(record));
  }

  await assertSucceeds(batch.commit());
});

it('allows the longest tag name that the schema accepts', async () => {
  const { getOwnerReference } = await createAccount();
  const tag = createRecordDocument({ id: 'tag', name: '🍷'.repeat(24), createdAt: 1000 });

  await assertSucceeds(setDoc(getOwnerReference('customTags/tag'), tag));
});

describe.each(PHONE_COLLECTIONS)('writing $name', ({ name, path, record, schema }) => {
  const fields = Object.keys(schema.shape).filter((field) => field !== 'id');
  let account;

  function writeRecord({ getOwnerReference }, overrides = {}) {
    return setDoc(getOwnerReference(path), createRecordDocument(record, overrides));
  }

  beforeAll(async () => {
    account = await createAccount();
  });

  it("allows exactly the schema's fields", () => {
    expect(listAllowedFields(name).sort()).toEqual(Object.keys(schema.shape).sort());
  });

  it('allows the owner', async () => {
    await assertSucceeds(writeRecord(account));
  });

  for (const [field, value] of listAlternativeValues(schema)) {
    it(`allows ${field} to be ${value}`, async () => {
      await assertSucceeds(writeRecord(account, { [field]: value }));
    });
  }

  it('allows a tombstone', async () => {
    const tombstone = createRecordDocument({ id: 'deleted', isDeleted: true });

    await assertSucceeds(setDoc(account.getOwnerReference(`${name}/deleted`), tombstone));
  });

  it('denies another user', async () => {
    await assertFails(setDoc(account.getOtherUserReference(path), createRecordDocument(record)));
  });

  it('denies a signed-out client', async () => {
    await assertFails(setDoc(account.getSignedOutReference(path), createRecordDocument(record)));
  });

  it('denies a delete', async () => {
    await assertFails(deleteDoc(account.getOwnerReference(path)));
  });

  it.each(['unknownField', 'flow', 'role', 'plan', 'entitlements'])(
    'denies the field %s',
    async (field) => {
      await assertFails(writeRecord(account, { [field]: 'value' }));
    },
  );

  it.each(fields)('denies a timestamp as %s', async (field) => {
    await assertFails(writeRecord(account, { [field]: new Date(0) }));
  });

  for (const field of fields.filter((each) => ['string', 'object'].includes(typeof record[each]))) {
    it(`denies an oversized ${field}`, async () => {
      await assertFails(writeRecord(account, { [field]: createOversizedValue(record[field]) }));
    });
  }

  it('denies a write without consent', async () => {
    const consent = { ...GRANTED_CONSENT, storeHealthData: false };

    await assertFails(writeRecord(await createAccount({ consent })));
  });

  it('denies a write after withdrawal', async () => {
    await assertFails(writeRecord(await createAccount({ consent: WITHDRAWN_CONSENT })));
  });

  it('denies a stale write after a new grant', async () => {
    const consent = { ...GRANTED_CONSENT, consentVersion: 1 };

    await assertFails(writeRecord(await createAccount({ consent })));
  });

  it("denies a queued write with a deleted user's token", async () => {
    await assertFails(writeRecord(await createAccount({ hasUser: false, consent: null })));
  });
});
