/** @file Compares one week with the four weeks before it. */

import { greatest, least } from 'd3-array';

import type { Profile } from '../account/profile';
import { listMainSleeps, type ScoredSleep, type Sleep } from '../sleep/resolveSleeps';
import { calculateSleepHabits } from '../sleep/sleepHabits';
import type { DailySummary } from '../summary/dailySummary';
import { addDays, getTrailingRange, type DateRange, type LocalDate } from '../time/localDate';
import { comparePeriods, type PeriodComparison } from './period';
import { DAYS_PER_WEEK } from './week';
import { selectSuggestion, type WeeklySuggestion } from './weeklySuggestion';

const REFERENCE_WEEK_COUNT = 4;
const MIN_NOTABLE_RECOVERY_CHANGE = 5;

type WeeklyMetric = 'timeAsleep' | 'sleepScore' | 'recovery' | 'restingHr' | 'hrv' | 'steps';

export type WeeklyReport = {
  week: DateRange;
  goals: Profile['goals'];
  isInProgress: boolean;
  isEmpty: boolean;
  recoveryTrend: 'higher' | 'steady' | 'lower' | 'unknown';
  comparisons: Record<WeeklyMetric, PeriodComparison>;
  /** Null unless two nights differ in score. */
  extremeNights: { best: ScoredSleep; worst: ScoredSleep } | null;
  suggestion: WeeklySuggestion;
};

type WeeklyInput = Pick<WeeklyReport, 'week' | 'goals'> & {
  /** Must cover `week`, its reference range and the baseline range before that. */
  summaries: readonly DailySummary[];
  /** The sleeps that ended in `week`. */
  sleeps: readonly Sleep[];
  today: LocalDate;
  timeZone: string;
};

export function getReferenceRange(week: DateRange): DateRange {
  return getTrailingRange(addDays(week.from, -1), REFERENCE_WEEK_COUNT * DAYS_PER_WEEK);
}

function getRecoveryTrend({ change }: PeriodComparison): WeeklyReport['recoveryTrend'] {
  if (change === null) return 'unknown';
  if (Math.abs(change) < MIN_NOTABLE_RECOVERY_CHANGE) return 'steady';
  return change > 0 ? 'higher' : 'lower';
}

function findExtremeNights(sleeps: readonly Sleep[]): WeeklyReport['extremeNights'] {
  const nights = listMainSleeps(sleeps);
  const best = greatest(nights, ({ score }) => score);
  const worst = least(nights, ({ score }) => score);
  return best && worst && best.score > worst.score ? { best, worst } : null;
}

/** The step total of `today` is unfinished, so it would lower an average. */
export function omitUnfinishedSteps(
  summaries: readonly DailySummary[],
  today: LocalDate,
): DailySummary[] {
  return summaries.map((summary) => (summary.id < today ? summary : { ...summary, steps: null }));
}

export function buildWeeklyReport(input: WeeklyInput): WeeklyReport {
  const { week, goals, sleeps, today, timeZone } = input;
  const summaries = omitUnfinishedSteps(input.summaries, today);
  const ranges = { before: getReferenceRange(week), after: week };
  const comparisons = {
    timeAsleep: comparePeriods(summaries, 'timeAsleep', ranges),
    sleepScore: comparePeriods(summaries, 'sleepScore', ranges),
    recovery: comparePeriods(summaries, 'recovery', ranges),
    restingHr: comparePeriods(summaries, 'restingHr', ranges),
    hrv: comparePeriods(summaries, 'hrv', ranges),
    steps: comparePeriods(summaries, 'steps', ranges),
  };
  const habits = calculateSleepHabits(sleeps, goals.sleepMin, timeZone);

  return {
    week,
    goals,
    comparisons,
    isInProgress: week.to >= today,
    isEmpty: Object.values(comparisons).every(({ after }) => after.values.length === 0),
    recoveryTrend: getRecoveryTrend(comparisons.recovery),
    extremeNights: findExtremeNights(sleeps),
    suggestion: selectSuggestion(comparisons, goals, habits?.variationMin ?? null),
  };
}
