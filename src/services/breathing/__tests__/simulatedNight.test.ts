import { pairs, range } from 'd3-array';

import { getNightRange, startBreathing } from '../../../../test/support/breathing';
import { readSleeps } from '../../sleep/sleepReader';
import { readActiveStudy } from '../breathingReader';

const SLEEP_MIN = 240;
const sleepRange = getNightRange(0, SLEEP_MIN);

let phone;

function countInjectedEvents() {
  const phases = range(sleepRange.start, sleepRange.end, 5000).map(
    (ts) => phone.simulator.wearer.getState(ts).disturbance?.phase,
  );
  return pairs(phases).filter(([previous, next]) => previous === 'pause' && next === 'arousal')
    .length;
}

beforeAll(async () => {
  phone = await startBreathing({ sleepMin: SLEEP_MIN });
  // The offset makes trains cross the boundaries of the 10-minute segments.
  phone.simulator.wearer.override({
    ...getNightRange(-3, SLEEP_MIN),
    disturbancesPerHour: 20,
    breathsPerMinute: 13,
  });
  await phone.clock.runUntilSettled(phone.breathing.startStudy());
  await phone.breathing.startNight();
  await phone.advanceMinutes(SLEEP_MIN);
  await phone.breathing.stopNight();
  await phone.advanceMinutes(5);
  await phone.clock.runUntilSettled(phone.ring.sync());
  await phone.advanceMinutes(0);
});

it('recovers the injected event count within 15%', async () => {
  const { events } = await readActiveStudy(phone.store);

  expect(Math.abs(events.length / countInjectedEvents() - 1)).toBeLessThanOrEqual(0.15);
});

it('counts the night, with at least 95% of the sleep analysed', async () => {
  const { nights } = await readActiveStudy(phone.store);

  expect(nights).toMatchObject([{ date: '2027-01-09', outcome: 'counted', sleepMin: 240 }]);
  expect(nights[0].usableMin).toBeGreaterThanOrEqual(228);
});

it('sets avgResp of the sleep from the same recordings', async () => {
  const [sleep] = await readSleeps(phone.store, { from: '2027-01-09', to: '2027-01-09' });

  expect(sleep.avgResp).toBeCloseTo(13, 0);
});

it('stores under 20 kB of checkpoints for 350,000 frames', async () => {
  const { keyValueStore } = phone.platform;
  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.includes('breathing'));
  const values = await Promise.all(keys.map((key) => keyValueStore.getItem(key)));

  expect(values.join('').length).toBeLessThan(20_000);
});
