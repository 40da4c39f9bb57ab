/** @file Queries of the Heart tab: a day's samples, the latest readings and past spot checks. */

import type { UseQueryResult } from '@tanstack/react-query';

import { sampleCollection } from '../../../data/collections/samples';
import { spotCheckCollection } from '../../../data/collections/spotChecks';
import type { LocalDate } from '../../../domain/time/localDate';
import {
  loadHeartDay,
  loadLatestReadings,
  type HeartDay,
  type LatestReadings,
} from '../../../services/heart/heartReadings';
import { loadSpotChecks, type SpotCheckPage } from '../../../services/spotCheck/spotCheckHistory';
import { useTimeZone, useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useHeartDay(date: LocalDate): UseQueryResult<HeartDay> {
  const timeZone = useTimeZone();
  return useStoreQuery({
    key: ['heartDay', date, timeZone],
    sources: [sampleCollection],
    load: ({ samples }) => loadHeartDay(samples, date, timeZone),
  });
}

export function useLatestReadings(): UseQueryResult<LatestReadings> {
  const today = useToday();
  const timeZone = useTimeZone();
  return useStoreQuery({
    key: ['latestReadings', today, timeZone],
    sources: [sampleCollection],
    load: ({ samples }) => loadLatestReadings(samples, today, timeZone),
  });
}

export function useSpotChecks(limit: number): UseQueryResult<SpotCheckPage> {
  return useStoreQuery({
    key: ['spotChecks', limit],
    sources: [spotCheckCollection],
    load: ({ store }) => loadSpotChecks(store, limit),
  });
}
