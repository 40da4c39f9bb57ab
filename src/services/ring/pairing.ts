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

/** Whether the newest day with steps contradicts the clock that the ring is assumed to hold. */
async function detectWrongClock(
  { client, platform: { clock } }: RingContext,
  inherited: ClockPeriod | null,
): Promise<boolean> {
  const now = clock.getNow();
  const utcOffsetMin = inherited?.utcOffsetMin ?? getUtcOffsetMin(now, clock.getTimeZone());
  const wallNow = now + utcOffsetMin * MS_PER_MINUTE;
  for (let daysAgo = 0; daysAgo < RING_RETENTION_DAYS; daysAgo += 1) {
    const rows = await client.send(createStepsLogRequest(daysAgo));
    if (rows.length === 0) continue;
    const expectedDate = getUtcDate(wallNow - daysAgo * MS_PER_DAY);
    return rows.some(({ wallTs }) => wallTs > wallNow || getUtcDate(wallTs) !== expectedDate);
  }
  return false;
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
  const isClockWrong = await detectWrongClock(context, inherited).catch((error) => {
    platform.logError('check ring clock', error);
    return false;
  });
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
  if (isClockWrong) {
    await applyImportChoice(context, false);
    if (inherited)
      await recordGap(context.store, 'clock-reset', { start: inherited.start, end: period.start });
  }
  await battery.record(batteryLevel);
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
