import { startHealthServices } from '../../../../test/support/healthStore';
import { createSleepRecord, createSleeps } from '../../../../test/support/sleep';
import { sleepSessionCollection } from '../../../data/collections/sleepSessions';
import { EXPORT_TYPES } from '../../../domain/healthStore/dataTypes';
import { getTrailingRange, listDates } from '../../../domain/time/localDate';
import { MS_PER_DAY } from '../../../domain/time/units';

/** The storage reads of one export, after `dayCount` days of data have been exported. */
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
  await phone.healthExport.exportNow();
  return getItem.mock.calls.length;
}

it('reads no more keys with ten years of history than with 90 days', async () => {
  expect(await countReads(3650)).toBeLessThanOrEqual(await countReads(90));
});
