import { createHealthKitDriver } from './drivers';
import {
  createQuantity,
  createSleep,
  createWorkout,
  READ_RANGE,
  readPeriods,
  writeWithPermission,
} from './records';

const FLOW_IDENTIFIER = 'HKCategoryTypeIdentifierMenstrualFlow';

it('requests either sharing or reading of a type', async () => {
  const { store, state } = createHealthKitDriver();

  for (const type of ['steps', 'period']) await store.requestPermission(type);

  expect(state.requests).toEqual([
    ['write HKQuantityTypeIdentifierStepCount'],
    [`read ${FLOW_IDENTIFIER}`],
  ]);
});

it('uses no type before it is requested', async () => {
  const { store, state } = createHealthKitDriver();

  await Promise.allSettled([
    store.writeRecords([createQuantity('steps', 500)], 1),
    store.deleteRecord('workouts', createWorkout()),
    store.readBodyMeasurement('height', READ_RANGE),
    store.readPeriodRecords(READ_RANGE, 'UTC'),
  ]);

  expect(state.unrequestedUses).toEqual([]);
});

it.each([
  ['distance', 420, 'HKQuantityTypeIdentifierDistanceWalkingRunning', 420],
  ['calories', 21, 'HKQuantityTypeIdentifierActiveEnergyBurned', 21],
  ['spo2', 97, 'HKQuantityTypeIdentifierOxygenSaturation', 0.97],
  ['restingHr', 52, 'HKQuantityTypeIdentifierRestingHeartRate', 52],
])('writes %s in its unit', async (type, value, identifier, quantity) => {
  const { store, state } = createHealthKitDriver();

  await writeWithPermission(store, [createQuantity(type, value)]);

  expect(state.samples).toMatchObject([{ identifier, quantity }]);
});

it('maps the sleep stages', async () => {
  const { store, state } = createHealthKitDriver();

  await writeWithPermission(store, [createSleep(0, ['awake', 'light', 'deep', 'rem'])]);

  expect(state.samples.map(({ value }) => value)).toEqual([2, 3, 4, 5]);
});

it('rejects a sleep with a stage that ends before it starts', async () => {
  const sleep = { ...createSleep(0, ['deep']), stages: [{ stage: 'deep', start: 1000, end: 0 }] };

  await expect(writeWithPermission(createHealthKitDriver().store, [sleep])).rejects.toMatchObject({
    code: 'invalid-record',
  });
});

it('maps the workout types', async () => {
  const { store, state } = createHealthKitDriver();

  await writeWithPermission(
    store,
    ['run', 'walk', 'cycle', 'strength', 'other'].map(createWorkout),
  );

  expect(state.samples.map(({ activityType }) => activityType)).toEqual([37, 52, 13, 50, 3000]);
});

it("saves a workout's distance as a total, without a distance sample", async () => {
  const { store, state } = createHealthKitDriver();

  await writeWithPermission(store, [createWorkout()]);

  expect(state.samples).toMatchObject([{ totals: { distance: 5000 } }]);
});

it('maps the flows', async () => {
  const { store, addSample } = createHealthKitDriver();
  for (const value of [1, 2, 3, 4, 5]) addSample(FLOW_IDENTIFIER, '2027-01-01', { value });

  expect((await readPeriods(store)).map(({ flow }) => flow)).toEqual([
    'unspecified',
    'light',
    'medium',
    'heavy',
    'none',
  ]);
});

it("dates a sample of several days by the phone's zone", async () => {
  const { store, addSample } = createHealthKitDriver();
  addSample(FLOW_IDENTIFIER, '2027-01-01T00:00+09:00', {
    value: 3,
    endDate: new Date('2027-01-04T12:00+09:00'),
  });

  expect(await readPeriods(store, 'Asia/Tokyo')).toEqual([
    { from: '2027-01-01', to: '2027-01-04', flow: 'medium' },
  ]);
});

it('dates a sample by its own zone after travel', async () => {
  const { store, addSample } = createHealthKitDriver();
  const metadata = { HKTimeZone: 'Europe/Madrid' };
  addSample(FLOW_IDENTIFIER, '2027-01-01T00:00+01:00', { value: 3, metadata });

  expect(await readPeriods(store, 'America/New_York')).toMatchObject([{ from: '2027-01-01' }]);
});

it('finds no records after a denied read', async () => {
  const { store, addHeavyFlow, denyRequests } = createHealthKitDriver();
  addHeavyFlow('2027-01-01');
  denyRequests();

  expect(await readPeriods(store)).toEqual([]);
});

it('opens the Health app', async () => {
  await createHealthKitDriver().store.openSettings();

  expect(jest.requireMock('react-native').Linking.openURL).toHaveBeenCalledWith(
    'x-apple-health://',
  );
});
