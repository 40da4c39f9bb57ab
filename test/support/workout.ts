/** @file Builders for workout tests. */

import { range } from 'd3-array';

import { runSteps } from '../../src/domain/computation/computationSteps';
import { createRecording } from '../../src/domain/workout/recording';
import { encodeTrackInSteps } from '../../src/domain/workout/trackCodec';
import { createWorkoutHeader } from '../../src/domain/workout/workout';

export const BODY = { age: 20, sex: 'male', heightCm: 200, weightKg: 70 };

/** A fix at `second`, in metres from the point where the equator meets the prime meridian. */
export function createFix(second, northM, eastM = 0, accuracyM = 5) {
  return {
    kind: 'fix',
    ts: second * 1000,
    lat: northM / 110_574.28,
    lon: eastM / 111_319.49,
    accuracyM,
  };
}

/** One fix a second from `firstSecond` to `lastSecond`, northward at 3 m/s. */
export function createRunFixes(firstSecond, lastSecond, eastM = 0) {
  return range(firstSecond, lastSecond + 1).map((second) => createFix(second, 3 * second, eastM));
}

export function createHeartRateEvents(firstSecond, endSecond, bpm) {
  return range(firstSecond, endSecond).map((second) => ({
    kind: 'heartRate',
    ts: second * 1000,
    bpm,
  }));
}

/** The times of `events` are relative to `start`. */
export function recordWorkout(events, endSecond, { type = 'run', start = 0 } = {}) {
  const recording = createRecording(createWorkoutHeader(type, start, 'UTC'), BODY);
  for (const event of events) recording.applyEvent({ ...event, ts: start + event.ts });
  return runSteps(recording.getResultInSteps(start + endSecond * 1000));
}

export function encodeTrack(id, track) {
  return runSteps(encodeTrackInSteps(id, track));
}
