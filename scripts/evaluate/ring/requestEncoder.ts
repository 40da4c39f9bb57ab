/** @file Builds the production request that a `request` vector describes. */

import { z } from 'zod';

import { createHeartRateLogRequest } from '../../../src/ring/protocol/heartRateLog';
import { createPulseStreamStartRequest } from '../../../src/ring/protocol/pulseStream';
import type { RingRequest } from '../../../src/ring/protocol/request';
import { createSetTimeRequest } from '../../../src/ring/protocol/setTime';
import { createSettingEnableRequest } from '../../../src/ring/protocol/settings';
import { createSleepLogRequest } from '../../../src/ring/protocol/sleepLog';
import { createSpo2LogRequest } from '../../../src/ring/protocol/spo2Log';
import { createStepsLogRequest } from '../../../src/ring/protocol/stepsLog';
import {
  createWorkoutListRequest,
  createWorkoutSeriesRequest,
} from '../../../src/ring/protocol/storedWorkouts';
import { createTemperatureLogRequest } from '../../../src/ring/protocol/temperatureLog';
import { createVariabilityLogRequest } from '../../../src/ring/protocol/variabilityLog';
import { createWorkoutControlRequest } from '../../../src/ring/protocol/workout';
import type { Vector } from './vector';

/** In the order of their codes, which start at 1. */
const workoutActionSchema = z.enum(['start', 'pause', 'resume', 'end']);

function createRequest({ expected, referenceLocalTime }: Vector): RingRequest<unknown> {
  const ringDate = referenceLocalTime.slice(0, 10);
  const getNumber = (name: string): number => z.number().parse(expected[name]);
  const getString = (name: string): string => z.string().parse(expected[name]);
  const getWallTs = (name: string): number => Date.parse(`${getString(name)}Z`);

  switch (getString('command')) {
    case 'setTime':
      return createSetTimeRequest(getWallTs('time'));
    case 'heartRateLog':
      return createHeartRateLogRequest(getString('date'));
    case 'stepsLog':
      return createStepsLogRequest(getNumber('daysAgo'));
    case 'stressLog':
      return createVariabilityLogRequest('stress', getNumber('daysAgo'), ringDate);
    case 'hrvLog':
      return createVariabilityLogRequest('hrv', getNumber('daysAgo'), ringDate);
    case 'sleep':
      return createSleepLogRequest(getNumber('dayRange'), ringDate);
    case 'spo2Log':
      return createSpo2LogRequest(ringDate);
    case 'temperatureLog':
      return createTemperatureLogRequest(getNumber('dayRange'), ringDate);
    case 'workoutControl':
      return createWorkoutControlRequest(
        workoutActionSchema.parse(workoutActionSchema.options[getNumber('action') - 1]),
        getNumber('sportType'),
      );
    case 'workoutList':
      return createWorkoutListRequest(getWallTs('after') / 1000);
    case 'workoutSeries':
      return createWorkoutSeriesRequest({
        sportType: getNumber('sportType'),
        ringTimestamp: getWallTs('start') / 1000,
      });
    case 'heartRateSettingWrite':
      return createSettingEnableRequest('hr');
    case 'rawStreamStart':
      return createPulseStreamStartRequest(getNumber('durationSeconds'));
    default:
      throw new Error(`no encoder for command=${getString('command')}`);
  }
}

export function encodeRequest(vector: Vector): string[] {
  return [Buffer.from(createRequest(vector).bytes).toString('hex')];
}
