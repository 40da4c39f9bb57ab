import { startHealthServices } from '../../../../test/support/healthStore';
import { createSleepRecord, createSleeps } from '../../../../test/support/sleep';
import { sleepSessionCollection } from '../../../data/collections/sleepSessions';
import { EXPORT_TYPES } from '../../../domain/healthStore/dataTypes';
import { getTrailingRange, listDates } from '../../../domain/time/localDate';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../domain/time/units';
import { EXPORT_SOURCES } from '../exportSources';

/** The storage reads of a launch with its export, after `dayCount` days of data have been exported. */
async function countReads(dayCount) {
  const dates = listDates(getTrailingRange('2027-01-14', dayCount));
  const phone = await startHealthServices({ now: `${dates[0]}T08:00Z` });
  await phone.enableTypes(...EXPORT_TYPES);
  await phone.healthStore.setEnabled(false);
  await phone.clock.advance(dayCount * MS_PER_DAY);
  const sleeps = dates.flatMap((date) =>
    createSleeps([createSleepRecord(`${date}T22:00Z`, [['light', 420]])]),
  );
  await phone.store.getRepository(sleepSessionCollection).put(sleeps);
  await phone.samples.put(
    dates.map((date) => ({ type: 'steps', source: 'ring', ts: Date.parse(date), value: 100 })),
  );
  await phone.healthStore.setEnabled(true);
  await phone.waitUntilIdle();
  expect(phone.systemStore.listRecords('sleep')).toHaveLength(dayCount);

  const getItem = jest.spyOn(phone.platform.keyValueStore, 'getItem');
  await phone.restart();
  return getItem.mock.calls.length;
}

it('reads no more keys with ten years of history than with 90 days', async () => {
  expect(await countReads(3650)).toBeLessThanOrEqual(await countReads(90));
});

describe('after a full run', () => {
  const STEPS = { type: 'steps', source: 'ring', ts: Date.parse('2027-01-14T06:00Z'), value: 100 };

  async function startExportingPhone() {
    const phone = await startHealthServices({ now: '2027-01-14T08:00Z' });
    await phone.enableTypes('steps', 'sleep');
    return phone;
  }

  afterEach(() => jest.restoreAllMocks());

  it('compares only the changed day of samples', async () => {
    const phone = await startExportingPhone();
    const readRecords = jest.spyOn(EXPORT_SOURCES.steps, 'readRecords');

    await phone.syncRing({ samples: [STEPS] });

    expect(readRecords.mock.calls.map(([, partitionKey]) => partitionKey)).toEqual(['2027-01-14']);
  });

  it('skips an unchanged type', async () => {
    const phone = await startExportingPhone();
    const readRecords = jest.spyOn(EXPORT_SOURCES.sleep, 'readRecords');

    await phone.syncRing({ samples: [STEPS] });

    expect(readRecords).not.toHaveBeenCalled();
  });

  it('exports a sleep that has since closed at the first sync 30 minutes later', async () => {
    const phone = await startExportingPhone();
    await phone.syncRing({
      sleepRecords: [createSleepRecord('2027-01-14T00:10Z', [['light', 420]])],
    });
    expect(phone.systemStore.listRecords('sleep')).toEqual([]);

    await phone.clock.advance(30 * MS_PER_MINUTE);
    await phone.syncRing();

    expect(phone.systemStore.listRecords('sleep')).toHaveLength(1);
  });
});
