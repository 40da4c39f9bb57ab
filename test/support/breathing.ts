/** @file Starts the breathing service on a paired simulated ring, and builds its checkpoints. */

import { range } from 'd3-array';

import { createVirtualClock } from '../../dev/clock/virtualClock';
import { createRingSimulator } from '../../dev/simulator/ringSimulator';
import { getLocalDate } from '../../src/domain/time/timeZone';
import { MS_PER_MINUTE } from '../../src/domain/time/units';
import { createBreathingService } from '../../src/services/breathing/breathingService';
import { createHistoryService } from '../../src/services/history/historyService';
import { createConsentState, startPairedRing } from './ring';
import { DEFAULT_TIME_ZONE } from './time';
import { createTestContext } from './userContext';

export const BEDTIME = Date.parse('2027-01-08T23:00:00+01:00');

const runningServices = new Set();

afterEach(async () => {
  for (const breathing of runningServices) await breathing.dispose();
  runningServices.clear();
});

/** The range between two offsets from `BEDTIME`. */
export function getNightRange(startMin, endMin) {
  return { start: BEDTIME + startMin * MS_PER_MINUTE, end: BEDTIME + endMin * MS_PER_MINUTE };
}

/** The clock starts at `BEDTIME`, when the wearer falls asleep for `sleepMin`. */
export async function startBreathing({
  sleepMin = 480,
  battery = { percent: 100, streamingDrainPercentPerHour: 3 },
  model = 'R09',
  storeHealthData = true,
} = {}) {
  const clock = createVirtualClock(BEDTIME, DEFAULT_TIME_ZONE);
  const simulator = createRingSimulator({ clock, model });
  simulator.ring.setBattery(battery);
  simulator.wearer.setSleep({ start: BEDTIME, stages: [['light', sleepMin]] });
  const { context, controls } = await createTestContext({ clock, simulator, storeHealthData });
  const history = createHistoryService(context);
  const consentState = createConsentState(storeHealthData);
  const ring = await startPairedRing(
    { context, clock },
    { history, consentState, shouldImport: false },
  );

  async function startService(platform = context.platform) {
    const service = createBreathingService(
      { ...context, platform },
      {
        consent: { state: consentState },
        ring,
        history,
      },
    );
    runningServices.add(service);
    await service.start();
    return service;
  }

  return {
    ...context,
    ...controls,
    ring,
    history,
    consentState,
    startService,
    breathing: await startService(),
    advanceMinutes: (minutes) => clock.advance(minutes * MS_PER_MINUTE),
    /** The `69 0d` requests that the ring has received. */
    listStreamRequests: () =>
      simulator.radio.writes
        .filter(({ bytes }) => bytes[0] === 0x69 && bytes[1] === 0x0d)
        .map(({ bytes, ts }) => ({
          startMin: Math.round((ts - BEDTIME) / MS_PER_MINUTE),
          durationSec: bytes[2] + 256 * bytes[3],
        })),
  };
}

/** A checkpoint of one segment, with one event per minute from `start`. */
export function createNightRecording({
  start = BEDTIME,
  recordedMin = 360,
  usableMin = recordedMin,
  eventCount = 0,
  hasReachedBatteryLimit = false,
} = {}) {
  const end = start + recordedMin * MS_PER_MINUTE;
  const surgeTimes = range(eventCount).map((index) => start + index * MS_PER_MINUTE);
  const segment = {
    start,
    end,
    batteryUsedPct: 0,
    usableRanges: [{ start, end: start + usableMin * MS_PER_MINUTE }],
    trains: [{ surgeTimes, similarity: 0.9 }],
  };
  const date = getLocalDate(end, DEFAULT_TIME_ZONE);
  return { start, end, date, stoppedAt: null, hasReachedBatteryLimit, segments: [segment] };
}
