/** @file Stores the ring's history and the wearer's corrections, and keeps derived records current. */

import { Mutex } from 'async-mutex';
import { extent } from 'd3-array';

import { sampleCollection } from '../../data/collections/samples';
import { sleepCorrectionCollection } from '../../data/collections/sleepCorrections';
import { sleepSessionCollection } from '../../data/collections/sleepSessions';
import type { Sample } from '../../domain/samples/sample';
import { mergeSleepRecords } from '../../domain/sleep/mergeSleepRecords';
import {
  listActiveCorrections,
  NO_SLEEP_CHANGE,
  type SleepChange,
} from '../../domain/sleep/sleepCorrection';
import type { SleepRecord } from '../../domain/sleep/sleepSession';
import { getUtcDate, type DateRange } from '../../domain/time/localDate';
import { widenDateRange } from '../../domain/time/ranges';
import type { TimeRange } from '../../domain/time/timeZone';
import type { Unsubscribe } from '../../types/subscription';
import { readStoredSleeps } from '../sleep/sleepReader';
import type { Lifecycle } from '../UserContext';
import { updateDerivedRecords, type HistoryContext } from './derivedRecords';
import { markWakeDateOutdated, recomputeOutdatedWakeDates } from './outdatedWakeDates';

export type RingHistory = { samples: readonly Sample[]; sleepRecords: readonly SleepRecord[] };

export type HistoryService = Lifecycle & {
  /** Idempotent, and independent of the order of batches. Repeat the call if it does not resolve. */
  importRingHistory: (history: RingHistory) => Promise<void>;
  correctSleep: (sessionId: string, range: TimeRange) => Promise<void>;
  deleteSleep: (sessionId: string) => Promise<void>;
  /** Reverts `correctSleep` and `deleteSleep`. */
  restoreSleep: (sessionId: string) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
};

function getSampleRange(samples: readonly Sample[]): TimeRange | null {
  const [first, last] = extent(samples, ({ ts }) => ts);
  return first === undefined ? null : { start: first, end: last + 1 };
}

/** The local dates and wake dates that `ranges` can belong to in any time zone. */
function getAffectedDates(ranges: TimeRange[]): DateRange | null {
  const [first, last] = extent(ranges.flatMap(({ start, end }) => [start, end]));
  if (first === undefined) return null;
  return widenDateRange({ from: getUtcDate(first), to: getUtcDate(last) }, 1);
}

export function createHistoryService(context: HistoryContext): HistoryService {
  const { platform, store } = context;
  const sessionRepository = store.getRepository(sleepSessionCollection);
  const mutex = new Mutex();
  let unsubscribe: Unsubscribe | undefined;

  async function importHistory({ samples, sleepRecords }: RingHistory): Promise<void> {
    const sampleRange = getSampleRange(samples);
    const dates = getAffectedDates(
      [sampleRange, ...sleepRecords].filter((range) => range !== null),
    );
    if (!dates) return;

    await context.samples.put(samples);
    if (sleepRecords.length > 0) {
      const { sessions } = await readStoredSleeps(store, dates);
      await sessionRepository.put(mergeSleepRecords(sessions, sleepRecords));
    }
    await updateDerivedRecords(context, dates, {
      kind: 'import',
      sampleRange,
      sleepRanges: sleepRecords,
    });
  }

  function queueRecomputation(): Promise<void> {
    return mutex
      .runExclusive(() => recomputeOutdatedWakeDates(context))
      .catch((error: unknown) => platform.logError('update sleep summaries', error));
  }

  /** Replaces every correction of the session, including those of a session that it absorbed. */
  async function writeCorrection(sessionId: string, change: SleepChange): Promise<void> {
    const session = await sessionRepository.get(sessionId);
    if (!session) throw new RangeError('sessionId must identify a stored sleep session');
    const dates = widenDateRange({ from: session.date, to: session.date }, 1);
    const { corrections } = await readStoredSleeps(store, dates);

    await markWakeDateOutdated(store, session.date);
    await store.getRepository(sleepCorrectionCollection).put([
      ...listActiveCorrections(session, corrections)
        .filter(({ id }) => id !== sessionId)
        .map((correction) => ({ ...correction, ...NO_SLEEP_CHANGE })),
      {
        id: sessionId,
        recordedStart: session.start,
        recordedEnd: session.end,
        start: change.start === session.start ? null : change.start,
        end: change.end === session.end ? null : change.end,
        isFalseSleep: change.isFalseSleep,
      },
    ]);
    await recomputeOutdatedWakeDates(context);
  }

  const changeSleep = (sessionId: string, change: Partial<SleepChange>): Promise<void> =>
    mutex.runExclusive(() => writeCorrection(sessionId, { ...NO_SLEEP_CHANGE, ...change }));

  return {
    start() {
      // The samples of a corrected night may be downloaded after the correction.
      unsubscribe = store.onChange((name) => {
        if (name === sampleCollection.name) void queueRecomputation();
      });
      return queueRecomputation();
    },

    dispose() {
      unsubscribe?.();
      return mutex.waitForUnlock();
    },

    waitUntilIdle: () => mutex.waitForUnlock(),
    importRingHistory: (history) => mutex.runExclusive(() => importHistory(history)),
    correctSleep: (sessionId, { start, end }) => changeSleep(sessionId, { start, end }),
    deleteSleep: (sessionId) => changeSleep(sessionId, { isFalseSleep: true }),
    restoreSleep: (sessionId) => changeSleep(sessionId, NO_SLEEP_CHANGE),
  };
}
