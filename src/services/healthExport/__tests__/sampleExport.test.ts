import { startHealthServices } from '../../../../test/support/healthStore';
import { createSampleSeries } from '../../../../test/support/sleep';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../domain/time/units';
import { HealthStoreError } from '../../../platform/HealthStore';
import { loadSyncOverview } from '../../healthStore/syncOverview';

let phone;

// The time is 2027-01-08T08:30Z.
beforeEach(async () => {
  phone = await startHealthServices();
});

const createSteps = (startTime, counts) => ({
  samples: createSampleSeries('steps', startTime, 60, counts),
});
const listValues = (type = 'steps') =>
  phone.systemStore.listRecords(type).map(({ value }) => value);

it('exports only the chosen types', async () => {
  await phone.enableTypes('distance', 'spo2');
  const types = ['steps', 'distance', 'calories', 'hr', 'hrv', 'spo2'];

  await phone.syncRing({
    samples: types.flatMap((type) => createSampleSeries(type, '2027-01-08T06:00Z', 60, [97])),
  });

  expect(Object.keys(phone.systemStore.state.exportedRecords)).toEqual([
    'dawnring/distance/1799388000000',
    'dawnring/spo2/1799388000000',
  ]);
});

it('exports the last 30 days when a type turns on', async () => {
  await phone.syncRing(createSteps('2026-12-08T12:00Z', [31]));
  await phone.syncRing(createSteps('2026-12-09T12:00Z', [30]));

  await phone.enableTypes('steps');

  expect(listValues()).toEqual([30]);
});

it('exports nothing without storage consent', async () => {
  phone = await startHealthServices({ storeHealthData: false });
  await phone.enableTypes('steps');

  await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));

  expect(listValues()).toEqual([]);
});

it('groups heart rates by hour', async () => {
  await phone.enableTypes('hr');

  await phone.syncRing({
    samples: createSampleSeries('hr', '2027-01-08T06:00Z', 30, [60, 61, 62]),
  });

  const records = phone.systemStore.listRecords('hr');
  expect(records.map(({ readings }) => readings.map(({ value }) => value))).toEqual([
    [60, 61],
    [62],
  ]);
});

describe('with steps on', () => {
  beforeEach(() => phone.enableTypes('steps'));

  it('omits the open hour', async () => {
    await phone.syncRing(createSteps('2027-01-08T07:00Z', [100, 40]));

    expect(listValues()).toEqual([100]);
  });

  it('exports an hour once it has closed', async () => {
    await phone.syncRing(createSteps('2027-01-08T08:00Z', [40]));

    await phone.clock.advance(MS_PER_HOUR);
    await phone.syncRing();

    expect(listValues()).toEqual([40]);
  });

  it('omits an hour without steps', async () => {
    await phone.syncRing(createSteps('2027-01-08T06:00Z', [0, 100]));

    expect(listValues()).toEqual([100]);
  });

  it('writes nothing for a repeated sync', async () => {
    await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));
    const writeRecords = jest.spyOn(phone.systemStore, 'writeRecords');

    await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));

    expect(writeRecords).not.toHaveBeenCalled();
  });

  it('replaces an hour whose total grew', async () => {
    await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));

    await phone.syncRing(createSteps('2027-01-08T06:00Z', [150]));

    expect(listValues()).toEqual([150]);
  });

  it('exports an hour that arrives 20 days late', async () => {
    await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));

    await phone.syncRing(createSteps('2026-12-19T06:00Z', [20]));

    expect(listValues()).toEqual([20, 100]);
  });

  it('exports a late hour whose sync ended with the process', async () => {
    await phone.samples.put(createSteps('2027-01-02T06:00Z', [20]).samples);

    phone = await phone.restart();

    expect(listValues()).toEqual([20]);
  });

  it('replaces the records of an earlier installation', async () => {
    await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));
    phone = await startHealthServices({ now: '2027-01-09T12:00Z', healthStore: phone.systemStore });
    await phone.enableTypes('steps');

    await phone.syncRing(createSteps('2027-01-08T06:00Z', [150]));

    expect(listValues()).toEqual([150]);
  });

  it('continues after the clock is set back', async () => {
    const { keyValueStore } = phone.platform;
    phone = await startHealthServices({
      now: '2026-06-01T12:00Z',
      keyValueStore,
      healthStore: phone.systemStore,
    });

    await phone.syncRing(createSteps('2026-06-01T06:00Z', [100]));

    expect(listValues()).toEqual([100]);
  });

  it('stops exporting a type that is turned off and keeps its records', async () => {
    await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));
    await phone.healthStore.disableType('steps');

    await phone.syncRing(createSteps('2027-01-08T07:00Z', [200]));

    expect(listValues()).toEqual([100]);
  });

  it('reports a temporary failure', async () => {
    phone.systemStore.state.isBusy = true;

    await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));

    expect(phone.healthExport.state.getState().status).toBe('failed');
  });

  it('resumes from its cursor after an outage of 40 days and a restart', async () => {
    phone.systemStore.state.isBusy = true;
    await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));
    await phone.clock.advance(40 * MS_PER_DAY);
    phone.systemStore.state.isBusy = false;

    phone = await phone.restart();

    expect(listValues()).toEqual([100]);
  });

  it('keeps the first date of a first export that failed', async () => {
    await phone.syncRing({
      samples: createSampleSeries('distance', '2026-12-09T12:00Z', 60, [30]),
    });
    phone.systemStore.state.isBusy = true;
    await phone.enableTypes('distance');

    await phone.clock.advance(MS_PER_DAY);
    phone.systemStore.state.isBusy = false;
    await phone.returnToForeground();

    expect(listValues('distance')).toEqual([30]);
  });

  it('turns the type off after a permission error', async () => {
    phone.systemStore.state.grantedTypes = [];

    await phone.syncRing(createSteps('2027-01-08T06:00Z', [100]));

    expect((await loadSyncOverview(phone.store)).permissions).toEqual({ steps: 'revoked' });
  });

  it('skips only the record that the store rejects', async () => {
    const { writeRecords } = phone.systemStore;
    phone.systemStore.writeRecords = (records, version) =>
      records.some(({ value }) => value === 200)
        ? Promise.reject(new HealthStoreError('invalid-record', 'value=200'))
        : writeRecords(records, version);

    await phone.syncRing(createSteps('2027-01-08T04:00Z', [100, 200, 300]));

    expect(listValues()).toEqual([100, 300]);
  });
});
