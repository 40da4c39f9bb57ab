import { createCommandPacket } from '../../../../dev/simulator/packets';
import { ringCollection } from '../../../data/collections/ring';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../domain/time/units';
import { createRingFixture, createSyncedFixture, restartFixture } from './ringFixture';

async function copyRingRecords(source, target) {
  await target.store
    .getRepository(ringCollection)
    .put(await source.store.getRepository(ringCollection).list());
  await target.clock.advance(0);
}

async function createSecondPhone(firstPhone) {
  const secondPhone = await createRingFixture({
    clock: firstPhone.clock,
    simulator: firstPhone.simulator,
  });
  await copyRingRecords(firstPhone, secondPhone);
  await firstPhone.ring.dispose();
  return secondPhone;
}

describe('pairing', () => {
  it('requests no Bluetooth access at startup without a ring', async () => {
    const { radio } = await createRingFixture();

    expect([radio.getAccessRequestCount(), radio.getConnectionAttemptCount()]).toEqual([0, 0]);
  });

  it('publishes the name, firmware and battery', async () => {
    const fixture = await createRingFixture();
    fixture.simulator.ring.setBattery({ percent: 62 });

    await fixture.pairAndSync();

    expect(fixture.getState()).toMatchObject({
      connection: 'connected',
      ring: { name: 'R09_4F2A', firmware: 'RT09CR2_3.00.03_260929' },
      battery: { percent: 62, isCharging: false },
    });
  });

  it('switches on the five measurements of a factory-new ring', async () => {
    const fixture = await createSyncedFixture({ isFactoryNew: true });

    expect(fixture.simulator.ring.getSettings()).toEqual({
      heartRate: true,
      heartRateIntervalMin: 5,
      spo2: true,
      stress: true,
      hrv: true,
      temperature: true,
    });
  });

  it('sets the clock of a factory-new ring to local time', async () => {
    const fixture = await createSyncedFixture({ isFactoryNew: true });

    expect(fixture.simulator.ring.getClockOffsetMs()).toBe(3_600_000);
  });

  it('repeats a setting write that was acknowledged but not applied', async () => {
    const fixture = await createRingFixture({ isFactoryNew: true });
    fixture.simulator.ring.ignoreNextSettingWrites(1);

    await fixture.pairAndSync();

    expect(fixture.listWrites('16020105')).toHaveLength(2);
    expect(fixture.simulator.ring.getSettings().heartRate).toBe(true);
  });

  it('reports a measurement that stays off', async () => {
    const fixture = await createRingFixture();
    fixture.interceptReplies('1601', () => [createCommandPacket(0x16, 0x01, 0x02, 0x1e)]);

    await fixture.pairAndSync();

    expect(fixture.getState().disabledLogTypes).toEqual(['hr']);
  });

  it('requests no log that the ring does not report as a capability', async () => {
    const fixture = await createRingFixture({ model: 'R02' });

    expect(await fixture.pairAndSync()).toMatchObject({ status: 'completed' });
    expect([...fixture.listWrites('39'), ...fixture.listWrites('bc25')]).toEqual([]);
  });

  it('rejects a ring of another protocol and does not retry', async () => {
    const fixture = await createRingFixture({ model: 'unsupported' });

    await expect(fixture.pairAndSync()).rejects.toMatchObject({ code: 'unsupported-ring' });
    await fixture.clock.advance(MS_PER_HOUR);

    expect(fixture.radio.getConnectionAttemptCount()).toBe(1);
    expect(fixture.radio.isConnected()).toBe(false);
  });

  it('succeeds when the first two connection attempts fail', async () => {
    const fixture = await createRingFixture();
    fixture.radio.failNextConnections(2);

    expect(await fixture.pairAndSync()).toMatchObject({ status: 'completed' });
  });

  it('stays unpaired when the ring answers no command', async () => {
    const fixture = await createRingFixture();
    fixture.interceptReplies('', () => []);

    await expect(fixture.pairAndSync()).rejects.toMatchObject({ code: 'timeout' });
    expect(fixture.getState().connection).toBe('unpaired');
  });

  it('imports no buffer that was recorded under a wrong clock', async () => {
    const fixture = await createRingFixture();
    fixture.simulator.ring.setClockOffsetMs(2 * MS_PER_DAY);
    await fixture.advanceTo('2027-01-08T18:02:00+01:00');

    await fixture.pairAndSync();

    expect(await fixture.listSamples('hr')).toEqual([]);
  });

  it('detects a wrong clock from an earlier day when today has no steps', async () => {
    const fixture = await createRingFixture();
    fixture.simulator.ring.setClockOffsetMs(-2 * MS_PER_DAY);
    await fixture.advanceTo('2027-01-09T18:02:00+01:00');
    fixture.interceptReplies('4300', () => [createCommandPacket(0x43, 0xff)]);

    await fixture.pairAndSync();

    expect(await fixture.listSamples('hr')).toHaveLength(0);
  });

  it('pairs a ring that does not answer the steps request', async () => {
    const fixture = await createRingFixture();
    fixture.interceptReplies('43', () => []);

    expect(await fixture.pairAndSync()).toMatchObject({ failedLogTypes: ['steps'] });
  });

  it('switches the measurements on after the link dropped during a setting write', async () => {
    const fixture = await createRingFixture({ isFactoryNew: true });
    fixture.interceptReplies('2c02', () => {
      fixture.radio.setInterceptor(null);
      fixture.radio.dropLink();
      return [];
    });

    await fixture.pairAndSync();

    expect(fixture.simulator.ring.getSettings().temperature).toBe(true);
  });
});

