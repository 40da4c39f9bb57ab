/** @file Compares the sleep statistics with expert-scored nights, and the score with Oura's. */

import { mean, median, sampleCorrelation } from 'simple-statistics';
import { z } from 'zod';

import { roundToDecimals } from '../../src/domain/math/arithmetic';
import { calculateScore, calculateScoreComponents } from '../../src/domain/sleep/sleepScore';
import { SLEEP_STAGES } from '../../src/domain/sleep/sleepSession';
import { getSleepStatistics, type SleepStatistics } from '../../src/domain/sleep/sleepStatistics';
import { MS_PER_SECOND } from '../../src/domain/time/units';
import { readDataFile, readDataFiles } from './support/dataset';
import { parseOuraStages } from './support/ouraStages';

/** The reference statistics are rounded to two decimals. */
const TOLERANCE = 0.0051;

const stageSchema = z.enum(SLEEP_STAGES);
const hypnogramSchema = z.object({
  epochSec: z.number(),
  runs: z.array(z.tuple([stageSchema, z.int()])),
  expected: z.record(z.string(), z.number()),
});
const subjectSchema = z.object({
  nights: z.array(z.object({ stages5Min: z.string(), oura: z.object({ sleepScore: z.number() }) })),
});

type Hypnogram = z.infer<typeof hypnogramSchema>;
type ScorePair = { actual: number; expected: number };

function getRunStatistics(runs: Hypnogram['runs'], epochSec: number): SleepStatistics {
  let end = 0;
  const stages = runs.map(([stage, epochCount]) => {
    const start = end;
    end += epochCount * epochSec * MS_PER_SECOND;
    return { stage, start, end };
  });
  return getSleepStatistics(stages);
}

function hasMismatch({ runs, epochSec, expected }: Hypnogram): boolean {
  const statistics = getRunStatistics(runs, epochSec);
  const actual: Record<string, number> = {
    timeInBedMin: statistics.stagedMin,
    totalSleepMin: statistics.asleepMin,
    efficiencyPct: statistics.efficiencyPct,
    latencyMin: statistics.latencyMin ?? 0,
    wasoMin: statistics.wasoMin,
    awakeningCount: statistics.awakeningCount,
    awakeningCountAtLeast5Min: statistics.longAwakeningCount,
    awakeMin: statistics.stageMin.awake,
    lightMin: statistics.stageMin.light,
    deepMin: statistics.stageMin.deep,
    remMin: statistics.stageMin.rem,
  };
  return Object.entries(expected).some(
    ([name, value]) => Math.abs((actual[name] ?? Infinity) - value) > TOLERANCE,
  );
}

function scoreStageLetters(letters: string): number {
  return calculateScore(calculateScoreComponents(getSleepStatistics(parseOuraStages(letters))));
}

function getPearsonR(pairs: ScorePair[]): number {
  return sampleCorrelation(
    pairs.map(({ actual }) => actual),
    pairs.map(({ expected }) => expected),
  );
}

function getMae(pairs: ScorePair[]): number {
  return mean(pairs.map(({ actual, expected }) => Math.abs(actual - expected)));
}

const hypnograms = readDataFile('datasets/sleep/hypnograms.json', z.array(hypnogramSchema));
const pairsBySubject = readDataFiles('datasets/sleep/ring/*.json', subjectSchema).map(
  ({ nights }) =>
    nights.map(({ stages5Min, oura }) => ({
      actual: scoreStageLetters(stages5Min),
      expected: oura.sleepScore,
    })),
);
const pairs = pairsBySubject.flat();
const comparableSubjects = pairsBySubject.filter(({ length }) => length > 1);

console.log(
  JSON.stringify({
    hypnogramCount: hypnograms.length,
    hypnogramMismatchCount: hypnograms.filter(hasMismatch).length,
    nightCount: pairs.length,
    scorePearsonR: roundToDecimals(getPearsonR(pairs), 3),
    scoreMae: roundToDecimals(getMae(pairs), 2),
    scoreBias: roundToDecimals(mean(pairs.map(({ actual, expected }) => actual - expected)), 2),
    medianSubjectPearsonR: roundToDecimals(median(comparableSubjects.map(getPearsonR)), 3),
    minSubjectPearsonR: roundToDecimals(Math.min(...comparableSubjects.map(getPearsonR)), 3),
    maxSubjectMae: roundToDecimals(Math.max(...comparableSubjects.map(getMae)), 2),
  }),
);
