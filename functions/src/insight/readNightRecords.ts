/** @file Reads what the consent covers: one night and the 14 days before it. */

import {
  FieldPath,
  getFirestore,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { z } from 'zod';

import {
  getContextDates,
  type NightRecords,
} from '../../../src/domain/insight/buildInsightContext';
import {
  isScoredSleep,
  resolveSleeps,
  type ScoredSleep,
  type Sleep,
} from '../../../src/domain/sleep/resolveSleeps';
import { sleepCorrectionSchema } from '../../../src/domain/sleep/sleepCorrection';
import { sleepSessionSchema, type SleepSession } from '../../../src/domain/sleep/sleepSession';
import { dailySummarySchema } from '../../../src/domain/summary/dailySummary';

/** The consent covers sleep and overnight vitals, so the daytime fields are not even read. */
const overnightSummarySchema = dailySummarySchema.pick({
  id: true,
  utcOffsetMin: true,
  sleepScore: true,
  asleepMin: true,
  restingHr: true,
  hrvAvg: true,
  respAvg: true,
  tempC: true,
  tempDevC: true,
});
const UNREAD_SUMMARY_FIELDS = { steps: null, distanceM: null, activeKcal: null, stress: null };

/** Reads only the fields of `schema`. Like the phone, it skips tombstones and invalid records. */
async function listRecords<Schema extends z.ZodObject>(
  query: Query,
  schema: Schema,
): Promise<z.output<Schema>[]> {
  const { docs } = await query.select(...Object.keys(schema.shape)).get();
  return docs.flatMap((document) => {
    const result = schema.safeParse(document.data());
    return result.success ? [result.data] : [];
  });
}

/** `sessions` must not be empty. */
async function readCorrectedSleeps(
  user: DocumentReference,
  sessions: readonly SleepSession[],
): Promise<Sleep[]> {
  const query = user
    .collection('sleepCorrections')
    .where('recordedStart', '>=', Math.min(...sessions.map(({ start }) => start)))
    .where('recordedStart', '<', Math.max(...sessions.map(({ end }) => end)));
  return resolveSleeps(sessions, await listRecords(query, sleepCorrectionSchema));
}

function requireNight(sleeps: readonly Sleep[], sleepSessionId: string): ScoredSleep {
  const night = sleeps.filter(isScoredSleep).find(({ id }) => id === sleepSessionId);
  if (!night) {
    throw new HttpsError('not-found', `sleepSessionId=${sleepSessionId} is a nap or was deleted`);
  }
  return night;
}

export async function readNightRecords(
  userId: string,
  sleepSessionId: string,
): Promise<NightRecords> {
  const user = getFirestore().doc(`users/${userId}`);
  const snapshot = await user.collection('sleepSessions').doc(sleepSessionId).get();
  const session = sleepSessionSchema.safeParse(snapshot.data()).data;
  if (!session) {
    throw new HttpsError('not-found', `sleepSessionId=${sleepSessionId} is not in the account`);
  }

  // A correction can move the wake date, and with it the dates that the consent covers.
  const { date } = requireNight(await readCorrectedSleeps(user, [session]), sleepSessionId);
  const { from, to } = getContextDates(date);
  const [sessions, summaries] = await Promise.all([
    listRecords(
      user.collection('sleepSessions').orderBy('date').startAt(from).endAt(to),
      sleepSessionSchema,
    ),
    listRecords(
      user.collection('dailySummaries').orderBy(FieldPath.documentId()).startAt(from).endAt(to),
      overnightSummarySchema,
    ),
  ]);
  const otherSessions = sessions.filter(({ id }) => id !== sleepSessionId);
  const sleeps = await readCorrectedSleeps(user, [...otherSessions, session]);
  return {
    night: requireNight(sleeps, sleepSessionId),
    sleeps,
    summaries: summaries.map((summary) => ({ ...summary, ...UNREAD_SUMMARY_FIELDS })),
  };
}