describe('reconnecting', () => {
  it('retries with backoff after an idle link drops', async () => {
    const { clock, radio, getState } = await createSyncedFixture();
    await clock.advance(MS_PER_HOUR);
    radio.failNextConnections(2);

    radio.dropLink();
    await clock.advance(2999);
    expect(getState().connection).toBe('disconnected');

    await clock.advance(1);
    expect(getState().connection).toBe('connected');
  });

  it('keeps one pending attempt while the ring is out of range', async () => {
    const { clock, radio } = await createSyncedFixture();

    radio.setInRange(false);
    await clock.advance(MS_PER_DAY);

    expect(radio.getConnectionAttemptCount()).toBe(2);
  });

  it('names the problem while Bluetooth is off, and reconnects when it is on', async () => {
    const { clock, radio, getState } = await createSyncedFixture();

    radio.setAvailability('powered-off');
    await clock.advance(MS_PER_HOUR);
    expect(getState().connectionProblem).toBe('powered-off');

    radio.setAvailability('ready');
    await clock.advance(0);
    expect(getState()).toMatchObject({ connection: 'connected', connectionProblem: null });
  });

  it('stops retrying when the bond is lost', async () => {
    const { clock, radio, getState } = await createSyncedFixture();
    radio.failNextConnections(1, 'bond-lost');

    radio.dropLink();
    await clock.advance(MS_PER_HOUR);

    expect(getState()).toMatchObject({
      connection: 'disconnected',
      connectionProblem: 'bond-lost',
    });
  });

  it('connects at startup', async () => {
    const fixture = await restartFixture(await createSyncedFixture());

    expect(fixture.getState().connection).toBe('connected');
  });

  it.each(['unpair', 'dispose'])(
    'does not reconnect in the foreground after %s',
    async (action) => {
      const fixture = await createSyncedFixture({ model: 'R10' });

      await fixture.ring[action]();
      fixture.setForeground(false);
      fixture.setForeground(true);
      await fixture.clock.advance(MS_PER_HOUR);

      expect(fixture.radio.isConnected()).toBe(false);
    },
  );

  it('leaves no connection when the service is disposed during pairing', async () => {
    const { ring, radio, clock, simulator } = await createRingFixture();

    await clock.runUntilSettled(Promise.allSettled([ring.pair(simulator), ring.dispose()]));

    expect(radio.isConnected()).toBe(false);
  });
});

describe('a second phone', () => {
  it('never connects to a bleId from the account', async () => {
    const secondPhone = await restartFixture(await createSecondPhone(await createSyncedFixture()));

    expect(await secondPhone.syncRing()).toMatchObject({ status: 'unreachable' });
    expect(secondPhone.radio.getConnectionAttemptCount()).toBe(1);
  });

  it("starts with the slot that was open at the account's lastSyncAt", async () => {
    const secondPhone = await createSecondPhone(await createSyncedFixture());
    await secondPhone.clock.advance(MS_PER_DAY);

    await secondPhone.pairAndSync();

    expect((await secondPhone.listSamples('hr'))[0].ts).toBe(
      Date.parse('2027-01-08T08:30:00+01:00'),
    );
  });

  it('converts the buffer with the offset that the first phone set', async () => {
    const secondPhone = await createSecondPhone(await createSyncedFixture());
    const start = Date.parse('2027-01-08T12:00:00Z');
    secondPhone.simulator.wearer.override({ start, end: start + 60_000, heartRate: 171 });
    await secondPhone.clock.advance(MS_PER_DAY);
    secondPhone.clock.setTimeZone('Asia/Tokyo');

    await secondPhone.pairAndSync();

    expect(await secondPhone.listSamples('hr', { start, end: start + 1 })).toMatchObject([
      { value: 171 },
    ]);
  });

  it('ends the pairing of the first phone', async () => {
    const firstPhone = await createSyncedFixture();
    const secondPhone = await createSyncedFixture({ now: '2027-01-08T12:00:00+01:00' });

    await copyRingRecords(secondPhone, firstPhone);

    expect(firstPhone.getState()).toMatchObject({
      connection: 'unpaired',
      isPairedElsewhere: true,
    });
  });
});
