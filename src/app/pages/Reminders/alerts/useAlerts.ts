/** @file Reads the latest heart rate alerts. */

import type { UseQueryResult } from '@tanstack/react-query';

import type { AlertPage } from '../../../../services/alerts/alertReader';
import { getHeartRateAlertsQuery } from '../../../../services/queries/reminderQueries';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useAlerts(limit: number): UseQueryResult<AlertPage> {
  return useStoreQuery(getHeartRateAlertsQuery(limit));
}
