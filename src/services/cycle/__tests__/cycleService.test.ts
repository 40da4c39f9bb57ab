import { startHealthServices } from '../../../../test/support/healthStore';
import { cycleEntryCollection } from '../../../data/cycle/cycleRepository';
import { getTrailingRange, listDates } from '../../../domain/time/localDate';
import { loadCycleOverview, loadMonthEntries } from '../cycleReader';

const STORE_PERIOD = { from: '2027-01-01', to: '2027-01-03', flow: 'medium' };

let phone;

beforeEach(async () => {
  phone = await startHealthServices({ storeHealthData: false });
  phone.systemStore.state.periodRecords = [STORE_PERIOD];
});

async function readFlowsByDate() {
  const entries = await loadMonthEntries(phone.store, '2027-01-08');
  return Object.fromEntries(entries.map(({ id, flow }) => [id, flow]));
}

it('keeps an entry across a restart without consent', async () => {
  await phone.cycle.saveEntry({ id: '2027-01-08', flow: 'light', symptoms: [] });

  phone = await phone.restart();

  expect(await readFlowsByDate()).toEqual({ '2027-01-08': 'light' });
});

it('keeps an entry when the health data is deleted', async () => {
  await phone.cycle.saveEntry({ id: '2027-01-08', flow: 'light', symptoms: [] });

  await phone.store.deleteHealthData();

  expect(await readFlowsByDate()).toEqual({ '2027-01-08': 'light' });
});

describe('importPeriods', () => {
  it('fills empty dates only', async () => {
    await phone.cycle.saveEntry({ id: '2027-01-02', flow: 'none', symptoms: ['cramps'] });

    expect(await phone.cycle.importPeriods()).toEqual({ status: 'imported', dayCount: 2 });
    expect(await readFlowsByDate()).toEqual({
      '2027-01-01': 'medium',
      '2027-01-02': 'none',
      '2027-01-03': 'medium',
    });
  });

  it('requests only the period permission', async () => {
    await phone.cycle.importPeriods();

    expect(phone.systemStore.state.requestedTypes).toEqual(['period']);
  });

  it('does not restore an imported entry that the wearer removed', async () => {
    await phone.cycle.importPeriods();
    await phone.cycle.removeEntry('2027-01-03');

    expect(await phone.cycle.importPeriods()).toEqual({ status: 'upToDate' });
  });

  it.each([
    ['noRecords', { periodRecords: [] }],
    ['denied', { grantsRequests: false }],
    ['unavailable', { availability: 'unavailable' }],
    ['updateRequired', { availability: 'updateRequired' }],
  ])('reports the status %s', async (status, storeState) => {
    Object.assign(phone.systemStore.state, storeState);

    expect(await phone.cycle.importPeriods()).toEqual({ status });
  });
});

describe('automatic import', () => {
  it('does not run while the period toggle is off', async () => {
    phone.systemStore.state.grantedTypes = ['period'];

    await phone.enableTypes('steps');

    expect(await readFlowsByDate()).toEqual({});
  });

  it('runs when the period toggle turns on', async () => {
    await phone.enableTypes('period');

    expect(await readFlowsByDate()).toHaveProperty('2027-01-01', 'medium');
  });

  it('runs on a return to the foreground', async () => {
    await phone.enableTypes('period');
    phone.systemStore.state.periodRecords.push({
      from: '2027-01-04',
      to: '2027-01-04',
      flow: 'light',
    });

    await phone.returnToForeground();

    expect(await readFlowsByDate()).toHaveProperty('2027-01-04', 'light');
  });
});

describe('deleteAllData', () => {
  it('leaves no cycle key, including a quarantined one', async () => {
    const { keyValueStore } = phone.platform;
    await keyValueStore.setItem('user/user-1/general/cycleEntries/shard/2027', '{"flow":');
    await phone.cycle.importPeriods();
    await phone.cycle.removeEntry('2027-01-03');

    await phone.cycle.deleteAllData();

    expect((await keyValueStore.getAllKeys()).filter((key) => key.includes('cycle'))).toEqual([]);
  });

  it('keeps other data', async () => {
    await phone.profile.update({ heightCm: 170 });

    await phone.cycle.deleteAllData();

    expect((await phone.profile.read()).heightCm).toBe(170);
  });

  it('is not undone by the automatic import', async () => {
    await phone.enableTypes('period');

    await phone.cycle.deleteAllData();
    await phone.returnToForeground();

    expect(await readFlowsByDate()).toEqual({});
  });
});

it('reports stored data while only the dates of removed imports remain', async () => {
  await phone.cycle.importPeriods();

  for (const date of listDates(STORE_PERIOD)) await phone.cycle.removeEntry(date);

  expect((await loadCycleOverview(phone.store, '2027-01-08')).hasStoredData).toBe(true);
});

it('omits the period that the page limit cuts off', async () => {
  const entries = listDates(getTrailingRange('2027-01-08', 502)).map((id, index) => ({
    id,
    flow: index % 28 < 5 ? 'medium' : 'none',
    symptoms: [],
    importedFrom: null,
  }));
  await phone.store.getRepository(cycleEntryCollection).put(entries);

  const { completedCycles } = await loadCycleOverview(phone.store, '2027-01-08');

  expect(completedCycles.map(({ lengthDays }) => lengthDays)).toEqual(Array(16).fill(28));
});
