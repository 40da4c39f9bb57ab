/** @file The battery: a linear drain, the cost of the pulse stream, and the wearer's charges. */

import { clampNumber } from '../../../src/domain/math/arithmetic';
import { MS_PER_HOUR } from '../../../src/domain/time/units';
import type { RingContext } from './RingContext';
import type { BatteryState } from './ringState';

export type BatteryLevel = { percent: number; isCharging: boolean };
export type BatteryOverride = Partial<Omit<BatteryState, 'ts' | 'followsRoutine'>>;

const CHARGE_PERCENT_PER_HOUR = 90;

function getPercentAt(battery: BatteryState, ts: number): number {
  const percentPerHour = battery.isCharging
    ? CHARGE_PERCENT_PER_HOUR
    : -battery.drainPercentPerHour;
  const percent = battery.percent + (percentPerHour * (ts - battery.ts)) / MS_PER_HOUR;
  return clampNumber(percent, 0, 100);
}

/** The state at `ts`, including the charges of the wearer's routine since the stored state. */
function getBatteryAt(context: RingContext, ts: number): BatteryState {
  let { battery } = context.state;
  const charge = context.wearer.findLastCharge(ts);
  if (battery.followsRoutine && battery.ts < charge.end) {
    battery =
      ts < charge.end
        ? {
            ...(battery.isCharging ? battery : getBatteryAt(context, charge.start - 1)),
            isCharging: true,
          }
        : { ...battery, ts: charge.end, percent: 100, isCharging: false };
  }
  return { ...battery, ts, percent: getPercentAt(battery, ts) };
}

export function getBattery(context: RingContext): BatteryLevel {
  const { percent, isCharging } = getBatteryAt(context, context.clock.getNow());
  return { percent: Math.round(percent), isCharging };
}

export function encodeBattery(context: RingContext): number[] {
  const { percent, isCharging } = getBattery(context);
  return [percent, Number(isCharging)];
}

export function setBattery(context: RingContext, override: BatteryOverride): void {
  const battery = getBatteryAt(context, context.clock.getNow());
  context.state.battery = { ...battery, isCharging: false, ...override, followsRoutine: false };
}

export function applyStreamingDrain(context: RingContext, durationMs: number): void {
  const battery = getBatteryAt(context, context.clock.getNow());
  const costPercent = (battery.streamingDrainPercentPerHour * durationMs) / MS_PER_HOUR;
  context.state.battery = { ...battery, percent: battery.percent - costPercent };
}
