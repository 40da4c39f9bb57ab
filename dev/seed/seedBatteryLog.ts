/** @file Stores a week of battery readings that follow the simulated wearer's charges. */

import { range as listSteps } from 'd3-array';

import { batteryLogValue } from '../../src/data/collections/ring';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/time/units';
import type { SeedContext } from './SeedContext';

const HISTORY_DAY_COUNT = 7;

/** It must run after the pairing, which clears the log. */
export async function seedBatteryLog({ services, controls, range }: SeedContext): Promise<void> {
  const { ring, wearer } = controls.simulator;
  const { drainPercentPerHour } = ring.getState().battery;
  const start = Math.max(range.start, range.end - HISTORY_DAY_COUNT * MS_PER_DAY);
  const readings = listSteps(start, range.end, MS_PER_HOUR).flatMap((ts) => {
    const hoursSinceCharge = (ts - wearer.findLastCharge(ts).end) / MS_PER_HOUR;
    const percent = Math.max(0, Math.round(100 - drainPercentPerHour * hoursSinceCharge));
    return hoursSinceCharge < 0 ? [] : [{ ts, percent, isCharging: false }];
  });
  await services.store.getValue(batteryLogValue).update((log) => [...readings, ...(log ?? [])]);
}
