/** @file The simulated wearer: a pure function of seed and time, with overrides for tests. */

import type { SleepStage } from '../../../src/domain/sleep/sleepSession';
import { getUtcMidnight, type LocalDate } from '../../../src/domain/time/localDate';
import { containsInstant, hasOverlap } from '../../../src/domain/time/ranges';
import { getUtcOffsetMin, type TimeRange } from '../../../src/domain/time/timeZone';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../src/domain/time/units';
import { generateDayPlan, type Activity, type DayPlan } from './dayPlan';
import { findDisturbance, type Disturbance, type DisturbanceSchedule } from './disturbances';
import { createRandom } from './random';
import { createSleep, type Sleep, type StageDuration } from './sleepStages';
import { getSleepingVitals, getWakingVitals, type Vitals } from './vitals';

type Motion = { isWorn: boolean; isMoving: boolean; stepsPerMinute: number };

export type WearerState = Vitals &
  Motion & { sleepStage: SleepStage | null; disturbance: Disturbance | null };

type WearerOverride = TimeRange & Partial<Vitals & Motion> & DisturbanceSchedule;

export type Wearer = {
  getState: (ts: number) => WearerState;
  /** The steps that a worn ring counts in `range`. */
  countSteps: (range: TimeRange) => number;
  /** The sleeps that overlap `range`, oldest first. */
  listSleeps: (range: TimeRange) => Sleep[];
  /** The latest charge that started at or before `ts`. */
  findLastCharge: (ts: number) => TimeRange;
  /** Replaces the given values in a range. Where overrides overlap, the later call wins. */
  override: (override: WearerOverride) => void;
  /** Replaces the generated sleeps of the wake date, and any earlier call's sleep that overlaps. */
  setSleep: (sleep: { start: number; stages: readonly StageDuration[] }) => void;
  removeSleep: (wakeDate: LocalDate) => void;
};

type WearerOptions = {
  seed?: number;
  /** The routine stays in this zone when the phone travels, so that the past never changes. */
  timeZone: string;
  /** Exercise beyond the routine: the workouts that the ring records. */
  listWorkouts?: () => Activity[];
};

export const DEFAULT_SEED = 7;

const INCIDENTAL_WALK_PROBABILITY = 0.09;

