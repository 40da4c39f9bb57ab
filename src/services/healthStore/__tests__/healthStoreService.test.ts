import { startHealthServices } from '../../../../test/support/healthStore';
import { syncSettingsCollection } from '../../../data/collections/healthStore';
import { HEALTH_DATA_TYPES } from '../../../domain/healthStore/dataTypes';
import { getTypeStatus } from '../../../domain/healthStore/syncSettings';
import { listActiveTypes, loadSyncConfiguration } from '../syncConfiguration';

let phone;

beforeEach(async () => {
  phone = await startHealthServices();
});

const readActiveTypes = () => listActiveTypes(phone.store, HEALTH_DATA_TYPES);
const readStatus = async (type) => getTypeStatus(await loadSyncConfiguration(phone.store), type);

describe('toggles', () => {
  it('activates and requests no type with the master toggle alone', async () => {
    await phone.healthStore.setEnabled(true);

    expect([await readActiveTypes(), phone.systemStore.state.requestedTypes]).toEqual([[], []]);
  });

  it('deactivates every type while the master toggle is off', async () => {
    await phone.enableTypes('steps', 'period');

    await phone.healthStore.setEnabled(false);

    expect(await readActiveTypes()).toEqual([]);
  });

  it('restores the chosen types with the master toggle', async () => {
    await phone.enableTypes('steps', 'period');
    await phone.healthStore.setEnabled(false);

    await phone.healthStore.setEnabled(true);

    expect(await readActiveTypes()).toEqual(['steps', 'period']);
  });

  it('activates only the type that is turned on while the master toggle is off', async () => {
    await phone.enableTypes('sleep', 'period');
    await phone.healthStore.setEnabled(false);

    await phone.enableTypes('steps');

    expect(await readActiveTypes()).toEqual(['steps']);
  });

  it('keeps the period toggle out of the uploaded settings', async () => {
    await phone.enableTypes('steps', 'period');

    expect((await loadSyncConfiguration(phone.store)).settings.types).toEqual({ steps: true });
  });

  it('does not activate a type that another phone turned on', async () => {
    await phone.store
      .getRepository(syncSettingsCollection)
      .put([{ id: 'current', enabled: true, types: { steps: true } }]);

    await phone.returnToForeground();

    expect(await readStatus('steps')).toBe('unrequested');
  });
});

describe('permissions', () => {
  it('reports a denied request', async () => {
    phone.systemStore.state.grantsRequests = false;

    await phone.enableTypes('steps');

    expect(await readStatus('steps')).toBe('denied');
  });

  it('activates a denied type once the system settings allow it', async () => {
    phone.systemStore.state.grantsRequests = false;
    await phone.enableTypes('steps');

    phone.systemStore.state.grantedTypes = ['steps', 'sleep'];
    await phone.returnToForeground();

    expect(await readActiveTypes()).toEqual(['steps']);
  });

  it('reports a revoked permission', async () => {
    await phone.enableTypes('steps');

    phone.systemStore.state.grantedTypes = [];
    await phone.returnToForeground();

    expect(await readStatus('steps')).toBe('revoked');
  });

  it('keeps the types while the provider needs an update', async () => {
    await phone.enableTypes('steps');

    phone.systemStore.state.availability = 'updateRequired';
    await phone.returnToForeground();

    expect(await readActiveTypes()).toEqual(['steps']);
  });
});

describe('body data', () => {
  function addMeasurement(type, date, value) {
    phone.systemStore.state.bodyMeasurements[type].push({ ts: Date.parse(date), value });
  }

  it('copies only the enabled type to the profile', async () => {
    addMeasurement('height', '2020-05-01', 171.04);
    addMeasurement('weight', '2027-01-01', 64);

    await phone.enableTypes('height');

    expect(await phone.profile.read()).toMatchObject({ heightCm: 171, weightKg: null });
  });

  it('keeps a profile edit that follows the import', async () => {
    addMeasurement('weight', '2027-01-01', 64);
    await phone.enableTypes('weight');
    await phone.profile.update({ weightKg: 62 });

    await phone.returnToForeground();

    expect((await phone.profile.read()).weightKg).toBe(62);
  });

  it('copies a newer measurement', async () => {
    addMeasurement('weight', '2027-01-01', 64);
    await phone.enableTypes('weight');

    addMeasurement('weight', '2027-01-07', 63);
    await phone.returnToForeground();

    expect((await phone.profile.read()).weightKg).toBe(63);
  });

  it('ignores a measurement outside the limits of the profile', async () => {
    addMeasurement('height', '2027-01-01', 1.7);

    await phone.enableTypes('height');

    expect((await phone.profile.read()).heightCm).toBeNull();
  });
});
