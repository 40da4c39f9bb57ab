/** @file Publishes the battery level and appends it to the battery log. */

import { Mutex } from 'async-mutex';

import { batteryLogValue } from '../../data/collections/ring';
import { appendBatteryReading, type BatteryReading } from '../../domain/ring/batteryLog';
import type { BatteryLevel } from '../../ring/protocol/battery';
import type { RingContext } from './RingContext';

export type BatteryMonitor = {
  restore: () => Promise<void>;
  recordLevel: (level: BatteryLevel) => Promise<void>;
  /** Waits for pending writes. */
  list: () => Promise<BatteryReading[]>;
  clear: () => Promise<void>;
};

export function createBatteryMonitor({ platform, store, state }: RingContext): BatteryMonitor {
  const storedLog = store.getValue(batteryLogValue);
  const mutex = new Mutex();
  const readLog = async (): Promise<BatteryReading[]> => (await storedLog.read()) ?? [];

  return {
    list: () => mutex.runExclusive(readLog),

    async restore() {
      state.setState({ battery: (await readLog()).at(-1) ?? null });
    },

    recordLevel(level) {
      const battery = { ...level, ts: platform.clock.getNow() };
      state.setState({ battery });
      return mutex.runExclusive(async () =>
        storedLog.write(appendBatteryReading(await readLog(), battery)),
      );
    },

    clear() {
      state.setState({ battery: null });
      return mutex.runExclusive(storedLog.remove);
    },
  };
}
