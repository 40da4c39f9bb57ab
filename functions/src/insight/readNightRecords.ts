/** @file Reads one night and its baseline period from the caller's account. */

import { FieldPath, getFirestore, type Query } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { z } from 'zod';

import {
  getContextDates,
  type NightRecords,
} from '../../../src/domain/insight/buildInsightContext';
import { isScoredSleep, resolveSleeps } from '../../../src/domain/sleep/resolveSleeps';
import { sleepCorrectionSchema } from '../../../src/domain/sleep/sleepCorrection';
import { sleepSessionSchema } from '../../../src/domain/sleep/sleepSession';
import { getSleepIdRange } from '../../../src/domain/sleep/sleepSessionId';
import { dailySummarySchema } from '../../../src/domain/summary/dailySummary';
import { addDays, type DateRange } from '../../../src/domain/time/localDate';

/** The consent covers sleep and overnight vitals, so the daytime fields are not even read. */
const overnightSummarySchema = dailySummarySchema.omit({
  steps: true,
  distanceM: true,
  activeKcal: true,
  stress: true,
});
const UNREAD_SUMMARY_FIELDS = { steps: null, distanceM: null, activeKcal: null, stress: null };

/** Reads only the fields of `schema`. Like the phone, it skips tombstones and invalid records. */
async function listRecords<Schema extends z.ZodObject>(
  collection: Query,
  schema: Schema,
  idDates: DateRange,
): Promise<z.output<Schema>[]> {
  const { docs } = await collection
    .orderBy(FieldPath.documentId())
    .startAt(idDates.from)
    .endBefore(addDays(idDates.to, 1))
    .select(...Object.keys(schema.shape))
    .get();
  return docs.flatMap((document) => {
    const result = schema.safeParse(document.data());
    return result.success ? [result.data] : [];
  });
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

  // A correction can move the wake date by a day.
  const dates = {
    from: getContextDates(addDays(session.date, -1)).from,
    to: addDays(session.date, 1),
  };
  const [sessions, corrections, summaries] = await Promise.all([
    listRecords(user.collection('sleepSessions'), sleepSessionSchema, getSleepIdRange(dates)),
    listRecords(user.collection('sleepCorrections'), sleepCorrectionSchema, getSleepIdRange(dates)),
    listRecords(user.collection('dailySummaries'), overnightSummarySchema, dates),
  ]);
  const sleeps = resolveSleeps(sessions, corrections);
  const night = sleeps.filter(isScoredSleep).find(({ id }) => id === sleepSessionId);
  if (!night) {
    throw new HttpsError('not-found', `sleepSessionId=${sleepSessionId} is a nap or was deleted`);
  }
  return {
    night,
    sleeps,
    summaries: summaries.map((summary) => ({ ...summary, ...UNREAD_SUMMARY_FIELDS })),
  };
}
