/** @file Keeps the ring's clock set and its periodic measurements on. */

import { RING_RETENTION_DAYS, type RingCapabilities } from '../../domain/ring/ring';
import type { ClockPeriod, ClockPeriods } from '../../domain/ring/ringClock';
import type { RingLogType } from '../../domain/ring/ringLog';
import { getUtcOffsetMin } from '../../domain/time/timeZone';
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time/units';
import { enableMeasurements } from '../../ring/measurementSettings';
import { createSetTimeRequest } from '../../ring/protocol/setTime';
import type { RingContext } from './RingContext';
import { recordGap } from './ringGaps';
import { resetStalledLogs } from './stalledLogs';

const CLOCK_PERIOD_RETENTION_MS = (RING_RETENTION_DAYS + 2) * MS_PER_DAY;

export type RingMaintenance = {
  /** The first set-time of a pairing. */
  initializeClock: () => Promise<{ period: ClockPeriod; capabilities: RingCapabilities }>;
  /** Sets the clock once per connection, once a day, and after an offset change. */
  setClockIfDue: (failedLogTypes: readonly RingLogType[]) => Promise<void>;
  markClockDue: () => void;
  /** Drops the periods that lie in the future because the phone's clock went back. */
  resetFutureClockPeriods: () => Promise<void>;
  verifySettingsIfDue: () => Promise<void>;
};

/** A `lastRunAt` in the future is due too. */
export function isDue(lastRunAt: number | null, intervalMs: number, now: number): boolean {
  return lastRunAt === null || lastRunAt > now || now - lastRunAt >= intervalMs;
}

function prependPeriod(periods: ClockPeriods, period: ClockPeriod): ClockPeriods {
  const retainedSince = period.start - CLOCK_PERIOD_RETENTION_MS;
  return [
    period,
    ...periods.filter((_, index) => (periods[index - 1] ?? period).start > retainedSince),
  ];
}

export function createRingMaintenance(context: RingContext): RingMaintenance {
  const { platform, store, state, client, pairingStore } = context;
  const { clock, appState } = platform;
  let clockSetAt: number | null = null;

  function createLocalPeriod(): ClockPeriod {
    // A slot's sample can start here, and sample times are stored in whole seconds.
    const start = Math.floor(clock.getNow() / MS_PER_SECOND) * MS_PER_SECOND;
    const timeZone = clock.getTimeZone();
    return { start, timeZone, utcOffsetMin: getUtcOffsetMin(start, timeZone), isConfirmed: true };
  }

  async function writeClock({ utcOffsetMin }: ClockPeriod): Promise<RingCapabilities> {
    const now = clock.getNow();
    const capabilities = await client.send(
      createSetTimeRequest(now + utcOffsetMin * MS_PER_MINUTE),
    );
    clockSetAt = now;
    return capabilities;
  }

  /**
   * In the foreground the wearer is awake, so daylight saving never moves the clock during a sleep.
   * Steps and sleeps must be imported first, or they would count as records of the new period.
   */
  function canChangeOffset(failedLogTypes: readonly RingLogType[]): boolean {
    const hasUnreadRecords = failedLogTypes.includes('steps') || failedLogTypes.includes('sleep');
    return appState.getState().isForeground && !hasUnreadRecords;
  }

  /** The period is stored as unconfirmed first, because the process or the link can end after the write. */
  async function changeOffset(period: ClockPeriod): Promise<void> {
    const { clockPeriods } = pairingStore.get();
    const [previous] = clockPeriods;
    await pairingStore.update({
      clockPeriods: prependPeriod(clockPeriods, { ...period, isConfirmed: false }),
    });
    await writeClock(period);
    await pairingStore.update({ clockPeriods: prependPeriod(clockPeriods, period) });

    const repeatedMs = Math.max(0, previous.utcOffsetMin - period.utcOffsetMin) * MS_PER_MINUTE;
    await recordGap(store, 'clock-change', {
      start: previous.isConfirmed ? period.start : previous.start,
      end: period.start + repeatedMs,
    });
  }

  return {
    async initializeClock() {
      const period = createLocalPeriod();
      return { period, capabilities: await writeClock(period) };
    },

    async setClockIfDue(failedLogTypes) {
      const [current] = pairingStore.get().clockPeriods;
      const local = createLocalPeriod();
      const shouldChangeOffset =
        local.utcOffsetMin !== current.utcOffsetMin && canChangeOffset(failedLogTypes);
      if (shouldChangeOffset || !current.isConfirmed) await changeOffset(local);
      else if (isDue(clockSetAt, MS_PER_DAY, local.start)) await writeClock(current);
    },

    markClockDue() {
      clockSetAt = null;
    },

    async resetFutureClockPeriods() {
      const [current] = pairingStore.get().clockPeriods;
      const now = clock.getNow();
      if (current.start > now)
        await pairingStore.update({ clockPeriods: [{ ...current, start: now }] });
    },

    async verifySettingsIfDue() {
      const { capabilities, settingsVerifiedAt } = pairingStore.get();
      if (!isDue(settingsVerifiedAt, MS_PER_DAY, clock.getNow())) return;
      await resetStalledLogs(context).catch((error) =>
        platform.logError('reset stalled logs', error),
      );
      const disabledLogTypes = await enableMeasurements(client, capabilities);
      state.setState({ disabledLogTypes });
      if (disabledLogTypes.length === 0)
        await pairingStore.update({ settingsVerifiedAt: clock.getNow() });
    },
  };
}
