/** @file The collections that both the wearer and ring syncs write, and how each is uploaded. */

import isEqual from 'fast-deep-equal';

import type { RingRecord } from '../../domain/ring/ring';
import type { SampleDay } from '../../domain/samples/sample';
import { mergeSampleDays } from '../../domain/samples/sampleDay';
import { ringCollection } from '../collections/ring';
import { sampleCollection } from '../collections/samples';
import {
  MAX_UPLOAD_DELAY_MS,
  SYNC_UPLOAD_DELAY_MS,
  type UploadedCollection,
} from './uploadedCollection';

const HOURLY_TOTAL_SERIES_KEYS = ['steps_ring', 'distance_ring', 'calories_ring'];

export const uploadedSamples: UploadedCollection<SampleDay> = {
  collection: sampleCollection,
  writer: 'sync',
  initialRecordCount: 3,
  retentionDayCount: 90,

  getUploadDelayMs(previous, next) {
    const hasNewSpotCheck = Object.entries(next.series).some(
      ([key, series]) => key.endsWith('_spot') && !isEqual(series, previous?.series[key]),
    );
    return hasNewSpotCheck ? 0 : SYNC_UPLOAD_DELAY_MS;
  },

  /** An hour's total only grows, so a stale copy of the day must not lower it. */
  mergeEdits(earlier, later) {
    const largerTotals = HOURLY_TOTAL_SERIES_KEYS.flatMap((key) => {
      const entries = Object.entries(earlier.series[key] ?? {}).filter(
        ([second, total]) => total > (later.series[key]?.[second] ?? Infinity),
      );
      return entries.length > 0 ? [[key, Object.fromEntries(entries)] as const] : [];
    });
    return mergeSampleDays(mergeSampleDays(earlier, later), {
      id: later.id,
      series: Object.fromEntries(largerTotals),
    });
  },
};

export const uploadedRing: UploadedCollection<RingRecord> = {
  collection: ringCollection,
  writer: 'sync',
  initialRecordCount: 5,

  /**
   * A stale `lastSyncAt` only makes the next phone read a few hours again, but a stale
   * `utcOffsetMin` makes it convert the buffer to wrong times.
   */
  getUploadDelayMs(previous, next) {
    const isPairingChange =
      previous?.historyStartAt !== next.historyStartAt ||
      previous.utcOffsetMin !== next.utcOffsetMin ||
      next.state === 'unpaired';
    return isPairingChange ? 0 : MAX_UPLOAD_DELAY_MS;
  },
};
