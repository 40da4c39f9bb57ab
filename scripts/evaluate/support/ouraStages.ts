/** @file Parses an Oura hypnogram, which has one letter per epoch. */

import { z } from 'zod';

import type { SleepSession } from '../../../src/domain/sleep/sleepSession';
import { MS_PER_MINUTE } from '../../../src/domain/time/units';

export const OURA_EPOCH_MS = 5 * MS_PER_MINUTE;
const STAGES_BY_LETTER = { A: 'awake', L: 'light', D: 'deep', R: 'rem' } as const;

const letterSchema = z.enum(['A', 'L', 'D', 'R']);

/** The first stage starts at 0. */
export function parseOuraStages(letters: string): SleepSession['stages'] {
  return [...letters.matchAll(/(.)\1*/g)].map((run) => ({
    stage: STAGES_BY_LETTER[letterSchema.parse(run[1])],
    start: run.index * OURA_EPOCH_MS,
    end: (run.index + run[0].length) * OURA_EPOCH_MS,
  }));
}
