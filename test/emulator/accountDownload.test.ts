import { createRunningClock } from '../../dev/clock/runningClock';
import { dailySummaryCollection } from '../../src/data/collections/dailySummaries';
import { doseLogCollection } from '../../src/data/collections/medications';
import { sampleCollection } from '../../src/data/collections/samples';
import { spotCheckCollection } from '../../src/data/collections/spotChecks';
import { getTrailingRange, listDates } from '../../src/domain/time/localDate';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/time/units';
import summary from '../rules/fixtures/dailySummaries.json';
import doseLog from '../rules/fixtures/doseLogs.json';
import {
  interceptRequests,
  listSpotCheckValues,
  NOW,
  reconnectPhone,
  restartPhone,
  saveSpotCheck,
  signInOtherPhone,
  signUpPhone,
} from '../support/accountPhones';

async function syncPhones(...phones) {
  for (const phone of phones) {
    await reconnectPhone(phone);
    await phone.accountSync.syncNow();
  }
}

async function listSampleValues({ samples }, type, ts = NOW) {
  const samplesByType = await samples.list([type], { start: ts, end: ts + 5 * MS_PER_MINUTE });
  return samplesByType[type].map(({ value }) => value);
}

async function listIds({ store }, collection) {
  return (await store.getRepository(collection).list()).map(({ id }) => id);
}

function saveSampleDays({ samples }, agesInDays) {
  return samples.put(
    agesInDays.map((age) => ({
      type: 'hr',
      source: 'ring',
      ts: NOW - age * MS_PER_DAY,
      value: 61,
    })),
  );
}

describe('a new phone', () => {
  /** The pages that follow the first one fail. */
  async function startInterruptedDownload() {
    const oldPhone = await signUpPhone();
    const dates = listDates(getTrailingRange('2027-01-08', 30));
    await oldPhone.store
      .getRepository(dailySummaryCollection)
      .put(dates.map((id) => ({ ...summary, id })));
    await oldPhone.accountSync.syncNow();
    interceptRequests(({ url, body }, sendRequest) =>
      url.includes(':runQuery') && body.includes('LESS_THAN')
        ? Promise.reject(new TypeError('fetch failed'))
        : sendRequest(),
    );
    return signInOtherPhone(oldPhone);
  }

  it('downloads the newest records first', async () => {
    const ids = await listIds(await startInterruptedDownload(), dailySummaryCollection);

    expect([ids[0], ids.at(-1)]).toEqual(['2026-12-19', '2027-01-08']);
  });

  it("stores Today's records before it requests the dose logs", async () => {
    const oldPhone = await signUpPhone();
    await oldPhone.store.getRepository(dailySummaryCollection).put([summary]);
    await oldPhone.store.getRepository(doseLogCollection).put([doseLog]);
    await oldPhone.accountSync.syncNow();
    interceptRequests(({ body }, sendRequest) =>
      body.includes('doseLogs') ? Promise.reject(new TypeError('fetch failed')) : sendRequest(),
    );

    const newPhone = await signInOtherPhone(oldPhone);

    expect(await listIds(newPhone, dailySummaryCollection)).toEqual(['2027-01-08']);
  });

  it('reports its progress', async () => {
    const { accountSync } = await startInterruptedDownload();

    expect(accountSync.state.getState().download).toEqual({ downloadedCount: 21, totalCount: 30 });
  });

  it('resumes the download after a restart', async () => {
    const phone = await startInterruptedDownload();
    interceptRequests();

    expect(await listIds(await restartPhone(phone), dailySummaryCollection)).toHaveLength(30);
  });
});

it('queries no collection when no other phone has written', async () => {
  const phone = await signUpPhone();
  await saveSpotCheck(phone, 64);
  await phone.accountSync.syncDueChanges();
  const requests = interceptRequests();

  await phone.accountSync.syncNow();

  expect(requests.map(({ body }) => /\w+\/current/.exec(body)?.[0])).toEqual([
    'consent/current',
    'revisions/current',
  ]);
});

