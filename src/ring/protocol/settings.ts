/** @file Commands `16`, `2c`, `36`, `38` and `3a`: the switches of the five periodic measurements. */

import { readByte } from './bytes';
import { createCommandRequest, type RingRequest } from './request';

const PREFIXES = { hr: [0x16], spo2: [0x2c], stress: [0x36], hrv: [0x38], temp: [0x3a, 0x03] };
const READ_ACTION = 0x01;
const WRITE_ACTION = 0x02;
const ENABLED = 0x01;
const HEART_RATE_DISABLED = 0x02;

export const HEART_RATE_INTERVAL_MIN = 5;

export type PeriodicMeasurement = keyof typeof PREFIXES;

/** Only the heart rate has an interval that can be set. */
export type MeasurementSetting = { isEnabled: boolean; intervalMin: number | null };

export function createSettingReadRequest(
  measurement: PeriodicMeasurement,
): RingRequest<MeasurementSetting> {
  const header = [...PREFIXES[measurement], READ_ACTION];
  const decodeSetting = (frame: Uint8Array): MeasurementSetting => ({
    isEnabled: frame[header.length] === ENABLED,
    intervalMin: measurement === 'hr' ? readByte(frame, header.length + 1) : null,
  });
  return createCommandRequest(header, decodeSetting, header.length);
}

/** The reply acknowledges the write. It does not state the new setting. */
function createWriteRequest(measurement: PeriodicMeasurement, values: number[]): RingRequest<null> {
  const header = [...PREFIXES[measurement], WRITE_ACTION];
  return createCommandRequest([...header, ...values], () => null, header.length);
}

export function createSettingEnableRequest(measurement: PeriodicMeasurement): RingRequest<null> {
  return createWriteRequest(
    measurement,
    measurement === 'hr' ? [ENABLED, HEART_RATE_INTERVAL_MIN] : [ENABLED],
  );
}

export function createHeartRateDisableRequest(): RingRequest<null> {
  return createWriteRequest('hr', [HEART_RATE_DISABLED, HEART_RATE_INTERVAL_MIN]);
}

/** Some firmware logs temperature only after this longer form, whose extra bytes are undocumented. */
export function createLongTemperatureEnableRequest(): RingRequest<null> {
  return createWriteRequest('temp', [ENABLED, 0x1e, 0x05, 0x0a, 0x00, 0xb9]);
}
