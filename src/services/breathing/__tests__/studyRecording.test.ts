import { getNightRange, startBreathing } from '../../../../test/support/breathing';
import { getUsableMin } from '../../../domain/breathing/nightRecording';
import { decodePulseFrame } from '../../../ring/protocol/pulseStream';
import { listStudies, readActiveStudy, readNightRecordings } from '../breathingReader';

async function startStudy(options) {
  const phone = await startBreathing(options);
  await phone.clock.runUntilSettled(phone.breathing.startStudy());
  return phone;
}

async function startNight(options) {
  const phone = await startStudy(options);
  await phone.breathing.startNight();
  return phone;
}

async function readSegments({ store }) {
  return (await readNightRecordings(store)).flatMap(({ segments }) => segments);
}

/** Omits the probe. */
function listRequestStarts(phone) {
  return phone
    .listStreamRequests()
    .slice(1)
    .map(({ startMin }) => startMin);
}

async function isStreaming({ ring, clock }) {
  const listener = jest.fn();
  ring.client.onFrame(decodePulseFrame, listener);
  await clock.advance(5000);
  return listener.mock.calls.length > 0;
}

/** Delivers no samples, like firmware without the stream. */
function suppressStream({ ring }) {
  return jest.spyOn(ring.client, 'onFrame').mockReturnValue(() => undefined);
}

async function syncOutcomes(phone) {
  await phone.clock.runUntilSettled(phone.ring.sync());
  await phone.advanceMinutes(0);
  return (await readActiveStudy(phone.store)).nights.map(({ outcome }) => outcome);
}

describe('starting', () => {
  it('creates one study for concurrent and repeated calls', async () => {
    const { breathing, clock, store } = await startBreathing();

    await clock.runUntilSettled(Promise.all([breathing.startStudy(), breathing.startStudy()]));
    await breathing.startStudy();

    expect(await listStudies(store, 10)).toMatchObject([{ state: 'active' }]);
  });

  it('creates another study after a cancellation', async () => {
    const { breathing, store } = await startStudy();

    await breathing.cancelStudy();
    await breathing.startStudy();

    expect(await listStudies(store, 10)).toMatchObject([
      { state: 'active' },
      { state: 'cancelled' },
    ]);
  });

  it.each([{ model: 'R10' }, { storeHealthData: false }])(
    'creates no study with %j',
    async (options) => {
      const { store } = await startStudy(options);

      expect(await listStudies(store, 10)).toEqual([]);
    },
  );

  it('records by itself after 10 minutes of rest in the usual sleep hours', async () => {
    const phone = await startStudy();

    await phone.advanceMinutes(18);

    expect(listRequestStarts(phone)).toEqual([15, 17]);
  });
});

describe('the probe', () => {
  it('fails when an R09 sends no samples', async () => {
    const phone = await startBreathing();
    suppressStream(phone);

    expect(await phone.clock.runUntilSettled(phone.breathing.checkStreamSupport())).toBe(
      'probeFailed',
    );
  });

  it('can be repeated after a failure', async () => {
    const phone = await startBreathing();
    const suppression = suppressStream(phone);
    await phone.clock.runUntilSettled(phone.breathing.checkStreamSupport());

    suppression.mockRestore();

    expect(await phone.clock.runUntilSettled(phone.breathing.checkStreamSupport())).toBe(
      'supported',
    );
  });

  it('has no verdict when the link drops', async () => {
    const phone = await startBreathing();
    const support = phone.breathing.checkStreamSupport();
    await phone.clock.advance(500);

    phone.simulator.radio.setInRange(false);

    expect(await support).toBe('unknown');
  });
});

