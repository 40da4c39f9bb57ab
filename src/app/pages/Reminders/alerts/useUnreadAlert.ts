/** @file The latest heart rate alert, for a day or until it is dismissed. */

import type { HeartRateAlert } from '../../../../domain/alerts/heartRateAlert';
import { MS_PER_DAY } from '../../../../domain/time/units';
import { getUnreadAlertQuery } from '../../../../services/queries/reminderQueries';
import { useNow } from '../../../hooks/useNow';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

/** Undefined while it loads. */
export function useUnreadAlert(): HeartRateAlert | null | undefined {
  const now = useNow();
  const { data: alert, isPending } = useStoreQuery(getUnreadAlertQuery());
  if (isPending) return undefined;
  return alert && now - alert.end <= MS_PER_DAY ? alert : null;
}
