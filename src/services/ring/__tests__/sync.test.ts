import { sum } from 'd3-array';

import {
  createBulkPacket,
  createCommandPacket,
  encodeLittleEndian,
} from '../../../../dev/simulator/packets';
import { SAMPLE_TYPES } from '../../../domain/samples/sample';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../domain/time/units';
import { createRingFixture, createSyncedFixture } from './ringFixture';

describe('first sync', () => {
  it('imports seven nights', async () => {
    const sleeps = await (await createSyncedFixture()).listSleeps();

    expect(sleeps.filter(({ score }) => score !== null)).toHaveLength(7);
  });

  it('imports every logged sample type of the oldest day', async () => {
    const { samples } = await createSyncedFixture();

    const oldestDay = await samples.list(SAMPLE_TYPES, {
      start: Date.parse('2027-01-02T00:00:00+01:00'),
      end: Date.parse('2027-01-03T00:00:00+01:00'),
    });

    expect(SAMPLE_TYPES.filter((type) => oldestDay[type].length === 0)).toEqual(['resp']);
  });

  it('reports progress by day', async () => {
    const fixture = await createRingFixture();
    const dayCounts = new Set();
    fixture.ring.state.subscribe(({ syncProgress }) => {
      if (syncProgress?.totalDayCount === 7) dayCounts.add(syncProgress.completedDayCount);
    });

    await fixture.pairAndSync();

    expect([...dayCounts]).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  });

  it('completes without samples when every heart rate day has no data', async () => {
    const fixture = await createRingFixture();
    fixture.interceptReplies('15', () => [createCommandPacket(0x15, 0xff)]);

    expect(await fixture.pairAndSync()).toMatchObject({ status: 'completed' });
    expect(await fixture.listSamples('hr')).toEqual([]);
  });
});

describe('incremental sync', () => {
  it.each([
    ['omits it', (replies) => replies.slice(0, -1)],
    ['is the no-data message', () => [createBulkPacket(0x25, [0, 30])]],
  ])("requests today's temperature when the past-days reply %s", async (_name, getReplies) => {
    const fixture = await createSyncedFixture();
    await fixture.advanceTo('2027-01-09T05:00:00+01:00');
    fixture.interceptReplies('bc2501003f4206', getReplies);

    await fixture.syncRing();

    expect((await fixture.listSamples('temp')).at(-1).ts).toBe(
      Date.parse('2027-01-09T05:00:00+01:00'),
    );
  });

  it.each([
    ['sleep', 'bc27', 'bc270200c3d00601'],
    ['temperature', 'bc25', 'bc2501003f4206'],
  ])("reads yesterday's %s with the six-day request", async (_name, hexPrefix, expectedWrite) => {
    const fixture = await createSyncedFixture();
    await fixture.clock.advance(MS_PER_DAY);

    await fixture.syncRing();

    expect(fixture.listWrites(hexPrefix)).toEqual([expectedWrite]);
  });

  it('takes 8 writes an hour later', async () => {
    const fixture = await createSyncedFixture();
    await fixture.clock.advance(MS_PER_HOUR);

    await fixture.syncRing();

    expect(fixture.listWrites()).toHaveLength(8);
  });

  it('takes 9 writes after a reconnect, of which set-time is the last', async () => {
    const fixture = await createSyncedFixture();
    await fixture.clock.advance(MS_PER_HOUR);

    fixture.radio.dropLink();
    await fixture.syncRing();

    expect(
      fixture
        .listWrites()
        .map((hex) => hex.slice(0, 2))
        .join(' '),
    ).toBe('03 43 bc 15 39 bc bc 37 01');
  });

  it('reads sleep and today before yesterday', async () => {
    const fixture = await createSyncedFixture();
    await fixture.advanceTo('2027-01-09T14:00:00+01:00');

    await fixture.syncRing();

    expect(
      fixture
        .listWrites()
        .slice(1, 9)
        .map((hex) => hex.slice(0, 4))
        .join(' '),
    ).toMatch(/^4300 bc27 15.. 3900 bc2a bc25 3700 4301$/);
  });

  it('shares one run between concurrent calls', async () => {
    const { ring, clock, listWrites } = await createSyncedFixture();

    await clock.runUntilSettled(Promise.all([ring.sync(), ring.sync(), ring.sync()]));

    expect(listWrites()).toHaveLength(8);
  });

  it('runs when the app returns to the foreground', async () => {
    const fixture = await createSyncedFixture();
    const listener = jest.fn();
    fixture.ring.onSyncCompleted(listener);

    fixture.setForeground(false);
    fixture.setForeground(true);
    await fixture.clock.advance(0);

    expect(listener.mock.calls).toMatchObject([[{ status: 'completed' }]]);
  });

  it('reads only the log that a notification names', async () => {
    const fixture = await createSyncedFixture();

    fixture.radio.emitPacket(createCommandPacket(0x73, 0x03));
    await fixture.clock.advance(0);

    expect(fixture.listWrites()).toEqual(['bc2a0100ff00ff']);
  });

  it('verifies the settings again after a day', async () => {
    const fixture = await createSyncedFixture();
    fixture.simulator.ring.setSettings({ spo2: false });
    await fixture.clock.advance(MS_PER_DAY);

    await fixture.syncRing();

    expect(fixture.simulator.ring.getSettings().spo2).toBe(true);
  });

  it('counts the steps of two overlapping syncs once', async () => {
    const fixture = await createRingFixture({ isFactoryNew: true });
    const rows = [28, 3, 732, 371, 267].map((steps, index) =>
      createCommandPacket(
        0x43,
        0x27,
        0x01,
        0x08,
        4 * index,
        index,
        5,
        0,
        0,
        ...encodeLittleEndian(steps, 2),
      ),
    );
    fixture.interceptReplies('4300', () => [createCommandPacket(0x43, 0xf0, 5, 1), ...rows]);

    await fixture.pairAndSync();
    await fixture.syncRing();

    expect(sum(await fixture.listSamples('steps'), ({ value }) => value)).toBe(1401);
  });

  it('keeps ten stored nights when the ring reports fewer or none', async () => {
    const fixture = await createSyncedFixture();
    await fixture.clock.advance(3 * MS_PER_DAY);
    await fixture.syncRing();

    await fixture.syncRing();
    fixture.interceptReplies('bc27', () => [createBulkPacket(0x27, [0])]);
    await fixture.syncRing();

    expect((await fixture.listSleeps()).filter(({ score }) => score !== null)).toHaveLength(10);
  });

  it('records the period that expired before a sync', async () => {
    const fixture = await createSyncedFixture();
    await fixture.clock.advance(10 * MS_PER_DAY);

    await fixture.syncRing();

    expect(await fixture.listGaps()).toMatchObject([
      {
        cause: 'expired',
        start: Date.parse('2027-01-08T09:30:00+01:00'),
        end: Date.parse('2027-01-12T00:00:00+01:00'),
      },
    ]);
  });
});
