/** @file Reads the battery log together with its forecast. */

import { forecastBattery, type BatteryForecast } from '../../domain/battery/batteryForecast';
import type { BatteryReading } from '../../domain/ring/batteryLog';
import type { Clock } from '../../platform/Clock';
import type { RingService } from '../ring/RingService';

export type BatteryOverview = { readings: BatteryReading[]; forecast: BatteryForecast };

export async function loadBatteryOverview(
  ring: Pick<RingService, 'listBatteryReadings'>,
  clock: Clock,
): Promise<BatteryOverview> {
  const readings = await ring.listBatteryReadings();
  return { readings, forecast: forecastBattery(readings, clock.getNow()) };
}