describe('two phones', () => {
  /** Both are offline and hold what `prepare` saved on the first. */
  async function startOfflinePhones(prepare = undefined) {
    const first = await signUpPhone();
    await prepare?.(first);
    await syncPhones(first);
    const second = await signInOtherPhone(first);
    [first, second].forEach(({ controls }) => controls.setOnline(false));
    return [first, second];
  }

  it('keep the spot checks of both on one day', async () => {
    const [first, second] = await startOfflinePhones();
    await saveSpotCheck(first, 64);
    await saveSpotCheck(second, 72);

    await syncPhones(second, first, second);

    expect(await listSampleValues(first, 'hr')).toEqual([64, 72]);
    expect(await listSampleValues(second, 'hr')).toEqual([64, 72]);
  });

  it('keep both spot checks when one phone commits between the download and upload of the other', async () => {
    const [first, second] = await startOfflinePhones();
    await saveSpotCheck(first, 64);
    await first.controls.clock.advance(1000);
    await saveSpotCheck(second, 72);
    interceptRequests(async ({ url }, sendRequest) => {
      if (url.includes(':commit')) {
        interceptRequests();
        await reconnectPhone(second);
      }
      return sendRequest();
    });

    await syncPhones(first, second);

    expect(await listSampleValues(second, 'hr')).toEqual([64, 72]);
    expect(first.accountSync.state.getState().refusedWriteCount).toBe(0);
  });

  it("do not lower an hour's steps through a stale copy of the day", async () => {
    const steps = { type: 'steps', source: 'ring', ts: NOW, value: 100 };
    const [first, second] = await startOfflinePhones(({ samples }) => samples.put([steps]));
    await first.samples.put([{ ...steps, value: 500 }]);
    await first.controls.clock.advance(1000);
    await saveSpotCheck(second, 72);

    await syncPhones(first, second, first);

    expect(await listSampleValues(first, 'steps')).toEqual([500]);
  });

  it.each([
    ['first', [1, 0, 1]],
    ['last', [0, 1, 0]],
  ])('keep the later edit when it is uploaded %s', async (_position, syncOrder) => {
    const phones = await startOfflinePhones();
    await phones[0].profile.update({ weightKg: 70 });
    await phones[0].controls.clock.advance(1000);
    await phones[1].profile.update({ weightKg: 71 });

    await syncPhones(...syncOrder.map((index) => phones[index]));

    const profiles = await Promise.all(phones.map(({ profile }) => profile.read()));
    expect(profiles).toMatchObject([{ weightKg: 71 }, { weightKg: 71 }]);
  });

  it('accept an edit from a phone whose clock is behind', async () => {
    const first = await signUpPhone();
    await first.profile.update({ weightKg: 70 });
    await syncPhones(first);
    const second = await signInOtherPhone(first, createRunningClock(NOW - MS_PER_DAY, 'UTC'));

    await second.profile.update({ weightKg: 71 });
    await syncPhones(second, first);

    expect(await first.profile.read()).toMatchObject({ weightKg: 71 });
  });

  it.each([
    ['first', [0, 1, 0]],
    ['last', [1, 0, 1]],
  ])(
    'let a deletion win over a later edit when it is uploaded %s',
    async (_position, syncOrder) => {
      const phones = await startOfflinePhones((phone) => saveSpotCheck(phone, 64));
      const [first, second] = phones.map(({ store }) => store.getRepository(spotCheckCollection));
      const [spotCheck] = await first.list();
      await first.remove(spotCheck.id);
      await phones[0].controls.clock.advance(1000);
      await second.put([{ ...spotCheck, value: 65 }]);

      await syncPhones(...syncOrder.map((index) => phones[index]));

      expect(await Promise.all(phones.map(listSpotCheckValues))).toEqual([[], []]);
    },
  );

  it('exchange more changes than one page holds', async () => {
    const [first, second] = await startOfflinePhones();
    await saveSampleDays(first, [...Array(45).keys()]);

    await syncPhones(first, second);

    expect(await listIds(second, sampleCollection)).toHaveLength(45);
  });
});

describe('sample retention', () => {
  /** 2026-10-10 becomes 91 days old and 2026-10-11 becomes 90 days old. */
  async function startPrunedPhone() {
    const phone = await signUpPhone();
    await saveSampleDays(phone, [90, 89]);
    await phone.accountSync.syncNow();
    await phone.controls.clock.advance(MS_PER_DAY);
    await phone.accountSync.syncDueChanges();
    return phone;
  }

  async function readAllIds({ accountSync }) {
    const ids = [];
    const { isComplete } = await accountSync.readAllRecords(({ records }) => {
      ids.push(...records.map(({ id }) => id));
    });
    return { ids, isComplete };
  }

  it('prunes an uploaded day after 90 days', async () => {
    expect(await listIds(await startPrunedPhone(), sampleCollection)).toEqual(['2026-10-11']);
  });

  it('keeps an old day that the account refused', async () => {
    const phone = await signUpPhone();
    const refusedDay = { id: '2026-01-01', series: { unknown_ring: { 0: 1 } } };
    await phone.store.getRepository(sampleCollection).put([refusedDay]);

    await phone.controls.clock.advance(MS_PER_DAY);
    await phone.accountSync.syncDueChanges();

    expect(await listIds(phone, sampleCollection)).toEqual(['2026-01-01']);
  });

  it('fetches a pruned day after it is read', async () => {
    const phone = await startPrunedPhone();

    await listSampleValues(phone, 'hr', NOW - 90 * MS_PER_DAY);
    await phone.accountSync.syncDueChanges();

    expect(await listSampleValues(phone, 'hr', NOW - 90 * MS_PER_DAY)).toEqual([61]);
  });

  it('leaves older days out of the first download', async () => {
    const newPhone = await signInOtherPhone(await startPrunedPhone());

    expect(await listIds(newPhone, sampleCollection)).toEqual(['2026-10-11']);
  });

  it('includes pruned days in a read of all records', async () => {
    expect(await readAllIds(await startPrunedPhone())).toEqual({
      ids: ['2026-10-10', '2026-10-11'],
      isComplete: true,
    });
  });

  it('reports an offline read of all records as incomplete', async () => {
    const phone = await startPrunedPhone();
    phone.controls.setOnline(false);

    expect(await readAllIds(phone)).toEqual({ ids: ['2026-10-11'], isComplete: false });
  });
});
