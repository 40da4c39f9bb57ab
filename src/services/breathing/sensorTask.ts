/** @file Runs a task on the optical sensor, and yields the sensor to spot checks and workouts. */

import { isInterruption, isRingError } from '../../ring/RingError';
import type { BreathingContext } from './BreathingContext';

/**
 * A preemption or disconnect aborts `controller`, on which `task` must end. Resolves to null when
 * the sensor is busy or `task` fails because of a disconnect.
 */
export async function runSensorTask<Result>(
  { ring: { client } }: BreathingContext,
  controller: AbortController,
  task: () => Promise<Result>,
): Promise<Result | null> {
  let runningTask: Promise<Result> | undefined;
  const unsubscribe = client.onDisconnect(() => controller.abort());
  try {
    const lease = await client.acquireSensor({
      priority: 'background',
      async onPreempt() {
        controller.abort();
        await runningTask?.catch(() => null);
      },
    });
    runningTask = task();
    return await runningTask.finally(lease.release);
  } catch (error) {
    if (isRingError(error, 'sensor-busy') || isInterruption(error)) return null;
    throw error;
  } finally {
    unsubscribe();
  }
}
