/** @file Inspects the emulators' data as an administrator, to whom the rules do not apply. */

import { EMULATOR_HOST, FIREBASE_OPTIONS } from '../../dev/firebaseProject';
import { emulators } from '../../firebase.json';

const { projectId } = FIREBASE_OPTIONS;
const DOCUMENTS_NAME = `projects/${projectId}/databases/(default)/documents`;
const DOCUMENTS_URL = `http://${EMULATOR_HOST}:${emulators.firestore.port}/v1/${DOCUMENTS_NAME}`;
const ACCOUNTS_URL = `http://${EMULATOR_HOST}:${emulators.auth.port}/identitytoolkit.googleapis.com/v1/projects/${projectId}/accounts`;

async function sendRequest(url, body = undefined) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
  return JSON.parse(await response.text());
}

function decodeFields(fields = {}) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, decodeValue(value)]),
  );
}

function decodeValue(value) {
  if ('mapValue' in value) return decodeFields(value.mapValue.fields);
  if ('arrayValue' in value) return (value.arrayValue.values ?? []).map(decodeValue);
  if ('integerValue' in value) return Number(value.integerValue);
  return Object.values(value)[0];
}

async function listCollection(userUrl, collectionId) {
  const results = await sendRequest(`${userUrl}:runQuery`, {
    structuredQuery: { from: [{ collectionId }] },
  });
  return results.map(({ document }) => document);
}

/** Returns `{ path, data }` for `users/{userId}` and each document of every collection under it. */
export async function listUserDocuments(userId) {
  const userUrl = `${DOCUMENTS_URL}/users/${userId}`;
  const { collectionIds = [] } = await sendRequest(`${userUrl}:listCollectionIds`, {
    pageSize: 1000,
  });
  const documents = await Promise.all([
    sendRequest(userUrl),
    ...collectionIds.sort().map((collectionId) => listCollection(userUrl, collectionId)),
  ]);
  return documents
    .flat()
    .filter(Boolean)
    .map(({ name, fields }) => ({
      path: name.slice(`${DOCUMENTS_NAME}/`.length),
      data: decodeFields(fields),
    }));
}

/** `path` is relative to `users/{userId}`. Returns null for an absent document. */
export async function readUserDocument(userId, path) {
  const document = await sendRequest(`${DOCUMENTS_URL}/users/${userId}/${path}`);
  return document && decodeFields(document.fields);
}

export async function hasAuthUser(userId) {
  const { users = [] } = await sendRequest(`${ACCOUNTS_URL}:lookup`, { localId: [userId] });
  return users.length > 0;
}
