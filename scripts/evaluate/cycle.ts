/** @file Logs recorded cycle lengths as calendar entries, and compares each prediction with the next period. */

import { mean } from 'd3-array';
import { z } from 'zod';

import type { CycleEntry } from '../../src/domain/cycle/cycleEntry';
import { listPeriods } from '../../src/domain/cycle/periods';
import { predictNextPeriod } from '../../src/domain/cycle/prediction';
import { roundToDecimals } from '../../src/domain/math/arithmetic';
import { addDays, countDaysBetween, listDates } from '../../src/domain/time/localDate';
import { containsDate } from '../../src/domain/time/ranges';
import { readDataFiles } from './support/dataset';

const MIN_EARLIER_CYCLE_COUNT = 3;
const FIRST_START_DATE = '2020-01-01';
/** Applies where the source records no length. Predictions depend only on the start dates. */
const ASSUMED_PERIOD_DAYS = 5;

const sequenceSchema = z.object({
  cycleLengthsDays: z.array(z.int()),
  mensesLengthsDays: z.array(z.int().nullable()).nullable(),
});
const subjectsSchema = z.array(z.object({ sequences: z.array(sequenceSchema) }));

type Outcome = { errorDays: number; isInRange: boolean; rangeDays: number };

function evaluateSequence({
  cycleLengthsDays,
  mensesLengthsDays,
}: z.infer<typeof sequenceSchema>): Outcome[] {
  const entries: CycleEntry[] = [];
  const outcomes: Outcome[] = [];
  let startDate = FIRST_START_DATE;

  for (const [index, lengthDays] of cycleLengthsDays.entries()) {
    const periodDays = mensesLengthsDays?.[index] ?? ASSUMED_PERIOD_DAYS;
    for (const id of listDates({ from: startDate, to: addDays(startDate, periodDays - 1) })) {
      entries.push({ id, flow: 'medium', symptoms: [], importedFrom: null });
    }
    startDate = addDays(startDate, lengthDays);
    if (index < MIN_EARLIER_CYCLE_COUNT) continue;

    const prediction = predictNextPeriod(listPeriods(entries));
    if (!prediction) throw new Error(`no prediction for the cycle at index=${index}`);
    outcomes.push({
      errorDays: Math.abs(countDaysBetween(prediction.date, startDate)),
      isInRange: containsDate(prediction.range, startDate),
      rangeDays: listDates(prediction.range).length,
    });
  }
  return outcomes;
}

const outcomes = readDataFiles('datasets/cycles/*.json', subjectsSchema)
  .flat()
  .flatMap(({ sequences }) => sequences.flatMap(evaluateSequence));

function calculateMean(getValue: (outcome: Outcome) => number): number {
  return roundToDecimals(mean(outcomes, getValue) ?? NaN, 2);
}

console.log(
  JSON.stringify({
    predictionCount: outcomes.length,
    maeDays: calculateMean(({ errorDays }) => errorDays),
    rangeCoveragePct: calculateMean(({ isInRange }) => (isInRange ? 100 : 0)),
    meanRangeDays: calculateMean(({ rangeDays }) => rangeDays),
  }),
);
