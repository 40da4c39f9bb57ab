/** @file Decodes the vectors of device state, notifications and live measurements. */

import { createBatteryRequest, type BatteryLevel } from '../../../src/ring/protocol/battery';
import { decodeErrorFrame } from '../../../src/ring/protocol/frame';
import { decodeDeviceText } from '../../../src/ring/protocol/gatt';
import { decodeNotification } from '../../../src/ring/protocol/notification';
import { decodePulseFrame } from '../../../src/ring/protocol/pulseStream';
import type { RingRequest } from '../../../src/ring/protocol/request';
import { createSetTimeRequest } from '../../../src/ring/protocol/setTime';
import {
  createSettingEnableRequest,
  createSettingReadRequest,
} from '../../../src/ring/protocol/settings';
import {
  createSpotCheckStopRequest,
  decodeSpotCheckFrame,
} from '../../../src/ring/protocol/spotCheck';
import {
  createTodayTotalsRequest,
  type ActivityTotals,
} from '../../../src/ring/protocol/todayTotals';
import {
  createWorkoutControlRequest,
  decodeWorkoutFrame,
  SPORT_TYPES,
} from '../../../src/ring/protocol/workout';
import {
  convertToSmallCalories,
  decodeFrames,
  decodeReply,
  formatWallTime,
  listMessages,
  listPackets,
  type Vector,
  type VectorDecoders,
} from './vector';

const METRIC_NAMES = {
  hr: 'heartRate',
  spo2: 'spo2',
  stress: 'stress',
  hrv: 'hrv',
  temp: 'temperature',
};
const WORKOUT_STATE_CODES = { running: 1, paused: 2, ended: 3 };

function isReplyTo(vector: Vector, request: RingRequest<unknown>): boolean {
  return listMessages(vector).some(request.isReply);
}

function formatBattery({ percent, isCharging }: BatteryLevel): object {
  return { percent, charging: isCharging };
}

function formatTotals({ steps, distanceM, activeKcal }: ActivityTotals): object {
  return { steps, distanceMeters: distanceM, smallCalories: convertToSmallCalories(activeKcal) };
}

function decodeSetting(vector: Vector): unknown {
  for (const measurement of ['hr', 'spo2', 'stress', 'hrv', 'temp'] as const) {
    const metric = METRIC_NAMES[measurement];
    const readRequest = createSettingReadRequest(measurement);
    if (isReplyTo(vector, createSettingEnableRequest(measurement)))
      return { metric, action: 'write' };
    if (isReplyTo(vector, readRequest)) {
      const { isEnabled, intervalMin } = decodeReply(vector, readRequest);
      return {
        metric,
        action: 'read',
        enabled: isEnabled,
        intervalMinutes: intervalMin ?? undefined,
      };
    }
  }
  return null;
}

export const DEVICE_DECODERS: VectorDecoders = {
  deviceInformation: (vector) => ({ text: listPackets(vector).map(decodeDeviceText).join('') }),
  capabilities: (vector) => decodeReply(vector, createSetTimeRequest(0)),
  battery: (vector) => formatBattery(decodeReply(vector, createBatteryRequest())),
  error: (vector) => decodeFrames(vector, decodeErrorFrame)[0],
  setting: decodeSetting,
  rawStream: (vector) => ({ samples: decodeFrames(vector, decodePulseFrame) }),

  todayTotals(vector) {
    const totals = decodeReply(vector, createTodayTotalsRequest());
    return {
      ...formatTotals(totals),
      runningSteps: totals.runningSteps,
      activeMinutes: totals.activeMin,
    };
  },

  notification(vector) {
    const [notification] = decodeFrames(vector, decodeNotification);
    return {
      subtype: notification?.subtype,
      ...(notification?.kind === 'battery' && formatBattery(notification.level)),
      ...(notification?.kind === 'totals' && formatTotals(notification.totals)),
    };
  },

  realTime(vector) {
    const [frame] = decodeFrames(vector, decodeSpotCheckFrame);
    return frame && { ...frame, type: METRIC_NAMES[frame.type] };
  },

  realTimeStop(vector) {
    const type = (['hr', 'spo2', 'stress'] as const).find((candidate) =>
      isReplyTo(vector, createSpotCheckStopRequest(candidate)),
    );
    return (
      type && {
        type: METRIC_NAMES[type],
        value: decodeReply(vector, createSpotCheckStopRequest(type)),
      }
    );
  },

  workoutAck(vector) {
    const ringTimestamp = decodeReply(
      vector,
      createWorkoutControlRequest('start', SPORT_TYPES.run),
    );
    return {
      start: ringTimestamp === null ? null : formatWallTime(ringTimestamp * 1000, 'second'),
    };
  },

  workoutLive(vector) {
    const frames = decodeFrames(vector, decodeWorkoutFrame);
    return {
      sportType: frames[0]?.sportType,
      frames: frames.map(({ state, elapsedSec, bpm }) => [
        WORKOUT_STATE_CODES[state],
        elapsedSec,
        bpm ?? 0,
      ]),
    };
  },
};
