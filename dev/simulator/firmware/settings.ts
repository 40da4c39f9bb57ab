/** @file Reads and writes the periodic measurement settings and the profile. */

import { createCommandPacket, type Packet } from '../packets';
import type { RingContext } from './RingContext';
import { getValueAt, type Metric, type RingSettings } from './ringState';

const READ = 0x01;
const WRITE = 0x02;
const PROFILE_LENGTH = 9;

/** The bytes that precede the action in a request and in its reply. */
const SETTING_PREFIXES: Record<Metric, [number, ...number[]]> = {
  heartRate: [0x16],
  spo2: [0x2c],
  stress: [0x36],
  hrv: [0x38],
  temperature: [0x3a, 0x03],
};

export function getSettings({ state, clock }: RingContext): RingSettings {
  return getValueAt(state.settings, clock.getNow());
}

export function setSettings(context: RingContext, changes: Partial<RingSettings>): void {
  const value = { ...getSettings(context), ...changes };
  context.state.settings.changes.push({ ts: context.clock.getNow(), value });
}

function encodeSetting(settings: RingSettings, metric: Metric): number[] {
  if (metric === 'heartRate')
    return [settings.heartRate ? 0x01 : 0x02, settings.heartRateIntervalMin, 0x05];
  if (metric === 'spo2') return [Number(settings.spo2), 0x1e];
  return [Number(settings[metric])];
}

export function handleSetting(context: RingContext, metric: Metric, payload: DataView): Packet[] {
  const prefix = SETTING_PREFIXES[metric];
  const actionOffset = prefix.length - 1;
  const action = payload.getUint8(actionOffset);
  if (action === READ) {
    return [createCommandPacket(...prefix, READ, ...encodeSetting(getSettings(context), metric))];
  }
  if (action !== WRITE) return [];

  if (context.state.ignoredSettingWriteCount > 0) {
    context.state.ignoredSettingWriteCount -= 1;
  } else {
    setSettings(context, {
      [metric]: payload.getUint8(actionOffset + 1) === 0x01,
      ...(metric === 'heartRate' && { heartRateIntervalMin: payload.getUint8(actionOffset + 2) }),
    });
  }
  return [createCommandPacket(...prefix, WRITE, 0x01)];
}

export function handleProfile({ state }: RingContext, payload: DataView): Packet[] {
  if (payload.getUint8(0) === READ) return [createCommandPacket(0x0a, READ, ...state.profile)];
  state.profile = [...new Uint8Array(payload.buffer, 1, PROFILE_LENGTH)];
  return [createCommandPacket(0x0a, WRITE)];
}
