import { createHealthConnectDriver } from './drivers';
import { functions } from './fakeHealthConnect';
import {
  createQuantity,
  createSleep,
  createWorkout,
  readPeriods,
  writeWithPermission,
} from './records';

it('requests the history permission only for periods', async () => {
  const { store, state } = createHealthConnectDriver();

  for (const type of ['steps', 'height', 'period']) await store.requestPermission(type);

  expect(state.requests).toEqual([
    ['write Steps'],
    ['read Height'],
    ['read MenstruationFlow', 'read ReadHealthDataHistory'],
  ]);
});

it('reports that the provider needs an update', async () => {
  const { store, state } = createHealthConnectDriver();
  state.sdkStatus = 2;

  expect(await store.getAvailability()).toBe('updateRequired');
});

it('opens Google Play while the provider needs an update', async () => {
  const { store, state } = createHealthConnectDriver();
  state.sdkStatus = 2;

  await store.openSettings();

  expect(jest.requireMock('react-native').Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  );
});

it('opens the settings of an available provider', async () => {
  await createHealthConnectDriver().store.openSettings();

  expect(functions.openHealthConnectSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['distance', 420, { recordType: 'Distance', distance: { value: 420, unit: 'meters' } }],
  [
    'calories',
    21,
    { recordType: 'ActiveCaloriesBurned', energy: { value: 21, unit: 'kilocalories' } },
  ],
  ['spo2', 97, { recordType: 'OxygenSaturation', percentage: 97 }],
  ['restingHr', 52, { recordType: 'RestingHeartRate', beatsPerMinute: 52 }],
])('writes %s in its unit', async (type, value, expected) => {
  const { store, state } = createHealthConnectDriver();

  await writeWithPermission(store, [createQuantity(type, value)]);

  expect(state.records).toMatchObject([expected]);
});

it('attributes a record to a ring', async () => {
  const { store, state } = createHealthConnectDriver();

  await writeWithPermission(store, [createQuantity('steps', 500)]);

  expect(state.records[0].metadata.device).toEqual({ type: 4 });
});

it('maps the sleep stages', async () => {
  const { store, state } = createHealthConnectDriver();

  await writeWithPermission(store, [createSleep(0, ['awake', 'light', 'deep', 'rem'])]);

  expect(state.records[0].stages.map(({ stage }) => stage)).toEqual([1, 4, 5, 6]);
});

it('maps the workout types', async () => {
  const { store, state } = createHealthConnectDriver();

  await writeWithPermission(
    store,
    ['run', 'walk', 'cycle', 'strength', 'other'].map(createWorkout),
  );

  expect(state.records.map(({ exerciseType }) => exerciseType)).toEqual([56, 79, 8, 70, 0]);
});

it('maps the flows', async () => {
  const { store, addRecord } = createHealthConnectDriver();
  for (const flow of [0, 1, 2, 3]) addRecord('MenstruationFlow', '2027-01-01', { flow });

  expect((await readPeriods(store)).map(({ flow }) => flow)).toEqual([
    'unspecified',
    'light',
    'medium',
    'heavy',
  ]);
});

it("dates a period by the record's zone offset", async () => {
  const { store, state } = createHealthConnectDriver();
  const offset = { id: '+09:00', totalSeconds: 32_400 };
  state.records.push({
    recordType: 'MenstruationPeriod',
    startTime: '2026-12-31T15:00:00.000Z',
    endTime: '2027-01-04T15:00:00.000Z',
    startZoneOffset: offset,
    endZoneOffset: offset,
  });

  expect(await readPeriods(store)).toEqual([
    { from: '2027-01-01', to: '2027-01-04', flow: 'unspecified' },
  ]);
});

it("dates a flow without a zone offset by the phone's zone", async () => {
  const { store, addHeavyFlow } = createHealthConnectDriver();
  addHeavyFlow('2027-01-02T03:00:00Z');

  expect(await readPeriods(store, 'America/New_York')).toMatchObject([{ from: '2027-01-01' }]);
});

it('reads the last 30 days without the history permission', async () => {
  const { store, state, addHeavyFlow } = createHealthConnectDriver();
  state.grantsHistory = false;
  addHeavyFlow('2026-11-20');
  addHeavyFlow('2026-12-20');

  expect(await readPeriods(store)).toMatchObject([{ from: '2026-12-20' }]);
});

it('reads every page', async () => {
  const { store, addHeavyFlow } = createHealthConnectDriver();
  for (let index = 0; index < 1001; index += 1) addHeavyFlow('2026-12-20');

  expect(await readPeriods(store)).toHaveLength(1001);
});
