/** @file Creates and removes this phone's pairing. */

import { RING_RETENTION_DAYS } from '../../domain/ring/ring';
import {
  restartClockPeriods,
  type ClockPeriod,
  type ClockPeriods,
} from '../../domain/ring/ringClock';
import { getUtcDate } from '../../domain/time/localDate';
import { MS_PER_DAY } from '../../domain/time/units';
import { createBatteryRequest } from '../../ring/protocol/battery';
import type { DiscoveredRing } from '../../ring/scanner';
import { checkBuffer, getFirstHistoryStart } from './bufferCheck';
import { applyImportChoice, loadCheckpoint, saveCheckpoint } from './checkpoints';
import type { RingContext } from './RingContext';
import { recordGap } from './ringGaps';
import { findLatestRecord, markRecordUnpaired, writeRingRecord } from './ringRecords';
import type { RingModules } from './syncRunner';

/** On Android, 5 to 8% of attempts fail with GATT status 133. */
const CONNECT_ATTEMPT_COUNT = 3;

/** A ring that an earlier pairing synced this week recorded its buffer at that pairing's offset. */
async function findInheritedPeriod(
  context: RingContext,
  name: string,
): Promise<ClockPeriod | null> {
  const previous = await findLatestRecord(context, (record) => record.name === name);
  if (!previous) return null;
  const start = previous.lastSyncAt ?? previous.pairedAt;
  if (context.platform.clock.getNow() - start > RING_RETENTION_DAYS * MS_PER_DAY) return null;
  return { start, utcOffsetMin: previous.utcOffsetMin, timeZone: null, isConfirmed: true };
}

function joinPeriods(period: ClockPeriod, inherited: ClockPeriod | null): ClockPeriods {
  return inherited && inherited.utcOffsetMin !== period.utcOffsetMin
    ? [period, inherited]
    : [period];
}

export async function createPairing(
  context: RingContext,
  { battery, maintenance }: RingModules,
  { bleId, name }: Pick<DiscoveredRing, 'bleId' | 'name'>,
): Promise<void> {
  const { platform, client, connection, pairingStore } = context;
  await connection.connect(bleId, CONNECT_ATTEMPT_COUNT);
  const firmware = await connection.getLink().readFirmware();
  const inherited = await findInheritedPeriod(context, name);
  const buffer = await checkBuffer(context, inherited).catch((error) => {
    platform.logError('check ring clock', error);
    return null;
  });
  // Only here is the clock set before the other logs are read: the reply states which of them exist.
  const { period, capabilities } = await maintenance.initializeClock();
  const batteryLevel = await client.send(createBatteryRequest());

  const latestRecord = await findLatestRecord(context);
  // After an earlier pairing, the account can already hold steps of this hour.
  const historyStartAt =
    buffer && !latestRecord ? getFirstHistoryStart(buffer, period) : period.start;
  await pairingStore.save({
    id: `${getUtcDate(period.start)}_${platform.createId()}`,
    bleId,
    name,
    firmware,
    capabilities,
    // This pairing must be the latest even if another phone's clock is ahead.
    pairedAt: Math.max(period.start, (latestRecord?.pairedAt ?? 0) + 1),
    clockPeriods: buffer?.isClockWrong
      ? restartClockPeriods(period, historyStartAt)
      : joinPeriods(period, inherited),
    settingsVerifiedAt: null,
    lastSyncAt: null,
  });
  await saveCheckpoint(context, { ...(await loadCheckpoint(context)), historyStartAt });
  connection.enableReconnect(bleId);
  if (buffer?.isClockWrong) {
    await applyImportChoice(context, false);
    if (inherited)
      await recordGap(context.store, 'clock-reset', { start: inherited.start, end: period.start });
  }
  await battery.recordLevel(batteryLevel);
  // After a failure the settings stay due, so the first sync verifies them.
  await maintenance
    .verifySettingsIfDue()
    .catch((error) => platform.logError('verify ring settings', error));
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
