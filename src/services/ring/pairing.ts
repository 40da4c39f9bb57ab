/** @file Creates and removes this phone's pairing. */

import type { ClockPeriod, ClockPeriods } from '../../domain/ring/ringClock';
import { getUtcDate } from '../../domain/time/localDate';
import { createBatteryRequest } from '../../ring/protocol/battery';
import type { DiscoveredRing } from '../../ring/scanner';
import { getBufferStart } from '../../ring/syncPlanner';
import { loadCheckpoint } from './checkpoints';
import type { RingContext } from './RingContext';
import { findLatestRecord, markRecordUnpaired, writeRingRecord } from './ringRecords';
import type { RingModules } from './syncRunner';

/** On Android, 5 to 8% of attempts fail with GATT status 133. */
const CONNECT_ATTEMPT_COUNT = 3;

/** A ring that an earlier pairing synced this week recorded its buffer at that pairing's offset. */
async function createClockPeriods(
  context: RingContext,
  name: string,
  period: ClockPeriod,
): Promise<ClockPeriods> {
  const bufferStart = getBufferStart({ clockPeriods: [period], now: period.start });
  const previous = await findLatestRecord(
    context,
    (record) => record.name === name && (record.lastSyncAt ?? record.pairedAt) >= bufferStart,
  );
  if (!previous || previous.utcOffsetMin === period.utcOffsetMin) return [period];
  return [
    period,
    {
      start: previous.pairedAt,
      utcOffsetMin: previous.utcOffsetMin,
      timeZone: null,
      isConfirmed: true,
    },
  ];
}

export async function createPairing(
  context: RingContext,
  { battery, maintenance }: RingModules,
  { bleId, name }: Pick<DiscoveredRing, 'bleId' | 'name'>,
): Promise<void> {
  const { platform, client, connection, pairingStore } = context;
  await connection.connect(bleId, CONNECT_ATTEMPT_COUNT);
  const firmware = await connection.getLink().readFirmware();
  // Only here is the clock set before the history is read: the reply states which logs exist.
  const { period, capabilities } = await maintenance.initializeClock();
  const batteryLevel = await client.send(createBatteryRequest());

  const latestRecord = await findLatestRecord(context);
  await pairingStore.save({
    id: `${getUtcDate(period.start)}_${platform.createId()}`,
    bleId,
    name,
    firmware,
    capabilities,
    // This pairing must be the latest even if another phone's clock is ahead.
    pairedAt: Math.max(period.start, (latestRecord?.pairedAt ?? 0) + 1),
    clockPeriods: await createClockPeriods(context, name, period),
    settingsVerifiedAt: null,
    lastSyncAt: null,
  });
  connection.enableReconnect(bleId);
  await battery.record(batteryLevel);
  await maintenance.verifySettingsIfDue();
  await writeRingRecord(context, await loadCheckpoint(context));
}

/** Stored history stays. It also closes the connection of a pairing that failed. */
export async function removePairing(
  context: RingContext,
  { battery, totals }: RingModules,
): Promise<void> {
  const { state, connection, pairingStore } = context;
  await connection.disconnect();
  const { pairing } = pairingStore.state.getState();
  if (!pairing) return;
  await markRecordUnpaired(context, pairing.id);
  await pairingStore.remove();
  await battery.clear();
  totals.clear();
  state.setState({ failedLogTypes: [], disabledLogTypes: [], isImportChoicePending: false });
}
