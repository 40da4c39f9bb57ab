/** @file The ring's history logs, with times on its wall clock. */

import type { SampleType } from '../samples/sample';
import type { SleepStage } from '../sleep/sleepSession';
import type { RingCapabilities } from './ring';
import type { WallTs } from './ringClock';

/** In the order in which a sync reads them. The sleep request also returns the nap log. */
export const RING_LOG_TYPES = ['steps', 'sleep', 'hr', 'hrv', 'spo2', 'temp', 'stress'] as const;

export type RingLogType = (typeof RING_LOG_TYPES)[number];

export type LogSlot = { type: SampleType; wallTs: WallTs; slotMinutes: number; value: number };

export type LoggedSleep = {
  start: WallTs;
  end: WallTs;
  stages: { stage: SleepStage; start: WallTs; end: WallTs }[];
};

export type RingLog = { slots: LogSlot[]; sleeps: LoggedSleep[] };

export function listSupportedLogTypes(capabilities: RingCapabilities): RingLogType[] {
  const { bulkSleep, hrv, spo2, temperature, stress } = capabilities;
  const support = { steps: true, sleep: bulkSleep, hr: true, hrv, spo2, temp: temperature, stress };
  return RING_LOG_TYPES.filter((logType) => support[logType]);
}
