import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../../domain/time/units';
import { createRingFixture, createSyncedFixture, restartFixture } from './ringFixture';

async function getFirstSampleTime(fixture) {
  return new Date((await fixture.listSamples('hr'))[0].ts).toISOString();
}

describe('import choice', () => {
  it('stays pending across a restart until it is answered', async () => {
    const fixture = await createRingFixture();
    await fixture.ring.pair(fixture.simulator);

    expect((await restartFixture(fixture)).getState().isImportChoicePending).toBe(true);
  });

  it('is asked once', async () => {
    const fixture = await restartFixture(await createSyncedFixture());

    expect(fixture.getState().isImportChoicePending).toBe(false);
  });

  it('discards the records from before pairing when it is declined', async () => {
    const fixture = await createRingFixture();
    await fixture.pairAndSync(false);
    await fixture.clock.advance(MS_PER_HOUR);

    await fixture.syncRing();

    expect(await getFirstSampleTime(fixture)).toBe('2027-01-08T08:30:00.000Z');
    expect(await fixture.listSleeps()).toEqual([]);
  });

  it('imports the whole buffer when it is accepted after a later consent grant', async () => {
    const fixture = await createSyncedFixture({ storeHealthData: false });
    await fixture.setStorageConsent(true);

    await fixture.ring.answerImportChoice(true);
    await fixture.syncRing();

    expect(await getFirstSampleTime(fixture)).toBe('2027-01-01T23:00:00.000Z');
  });

  it('restores no withdrawn history before it is answered again', async () => {
    const fixture = await createSyncedFixture();

    await fixture.setStorageConsent(false);
    await fixture.setStorageConsent(true);
    await fixture.syncRing();

    expect(fixture.getState().isImportChoicePending).toBe(true);
    expect(await fixture.listSleeps()).toEqual([]);
  });
});

describe('without storage consent', () => {
  it('offers no import', async () => {
    const fixture = await createRingFixture({ storeHealthData: false });

    await fixture.ring.pair(fixture.simulator);

    expect(fixture.getState().isImportChoicePending).toBe(false);
  });

  it('keeps nothing older than the launch', async () => {
    const firstLaunch = await createSyncedFixture({ storeHealthData: false });
    await firstLaunch.clock.advance(MS_PER_HOUR);

    const secondLaunch = await restartFixture(firstLaunch, { storeHealthData: false });

    expect(await getFirstSampleTime(secondLaunch)).toBe('2027-01-08T09:30:00.000Z');
  });

  it('requests neither sleep nor an earlier day', async () => {
    const fixture = await createSyncedFixture({ storeHealthData: false });
    await fixture.clock.advance(MS_PER_DAY);

    await fixture.syncRing();

    expect(fixture.listWrites('bc27')).toEqual([]);
    expect(fixture.listWrites('15')).toHaveLength(1);
  });

  it('writes no health key to disk', async () => {
    const { keyValueStore } = await createSyncedFixture({ storeHealthData: false });

    expect((await keyValueStore.getAllKeys()).filter((key) => key.includes('/health/'))).toEqual(
      [],
    );
  });

  it('stops importing history when consent is withdrawn during a sync', async () => {
    const fixture = await createRingFixture({ packetLatencyMs: 30 });
    await fixture.clock.runUntilSettled(fixture.ring.pair(fixture.simulator));
    await fixture.clock.runUntilSettled(fixture.ring.answerImportChoice(true));
    await fixture.clock.advance(3000);

    await fixture.setStorageConsent(false);
    await fixture.syncRing();

    expect(await fixture.listSamples('hr')).toEqual([]);
  });
});

describe('import after a later consent grant', () => {
  async function importAfterNewGrant(fixture) {
    await fixture.setStorageConsent(false);
    await fixture.clock.advance(MS_PER_HOUR);
    await fixture.setStorageConsent(true);
    await fixture.ring.answerImportChoice(true);
    await fixture.syncRing();
  }

  it('omits the records of a clock that was wrong at pairing', async () => {
    const fixture = await createRingFixture();
    fixture.simulator.ring.setClockOffsetMs(8 * MS_PER_HOUR);
    await fixture.clock.advance(MS_PER_DAY);
    await fixture.pairAndSync();

    await importAfterNewGrant(fixture);

    expect(await getFirstSampleTime(fixture)).toBe('2027-01-09T08:30:00.000Z');
  });

  it('omits the records from before a clock reset', async () => {
    const fixture = await createSyncedFixture();
    fixture.simulator.ring.setClockOffsetMs(-400 * MS_PER_DAY - 5 * MS_PER_HOUR);
    await fixture.clock.advance(6 * MS_PER_HOUR);
    await fixture.syncRing();

    await importAfterNewGrant(fixture);

    expect(await getFirstSampleTime(fixture)).toBe('2027-01-08T14:30:00.000Z');
  });
});

describe('an unused ring', () => {
  it.each([0, 10])(
    'keeps the steps of the hour in which it was paired, after %i minutes of wear',
    async (wornMinutes) => {
      const fixture = await createRingFixture({ isFactoryNew: true });
      await fixture.clock.advance(wornMinutes * MS_PER_MINUTE);
      await fixture.pairAndSync(false);
      const start = fixture.clock.getNow();
      fixture.simulator.wearer.override({ start, end: Infinity, stepsPerMinute: 0 });
      fixture.simulator.wearer.override({
        start,
        end: start + 5 * MS_PER_MINUTE,
        stepsPerMinute: 100,
      });
      await fixture.clock.advance(MS_PER_HOUR);

      await fixture.syncRing();

      expect(await fixture.listSamples('steps')).toMatchObject([
        { ts: Date.parse('2027-01-08T09:00+01:00'), value: 500 },
      ]);
    },
  );
});
