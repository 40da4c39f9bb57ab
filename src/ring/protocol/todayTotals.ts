/** @file Command `48`: the running totals of the ring's current date. */

import { readUintBE } from './bytes';
import { createCommandRequest, type RingRequest } from './request';

const OPCODE = 0x48;

export const CALORIES_PER_KCAL = 1000;

export type ActivityTotals = { steps: number; distanceM: number; activeKcal: number };

export function createTodayTotalsRequest(): RingRequest<
  ActivityTotals & { runningSteps: number; activeMin: number }
> {
  return createCommandRequest([OPCODE], (frame) => ({
    steps: readUintBE(frame, 1, 3),
    runningSteps: readUintBE(frame, 4, 3),
    activeKcal: readUintBE(frame, 7, 3) / CALORIES_PER_KCAL,
    distanceM: readUintBE(frame, 10, 3),
    activeMin: readUintBE(frame, 13, 2),
  }));
}
