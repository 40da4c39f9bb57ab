/** @file Reads the latest heart rate alerts. */

import type { UseQueryResult } from '@tanstack/react-query';

import { ALERT_SOURCES, loadAlerts, type AlertPage } from '../../../../services/alerts/alertReader';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

export function useAlerts(limit: number): UseQueryResult<AlertPage> {
  return useStoreQuery({
    key: ['heartRateAlerts', limit],
    sources: ALERT_SOURCES,
    load: ({ store }) => loadAlerts(store, limit),
  });
}