export function createWearer({
  seed = DEFAULT_SEED,
  timeZone,
  listWorkouts = () => [],
}: WearerOptions): Wearer {
  const random = createRandom(seed);
  const plansByDayIndex = new Map<number, DayPlan>();
  const sleepOverridesByDayIndex = new Map<number, Sleep[]>();
  const overrides: WearerOverride[] = [];

  function getDayIndex(ts: number): number {
    return Math.floor((ts + getUtcOffsetMin(ts, timeZone) * MS_PER_MINUTE) / MS_PER_DAY);
  }

  function getPlan(dayIndex: number): DayPlan {
    const plan = plansByDayIndex.get(dayIndex) ?? generateDayPlan(random, dayIndex, timeZone);
    plansByDayIndex.set(dayIndex, plan);
    return plan;
  }

  function listSleeps(range: TimeRange): Sleep[] {
    const sleeps: Sleep[] = [];
    const lastDayIndex = getDayIndex(range.end) + 1;
    for (let dayIndex = getDayIndex(range.start); dayIndex <= lastDayIndex; dayIndex += 1) {
      sleeps.push(...(sleepOverridesByDayIndex.get(dayIndex) ?? getPlan(dayIndex).sleeps));
    }
    return sleeps.filter((sleep) => hasOverlap(sleep, range)).sort((a, b) => a.start - b.start);
  }

  /** What the wearer does in `range`, which must not be longer than a day. */
  function getRoutine(range: TimeRange): {
    sleeps: Sleep[];
    activities: Activity[];
    charges: TimeRange[];
  } {
    const plans = [...new Set([getDayIndex(range.start), getDayIndex(range.end)])].map(getPlan);
    return {
      sleeps: listSleeps(range),
      activities: plans.flatMap((plan) => plan.activities),
      charges: plans.flatMap((plan) => plan.charging ?? []),
    };
  }

  function getMotion(
    ts: number,
    { sleeps, activities, charges }: ReturnType<typeof getRoutine>,
  ): Omit<Motion, 'isMoving'> {
    const isCurrent = (range: TimeRange): boolean => containsInstant(range, ts);
    const workout = listWorkouts().find(isCurrent);
    let isWorn = workout !== undefined || !charges.some(isCurrent);
    let stepsPerMinute = workout?.stepsPerMinute ?? 0;
    if (!workout && !sleeps.some(isCurrent)) {
      stepsPerMinute = activities.find(isCurrent)?.stepsPerMinute ?? getIncidentalSteps(ts);
    }
    for (const override of overrides.filter(isCurrent)) {
      isWorn = override.isWorn ?? isWorn;
      stepsPerMinute = override.stepsPerMinute ?? stepsPerMinute;
    }
    return { isWorn, stepsPerMinute: isWorn ? stepsPerMinute : 0 };
  }

  function getIncidentalSteps(ts: number): number {
    const minuteIndex = (ts - (ts % MS_PER_MINUTE)) / MS_PER_MINUTE;
    const isWalking = random.getUniform('isWalking', minuteIndex) < INCIDENTAL_WALK_PROBABILITY;
    return isWalking ? Math.round(random.getUniform('steps', minuteIndex, 8, 60)) : 0;
  }

  function getState(ts: number): WearerState {
    const isCurrent = (range: TimeRange): boolean => containsInstant(range, ts);
    const routine = getRoutine({ start: ts, end: ts + 1 });
    const workouts = listWorkouts();
    const sleep = workouts.some(isCurrent) ? undefined : routine.sleeps[0];
    const stage = sleep?.stages.find(isCurrent)?.stage;
    const plan = getPlan(getDayIndex(sleep?.end ?? ts));
    const isAsleep = sleep !== undefined && stage !== 'awake';
    const state: WearerState = {
      ...(sleep && stage
        ? getSleepingVitals(random, ts, { plan, sleep, stage })
        : getWakingVitals(random, ts, { plan, activities: [...routine.activities, ...workouts] })),
      ...getMotion(ts, routine),
      isMoving: !isAsleep,
      sleepStage: stage ?? null,
      disturbance: isAsleep ? findDisturbance(random, ts, sleep) : null,
    };
    for (const override of overrides.filter(isCurrent)) {
      const { start, end, disturbanceCount, disturbancesPerHour, ...values } = override;
      Object.assign(state, values);
      if (isAsleep && (disturbanceCount ?? disturbancesPerHour) !== undefined) {
        state.disturbance = findDisturbance(random, ts, override);
      }
    }
    return state;
  }

  return {
    getState,
    listSleeps,

    countSteps(range) {
      const routine = getRoutine(range);
      // The step rate is constant between these boundaries and the start of each minute.
      const boundaries = [...overrides, ...listWorkouts(), range]
        .flatMap(({ start, end }) => [start, end])
        .sort((a, b) => a - b);
      let stepCount = 0;
      for (let ts = range.start; ts < range.end;) {
        const nextMinuteTs = ts - (ts % MS_PER_MINUTE) + MS_PER_MINUTE;
        const nextTs =
          boundaries.find((boundary) => boundary > ts && boundary < nextMinuteTs) ?? nextMinuteTs;
        stepCount += (getMotion(ts, routine).stepsPerMinute * (nextTs - ts)) / MS_PER_MINUTE;
        ts = nextTs;
      }
      return Math.round(stepCount);
    },

    findLastCharge(ts) {
      for (let dayIndex = getDayIndex(ts); ; dayIndex -= 1) {
        const { charging } = getPlan(dayIndex);
        if (charging && charging.start <= ts) return charging;
      }
    },

    override(override) {
      overrides.push(override);
    },

    setSleep({ start, stages }) {
      const sleep = createSleep(start, stages);
      const dayIndex = getDayIndex(sleep.end);
      const otherSleeps = sleepOverridesByDayIndex
        .get(dayIndex)
        ?.filter((other) => !hasOverlap(other, sleep));
      sleepOverridesByDayIndex.set(dayIndex, [...(otherSleeps ?? []), sleep]);
    },

    removeSleep(wakeDate) {
      sleepOverridesByDayIndex.set(getUtcMidnight(wakeDate) / MS_PER_DAY, []);
    },
  };
}