describe('recording', () => {
  it('chains requests of 120 s after the probe', async () => {
    const phone = await startNight();

    await phone.advanceMinutes(5);

    expect(phone.listStreamRequests().map(({ durationSec }) => durationSec)).toEqual([
      10, 120, 120, 120,
    ]);
  });

  it('records 10 minutes of every 30 when the drain is too high', async () => {
    const phone = await startNight({ battery: { percent: 100, streamingDrainPercentPerHour: 20 } });

    await phone.advanceMinutes(50);

    expect(listRequestStarts(phone)).toEqual([0, 2, 4, 6, 8, 30, 32, 34, 36, 38]);
  });

  it('follows the schedule while its timers are suspended', async () => {
    const phone = await startStudy({ battery: { percent: 100, streamingDrainPercentPerHour: 20 } });
    await phone.breathing.dispose();
    const suspendedClock = { ...phone.clock, setTimer: () => () => undefined };
    const breathing = await phone.startService({ ...phone.platform, clock: suspendedClock });

    await breathing.startNight();
    await phone.advanceMinutes(50);

    expect(listRequestStarts(phone)).toEqual([0, 2, 4, 6, 8, 35, 37, 39, 41, 43]);
  });

  it('stops at 15% battery', async () => {
    const battery = { percent: 17, drainPercentPerHour: 0, streamingDrainPercentPerHour: 20 };
    const phone = await startNight({ battery });

    await phone.advanceMinutes(90);

    expect(phone.ring.state.getState().battery.percent).toBe(15);
  });

  it('stops the stream before a spot check gets the sensor', async () => {
    const phone = await startNight();
    await phone.advanceMinutes(1);

    await phone.ring.client.acquireSensor({ priority: 'user' });

    expect(await isStreaming(phone)).toBe(false);
  });

  it('resumes at the first notification after the sensor is released', async () => {
    const phone = await startNight();
    await phone.advanceMinutes(1);
    const lease = await phone.ring.client.acquireSensor({ priority: 'user' });
    await phone.advanceMinutes(6);

    lease.release();
    await phone.advanceMinutes(4);

    expect(listRequestStarts(phone)).toEqual([0, 10]);
  });

  it('keeps the minutes before a disconnect and does not count the time after it', async () => {
    const phone = await startNight();
    await phone.advanceMinutes(7);

    phone.simulator.radio.setInRange(false);
    await phone.advanceMinutes(20);

    expect(getUsableMin(await readSegments(phone))).toBeCloseTo(7, 0);
  });

  it('resumes after a reconnect without logging an error', async () => {
    const phone = await startNight();
    await phone.advanceMinutes(1);

    phone.simulator.radio.dropLink();
    await phone.advanceMinutes(5);

    expect(await isStreaming(phone)).toBe(true);
    expect(phone.calls.loggedErrors).toEqual([]);
  });

  it('adds to the stored night after a restart', async () => {
    const phone = await startNight();
    await phone.advanceMinutes(4);
    await phone.breathing.dispose();

    await phone.startService();
    await phone.advanceMinutes(22);

    expect(getUsableMin(await readSegments(phone))).toBeCloseTo(14, 0);
  });

  it.each([{ isMoving: true }, { isWorn: false }])(
    'has no usable time with %j',
    async (override) => {
      const phone = await startNight();
      phone.simulator.wearer.override({ ...getNightRange(0, 60), ...override });

      await phone.advanceMinutes(11);

      expect(await readSegments(phone)).toMatchObject([{ usableRanges: [], trains: [] }]);
    },
  );

  it.each([
    ['stopNight', (phone) => phone.breathing.stopNight()],
    ['cancelStudy', (phone) => phone.breathing.cancelStudy()],
    ['dispose', (phone) => phone.breathing.dispose()],
    ['withdrawal of consent', (phone) => phone.consentState.setState({ consent: null })],
  ])('sends no further request after %s', async (_, stopRecording) => {
    const phone = await startNight();
    await phone.advanceMinutes(1);

    await stopRecording(phone);
    await phone.advanceMinutes(25);

    expect(listRequestStarts(phone)).toEqual([0]);
  });
});

describe('the morning sync', () => {
  it('reports lowBattery when the battery ran out early', async () => {
    const phone = await startNight({ sleepMin: 240, battery: { percent: 15 } });

    await phone.advanceMinutes(300);

    expect(await syncOutcomes(phone)).toEqual(['lowBattery']);
  });

  it('reports notRecorded when the ring was out of range', async () => {
    const phone = await startStudy({ sleepMin: 240 });
    phone.simulator.radio.setInRange(false);
    await phone.advanceMinutes(300);

    phone.simulator.radio.setInRange(true);

    expect(await syncOutcomes(phone)).toEqual(['notRecorded']);
  });
});
