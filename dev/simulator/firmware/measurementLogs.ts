/** @file Encodes the heart rate, stress, HRV, SpO2 and temperature logs. */

import { MINUTES_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../../../src/domain/time/units';
import {
  createBulkPacket,
  createCommandPacket,
  encodeLittleEndian,
  splitIntoChunks,
  type Packet,
} from '../packets';
import type { WearerState } from '../wearer/wearer';
import {
  getDaysAgo,
  getWallMidnight,
  isDayRetained,
  listRecordedRanges,
  MAX_DAYS_AGO,
} from './ringClock';
import type { RingContext } from './RingContext';
import { getValueAt, type Metric } from './ringState';

const SLOT_MINUTES: Record<Metric, number> = {
  heartRate: 5,
  stress: 30,
  hrv: 30,
  spo2: 60,
  temperature: 30,
};
/** HRV fills every second slot. The heart rate interval is also a setting. */
export const MEASUREMENT_INTERVAL_MINUTES: Record<Metric, number> = { ...SLOT_MINUTES, hrv: 60 };

const VALUES_PER_FRAME = 13;
const NO_DATA = 0xff;

export function encodeMeasurement(state: WearerState, metric: Metric): number {
  return Math.round(metric === 'temperature' ? (state.temperatureC - 20) * 10 : state[metric]);
}

/** One byte per slot, 0 where nothing was measured. Returns null for a day without a sample. */
function readSlots(context: RingContext, metric: Metric, daysAgo: number): number[] | null {
  if (!isDayRetained(daysAgo)) return null;
  const wallMidnight = getWallMidnight(context, daysAgo);
  const slots = Array.from({ length: MINUTES_PER_DAY / SLOT_MINUTES[metric] }, (_, slotIndex) => {
    const minuteOfDay = slotIndex * SLOT_MINUTES[metric];
    // If a clock change repeats the slot, the later measurement overwrites the earlier one.
    const ts = listRecordedRanges(context, wallMidnight + minuteOfDay * MS_PER_MINUTE, 1).at(
      -1,
    )?.start;
    if (ts === undefined) return 0;
    const settings = getValueAt(context.state.settings, ts - 1);
    const intervalMin =
      metric === 'heartRate' ? settings.heartRateIntervalMin : MEASUREMENT_INTERVAL_MINUTES[metric];
    if (!settings[metric] || minuteOfDay % intervalMin !== 0) return 0;
    const wearerState = context.wearer.getState(ts);
    return wearerState.isWorn ? encodeMeasurement(wearerState, metric) : 0;
  });
  return slots.some((value) => value > 0) ? slots : null;
}

/** The days from `firstDaysAgo` to today that hold a sample, oldest first. */
function readDays(
  context: RingContext,
  metric: Metric,
  firstDaysAgo: number,
): { daysAgo: number; slots: number[] }[] {
  const days = [];
  for (let daysAgo = Math.min(firstDaysAgo, MAX_DAYS_AGO); daysAgo >= 0; daysAgo -= 1) {
    const slots = readSlots(context, metric, daysAgo);
    if (slots) days.push({ daysAgo, slots });
  }
  return days;
}

function encodeIndexedFrames(opcode: number, slotMinutes: number, values: number[]): Packet[] {
  const chunks = splitIntoChunks(values, VALUES_PER_FRAME);
  return [
    createCommandPacket(opcode, 0, chunks.length + 1, slotMinutes),
    ...chunks.map((chunk, index) => createCommandPacket(opcode, index + 1, ...chunk)),
  ];
}

export function handleHeartRateLog(context: RingContext, payload: DataView): Packet[] {
  const ringTimestamp = payload.getUint32(0, true);
  const slots = readSlots(context, 'heartRate', getDaysAgo(context, ringTimestamp * MS_PER_SECOND));
  if (!slots) return [createCommandPacket(0x15, NO_DATA)];
  return encodeIndexedFrames(0x15, SLOT_MINUTES.heartRate, [
    ...encodeLittleEndian(ringTimestamp, 4),
    ...slots,
  ]);
}

export function handleHalfHourLog(
  context: RingContext,
  metric: 'stress' | 'hrv',
  payload: DataView,
): Packet[] {
  const opcode = metric === 'stress' ? 0x37 : 0x39;
  const daysAgo = payload.getUint8(0);
  const slots = readSlots(context, metric, daysAgo);
  if (!slots) return [createCommandPacket(opcode, NO_DATA)];
  return encodeIndexedFrames(opcode, SLOT_MINUTES[metric], [daysAgo, ...slots]);
}

export function handleSpo2Log(context: RingContext): Packet[] {
  const body = readDays(context, 'spo2', MAX_DAYS_AGO).flatMap(({ daysAgo, slots }) => [
    daysAgo,
    ...slots.flatMap((percent) => [percent, percent]),
  ]);
  return [createBulkPacket(0x2a, body)];
}

export function handleTemperatureLog(context: RingContext, payload: DataView): Packet[] {
  const days = readDays(context, 'temperature', payload.getUint8(0));
  if (days.at(-1)?.daysAgo !== 0) days.push({ daysAgo: 0, slots: [] });
  return days.map(({ daysAgo, slots }) =>
    createBulkPacket(0x25, [daysAgo, SLOT_MINUTES.temperature, ...slots]),
  );
}
