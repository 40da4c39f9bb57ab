/** @file Stores the results of recordings until a sync shows whether they fell inside a sleep. */

import { nightRecordingsValue, rateRecordingsValue } from '../../data/collections/breathingValues';
import type { LocalStore } from '../../data/store/localStore';
import type { NightRecording, RateRecording } from '../../domain/breathing/nightRecording';
import { RING_RETENTION_DAYS } from '../../domain/ring/ring';
import type { LocalDate } from '../../domain/time/localDate';
import type { TimeRange } from '../../domain/time/timeZone';
import { MS_PER_DAY } from '../../domain/time/units';

export function updateNights(
  store: LocalStore,
  getNext: (nights: NightRecording[]) => NightRecording[],
): Promise<void> {
  return store.getValue(nightRecordingsValue).update((nights) => getNext(nights ?? []));
}

export function updateNight(
  store: LocalStore,
  date: LocalDate,
  getChange: (night: NightRecording) => Partial<NightRecording>,
): Promise<void> {
  return updateNights(store, (nights) =>
    nights.map((night) => (night.date === date ? { ...night, ...getChange(night) } : night)),
  );
}

export function updateRateRecordings(
  store: LocalStore,
  getNext: (recordings: RateRecording[]) => RateRecording[],
): Promise<void> {
  return store.getValue(rateRecordingsValue).update((recordings) => getNext(recordings ?? []));
}

/** Also drops the recordings whose sleep the ring no longer holds. */
export function appendRateRecording(
  store: LocalStore,
  { start, end }: TimeRange,
  breathsPerMin: number | null,
): Promise<void> {
  return updateRateRecordings(store, (recordings) => [
    ...recordings.filter((recording) => end - recording.end < RING_RETENTION_DAYS * MS_PER_DAY),
    { start, end, breathsPerMin, isImported: false },
  ]);
}
