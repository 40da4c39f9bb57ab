import { setImmediate as flushTasks } from 'node:timers/promises';

import { createSensorArbiter } from '../sensorArbiter';

const USER_CLAIM = { priority: 'user' };
const BACKGROUND_CLAIM = { priority: 'background', onPreempt: () => Promise.resolve() };

it('grants a user lease only after the background measurement has stopped', async () => {
  const { acquireSensor } = createSensorArbiter(jest.fn());
  const events = [];
  await acquireSensor({
    priority: 'background',
    onPreempt: () => flushTasks().then(() => events.push('stopped')),
  });

  await acquireSensor(USER_CLAIM).then(() => events.push('granted'));

  expect(events).toEqual(['stopped', 'granted']);
});

it.each([
  [USER_CLAIM, USER_CLAIM],
  [BACKGROUND_CLAIM, USER_CLAIM],
  [BACKGROUND_CLAIM, BACKGROUND_CLAIM],
])('rejects the claim %j during the lease %j', async (claim, heldClaim) => {
  const { acquireSensor } = createSensorArbiter(jest.fn());
  await acquireSensor(heldClaim);

  await expect(acquireSensor(claim)).rejects.toMatchObject({ code: 'sensor-busy' });
});

it('ignores the release of a preempted lease', async () => {
  const { acquireSensor } = createSensorArbiter(jest.fn());
  const backgroundLease = await acquireSensor(BACKGROUND_CLAIM);
  await acquireSensor(USER_CLAIM);

  backgroundLease.release();

  await expect(acquireSensor(BACKGROUND_CLAIM)).rejects.toMatchObject({ code: 'sensor-busy' });
});

it('grants the next claim after a release', async () => {
  const { acquireSensor } = createSensorArbiter(jest.fn());

  (await acquireSensor(USER_CLAIM)).release();

  await expect(acquireSensor(BACKGROUND_CLAIM)).resolves.toHaveProperty('release');
});
