/** @file Sends the unsolicited `73` frames at each five-minute measurement of a connected ring. */

import { MS_PER_MINUTE } from '../../../src/domain/time/units';
import type { Link } from '../link';
import { createCommandPacket, encodeBigEndian } from '../packets';
import { encodeBattery } from './battery';
import { getWallTs } from './ringClock';
import type { RingContext } from './RingContext';
import { getSettings } from './settings';
import { getTodayTotals } from './stepsLog';

const NOTIFICATION_INTERVAL_MS = 5 * MS_PER_MINUTE;

export function startNotifications(context: RingContext, link: Link): void {
  const { clock, wearer } = context;
  const lastPayloadsBySubtype = new Map<number, string>();

  function sendIfChanged(subtype: number, payload: number[]): void {
    if (lastPayloadsBySubtype.get(subtype) === payload.join()) return;
    lastPayloadsBySubtype.set(subtype, payload.join());
    link.sendPacket(createCommandPacket(0x73, subtype, ...payload));
  }

  function sendNotifications(): void {
    const { steps, smallCalories, distanceM } = getTodayTotals(context);
    const totals = [steps, smallCalories, distanceM].flatMap((total) => encodeBigEndian(total, 3));
    sendIfChanged(0x12, totals);
    sendIfChanged(0x0c, encodeBattery(context));
    if (getSettings(context).heartRate && wearer.getState(clock.getNow()).isWorn) {
      link.sendPacket(createCommandPacket(0x73, 0x01));
    }
    scheduleNotifications();
  }

  function scheduleNotifications(): void {
    const elapsedMs = getWallTs(context) % NOTIFICATION_INTERVAL_MS;
    link.setTimer(sendNotifications, NOTIFICATION_INTERVAL_MS - elapsedMs);
  }

  scheduleNotifications();
}
