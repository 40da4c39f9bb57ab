import { createCommandPacket } from '../../../../dev/simulator/packets';
import { startPairedRing } from '../../../../test/support/ring';
import { createTestContext } from '../../../../test/support/userContext';
import { MS_PER_HOUR } from '../../../domain/time/units';
import { loadSpotChecks } from '../spotCheckHistory';
import { createSpotCheckSession } from '../spotCheckSession';

const START_OPCODE = 0x69;
const STOP_OPCODE = 0x6a;

/** The wearer has a constant 67 bpm and 97% SpO2. */
async function createSession() {
  const { context, controls, clock } = await createTestContext();
  const { simulator } = controls;
  const ring = await startPairedRing({ context, clock }, { shouldImport: false });
  const range = { start: clock.getNow() - MS_PER_HOUR, end: clock.getNow() + MS_PER_HOUR };
  simulator.wearer.override({ ...range, isWorn: true, heartRate: 67, spo2: 97 });
  const session = createSpotCheckSession(context, ring);
  return {
    context,
    controls,
    clock,
    simulator,
    ring,
    range,
    session,
    getState: session.state.getState,
    async measureFor(durationMs, type = 'hr') {
      void session.measure(type);
      await clock.advance(0);
      await clock.advance(durationMs);
    },
    listSensorOpcodes: () =>
      simulator.radio.writes
        .map(({ bytes }) => bytes[0])
        .filter((opcode) => opcode === START_OPCODE || opcode === STOP_OPCODE),
  };
}

describe('a measurement', () => {
  it.each([
    [10_000, null],
    [22_000, 67],
  ])('after %i ms has the live value %j', async (elapsedMs, liveValue) => {
    const { measureFor, getState } = await createSession();

    await measureFor(elapsedMs);

    expect(getState()).toMatchObject({ status: 'measuring', liveValue });
  });

  it.each([
    ['hr', 67],
    ['spo2', 97],
  ])('of %s is saved after 30 seconds', async (type, value) => {
    const { measureFor, context } = await createSession();

    await measureFor(30_000, type);

    expect((await loadSpotChecks(context.store, 5)).spotChecks).toMatchObject([{ type, value }]);
  });

  it('is also stored as a sample with the source spot', async () => {
    const { measureFor, context, range } = await createSession();

    await measureFor(30_000);

    expect((await context.samples.list(['hr'], range, 'spot')).hr).toMatchObject([{ value: 67 }]);
  });

  it('ends with a haptic', async () => {
    const { measureFor, controls } = await createSession();

    await measureFor(30_000);

    expect(controls.calls.haptics).toEqual(['success']);
  });

  it.each([
    ['the error frame of another opcode', [[0x9e, 0xee]]],
    ['a temporary sensor error', [[0x69, 0x01, 0x02, 200]]],
    ['poor contact of another measurement type', [[0x69, 0x03, 0x01]]],
    [
      'a stray stop reply and steps log',
      [
        [0x6a, 0x01, 0x00],
        [0x43, 0xf0, 0x07, 0x01],
      ],
    ],
  ])('continues after %s', async (_description, frames) => {
    const { measureFor, simulator, clock, getState } = await createSession();
    await measureFor(10_000);

    for (const frame of frames) simulator.radio.emitPacket(createCommandPacket(...frame));
    await clock.advance(20_000);

    expect(getState()).toMatchObject({ status: 'complete', result: { value: 67 } });
  });

  it('ignores a value outside the valid range', async () => {
    const { measureFor, simulator, clock, getState } = await createSession();
    await measureFor(1000, 'spo2');

    simulator.radio.emitPacket(createCommandPacket(0x69, 0x03, 0x00, 255));
    await clock.advance(0);

    expect(getState().liveValue).toBeNull();
  });

  it('takes the result from the stop reply when no frame has a value', async () => {
    const { measureFor, simulator, range, getState } = await createSession();
    simulator.wearer.override({ ...range, heartRate: 0 });
    simulator.radio.setInterceptor(({ bytes }, replies) =>
      bytes[0] === STOP_OPCODE ? [createCommandPacket(STOP_OPCODE, 0x01, 71)] : replies,
    );

    await measureFor(40_000);

    expect(getState()).toMatchObject({ status: 'complete', result: { value: 71 } });
  });

  it('completes when the ring does not answer the stop command', async () => {
    const { measureFor, simulator, getState } = await createSession();
    simulator.radio.setInterceptor(({ bytes }, replies) =>
      bytes[0] === STOP_OPCODE ? [] : replies,
    );

    await measureFor(32_000);

    expect(getState().status).toBe('complete');
  });

  it('can start again directly after a cancellation', async () => {
    const { measureFor, session, getState } = await createSession();
    await measureFor(5000);

    session.cancel();
    await measureFor(30_000, 'spo2');

    expect(getState()).toMatchObject({ status: 'complete', result: { type: 'spo2' } });
  });

  it('keeps a result whose write failed, so that it can be saved again', async () => {
    const { measureFor, session, context, getState } = await createSession();
    jest.spyOn(context.samples, 'put').mockRejectedValueOnce(new Error('disk full'));
    await measureFor(30_000);
    expect(getState()).toMatchObject({ isSaved: false, result: { value: 67 } });

    await session.retrySave();

    expect((await loadSpotChecks(context.store, 5)).spotChecks).toHaveLength(1);
  });
});

describe('a failure', () => {
  it.each([
    ['poorContact', ({ simulator }) => simulator.ring.setPoorContact(true)],
    ['noReading', ({ simulator, range }) => simulator.wearer.override({ ...range, heartRate: 0 })],
    ['noReading', ({ simulator }) => simulator.radio.emitPacket(createCommandPacket(0x69, 1, 9))],
    ['disconnected', ({ simulator }) => simulator.radio.setInRange(false)],
    ['interrupted', ({ controls }) => controls.setForeground(false)],
  ])('during warm-up is reported as %s', async (reason, injectFault) => {
    const fixture = await createSession();
    await fixture.measureFor(1000);

    injectFault(fixture);
    await fixture.clock.advance(39_000);

    expect(fixture.getState()).toEqual({ status: 'failed', reason });
  });

  it('to acquire the sensor is reported as sensorBusy', async () => {
    const { measureFor, ring, getState } = await createSession();
    await ring.client.acquireSensor({ priority: 'user' });

    await measureFor(0);

    expect(getState()).toEqual({ status: 'failed', reason: 'sensorBusy' });
  });
});

describe.each([
  ['a cancellation', ({ session }) => session.cancel()],
  ['poor contact', ({ simulator }) => simulator.ring.setPoorContact(true)],
  ['a disconnect', ({ simulator }) => simulator.radio.dropLink()],
])('after the first readings, %s', (_description, interruptMeasurement) => {
  async function runInterruptedMeasurement() {
    const fixture = await createSession();
    await fixture.measureFor(22_000);
    interruptMeasurement(fixture);
    await fixture.clock.advance(20_000);
    return fixture;
  }

  it('stops the sensor', async () => {
    const { listSensorOpcodes } = await runInterruptedMeasurement();

    expect(listSensorOpcodes()).toEqual([START_OPCODE, STOP_OPCODE]);
  });

  it('saves nothing', async () => {
    const { context } = await runInterruptedMeasurement();

    expect((await loadSpotChecks(context.store, 5)).spotChecks).toEqual([]);
  });
});
