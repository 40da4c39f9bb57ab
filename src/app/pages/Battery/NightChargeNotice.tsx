/** @file Tells whether the connected ring's charge lasts the coming night. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { hasChargeForNight } from '../../../domain/battery/batteryOutlook';
import { Notice } from '../../components/Notice';
import { useNow, useTimeZone } from '../../hooks/useNow';
import { getBatteryIcon } from '../Ring/ringStatus';
import { useRingState } from '../Ring/useRing';
import { useBatteryOverview, useBatteryText } from './useBatteryForecast';

export function NightChargeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const time = { now: useNow(), timeZone: useTimeZone() };
  const forecast = useBatteryOverview().data?.forecast;
  const batteryText = useBatteryText();
  const battery = useRingState((state) =>
    state.connection === 'connected' ? state.battery : null,
  );
  if (!battery || !forecast || !batteryText) return null;

  const isChargeSufficient = hasChargeForNight(forecast, battery.percent, time);
  return (
    <Notice
      icon={getBatteryIcon(battery)}
      iconColor={isChargeSufficient ? colors.positive : colors.warning}
      title={t(isChargeSufficient ? 'battery.night.enough' : 'battery.night.low')}
      message={batteryText}
    />
  );
}
