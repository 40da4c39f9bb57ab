import { startHealthServices } from '../../../../test/support/healthStore';
import { createSampleSeries, createSleepRecord } from '../../../../test/support/sleep';

const createSleepPart = (startTime) => createSleepRecord(startTime, [['light', 120]]);
const createSteps = (counts) => createSampleSeries('steps', '2027-01-07T23:00Z', 60, counts);

/** Fails each write to the phone or the health store after the first `writeCount`, as a crash does. */
function failAfterWrites({ platform: { keyValueStore, healthStore } }, writeCount) {
  let remainingCount = writeCount;
  const methods = [
    [keyValueStore, 'setItem'],
    [healthStore, 'writeRecords'],
    [healthStore, 'deleteRecord'],
  ];
  for (const [target, name] of methods) {
    const write = target[name];
    jest.spyOn(target, name).mockImplementation((...parameters) => {
      remainingCount -= 1;
      return remainingCount < 0 ? Promise.reject(new Error('process ended')) : write(...parameters);
    });
  }
  return () => remainingCount < 0;
}

/** Interrupts an export that revises steps, adds steps and a nap, and joins two sleeps. */
async function interruptExport(writeCount) {
  const phone = await startHealthServices();
  await phone.enableTypes('steps', 'sleep');
  await phone.syncRing({
    samples: createSteps([100]),
    sleepRecords: ['2027-01-06T21:00Z', '2027-01-07T01:00Z'].map(createSleepPart),
  });
  await phone.healthExport.dispose();
  await phone.history.importRingHistory({
    samples: createSteps([150, 200]),
    sleepRecords: ['2027-01-06T23:00Z', '2027-01-07T13:00Z'].map(createSleepPart),
  });

  const hasFailed = failAfterWrites(phone, writeCount);
  const interruptedPhone = await phone.restart();
  await interruptedPhone.healthExport.dispose();
  jest.restoreAllMocks();
  return hasFailed() ? interruptedPhone : null;
}

/** One phone for each write at which the export can be interrupted. */
async function listInterruptedPhones() {
  const phones = [];
  for (let phone = await interruptExport(0); phone; phone = await interruptExport(phones.length))
    phones.push(phone);
  expect(phones.length).toBeGreaterThan(10);
  return phones;
}

function listSleepHours({ systemStore }) {
  return systemStore.listRecords('sleep').map(({ start, end }) => (end - start) / 3_600_000);
}

it('holds each step total once after a restart', async () => {
  for (const phone of await listInterruptedPhones()) {
    await phone.restart();

    expect(phone.systemStore.listRecords('steps').map(({ value }) => value)).toEqual([150, 200]);
  }
});

it('never holds overlapping sleeps', async () => {
  for (const { systemStore } of await listInterruptedPhones()) {
    const sleeps = systemStore.listRecords('sleep');

    expect(sleeps.slice(1).filter(({ start }, index) => start < sleeps[index].end)).toEqual([]);
  }
});

it('completes the sleeps after a restart', async () => {
  for (const phone of await listInterruptedPhones()) {
    await phone.restart();

    expect(listSleepHours(phone)).toEqual([6, 2]);
  }
});

it('deletes a sleep whose write was not confirmed', async () => {
  for (const phone of await listInterruptedPhones()) {
    await phone.history.deleteSleep('2027-01-07T13:00');

    await phone.restart();

    expect(listSleepHours(phone)).toEqual([6]);
  }
});
