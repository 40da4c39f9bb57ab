/** @file Creates and removes this phone's pairing. */

import { RING_RETENTION_DAYS } from '../../domain/ring/ring';
import type { ClockPeriod } from '../../domain/ring/ringClock';
import { getUtcDate } from '../../domain/time/localDate';
import { getUtcOffsetMin } from '../../domain/time/timeZone';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time/units';
import { createBatteryRequest } from '../../ring/protocol/battery';
import { createStepsLogRequest } from '../../ring/protocol/stepsLog';
import type { DiscoveredRing } from '../../ring/scanner';
import { applyImportChoice, loadCheckpoint } from './checkpoints';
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

/** Whether today's steps rows agree with the clock that the ring is assumed to hold. */
async function isClockPlausible(
  { client, platform: { clock } }: RingContext,
  inherited: ClockPeriod | null,
): Promise<boolean> {
  const rows = await client.send(createStepsLogRequest(0));
  const now = clock.getNow();
  const utcOffsetMin = inherited?.utcOffsetMin ?? getUtcOffsetMin(now, clock.getTimeZone());
  const wallNow = now + utcOffsetMin * MS_PER_MINUTE;
  return rows.every(
    ({ wallTs }) => wallTs <= wallNow && getUtcDate(wallTs) === getUtcDate(wallNow),
  );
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
  const isBufferUsable = await isClockPlausible(context, inherited);
  // Only here is the clock set before the other logs are read: the reply states which of them exist.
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
    clockPeriods:
      inherited && inherited.utcOffsetMin !== period.utcOffsetMin ? [period, inherited] : [period],
    settingsVerifiedAt: null,
    lastSyncAt: null,
  });
  connection.enableReconnect(bleId);
  if (!isBufferUsable) {
    await applyImportChoice(context, false);
    if (inherited)
      await recordGap(context.store, 'clock-reset', { start: inherited.start, end: period.start });
  }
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
