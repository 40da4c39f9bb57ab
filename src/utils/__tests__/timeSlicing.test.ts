import { forEachInSteps } from '../../domain/computation/computationSteps';
import { runInTimeSlices } from '../timeSlicing';

/** Returns the times at which the computation yielded to the event loop. */
async function listYieldTimes(stepDurationsMs) {
  let now = 0;
  const yieldTimes = [];
  const clock = {
    getNow: () => now,
    scheduleIdleTask(callback) {
      yieldTimes.push(now);
      callback();
    },
  };
  await runInTimeSlices(
    forEachInSteps(stepDurationsMs, 1, (durationMs) => (now += durationMs)),
    clock,
  );
  return yieldTimes;
}

it('completes a short computation in one task', async () => {
  expect(await listYieldTimes([1, 1, 1])).toEqual([]);
});

it('yields after each step that ends a time slice', async () => {
  expect(await listYieldTimes([2, 2, 5, 1, 1])).toEqual([4, 9]);
});
