/** @file Hooks on the battery forecast. */

import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getTimeLeft } from '../../../domain/battery/batteryOutlook';
import { MS_PER_MINUTE } from '../../../domain/time/units';
import type { BatteryOverview } from '../../../services/battery/batteryReader';
import { getBatteryOverviewQuery } from '../../../services/queries/todayQueries';
import { useFormatter } from '../../hooks/useFormatter';
import { useIntervalIndex, useNow } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useRingState } from '../Ring/useRing';

/** Without a new reading, the forecast changes only when its readings expire. */
const REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;

export function useBatteryOverview(): UseQueryResult<BatteryOverview> {
  return useStoreQuery(getBatteryOverviewQuery(), [useIntervalIndex(REFRESH_INTERVAL_MS)]);
}

/** A phrase that follows a level or status, such as "about 3 days left". */
export function useForecastText(): string | null {
  const { t } = useTranslation();
  const now = useNow();
  const forecast = useBatteryOverview().data?.forecast;
  if (!forecast || forecast.status === 'unknown') return null;
  if (forecast.status !== 'draining') return t(`battery.${forecast.status}`);
  const { unit, count } = getTimeLeft(forecast.emptyAt, now);
  return count === 0 ? t('battery.empty') : t(`battery.left.${unit}`, { count });
}

/** The level with its forecast, such as "62% · about 3 days left". Null without a reading. */
export function useBatteryText(): string | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const forecastText = useForecastText();
  const level = useRingState(({ battery }) => battery?.percent ?? null);
  const isConnected = useRingState(({ connection }) => connection === 'connected');
  if (level === null) return null;
  const percent = formatPercent(level);
  if (forecastText) return `${percent} · ${forecastText}`;
  return t(isConnected ? 'ring.batteryLevel' : 'battery.lastSeen', { percent });
}
