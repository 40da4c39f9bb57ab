/** @file The latest heart rate alert, for a day or until it is dismissed. */

import type { HeartRateAlert } from '../../../../domain/alerts/heartRateAlert';
import { MS_PER_DAY } from '../../../../domain/time/units';
import { ALERT_SOURCES, loadUnreadAlert } from '../../../../services/alerts/alertReader';
import { useNow } from '../../../hooks/useNow';
import { useStoreQuery } from '../../../hooks/useStoreQuery';

/** Undefined while it loads. */
export function useUnreadAlert(): HeartRateAlert | null | undefined {
  const now = useNow();
  const { data: alert, isPending } = useStoreQuery({
    key: ['unreadAlert'],
    sources: ALERT_SOURCES,
    load: ({ store }) => loadUnreadAlert(store),
  });
  if (isPending) return undefined;
  return alert && now - alert.end <= MS_PER_DAY ? alert : null;
}
