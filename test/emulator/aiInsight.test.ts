import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { httpsCallable } from 'firebase/functions';

import { FIREBASE_OPTIONS } from '../../dev/firebaseProject';
import { handleInsightRequest } from '../../functions/src/insight/handleInsightRequest';
import { readNightRecords } from '../../functions/src/insight/readNightRecords';
import { sleepCorrectionCollection } from '../../src/data/collections/sleepCorrections';
import { insightRequestSchema } from '../../src/domain/insight/insightRequest';
import { listDates } from '../../src/domain/time/localDate';
import { loadInsightChat } from '../../src/services/insight/insightChat';
import { signUpPhone } from '../support/accountPhones';
import { readUserDocument } from '../support/firestore';
import { sendCompletion, startModelServer } from '../support/modelServer';
import { startPhone } from '../support/phone';
import { createSampleSeries, createSleepRecord } from '../support/sleep';

const AI_CONSENT = { storeHealthData: true, aiInsights: true };
const NIGHT = createSleepRecord('2027-01-07T23:00+01:00');
const NIGHT_ID = '2027-01-07T22:00';

async function signUpWearer({ consent = AI_CONSENT, isUploaded = true } = {}) {
  const phone = await signUpPhone(consent);
  await phone.history.importRingHistory({
    samples: createSampleSeries('hr', '2027-01-08T01:00+01:00', 5, [54, 52, 50]),
    sleepRecords: [NIGHT],
  });
  if (isUploaded) await phone.accountSync.syncNow();
  return phone;
}

function createRequest(overrides = {}) {
  return {
    sleepSessionId: NIGHT_ID,
    question: 'How was my deep sleep?',
    locale: 'en',
    requestId: randomUUID(),
    ...overrides,
  };
}

/** Resolves to the response, or to `{ code }` for an error. */
function callFunction({ services }, overrides = {}) {
  return httpsCallable(
    services.firebase.functions,
    'aiInsight',
  )(createRequest(overrides)).then(
    ({ data }) => data,
    ({ code }) => ({ code }),
  );
}

function readStoredInsight({ user }) {
  return readUserDocument(user.id, `insights/${NIGHT_ID}`);
}

function correctNight({ store }, change) {
  const correction = {
    id: NIGHT_ID,
    recordedStart: NIGHT.start,
    recordedEnd: NIGHT.end,
    start: null,
    end: null,
    isFalseSleep: false,
  };
  return store.getRepository(sleepCorrectionCollection).put([{ ...correction, ...change }]);
}

/**
 * Runs the handler in this process against the Firestore emulator. The Functions emulator has no
 * model, and starts a process per concurrent request; `bench insight` sends 20 through it.
 */
function runHandler({ user }, model = null) {
  return handleInsightRequest(user.id, insightRequestSchema.parse(createRequest()), model).catch(
    ({ code }) => ({ code }),
  );
}

async function listConcurrentOutcomes(requestCount, sendRequest) {
  const results = await Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
  return results.map(({ text, code }) => (text ? 'answered' : code)).sort();
}

let adminApp;

beforeAll(() => {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('FIRESTORE_EMULATOR_HOST must be set');
  adminApp = initializeApp({ projectId: FIREBASE_OPTIONS.projectId });
});

afterAll(() => deleteApp(adminApp));

describe('access', () => {
  it('rejects a signed-out caller', async () => {
    expect(await callFunction(await startPhone())).toEqual({ code: 'functions/unauthenticated' });
  });

  it('rejects a caller without AI consent', async () => {
    const phone = await signUpWearer({ consent: { ...AI_CONSENT, aiInsights: false } });

    expect(await callFunction(phone)).toEqual({ code: 'functions/permission-denied' });
  });

  it("does not find another user's night", async () => {
    await signUpWearer();

    expect(await callFunction(await signUpPhone(AI_CONSENT))).toEqual({
      code: 'functions/not-found',
    });
  });

  it.each([
    ['an empty question', { question: '  ' }],
    ['an oversized question', { question: 'a'.repeat(501) }],
    ['a path as sleepSessionId', { sleepSessionId: 'a/b/c' }],
  ])('rejects %s', async (_name, overrides) => {
    expect(await callFunction(await signUpPhone(AI_CONSENT), overrides)).toEqual({
      code: 'functions/invalid-argument',
    });
  });
});

it.each([{ timeZone: 'GMT+01:00' }, { languageTag: 'en_US_POSIX' }])(
  'answers a phone that reports %j, which Intl rejects',
  async (overrides) => {
    const phone = await signUpWearer();

    const { text } = await callFunction(phone, { question: 'When did I wake up?', ...overrides });

    expect(text).toContain('**03:00**');
  },
);

