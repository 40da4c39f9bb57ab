/** @file The state that the ring retains between connections. It is plain JSON, so that it can be persisted. */

import { getUtcOffsetMin, type TimeRange } from '../../../src/domain/time/timeZone';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/time/units';
import type { Clock } from '../../../src/platform/Clock';

export type Metric = 'heartRate' | 'spo2' | 'stress' | 'hrv' | 'temperature';
export type RingSettings = Record<Metric, boolean> & { heartRateIntervalMin: number };

/** A value and its changes, oldest first. */
type Timeline<Value> = { initial: Value; changes: { ts: number; value: Value }[] };

export type BatteryState = {
  /** The level was `percent` at `ts`. */
  ts: number;
  percent: number;
  isCharging: boolean;
  drainPercentPerHour: number;
  /** Added to `drainPercentPerHour` while the pulse stream runs. */
  streamingDrainPercentPerHour: number;
  /** Whether the wearer's routine recharges the battery. */
  followsRoutine: boolean;
};

export type RingWorkout = {
  sportType: number;
  ringTimestamp: number;
  /** The periods without pauses. While the workout runs, the last one ends at the duration limit. */
  segments: TimeRange[];
  status: 'running' | 'paused' | 'ended';
};

export type RingState = {
  /** The logs hold nothing older. */
  firstWornTs: number;
  /** The zone of the wearer's routine, from which the logs are generated. */
  wearerTimeZone: string;
  /** The ring's wall clock minus UTC. */
  clockOffsetMs: Timeline<number>;
  settings: Timeline<RingSettings>;
  ignoredSettingWriteCount: number;
  hasPoorContact: boolean;
  battery: BatteryState;
  profile: number[];
  /** Newest first. */
  workouts: RingWorkout[];
};

const FACTORY_CLOCK_ERROR_MS = 8 * MS_PER_HOUR;

export function getValueAt<Value>({ initial, changes }: Timeline<Value>, ts: number): Value {
  return changes.findLast((change) => change.ts <= ts)?.value ?? initial;
}

export function createRingState(clock: Clock, isFactoryNew: boolean): RingState {
  const utcOffsetMs = getUtcOffsetMin(clock.getNow(), clock.getTimeZone()) * MS_PER_MINUTE;
  const isEnabled = !isFactoryNew;
  return {
    firstWornTs: isFactoryNew ? clock.getNow() : 0,
    wearerTimeZone: clock.getTimeZone(),
    clockOffsetMs: {
      initial: utcOffsetMs + (isFactoryNew ? FACTORY_CLOCK_ERROR_MS : 0),
      changes: [],
    },
    settings: {
      initial: {
        heartRate: isEnabled,
        spo2: isEnabled,
        stress: isEnabled,
        hrv: isEnabled,
        temperature: isEnabled,
        heartRateIntervalMin: isFactoryNew ? 30 : 5,
      },
      changes: [],
    },
    ignoredSettingWriteCount: 0,
    hasPoorContact: false,
    battery: {
      ts: 0,
      percent: 100,
      isCharging: false,
      drainPercentPerHour: 0.7,
      streamingDrainPercentPerHour: 20,
      followsRoutine: true,
    },
    profile: [],
    workouts: [],
  };
}
