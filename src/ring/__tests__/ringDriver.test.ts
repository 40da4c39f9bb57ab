import { createVirtualClock } from '../../../dev/clock/virtualClock';
import { createCommandPacket } from '../../../dev/simulator/packets';
import { createRingSimulator } from '../../../dev/simulator/ringSimulator';
import { createBatteryRequest } from '../protocol/battery';
import { createHeartRateLogRequest } from '../protocol/heartRateLog';
import { createCommandRequest } from '../protocol/request';
import { createSetTimeRequest } from '../protocol/setTime';
import { createSpo2LogRequest } from '../protocol/spo2Log';
import { createSpotCheckStopRequest } from '../protocol/spotCheck';
import { createWorkoutControlRequest } from '../protocol/workout';
import { createRingDriver } from '../ringDriver';

async function connectDriver(simulatorOptions = {}) {
  const clock = createVirtualClock(Date.parse('2027-01-08T12:00:00Z'));
  const { transport, radio, bleId } = createRingSimulator({ clock, ...simulatorOptions });
  const { client, connection } = createRingDriver({
    bleTransport: transport,
    clock,
    logError: jest.fn(),
  });
  await clock.runUntilSettled(connection.connect(bleId, 1));
  return { client, clock, radio, send: (request) => clock.runUntilSettled(client.send(request)) };
}

describe('request queue', () => {
  it('serializes requests on a transport that rejects concurrent operations', async () => {
    const { client, clock, radio } = await connectDriver({ packetLatencyMs: 30 });
    const requests = [
      createBatteryRequest(),
      createSpo2LogRequest('2027-01-08'),
      createBatteryRequest(),
    ];

    await clock.runUntilSettled(Promise.all(requests.map(client.send)));

    expect(radio.writes.map(({ channel }) => channel)).toEqual(['command', 'bulk', 'command']);
  });

  it('resolves set-time on the 01 reply, not on the preceding 2f frame', async () => {
    const { send, radio } = await connectDriver();
    radio.setInterceptor(() => [
      createCommandPacket(0x2f, 0xf1),
      createCommandPacket(0x01, 0, 0, 0, 0x02),
    ]);

    expect(await send(createSetTimeRequest(0))).toMatchObject({ temperature: false, spo2: true });
  });

  it('does not resolve a request with frames of other opcodes', async () => {
    const { send, radio } = await connectDriver();
    radio.setInterceptor(() => [
      createCommandPacket(0x6a, 0x01, 0x00),
      createCommandPacket(0x43, 0xf0, 1, 1),
      createCommandPacket(0x43, 0x24, 0x11, 0x05, 36, 0, 1),
      createCommandPacket(0x9e, 0xee),
      createCommandPacket(0x03, 55),
    ]);

    expect(await send(createBatteryRequest())).toEqual({ percent: 55, isCharging: false });
  });

  it('rejects on the error frame of its own opcode', async () => {
    const { send } = await connectDriver();

    await expect(send(createCommandRequest([0x1e, 0x01], () => null))).rejects.toMatchObject({
      code: 'rejected',
    });
  });

  it.each([
    ['a battery request', createBatteryRequest(), 2],
    ['a workout start', createWorkoutControlRequest('start', 7), 1],
  ])(
    'times out on %s after the allowed number of writes',
    async (_name, request, expectedWriteCount) => {
      const { send, radio } = await connectDriver();
      radio.setInterceptor(() => []);

      await expect(send(request)).rejects.toMatchObject({ code: 'timeout' });
      expect(radio.writes).toHaveLength(expectedWriteCount);
    },
  );

  it('restarts the timeout at each frame of a slow reply', async () => {
    const { send, radio } = await connectDriver({ packetLatencyMs: 2000 });

    await send(createHeartRateLogRequest('2027-01-08'));

    expect(radio.writes).toHaveLength(1);
  });

  it('accepts an unanswered spot check stop', async () => {
    const { send, radio } = await connectDriver();
    radio.setInterceptor(() => []);

    expect(await send(createSpotCheckStopRequest('hr'))).toBeNull();
  });

  it('rejects the running and the queued request on a disconnect', async () => {
    const { client, clock, radio } = await connectDriver();
    radio.setInterceptor(() => []);
    const results = Promise.allSettled([
      client.send(createBatteryRequest()),
      client.send(createBatteryRequest()),
    ]);
    await clock.advance(100);

    radio.setInRange(false);

    expect((await results).map(({ reason }) => reason.code)).toEqual([
      'disconnected',
      'disconnected',
    ]);
  });
});

it('delivers a frame to the other listeners when one throws', async () => {
  const { client, clock, radio } = await connectDriver();
  const listener = jest.fn();
  client.onNotification(() => {
    throw new Error('listener failed');
  });
  client.onNotification(listener);

  radio.emitPacket(createCommandPacket(0x73, 0x07));
  await clock.advance(0);

  expect(listener).toHaveBeenCalledWith({ subtype: 7, kind: 'workoutEnded' });
});