it('reads only the night and the 14 days before it', async () => {
  const phone = await signUpPhone(AI_CONSENT);
  await phone.history.importRingHistory({
    samples: [],
    sleepRecords: listDates({ from: '2026-12-17', to: '2027-01-07' }).map((date) =>
      createSleepRecord(`${date}T23:00+01:00`),
    ),
  });
  await phone.accountSync.syncNow();

  const { sleeps, summaries } = await readNightRecords(phone.user.id, '2027-01-04T22:00');

  const expectedDates = listDates({ from: '2026-12-22', to: '2027-01-05' });
  expect(sleeps.map(({ date }) => date)).toEqual(expectedDates);
  expect(summaries.map(({ id }) => id)).toEqual(expectedDates);
});

describe('question limit', () => {
  it('does not count the summary', async () => {
    expect(await callFunction(await signUpWearer(), { question: null })).toEqual({
      text: expect.stringMatching(/6h\s50m/),
      source: 'explainer',
      remainingQuestionCount: 10,
    });
  });

  it('answers exactly 10 of 20 concurrent questions', async () => {
    const phone = await signUpWearer();

    const outcomes = await listConcurrentOutcomes(20, () => runHandler(phone));

    expect(outcomes).toEqual([
      ...Array(10).fill('answered'),
      ...Array(10).fill('resource-exhausted'),
    ]);
    expect((await readStoredInsight(phone)).messages).toHaveLength(20);
  });

  it('gives the last question to one of three function instances', async () => {
    const phone = await signUpWearer();
    for (let index = 0; index < 9; index += 1) await runHandler(phone);

    const outcomes = await listConcurrentOutcomes(3, () => callFunction(phone));

    expect(outcomes).toEqual(['answered', ...Array(2).fill('functions/resource-exhausted')]);
  });

  it('counts concurrent and later retries of a request id once', async () => {
    const phone = await signUpWearer();
    const sendRequest = () => callFunction(phone, { requestId: 'request-1' });

    const results = [...(await Promise.all([sendRequest(), sendRequest()])), await sendRequest()];

    expect(results.map((result) => result.remainingQuestionCount)).toEqual([9, 9, 9]);
  });
});

describe('the insight service', () => {
  it('uploads the night before it requests the summary', async () => {
    const phone = await signUpWearer({ isUploaded: false });

    await phone.insight.requestSummary(NIGHT_ID);

    expect(await loadInsightChat(phone, NIGHT_ID)).toMatchObject({
      hasCurrentSummary: true,
      insight: { context: { facts: { restingHr: { value: 51 } } } },
    });
  });

  it('marks the summary as outdated after an edit', async () => {
    const phone = await signUpWearer();
    await phone.insight.requestSummary(NIGHT_ID);

    await correctNight(phone, { end: Date.parse('2027-01-08T05:00+01:00') });

    expect((await loadInsightChat(phone, NIGHT_ID)).hasCurrentSummary).toBe(false);
  });

  it('writes a new summary for an edited night and keeps its question count', async () => {
    const phone = await signUpWearer();
    await callFunction(phone);
    await correctNight(phone, { end: Date.parse('2027-01-08T05:00+01:00') });

    await phone.insight.requestSummary(NIGHT_ID);

    expect(await readStoredInsight(phone)).toMatchObject({
      summary: expect.stringMatching(/5h\s50m/),
      questionCount: 1,
    });
  });

  it('does not explain a deleted night', async () => {
    const phone = await signUpWearer();
    await correctNight(phone, { isFalseSleep: true });

    await expect(phone.insight.requestSummary(NIGHT_ID)).rejects.toMatchObject({
      code: 'functions/not-found',
    });
  });

  it('records both kinds of request in the upload log', async () => {
    const phone = await signUpWearer();

    await phone.insight.requestSummary(NIGHT_ID);
    await phone.insight.askQuestion(createRequest());

    expect((await phone.uploadLog.list()).slice(0, 2)).toMatchObject([
      { kind: 'aiQuestion', count: 1 },
      { kind: 'aiSummary', count: 1 },
    ]);
  });
});

describe('consent withdrawn while the model writes', () => {
  async function withdrawStorage(consent) {
    await consent.withdraw();
    await consent.sync();
  }

  it.each([
    ['AI consent is turned off', (consent) => consent.save({ ...AI_CONSENT, aiInsights: false })],
    ['storage is withdrawn', withdrawStorage],
    [
      'storage is withdrawn and granted again',
      (consent) => withdrawStorage(consent).then(() => consent.save(AI_CONSENT)),
    ],
  ])('stores nothing when %s', async (_name, changeConsent) => {
    const phone = await signUpWearer();
    const { model } = await startModelServer(async (response) => {
      await changeConsent(phone.consent);
      sendCompletion(response, 'A good night.');
    });

    const result = handleInsightRequest(
      phone.user.id,
      insightRequestSchema.parse(createRequest()),
      model,
    );

    await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
    expect(await readStoredInsight(phone)).toBeNull();
  });
});
