/** @file Converts records to and from the formats of Health Connect. */

import {
  DeviceType,
  ExerciseType,
  MenstruationFlow,
  RecordingMethod,
  SleepStageType,
  type HealthConnectRecord,
  type Metadata,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { z } from 'zod';

import type { HealthDataType } from '../../../domain/healthStore/dataTypes';
import type { ExportRecord, PeriodRecord } from '../../../domain/healthStore/healthRecord';
import { getPeriodDates } from '../../../domain/healthStore/periodDates';
import type { TimeRange } from '../../../domain/time/timeZone';

const SECONDS_PER_MINUTE = 60;

/** `MenstruationFlow` and `MenstruationPeriod` share one permission. */
export const RECORD_TYPES = {
  steps: 'Steps',
  distance: 'Distance',
  calories: 'ActiveCaloriesBurned',
  hr: 'HeartRate',
  restingHr: 'RestingHeartRate',
  spo2: 'OxygenSaturation',
  sleep: 'SleepSession',
  workouts: 'ExerciseSession',
  height: 'Height',
  weight: 'Weight',
  period: 'MenstruationFlow',
} as const satisfies Record<HealthDataType, RecordType>;

const SLEEP_STAGES = {
  awake: SleepStageType.AWAKE,
  light: SleepStageType.LIGHT,
  deep: SleepStageType.DEEP,
  rem: SleepStageType.REM,
};

const EXERCISE_TYPES = {
  run: ExerciseType.RUNNING,
  walk: ExerciseType.WALKING,
  cycle: ExerciseType.BIKING,
  strength: ExerciseType.STRENGTH_TRAINING,
  other: ExerciseType.OTHER_WORKOUT,
};

const FLOWS = new Map<number | undefined, PeriodRecord['flow']>([
  [MenstruationFlow.LIGHT, 'light'],
  [MenstruationFlow.MEDIUM, 'medium'],
  [MenstruationFlow.HEAVY, 'heavy'],
]);

const offsetMinSchema = z
  .object({ totalSeconds: z.number() })
  .nullish()
  .transform((offset) => (offset ? offset.totalSeconds / SECONDS_PER_MINUTE : undefined));

/** The library declares `MenstruationPeriod` as an instant, but returns an interval. */
const menstruationPeriodSchema = z.object({
  startTime: z.string(),
  endTime: z.string(),
  startZoneOffset: offsetMinSchema,
  endZoneOffset: offsetMinSchema,
});

export function formatInterval({ start, end }: TimeRange): { startTime: string; endTime: string } {
  return { startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString() };
}

function createMetadata({ type, clientId }: ExportRecord, version: number): Metadata {
  return {
    clientRecordId: clientId,
    clientRecordVersion: version,
    device: { type: DeviceType.TYPE_RING },
    recordingMethod:
      type === 'workouts'
        ? RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED
        : RecordingMethod.RECORDING_METHOD_AUTOMATICALLY_RECORDED,
  };
}

export function encodeRecord(record: ExportRecord, version: number): HealthConnectRecord {
  const metadata = createMetadata(record, version);
  const interval = { ...formatInterval(record), metadata };
  const instant = { time: interval.startTime, metadata };

  switch (record.type) {
    case 'steps':
      return { ...interval, recordType: 'Steps', count: record.value };
    case 'distance':
      return {
        ...interval,
        recordType: 'Distance',
        distance: { value: record.value, unit: 'meters' },
      };
    case 'calories':
      return {
        ...interval,
        recordType: 'ActiveCaloriesBurned',
        energy: { value: record.value, unit: 'kilocalories' },
      };
    case 'restingHr':
      return { ...instant, recordType: 'RestingHeartRate', beatsPerMinute: record.value };
    case 'spo2':
      return { ...instant, recordType: 'OxygenSaturation', percentage: record.value };
    case 'hr':
      return {
        ...interval,
        recordType: 'HeartRate',
        samples: record.readings.map(({ ts, value }) => ({
          time: new Date(ts).toISOString(),
          beatsPerMinute: value,
        })),
      };
    case 'sleep':
      return {
        ...interval,
        recordType: 'SleepSession',
        stages: record.stages.map((segment) => ({
          ...formatInterval(segment),
          stage: SLEEP_STAGES[segment.stage],
        })),
      };
    case 'workouts':
      return {
        ...interval,
        recordType: 'ExerciseSession',
        exerciseType: EXERCISE_TYPES[record.workoutType],
      };
  }
}

export function decodeFlowRecord(
  { time, zoneOffset, flow }: RecordResult<'MenstruationFlow'>,
  timeZone: string,
): PeriodRecord {
  const ts = Date.parse(time);
  const offsetMin = offsetMinSchema.parse(zoneOffset);
  const range = { start: ts, end: ts, startOffsetMin: offsetMin, endOffsetMin: offsetMin };
  return { ...getPeriodDates(range, timeZone), flow: FLOWS.get(flow) ?? 'unspecified' };
}

export function decodePeriodRecord(record: unknown, timeZone: string): PeriodRecord {
  const period = menstruationPeriodSchema.parse(record);
  const range = {
    start: Date.parse(period.startTime),
    end: Date.parse(period.endTime),
    startOffsetMin: period.startZoneOffset,
    endOffsetMin: period.endZoneOffset,
  };
  return { ...getPeriodDates(range, timeZone), flow: 'unspecified' };
}
