import { dailySummaryCollection } from '../../src/data/collections/dailySummaries';
import { MS_PER_DAY } from '../../src/domain/time/units';
import { reconnectPhone, restartPhone, signUpPhone } from '../support/accountPhones';
import { readSharedArchive } from '../support/exportArchive';
import { createSampleSeries, createSleepRecord } from '../support/sleep';

it('recomputes the vitals of a pruned night that was corrected offline', async () => {
  const startTime = '2026-09-01T23:00+01:00';
  const night = createSleepRecord(startTime);
  const phone = await signUpPhone();
  await phone.history.importRingHistory({
    samples: createSampleSeries('hrv', startTime, 60, [20, 50, 50]),
    sleepRecords: [night],
  });
  await phone.accountSync.syncNow();
  await phone.controls.clock.advance(MS_PER_DAY);
  await phone.accountSync.syncDueChanges();
  phone.controls.setOnline(false);

  const start = Date.parse('2026-09-02T00:00+01:00');
  await phone.history.correctSleep('2026-09-01T22:00', { start, end: night.end });
  await reconnectPhone(phone);

  const { store } = await restartPhone(phone);
  const summary = await store.getRepository(dailySummaryCollection).get('2026-09-02');
  expect(summary.hrvAvg).toBe(50);
});

it('exports three merged records as one sleep and omits a deleted sleep', async () => {
  const { history, dataExport, controls } = await signUpPhone();
  for (const startTime of ['00:00', '04:00', '02:00', '12:00']) {
    const record = createSleepRecord(`2027-01-07T${startTime}Z`, [['light', 100]]);
    await history.importRingHistory({ samples: [], sleepRecords: [record] });
  }
  await history.deleteSleep('2027-01-07T12:00');

  await dataExport.exportData({ signal: new AbortController().signal, onProgress: jest.fn() });

  const rows = readSharedArchive(controls)['csv/sleeps.csv'].trim().split('\r\n').slice(1);
  expect(rows).toEqual([
    expect.stringContaining('2027-01-07T00:00:00.000Z,2027-01-07T05:40:00.000Z'),
  ]);
});
