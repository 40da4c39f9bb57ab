import { createCommandPacket } from '../../../../dev/simulator/packets';
import { MS_PER_MINUTE } from '../../../domain/time/units';
import { createSyncedFixture } from './ringFixture';

describe('live readings', () => {
  it('reads a totals notification as big-endian', async () => {
    const { ring, radio, clock } = await createSyncedFixture();

    radio.emitPacket(
      createCommandPacket(0x73, 0x12, 0x00, 0x05, 0x85, 0x00, 0xc3, 0x50, 0x00, 0x03, 0xe8),
    );
    await clock.advance(0);

    expect(ring.liveTotals.getState().totals).toMatchObject({
      date: '2027-01-08',
      steps: 1413,
      activeKcal: 50,
      distanceM: 1000,
    });
  });

  it('derives the same steps from a sync as the totals request reports', async () => {
    const { ring } = await createSyncedFixture();
    const { steps } = ring.liveTotals.getState().totals;

    expect(await ring.refreshTotals()).toMatchObject({ steps });
  });

  it('reports zero steps after a sync before the first step of the day', async () => {
    const { ring } = await createSyncedFixture({ now: '2027-01-08T00:40+01:00' });

    expect(ring.liveTotals.getState().totals).toMatchObject({ date: '2027-01-08', steps: 0 });
  });

  it('appends a battery notification to the log', async () => {
    const { ring, radio, clock } = await createSyncedFixture();
    await clock.advance(MS_PER_MINUTE);

    radio.emitPacket(createCommandPacket(0x73, 0x0c, 41, 1));
    await clock.advance(0);

    expect((await ring.listBatteryReadings()).at(-1)).toEqual({
      ts: Date.parse('2027-01-08T09:31:00+01:00'),
      percent: 41,
      isCharging: true,
    });
  });
});
