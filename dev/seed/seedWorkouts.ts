/** @file Seeds past workouts: the simulated wearer's runs, a weekly ride and a weekly strength session. */

import { range } from 'd3-array';

import { createWorkoutRepository } from '../../src/data/repositories/workoutRepository';
import { runSteps } from '../../src/domain/computation/computationSteps';
import { addDays, getWeekday, listDates, type LocalDate } from '../../src/domain/time/localDate';
import {
  getDayRange,
  getInstant,
  getLocalDate,
  type TimeRange,
} from '../../src/domain/time/timeZone';
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../../src/domain/time/units';
import { getBody, type Body } from '../../src/domain/workout/body';
import { createRecording } from '../../src/domain/workout/recording';
import type { WorkoutDetail } from '../../src/domain/workout/trackCodec';
import { createWorkoutHeader, type WorkoutType } from '../../src/domain/workout/workout';
import { SIMULATED_ROUTES, type SimulatedRoute } from '../location/simulatedRoutes';
import { INTENSITIES } from '../simulator/wearer/dayPlan';
import type { Wearer } from '../simulator/wearer/wearer';
import type { SeedContext } from './SeedContext';

const MAX_DAY_COUNT = 35;
const EVENT_INTERVAL_SEC = 5;

type Plan = TimeRange & {
  type: WorkoutType;
  route?: SimulatedRoute;
  speedMps?: number;
  getBpm: (ts: number) => number;
};

const WEEKLY_SESSIONS = [
  {
    weekday: 0,
    type: 'cycle',
    startMinute: 845,
    durationMin: 67.4,
    bpm: 132,
    route: SIMULATED_ROUTES.hills,
    speedMps: 6.4,
  },
  { weekday: 3, type: 'strength', startMinute: 1150, durationMin: 42.2, bpm: 118 },
] as const;

/** A run is recorded where the wearer's routine has one, so that it agrees with the Heart tab. */
function planRun(wearer: Wearer, day: TimeRange): Plan[] {
  const runningTimes = range(day.start, day.end, 61 * MS_PER_SECOND).filter(
    (ts) =>
      wearer.countSteps({ start: ts, end: ts + MS_PER_MINUTE }) >
      INTENSITIES.walk.stepsPerMinute * 1.3,
  );
  const [start, end] = [runningTimes[0], runningTimes.at(-1)];
  if (start === undefined || end === undefined) return [];
  return [
    {
      type: 'run',
      start,
      end,
      route: SIMULATED_ROUTES.coast,
      speedMps: 2.7,
      getBpm: (ts) => wearer.getState(ts).heartRate,
    },
  ];
}

function planWeeklySessions(date: LocalDate, timeZone: string): Plan[] {
  return WEEKLY_SESSIONS.filter(({ weekday }) => weekday === getWeekday(date)).map((session) => {
    const start = getInstant(date, session.startMinute, timeZone);
    function getBpm(ts: number): number {
      const minutes = (ts - start) / MS_PER_MINUTE;
      return (
        session.bpm -
        45 * Math.exp(-minutes / 3) +
        14 * Math.sin(minutes / 4) +
        7 * Math.sin(minutes * 1.3)
      );
    }
    return {
      ...session,
      start,
      end: start + Math.round(session.durationMin * MS_PER_MINUTE),
      getBpm,
    };
  });
}

function recordPlan(
  { type, start, end, route, speedMps = 0, getBpm }: Plan,
  body: Body,
  timeZone: string,
): WorkoutDetail {
  const recording = createRecording(createWorkoutHeader(type, start, timeZone), body);
  let distanceM = 0;
  for (const ts of range(start, end, EVENT_INTERVAL_SEC * MS_PER_SECOND)) {
    recording.applyEvent({ kind: 'heartRate', ts, bpm: Math.round(getBpm(ts)) });
    if (route) recording.applyEvent({ kind: 'fix', ts, accuracyM: 5, ...route(distanceM) });
    distanceM += EVENT_INTERVAL_SEC * speedMps * (1 + 0.12 * Math.sin(ts / (4 * MS_PER_MINUTE)));
  }
  return runSteps(recording.getResultInSteps(end));
}

export async function seedWorkouts({
  services,
  controls,
  range: period,
  timeZone,
}: SeedContext): Promise<void> {
  const workouts = createWorkoutRepository(services.store, services.platform.clock);
  const profile = await services.profile.read();
  const from = getLocalDate(
    Math.max(period.start, period.end - MAX_DAY_COUNT * MS_PER_DAY),
    timeZone,
  );
  for (const date of listDates({ from, to: addDays(getLocalDate(period.end, timeZone), -1) })) {
    const plans = [
      ...planRun(controls.simulator.wearer, getDayRange(date, timeZone)),
      ...planWeeklySessions(date, timeZone),
    ];
    for (const plan of plans)
      await workouts.save(recordPlan(plan, getBody(profile, date), timeZone));
  }
}
