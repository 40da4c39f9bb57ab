import { getNightRange, startBreathing } from '../../../../test/support/breathing';
import { createSleepRecord } from '../../../../test/support/sleep';
import { loadMissingRateCause } from '../breathingOverview';
import { readRateRecordings } from '../breathingReader';

const night = getNightRange(0, 480);

const listRecordingStarts = (phone) =>
  phone
    .listStreamRequests()
    .filter(({ durationSec }) => durationSec === 120)
    .map(({ startMin }) => startMin);

async function syncRespValues(phone) {
  await phone.clock.runUntilSettled(phone.ring.sync());
  await phone.advanceMinutes(0);
  return (await phone.samples.list(['resp'], night)).resp.map(({ value }) => value);
}

it('records once per hour, from 30 minutes after the first notification at rest', async () => {
  const phone = await startBreathing();

  await phone.advanceMinutes(170);

  expect(listRecordingStarts(phone)).toEqual([35, 100, 160]);
});

it('stores the estimate as a resp sample once the sleep has synced', async () => {
  const phone = await startBreathing();
  phone.simulator.wearer.override({ ...night, breathsPerMinute: 11 });

  await phone.advanceMinutes(45);

  expect(await syncRespValues(phone)).toEqual([11]);
});

it('stores no sample for a clean recording outside a sleep', async () => {
  const phone = await startBreathing({ sleepMin: 20 });
  phone.simulator.wearer.removeSleep('2027-01-09');
  phone.simulator.wearer.override({ ...night, stepsPerMinute: 0, isMoving: false });

  await phone.advanceMinutes(45);

  expect(await readRateRecordings(phone.store)).toMatchObject([
    { breathsPerMin: expect.any(Number) },
  ]);
  expect(await syncRespValues(phone)).toEqual([]);
});

it('stops a recording of a moving hand within 30 s', async () => {
  const phone = await startBreathing();
  phone.simulator.wearer.override({ ...night, isMoving: true });

  await phone.advanceMinutes(40);

  const [{ start, end }] = await readRateRecordings(phone.store);
  expect(end - start).toBeLessThan(30_000);
});

it.each([
  [
    'while the wearer walks',
    {},
    (phone) => phone.simulator.wearer.override({ ...night, stepsPerMinute: 5 }),
  ],
  [
    'outside the hours of recent sleeps',
    {},
    (phone) =>
      phone.history.importRingHistory({
        samples: [],
        sleepRecords: [createSleepRecord('2027-01-08T08:30+01:00', [['light', 390]])],
      }),
  ],
  ['when the setting is off', {}, (phone) => phone.breathing.setRateEnabled(false)],
  ['without storage consent', { storeHealthData: false }, null],
  ['at 15% battery', { battery: { percent: 15 } }, null],
  ['while charging', { battery: { percent: 50, isCharging: true } }, null],
  ['from an R10', { model: 'R10' }, null],
])('requests no stream %s', async (_, options, prepare) => {
  const phone = await startBreathing(options);
  await prepare?.(phone);

  await phone.advanceMinutes(50);

  expect(phone.listStreamRequests()).toEqual([]);
});

it.each([
  ['poorSignal', {}, (phone) => phone.simulator.wearer.override({ ...night, isMoving: true })],
  ['turnedOff', {}, (phone) => phone.breathing.setRateEnabled(false)],
  ['notRecorded', {}, (phone) => phone.simulator.radio.setInRange(false)],
  ['unsupportedModel', { model: 'R10' }, null],
])('explains a missing rate as %s', async (expected, options, prepare) => {
  const phone = await startBreathing(options);
  await prepare?.(phone);

  await phone.advanceMinutes(40);

  expect(await loadMissingRateCause(phone.store, phone.ring.state.getState().ring, night)).toBe(
    expected,
  );
});
