/** @file Where each exported type reads the records of one partition. */

import { dailySummaryCollection } from '../../data/collections/dailySummaries';
import { sampleCollection } from '../../data/collections/samples';
import { workoutCollection } from '../../data/collections/workouts';
import type { LocalStore } from '../../data/store/localStore';
import type { ExportType } from '../../domain/healthStore/dataTypes';
import type { PartitionUnit } from '../../domain/healthStore/exportPlan';
import {
  createRestingHeartRateRecords,
  createSampleRecords,
  createSleepRecords,
  createWorkoutRecords,
  type SampleExportType,
} from '../../domain/healthStore/exportRecords';
import type { ExportRecord } from '../../domain/healthStore/healthRecord';
import { unpackSamples } from '../../domain/samples/sampleDay';
import type { Sleep } from '../../domain/sleep/resolveSleeps';
import { addDays } from '../../domain/time/localDate';
import { readSleeps, SLEEP_SOURCES } from '../sleep/sleepReader';

type ExportSource = {
  /** Their shard keys are the partition keys. */
  collections: readonly { name: string }[];
  unit: PartitionUnit;
  /** False for samples: the wearer cannot delete one, so an absent sample was only pruned. */
  exportsDeletions: boolean;
  readRecords: (store: LocalStore, partitionKey: string, now: number) => Promise<ExportRecord[]>;
};

/** The longest month, plus the days by which a local wake date can follow the UTC start date. */
const MAX_WAKE_DATE_OFFSET_DAYS = 33;

function createSampleSource(type: SampleExportType): ExportSource {
  return {
    collections: [sampleCollection],
    unit: 'day',
    exportsDeletions: false,
    async readRecords(store, date, now) {
      const day = await store.getRepository(sampleCollection).get(date);
      return day ? createSampleRecords(type, unpackSamples(day, type), now) : [];
    },
  };
}

/** Returns a superset of the sleeps whose id or wake date is in `month`. */
function readSleepsAroundMonth(store: LocalStore, month: string): Promise<Sleep[]> {
  const firstDate = `${month}-01`;
  return readSleeps(store, {
    from: addDays(firstDate, -1),
    to: addDays(firstDate, MAX_WAKE_DATE_OFFSET_DAYS),
  });
}

export const EXPORT_SOURCES: Record<ExportType, ExportSource> = {
  steps: createSampleSource('steps'),
  distance: createSampleSource('distance'),
  calories: createSampleSource('calories'),
  hr: createSampleSource('hr'),
  spo2: createSampleSource('spo2'),
  restingHr: {
    collections: [dailySummaryCollection],
    unit: 'month',
    exportsDeletions: true,
    async readRecords(store, month, now) {
      const repository = store.getRepository(dailySummaryCollection);
      const summaries = await repository.list({ from: month, to: month });
      return createRestingHeartRateRecords(
        summaries,
        await readSleepsAroundMonth(store, month),
        now,
      );
    },
  },
  sleep: {
    collections: SLEEP_SOURCES,
    unit: 'month',
    exportsDeletions: true,
    async readRecords(store, month, now) {
      const sleeps = await readSleepsAroundMonth(store, month);
      // A sleep's id selects its partition, because a correction can change its date.
      const monthSleeps = sleeps.filter(({ id }) => id.startsWith(month));
      return createSleepRecords(monthSleeps, now);
    },
  },
  workouts: {
    collections: [workoutCollection],
    unit: 'month',
    exportsDeletions: true,
    async readRecords(store, month, now) {
      const repository = store.getRepository(workoutCollection);
      return createWorkoutRecords(await repository.list({ from: month, to: month }), now);
    },
  },
};
