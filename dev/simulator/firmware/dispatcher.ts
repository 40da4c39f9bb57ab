/** @file Routes each request of a connection to its handler. */

import type { Link } from '../link';
import { createCommandPacket, fragmentPacket, parseRequest, type Packet } from '../packets';
import { encodeBattery } from './battery';
import {
  handleHalfHourLog,
  handleHeartRateLog,
  handleSpo2Log,
  handleTemperatureLog,
} from './measurementLogs';
import { startNotifications } from './notifications';
import { createOpticalSensor } from './opticalSensor';
import { createPulseStreamHandlers, PULSE_STREAM_START, PULSE_STREAM_STOP } from './pulseStream';
import { handleSetTime } from './ringClock';
import type { RequestHandler, RingContext } from './RingContext';
import { handleProfile, handleSetting } from './settings';
import { handleSleepLog } from './sleepLog';
import { createSpotCheckHandlers } from './spotCheck';
import { handleStepsLog, handleTodayTotals } from './stepsLog';
import { handleWorkoutControl } from './workoutControl';
import { handleWorkoutList, handleWorkoutSeries } from './workoutLog';

type HandlerTable = Record<number, RequestHandler | undefined>;

function createCommandHandlers(context: RingContext, link: Link): HandlerTable {
  const sensor = createOpticalSensor(context, link);
  const spotCheck = createSpotCheckHandlers(context, sensor);
  const pulseStream = createPulseStreamHandlers(context, sensor);
  return {
    0x01: (payload) => handleSetTime(context, payload),
    0x03: () => [createCommandPacket(0x03, ...encodeBattery(context))],
    // Host introduction.
    0x04: () => [createCommandPacket(0x04, 0x00)],
    0x0a: (payload) => handleProfile(context, payload),
    0x15: (payload) => handleHeartRateLog(context, payload),
    0x16: (payload) => handleSetting(context, 'heartRate', payload),
    // The legacy heart rate stream is rejected.
    0x1e: () => [createCommandPacket(0x9e, 0xee)],
    0x2c: (payload) => handleSetting(context, 'spo2', payload),
    0x36: (payload) => handleSetting(context, 'stress', payload),
    0x37: (payload) => handleHalfHourLog(context, 'stress', payload),
    // Device support flags.
    0x3c: () => [createCommandPacket(0x3c, 0x00, 0xac, 0x27)],
    0x43: (payload) => handleStepsLog(context, payload),
    0x48: () => handleTodayTotals(context),
    // Find ring lights the LED and has no reply.
    0x50: () => [],
    0x69: (payload) => {
      if (payload.getUint8(0) === PULSE_STREAM_START) return pulseStream.handleStart(payload);
      if (payload.getUint8(0) === PULSE_STREAM_STOP) return pulseStream.handleStop(payload);
      return spotCheck.handleStart(payload);
    },
    0x6a: spotCheck.handleStop,
    0x77: (payload) => handleWorkoutControl(context, sensor, payload),
    ...(context.model.hasHrv && {
      0x38: (payload) => handleSetting(context, 'hrv', payload),
      0x39: (payload) => handleHalfHourLog(context, 'hrv', payload),
    }),
    ...(context.model.hasTemperature && {
      0x3a: (payload) => handleSetting(context, 'temperature', payload),
    }),
  };
}

function createBulkHandlers(context: RingContext): HandlerTable {
  return {
    0x27: (payload) => handleSleepLog(context, payload),
    0x2a: () => handleSpo2Log(context),
    0x41: (payload) => handleWorkoutList(context, payload),
    0x43: (payload) => handleWorkoutSeries(context, payload),
    ...(context.model.hasTemperature && {
      0x25: (payload) => handleTemperatureLog(context, payload),
    }),
  };
}

/** Returns the request handler of `link`. It ignores invalid and unknown requests, as the ring does. */
export function acceptLink(context: RingContext, link: Link): (packet: Packet) => Packet[] {
  const handlers = {
    command: createCommandHandlers(context, link),
    bulk: createBulkHandlers(context),
  };
  if (context.sendsNotifications) startNotifications(context, link);
  return (packet) => {
    const request = parseRequest(packet);
    if (!request) return [];
    const replies = handlers[packet.channel][request.type]?.(request.payload) ?? [];
    return replies.flatMap((reply) => fragmentPacket(reply, context.bulkPacketSize));
  };
}
