import { createBulkPacket, createCommandPacket } from '../../../../dev/simulator/packets';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../domain/time/units';
import { createRingFixture, createSyncedFixture } from './ringFixture';

describe('failures', () => {
  it.each([
    ['heart rate', '15', createCommandPacket(0x15, 0xff), /^16020205.* 16020105/],
    ['temperature', 'bc25', createBulkPacket(0x25, [0, 30]), /^3a0302011e050a00b9/],
  ])(
    'restarts the %s log after it stayed empty for a day of wear',
    async (_name, hexPrefix, emptyReply, expectedWrites) => {
      const fixture = await createSyncedFixture();
      fixture.interceptReplies(hexPrefix, () => [emptyReply]);
      await fixture.clock.advance(MS_PER_DAY + MS_PER_HOUR);

      await fixture.syncRing();

      expect([...fixture.listWrites('1602'), ...fixture.listWrites('3a0302')].join(' ')).toMatch(
        expectedWrites,
      );
    },
  );

  it('reports a sleep timeout as a failed log, and imports the others', async () => {
    const fixture = await createRingFixture();
    fixture.interceptReplies('bc27', () => []);

    expect(await fixture.pairAndSync()).toMatchObject({
      status: 'partial',
      failedLogTypes: ['sleep'],
    });
    expect(await fixture.listSamples('hr')).not.toEqual([]);
  });

  it('reads all days of a failed log at the next sync', async () => {
    const fixture = await createRingFixture();
    fixture.interceptReplies('15', () => []);
    await fixture.pairAndSync();

    fixture.radio.setInterceptor(null);
    await fixture.syncRing();

    expect((await fixture.listSamples('hr'))[0].ts).toBe(Date.parse('2027-01-02T00:00:00+01:00'));
    expect(fixture.getState().failedLogTypes).toEqual([]);
  });

  it('sends the two-byte sleep requests before the one-byte request', async () => {
    const fixture = await createSyncedFixture();
    fixture.interceptReplies('bc270200', () => []);

    expect(await fixture.syncRing()).toMatchObject({ status: 'completed' });
    expect(fixture.listWrites('bc27').map((hex) => hex.slice(12))).toEqual([
      '0601',
      '0601',
      'ff01',
      'ff',
    ]);
  });

  it('resumes after a disconnect without reading finished days again', async () => {
    const fixture = await createRingFixture();
    fixture.interceptReplies('4304', () => {
      fixture.radio.setInRange(false);
      return [];
    });
    await fixture.pairAndSync();
    fixture.radio.setInterceptor(null);
    fixture.radio.writes.length = 0;

    fixture.radio.setInRange(true);
    await fixture.syncRing();

    expect(fixture.listWrites('37').map((hex) => hex.slice(2, 4))).toEqual([
      '00',
      '04',
      '05',
      '06',
    ]);
  });

  it('does not advance a cursor when storing fails', async () => {
    const importRingHistory = jest.fn().mockRejectedValue(new Error('disk is full'));
    const fixture = await createSyncedFixture({ history: { importRingHistory } });

    await fixture.syncRing();

    expect(fixture.listWrites('15')).toHaveLength(7);
  });

  it('reports a ring that is out of range as unreachable', async () => {
    const fixture = await createSyncedFixture();

    fixture.radio.setInRange(false);

    expect(await fixture.syncRing()).toMatchObject({ status: 'unreachable' });
  });

  it('completes although a sync listener throws', async () => {
    const fixture = await createSyncedFixture();
    fixture.ring.onSyncCompleted(() => {
      throw new Error('listener failed');
    });

    expect(await fixture.syncRing()).toMatchObject({ status: 'completed' });
  });
});
