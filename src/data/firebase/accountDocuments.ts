/** @file Reads and writes the record documents under `users/{uid}`. Every request has a timeout. */

import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  increment,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { REVISIONS_PATH } from '../../domain/account/accountLayout';
import type { Clock } from '../../platform/Clock';
import { applyTimeout } from '../../utils/timers';
import type { StoredRecord } from '../store/collection';

const REQUEST_TIMEOUT_MS = 30_000;

const timestampSchema = z.instanceof(Timestamp);

const documentSchema = z.looseObject({
  consentVersion: z.int(),
  editedAt: z.number(),
  updatedAt: timestampSchema,
  isDeleted: z.boolean().default(false),
});

const revisionsSchema = z.record(
  z.string(),
  z.object({
    revision: z.int(),
    updatedAt: timestampSchema.transform((timestamp) => timestamp.toMillis()),
  }),
);

/** `revision` counts the commits to a collection, and `updatedAt` is the server time of the last. */
export type Revisions = z.infer<typeof revisionsSchema>;

export type AccountDocument = {
  id: string;
  editedAt: number;
  updatedAt: Timestamp;
  isDeleted: boolean;
  /** The record's fields, not yet validated. */
  fields: unknown;
};

export type RecordWrite = {
  collectionName: string;
  id: string;
  editedAt: number;
  /** Null writes a tombstone. */
  record: StoredRecord | null;
  shouldMerge: boolean;
};

/** `fromId` is inclusive; `afterId` and `beforeId` are exclusive. */
type IdRange = { fromId?: string; afterId?: string; beforeId?: string };

export type AccountDocuments = {
  readRevisions: () => Promise<Revisions>;
  read: (collectionName: string, id: string) => Promise<AccountDocument | null>;
  count: (collectionName: string, range: IdRange) => Promise<number>;
  listById: (
    collectionName: string,
    options: IdRange & { direction: 'asc' | 'desc'; pageSize: number },
  ) => Promise<AccountDocument[]>;
  /** In order of `updatedAt`. `after` is the last document of the previous page. */
  listChanges: (
    collectionName: string,
    options: { sinceTs: number; after?: AccountDocument; pageSize: number },
  ) => Promise<AccountDocument[]>;
  /** Atomic. It increments the revision of each written collection once. */
  commit: (writes: readonly RecordWrite[], consentVersion: number) => Promise<void>;
};

/** Every other failure is temporary. A network failure has the code `unknown`. */
export function isRefusal(error: unknown): boolean {
  const { code } = z.object({ code: z.string() }).safeParse(error).data ?? {};
  return code === 'permission-denied' || code === 'invalid-argument';
}

function parseDocument(snapshot: QueryDocumentSnapshot): AccountDocument {
  const { consentVersion, editedAt, updatedAt, isDeleted, ...fields } = documentSchema.parse(
    snapshot.data(),
  );
  return { id: snapshot.id, editedAt, updatedAt, isDeleted, fields };
}

// Firestore cannot scan document keys in descending order, so the queries use the `id` field.
function getIdConstraints({ fromId, afterId, beforeId }: IdRange): QueryConstraint[] {
  return [
    ...(fromId ? [where('id', '>=', fromId)] : []),
    ...(afterId ? [where('id', '>', afterId)] : []),
    ...(beforeId ? [where('id', '<', beforeId)] : []),
  ];
}

export function createAccountDocuments(
  firestore: Firestore,
  userId: string,
  clock: Clock,
): AccountDocuments {
  const userReference = doc(firestore, 'users', userId);
  const revisionsReference = doc(userReference, REVISIONS_PATH);

  function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
    return applyTimeout(request, clock, REQUEST_TIMEOUT_MS);
  }

  function createQuery(collectionName: string, constraints: QueryConstraint[]): Query {
    return query(collection(userReference, collectionName), ...constraints);
  }

  async function listDocuments(
    collectionName: string,
    constraints: QueryConstraint[],
  ): Promise<AccountDocument[]> {
    const { docs } = await awaitResponse(getDocs(createQuery(collectionName, constraints)));
    return docs.map(parseDocument);
  }

  return {
    async readRevisions() {
      const snapshot = await awaitResponse(getDoc(revisionsReference));
      return revisionsSchema.parse(snapshot.get('collections') ?? {});
    },

    async read(collectionName, id) {
      const snapshot = await awaitResponse(getDoc(doc(userReference, collectionName, id)));
      return snapshot.exists() ? parseDocument(snapshot) : null;
    },

    async count(collectionName, range) {
      const countQuery = createQuery(collectionName, getIdConstraints(range));
      return (await awaitResponse(getCount(countQuery))).data().count;
    },

    listById: (collectionName, { direction, pageSize, ...range }) =>
      listDocuments(collectionName, [
        ...getIdConstraints(range),
        orderBy('id', direction),
        limit(pageSize),
      ]),

    listChanges: (collectionName, { sinceTs, after, pageSize }) =>
      listDocuments(collectionName, [
        where('updatedAt', '>=', Timestamp.fromMillis(sinceTs)),
        orderBy('updatedAt'),
        orderBy(documentId()),
        ...(after ? [startAfter(after.updatedAt, after.id)] : []),
        limit(pageSize),
      ]),

    async commit(writes, consentVersion) {
      const batch = writeBatch(firestore);
      const updatedAt = serverTimestamp();
      for (const { collectionName, id, editedAt, record, shouldMerge } of writes) {
        batch.set(
          doc(userReference, collectionName, id),
          { ...(record ?? { id, isDeleted: true }), consentVersion, editedAt, updatedAt },
          { merge: shouldMerge && record !== null },
        );
      }
      const collections = Object.fromEntries(
        writes.map(({ collectionName }) => [collectionName, { revision: increment(1), updatedAt }]),
      );
      batch.set(revisionsReference, { consentVersion, collections }, { merge: true });
      await awaitResponse(batch.commit());
    },
  };
}
