import { createNativeBackgroundTask } from '../backgroundTask';

const mockExecutors = new Map();
const mockRegistrations = new Map();

jest.mock('expo-task-manager', () => ({
  defineTask: (name, executor) => mockExecutors.set(name, executor),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!mockExecutors.has(name)) throw new Error(`name=${name} is not defined`);
    if (options.minimumInterval < 15) throw new RangeError('minimumInterval must be at least 15');
    mockRegistrations.set(name, options);
  },
  unregisterTaskAsync: async (name) => mockRegistrations.delete(name),
}));

const runTask = () => mockExecutors.get('background-sync')();

beforeEach(() => mockRegistrations.clear());

it('registers an hourly task', async () => {
  await createNativeBackgroundTask(jest.fn()).register();

  expect([...mockRegistrations]).toEqual([['background-sync', { minimumInterval: 60 }]]);
});

it('unregisters the task', async () => {
  const task = createNativeBackgroundTask(jest.fn());
  await task.register();

  await task.unregister();

  expect(mockRegistrations.size).toBe(0);
});

it('reports success after the listener has run', async () => {
  const listener = jest.fn().mockResolvedValue();
  createNativeBackgroundTask(jest.fn()).onRun(listener);

  expect(await runTask()).toBe(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a failure of the listener', async () => {
  createNativeBackgroundTask(jest.fn()).onRun(() => Promise.reject(new Error('sync failed')));

  expect(await runTask()).toBe(2);
});
