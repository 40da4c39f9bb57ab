/** @file A long computation whose caller can yield to the event loop between its steps. */

/** Each `yield` ends one step. */
export type Steps<Result> = Generator<void, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Awaits `onStep` between each two steps. */
export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  onStep: () => Promise<void>,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await onStep();
    step = steps.next();
  }
  return step.value;
}

export function* forEachInSteps<Item>(
  items: readonly Item[],
  itemsPerStep: number,
  processItem: (item: Item) => void,
): Steps<void> {
  for (let start = 0; start < items.length; start += itemsPerStep) {
    yield;
    items.slice(start, start + itemsPerStep).forEach(processItem);
  }
}
