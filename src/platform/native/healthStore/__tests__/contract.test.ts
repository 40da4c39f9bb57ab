import { HEALTH_DATA_TYPES } from '../../../../domain/healthStore/dataTypes';
import { createFakeDriver, createHealthConnectDriver, createHealthKitDriver } from './drivers';
import {
  createHeartRates,
  createQuantity,
  createSleep,
  createWorkout,
  READ_RANGE,
  writeWithPermission,
} from './records';

const STEPS = createQuantity('steps', 500);

describe.each([
  ['the fake', createFakeDriver],
  ['Health Connect', createHealthConnectDriver],
  ['HealthKit', createHealthKitDriver],
])('%s', (_name, createDriver) => {
  let driver;
  let store;

  beforeEach(() => {
    driver = createDriver();
    store = driver.store;
  });

  async function listPermittedTypes() {
    const results = await Promise.all(HEALTH_DATA_TYPES.map((type) => store.hasPermission(type)));
    return HEALTH_DATA_TYPES.filter((_type, index) => results[index]);
  }

  it('is available with its provider', async () => {
    expect(await store.getAvailability()).toBe('available');
  });

  it('is unavailable without its provider', async () => {
    driver.removeProvider();

    expect(await store.getAvailability()).toBe('unavailable');
  });

  it('has no permission before a request', async () => {
    expect(await listPermittedTypes()).toEqual([]);
  });

  it.each(HEALTH_DATA_TYPES)('obtains only the permission of %s', async (type) => {
    expect(await store.requestPermission(type)).toBe(true);
    expect(await listPermittedTypes()).toEqual([type]);
  });

  it('reports a denied write permission', async () => {
    driver.denyRequests();

    expect(await store.requestPermission('steps')).toBe(false);
  });

  it('stores a repeated record once', async () => {
    await writeWithPermission(store, [STEPS]);
    await store.writeRecords([STEPS], 1);

    expect(driver.listStepCounts()).toEqual([500]);
  });

  it('replaces a record by a higher version', async () => {
    await writeWithPermission(store, [STEPS]);
    await store.writeRecords([createQuantity('steps', 800)], 2);

    expect(driver.listStepCounts()).toEqual([800]);
  });

  it('ignores a lower version', async () => {
    await writeWithPermission(store, [STEPS], 2);
    await store.writeRecords([createQuantity('steps', 800)], 1);

    expect(driver.listStepCounts()).toEqual([500]);
  });

  it('adds a late heart rate to its hour without repeating the others', async () => {
    await writeWithPermission(store, [createHeartRates([60, 62])]);
    await store.writeRecords([createHeartRates([60, 62, 64])], 2);

    expect(driver.listHeartRates()).toEqual([60, 62, 64]);
  });

  it('removes the stages that a revised sleep lacks', async () => {
    await writeWithPermission(store, [createSleep(0, ['light', 'deep', 'rem'])]);
    await store.writeRecords([createSleep(1000, ['deep'])], 2);

    expect(driver.listStageStarts()).toEqual([1000]);
  });

  it('deletes only the stages of the given sleep', async () => {
    const night = createSleep(0, ['light', 'deep'], 'night');
    await writeWithPermission(store, [night, createSleep(9000, ['light'], 'nap')]);

    await store.deleteRecord('sleep', night);

    expect(driver.listStageStarts()).toEqual([9000]);
  });

  it('deletes a workout', async () => {
    await writeWithPermission(store, [createWorkout('run'), createWorkout('walk')]);

    await store.deleteRecord('workouts', createWorkout('run'));

    expect(driver.countWorkouts()).toBe(1);
  });

  it('accepts the deletion of an absent record', async () => {
    await store.requestPermission('restingHr');
    const record = { clientId: 'absent', start: 0, end: 0 };

    await expect(store.deleteRecord('restingHr', record)).resolves.toBeUndefined();
  });

  it('rejects a deletion during an outage', async () => {
    await writeWithPermission(store, [createWorkout()]);
    driver.startOutage();

    await expect(store.deleteRecord('workouts', createWorkout())).rejects.toMatchObject({
      code: 'temporary',
    });
  });

  it('accepts an empty batch', async () => {
    await expect(store.writeRecords([], 1)).resolves.toBeUndefined();
  });

  it('accepts a batch of mixed types', async () => {
    await writeWithPermission(store, [STEPS, createHeartRates([60])]);

    expect([driver.listStepCounts(), driver.listHeartRates()]).toEqual([[500], [60]]);
  });

  it('accepts a batch of 1001 records', async () => {
    const records = Array.from({ length: 1001 }, (_, index) =>
      createQuantity('steps', 1, `steps/${index}`),
    );

    await writeWithPermission(store, records);

    expect(driver.listStepCounts()).toHaveLength(1001);
  });

  it.each([
    ['permission', 'revokePermissions'],
    ['temporary', 'startOutage'],
    ['unavailable', 'removeProvider'],
  ])('rejects a write with the code %s after %s', async (code, action) => {
    await store.requestPermission('steps');
    driver[action]();

    await expect(store.writeRecords([STEPS], 1)).rejects.toMatchObject({ code });
  });

  it('rejects a record that ends before it starts', async () => {
    await expect(writeWithPermission(store, [{ ...STEPS, start: 2000 }])).rejects.toMatchObject({
      code: 'invalid-record',
    });
  });

  it('rejects a read before its permission is requested', async () => {
    await expect(store.readPeriodRecords(READ_RANGE, 'UTC')).rejects.toMatchObject({
      code: 'permission',
    });
  });

  it('reads the latest weight in kilograms', async () => {
    driver.addWeight(Date.parse('2027-01-05'), 63.5);
    driver.addWeight(Date.parse('2027-01-01'), 65);
    await store.requestPermission('weight');

    expect(await store.readBodyMeasurement('weight', READ_RANGE)).toEqual({
      ts: Date.parse('2027-01-05'),
      value: 63.5,
    });
  });

  it('reads a height in centimetres', async () => {
    driver.addHeight(Date.parse('2027-01-05'), 175);
    await store.requestPermission('height');

    expect(await store.readBodyMeasurement('height', READ_RANGE)).toMatchObject({ value: 175 });
  });

  it('reads null when there is no measurement', async () => {
    await store.requestPermission('height');

    expect(await store.readBodyMeasurement('height', READ_RANGE)).toBeNull();
  });

  it('reads the period records inside the range', async () => {
    driver.addHeavyFlow('2024-06-01');
    driver.addHeavyFlow('2026-06-01');
    await store.requestPermission('period');

    expect(await store.readPeriodRecords(READ_RANGE, 'UTC')).toEqual([
      { from: '2026-06-01', to: '2026-06-01', flow: 'heavy' },
    ]);
  });
});
