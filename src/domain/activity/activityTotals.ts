/** @file Arranges activity readings by hour and by date. An hour or date without a reading is null. */

import { mean, range, sum } from 'd3-array';

import type { Sample } from '../samples/sample';
import type { DailySummary } from '../summary/dailySummary';
import { listDates, type DateRange } from '../time/localDate';
import type { TimeRange } from '../time/timeZone';
import { MS_PER_HOUR } from '../time/units';

type Totals = Pick<DailySummary, 'steps' | 'distanceM' | 'activeKcal'>;

export type DayTotals = Totals & Pick<DailySummary, 'id'>;

export type ActivityHistory = {
  dailySteps: (number | null)[];
  totals: Totals;
  /** Leaves out the last date, whose total is still growing. */
  averageSteps: number | null;
};

export function getHourlySteps(stepSamples: readonly Sample[], day: TimeRange): (number | null)[] {
  return range(day.start, day.end, MS_PER_HOUR).map((hourStart) =>
    sumMeasured(
      stepSamples
        .filter(({ ts }) => ts >= hourStart && ts < hourStart + MS_PER_HOUR)
        .map(({ value }) => value),
    ),
  );
}

function sumMeasured(values: readonly (number | null)[]): number | null {
  return values.every((value) => value === null) ? null : sum(values);
}

/** Where `days` holds a date twice, the later entry wins. */
export function summarizeActivity(
  days: readonly DayTotals[],
  dateRange: DateRange,
): ActivityHistory {
  const daysByDate = new Map(days.map((day) => [day.id, day]));
  const listValues = (field: keyof Totals): (number | null)[] =>
    listDates(dateRange).map((date) => daysByDate.get(date)?.[field] ?? null);
  const dailySteps = listValues('steps');
  return {
    dailySteps,
    totals: {
      steps: sumMeasured(dailySteps),
      distanceM: sumMeasured(listValues('distanceM')),
      activeKcal: sumMeasured(listValues('activeKcal')),
    },
    averageSteps: mean(dailySteps.slice(0, -1)) ?? null,
  };
}
