/** @file Collects the facts about one night from the calculations that the screens use. */

import {
  getBaseline,
  getBaselineRange,
  getRangePosition,
  type Baseline,
} from '../baseline/baseline';
import { roundToDecimals } from '../math/arithmetic';
import { getNightBaseline, listBaselineNights } from '../sleep/nightBaseline';
import { listNightDifferences, type Aspect } from '../sleep/nightHighlight';
import { listMainSleeps, type ScoredSleep, type Sleep } from '../sleep/resolveSleeps';
import { getSleepStatistics, listAwakenings } from '../sleep/sleepStatistics';
import { getSleepMinuteOfDay, getSleepOnset, wrapMinuteOfDay } from '../sleep/sleepTiming';
import type { DailySummary } from '../summary/dailySummary';
import type { DateRange, LocalDate } from '../time/localDate';
import { getDurationMin } from '../time/ranges';
import type { Fact, InsightContext } from './insightContext';

/** `sleeps` and `summaries` must cover `getContextDates(night.date)`. */
export type NightRecords = {
  night: ScoredSleep;
  sleeps: readonly Sleep[];
  summaries: readonly DailySummary[];
};

export function getContextDates(date: LocalDate): DateRange {
  return { from: getBaselineRange(date).from, to: date };
}

function createFact(value: number | null, baseline: Baseline | null = null): Fact | null {
  if (value === null) return null;
  const comparison = baseline && {
    usual: baseline.median,
    difference: roundToDecimals(value - baseline.median, 2),
    spreadCount: roundToDecimals(Math.abs(value - baseline.median) / baseline.spread, 2),
    position: getRangePosition(value, baseline),
  };
  return { value, comparison };
}

export function buildInsightContext(
  { night, sleeps, summaries }: NightRecords,
  timeZone: string,
): InsightContext {
  const { date, stages, components } = night;
  const { asleepMin, stageMin, latencyMin, efficiencyPct } = getSleepStatistics(stages);
  const differences = listNightDifferences(night, sleeps, timeZone);
  // A daily summary describes only the main sleep of its date.
  const isMainSleep = listMainSleeps(sleeps).some(({ id }) => id === night.id);
  const summary = isMainSleep ? summaries.find(({ id }) => id === date) : undefined;
  const getMinuteOfDay = (ts: number): number => getSleepMinuteOfDay(night, ts, timeZone);

  /** Uses the differences of the morning brief, so that the two never disagree. */
  function createAspectFact(aspect: Aspect, value: number): Fact {
    const difference = differences.find((candidate) => candidate.aspect === aspect);
    if (!difference) return { value, comparison: null };
    const { differenceMin, spreadCount, isNotable } = difference;
    const usual = value - differenceMin;
    const direction = differenceMin > 0 ? 'above' : 'below';
    return {
      value,
      comparison: {
        usual: aspect === 'onset' ? wrapMinuteOfDay(usual) : usual,
        difference: differenceMin,
        spreadCount: roundToDecimals(spreadCount, 2),
        position: isNotable ? direction : 'usual',
      },
    };
  }

  return {
    facts: {
      score: createFact(night.score, getBaseline(summaries, 'sleepScore', date)),
      asleep: createAspectFact('asleep', asleepMin),
      onset: createAspectFact('onset', getMinuteOfDay(getSleepOnset(night))),
      wake: createFact(getMinuteOfDay(night.end)),
      latency: createFact(latencyMin),
      efficiency: createFact(efficiencyPct),
      deep: createAspectFact('deep', stageMin.deep),
      rem: createAspectFact('rem', stageMin.rem),
      light: createFact(stageMin.light),
      awake: createAspectFact('awake', stageMin.awake),
      restingHr: createFact(summary?.restingHr ?? null, getBaseline(summaries, 'restingHr', date)),
      avgHr: createFact(night.avgHr),
      lowestHr: createFact(night.lowestHr),
      hrv: createFact(night.avgHrv, getBaseline(summaries, 'hrvAvg', date)),
      spo2: createFact(night.avgSpo2, getNightBaseline(sleeps, 'avgSpo2', date)),
      resp: createFact(night.avgResp, getBaseline(summaries, 'respAvg', date)),
      temp: createFact(summary?.tempC ?? null, getBaseline(summaries, 'tempC', date)),
    },
    components: { ...components, latency: latencyMin === null ? null : components.latency },
    awakenings: listAwakenings(stages).map((segment) => ({
      minuteOfDay: getMinuteOfDay(segment.start),
      durationMin: Math.round(getDurationMin(segment)),
    })),
    baselineNightCount: listBaselineNights(sleeps, date).length,
  };
}
