/** @file The queries of the Heart tab. */

import { sampleCollection } from '../../data/collections/samples';
import { spotCheckCollection } from '../../data/collections/spotChecks';
import type { LocalDate } from '../../domain/time/localDate';
import { loadHeartDay, loadLatestReadings } from '../heart/heartReadings';
import { loadSpotChecks } from '../spotCheck/spotCheckHistory';
import { defineQuery } from './storeQuery';

export const getHeartDayQuery = defineQuery(
  'heartDay',
  [sampleCollection],
  ({ samples }, date: LocalDate, timeZone: string) => loadHeartDay(samples, date, timeZone),
);

export const getLatestReadingsQuery = defineQuery(
  'latestReadings',
  [sampleCollection],
  ({ samples }, today: LocalDate, timeZone: string) => loadLatestReadings(samples, today, timeZone),
);

export const getSpotChecksQuery = defineQuery(
  'spotChecks',
  [spotCheckCollection],
  ({ store }, limit: number) => loadSpotChecks(store, limit),
);
