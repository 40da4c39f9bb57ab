/** @file A fixture whose stored readings can be compared with the simulated wearer's. */

import { MS_PER_DAY } from '../../../domain/time/units';
import { createRingFixture } from './ringFixture';

/** The wearer never takes the ring off, and walks one step a minute. */
export async function createContinuousWearFixture(options = {}) {
  const fixture = await createRingFixture(options);
  const now = fixture.clock.getNow();
  fixture.simulator.wearer.override({
    start: now - MS_PER_DAY,
    end: now + 4 * MS_PER_DAY,
    isWorn: true,
    stepsPerMinute: 1,
  });
  await fixture.pairAndSync();
  return fixture;
}

/** The stored readings that differ from the wearer's true value at their instant. */
export async function listWrongSamples({ simulator: { wearer }, listSamples }) {
  const isWrong =
    (field) =>
    ({ ts, value }) =>
      value !== Math.round(wearer.getState(ts)[field]);
  return [
    ...(await listSamples('hr')).filter(isWrong('heartRate')),
    ...(await listSamples('stress')).filter(isWrong('stress')),
  ];
}

export async function syncRepeatedly({ clock, syncRing }, intervalMs, syncCount) {
  for (let index = 0; index < syncCount; index += 1) {
    await clock.advance(intervalMs);
    await syncRing();
  }
}
