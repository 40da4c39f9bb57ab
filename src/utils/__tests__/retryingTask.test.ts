import { createVirtualClock } from '../../../dev/clock/virtualClock';
import { createDevPlatform } from '../../../dev/createDevPlatform';
import { startRetryingTask } from '../retryingTask';

async function runFailingTask() {
  const clock = createVirtualClock(0);
  const { platform, controls } = createDevPlatform({ clock });
  const attemptTimesSec = [];
  const task = startRetryingTask(platform, {
    operation: 'send request',
    getDelayMs: () => 0,
    execute() {
      attemptTimesSec.push(clock.getNow() / 1000);
      return Promise.reject(new TypeError('fetch failed'));
    },
  });
  await task.run();
  return { task, clock, controls, attemptTimesSec };
}

it('doubles the backoff from 5 seconds to at most 15 minutes', async () => {
  const { clock, attemptTimesSec } = await runFailingTask();

  await clock.advance(3_600_000);

  expect(attemptTimesSec).toEqual([0, 5, 15, 35, 75, 155, 315, 635, 1275, 2175, 3075]);
});

it('does not shorten a backoff for new work', async () => {
  const { task, attemptTimesSec } = await runFailingTask();

  task.reschedule();

  expect(attemptTimesSec).toEqual([0]);
});

it.each(['setOnline', 'setForeground'])('retries at once after %s(true)', async (setterName) => {
  const { controls, attemptTimesSec } = await runFailingTask();

  controls[setterName](false);
  controls[setterName](true);

  expect(attemptTimesSec).toEqual([0, 0]);
});

it('stops retrying after dispose', async () => {
  const { task, clock, attemptTimesSec } = await runFailingTask();

  task.dispose();
  await clock.advance(3_600_000);

  expect(attemptTimesSec).toEqual([0]);
});
