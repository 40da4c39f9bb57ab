/** @file Tracks how long the wearer has rested, from the ring's running step total. */

const MAX_REST_STEP_COUNT = 9;

/** `steps` is the day's total at `start`. */
export type RestPeriod = { start: number; steps: number };

export function updateRestPeriod(rest: RestPeriod | null, steps: number, now: number): RestPeriod {
  if (!rest || rest.start > now) return { start: now, steps };
  // The total restarts from zero at midnight.
  const initialSteps = steps < rest.steps ? 0 : rest.steps;
  return steps - initialSteps > MAX_REST_STEP_COUNT
    ? { start: now, steps }
    : { start: rest.start, steps: initialSteps };
}
