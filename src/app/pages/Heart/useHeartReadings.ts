/** @file Queries of the Heart tab: a day's samples, the latest readings and past spot checks. */

import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '../../../domain/time/localDate';
import type { HeartDay, LatestReadings } from '../../../services/heart/heartReadings';
import {
  getHeartDayQuery,
  getLatestReadingsQuery,
  getSpotChecksQuery,
} from '../../../services/queries/heartQueries';
import type { SpotCheckPage } from '../../../services/spotCheck/spotCheckHistory';
import { useTimeZone, useToday } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';

export function useHeartDay(date: LocalDate): UseQueryResult<HeartDay> {
  const timeZone = useTimeZone();
  return useStoreQuery(getHeartDayQuery(date, timeZone));
}

export function useLatestReadings(): UseQueryResult<LatestReadings> {
  const today = useToday();
  const timeZone = useTimeZone();
  return useStoreQuery(getLatestReadingsQuery(today, timeZone));
}

export function useSpotChecks(limit: number): UseQueryResult<SpotCheckPage> {
  return useStoreQuery(getSpotChecksQuery(limit));
}
