import { createCommandPacket } from '../../../../dev/simulator/packets';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../domain/time/units';
import { createContinuousWearFixture, listWrongSamples, syncRepeatedly } from './continuousWear';
import { createRingFixture, createSyncedFixture } from './ringFixture';

describe('clock reset', () => {
  async function createResetFixture() {
    const fixture = await createContinuousWearFixture();
    fixture.simulator.ring.setClockOffsetMs(-400 * MS_PER_DAY - 5 * MS_PER_HOUR);
    await syncRepeatedly(fixture, 6 * MS_PER_HOUR, 2);
    return fixture;
  }

  it('records the period since the last sync as a gap', async () => {
    expect(await (await createResetFixture()).listGaps()).toMatchObject([
      {
        cause: 'clock-reset',
        start: Date.parse('2027-01-08T09:30:00+01:00'),
        end: Date.parse('2027-01-08T15:30:00+01:00'),
      },
    ]);
  });

  it('sets the clock and continues with correct readings', async () => {
    const fixture = await createResetFixture();

    expect(await listWrongSamples(fixture)).toEqual([]);
    expect((await fixture.listSamples('hr')).at(-1).ts).toBe(
      Date.parse('2027-01-08T21:30:00+01:00'),
    );
  });

  it('detects a clock that runs hours ahead on the correct date', async () => {
    const fixture = await createContinuousWearFixture();
    await syncRepeatedly(fixture, MS_PER_DAY, 1);
    fixture.simulator.ring.setClockOffsetMs(8 * MS_PER_HOUR);

    await syncRepeatedly(fixture, 4 * MS_PER_HOUR, 1);

    expect(await fixture.listGaps()).toMatchObject([
      { cause: 'clock-reset', start: Date.parse('2027-01-09T09:30:00+01:00') },
    ]);
  });

  it('ignores future rows that were logged before pairing set the clock back', async () => {
    const fixture = await createRingFixture({ isFactoryNew: true });
    await fixture.clock.advance(3 * MS_PER_HOUR);
    await fixture.pairAndSync();

    await syncRepeatedly(fixture, MS_PER_HOUR, 2);

    expect(await fixture.listGaps()).toEqual([]);
  });

  it('does not classify one stale steps reply as a reset', async () => {
    const fixture = await createSyncedFixture();
    fixture.interceptReplies('43', () => {
      fixture.radio.setInterceptor(null);
      return [
        createCommandPacket(0x43, 0xf0, 1, 1),
        createCommandPacket(0x43, 0x24, 0x11, 0x05, 36, 0, 1, 9, 0, 50),
      ];
    });

    await syncRepeatedly(fixture, MS_PER_HOUR, 1);

    expect(await fixture.listGaps()).toEqual([]);
  });
});

it('reads the whole buffer again when the cursors lie in the future', async () => {
  const { ring, keyValueStore } = await createSyncedFixture({ now: '2027-01-10T09:30:00+01:00' });
  await ring.dispose();

  const fixture = await createRingFixture({ now: '2027-01-08T09:30:00+01:00', keyValueStore });
  await fixture.clock.advance(0);

  expect(fixture.listWrites('15')).toHaveLength(7);
});
