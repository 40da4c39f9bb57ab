import { createCommandPacket } from '../packets';
import {
  NOTIFY_CHARACTERISTICS,
  REVISION_CHARACTERISTICS,
  WRITE_CHARACTERISTICS,
} from '../ringModels';
import { createRingSimulator } from '../ringSimulator';
import { connectRing, createSimulation, NOW } from './connectRing';

it('advertises the ring once it comes into range', async () => {
  const { transport, radio } = createSimulation();
  const names = [];
  radio.setInRange(false);
  await transport.startScan(({ name }) => names.push(name), jest.fn());

  radio.setInRange(true);

  expect(names).toEqual(['R09_4F2A']);
});

it('fails a scan without permission', async () => {
  const { transport, radio } = createSimulation();
  const onError = jest.fn();
  radio.setAvailability('permission-denied');

  await transport.startScan(jest.fn(), onError);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'permission-denied' }));
});

it('counts access requests but not availability reads', async () => {
  const { transport, radio } = createSimulation();

  await transport.getAvailability('scan');
  await transport.requestAccess();

  expect(radio.getAccessRequestCount()).toBe(1);
});

it('completes a pending connection when the ring comes into range', async () => {
  const { transport, radio, bleId } = createSimulation();
  radio.setInRange(false);
  const attempt = transport.connect(bleId, {});

  radio.setInRange(true);
  await attempt;

  expect(radio.isConnected()).toBe(true);
});

it('fails a connection after timeoutMs out of range', async () => {
  const { transport, radio, bleId, clock } = createSimulation();
  radio.setInRange(false);

  const attempt = clock.runUntilSettled(transport.connect(bleId, { timeoutMs: 5000 }));

  await expect(attempt).rejects.toMatchObject({ code: 'connection-failed' });
});

it('cancels a pending connection through its signal', async () => {
  const { transport, radio, bleId } = createSimulation();
  const controller = new AbortController();
  radio.setInRange(false);
  const attempt = transport.connect(bleId, { signal: controller.signal });

  controller.abort();

  await expect(attempt).rejects.toMatchObject({ code: 'cancelled' });
});

it('fails the configured number of connection attempts', async () => {
  const { transport, radio, bleId } = createSimulation();
  radio.failNextConnections(2);

  const results = await Promise.allSettled([1, 2, 3].map(() => transport.connect(bleId, {})));

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});

it('closes the link when Bluetooth is switched off', async () => {
  const { connection, radio } = await connectRing();
  const onDisconnect = jest.fn();
  connection.onDisconnect(onDisconnect);

  radio.setAvailability('powered-off');

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('rejects a second concurrent GATT operation', async () => {
  const { connection } = await connectRing();

  const reads = Promise.all([
    connection.read(REVISION_CHARACTERISTICS.firmware),
    connection.read(REVISION_CHARACTERISTICS.hardware),
  ]);

  await expect(reads).rejects.toMatchObject({ code: 'operation-failed' });
});

it('has no vendor service on the unsupported model', async () => {
  await expect(connectRing({ model: 'unsupported' })).rejects.toMatchObject({
    code: 'operation-failed',
  });
});

it("sends the interceptor's packets in place of the replies", async () => {
  const { radio, sendRequest } = await connectRing();
  radio.setInterceptor((_request, replies) => [createCommandPacket(0x2f, 0xf1), ...replies]);

  expect(await sendRequest('3c')).toEqual(['2f f1', '3c 00 ac 27']);
});

it('delays each operation and each notification by packetLatencyMs', async () => {
  const { transport, bleId, clock } = createSimulation({ packetLatencyMs: 30 });
  const connection = await transport.connect(bleId, {});
  const delaysMs = [];
  await clock.runUntilSettled(
    connection.subscribe(NOTIFY_CHARACTERISTICS.command, () => delaysMs.push(clock.getNow() - NOW)),
  );

  void connection.write(WRITE_CHARACTERISTICS.command, createCommandPacket(0x37).bytes);
  await clock.advance(1000);

  expect(delaysMs).toEqual([90, 120, 150, 180, 210]);
});

it('keeps no timer after a disconnect during a workout', async () => {
  const timers = new Set();
  const clock = {
    getNow: () => NOW,
    getTimeZone: () => 'UTC',
    setTimer(callback) {
      timers.add(callback);
      return () => timers.delete(callback);
    },
  };
  const { transport, bleId } = createRingSimulator({ clock });
  const connection = await transport.connect(bleId, { timeoutMs: 5000 });
  await connection.write(
    WRITE_CHARACTERISTICS.command,
    createCommandPacket(0x77, 0x01, 0x07).bytes,
  );

  await connection.disconnect();

  expect(timers.size).toBe(0);
});
