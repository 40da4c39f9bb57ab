import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/time/units';
import { createBulkPacket } from '../packets';
import { connectRing, formatHex, parseHex } from './connectRing';

const WORKOUT_START = Date.parse('2026-09-05T18:16:06+02:00');
const WORKOUT_LIST_REQUEST = formatHex(createBulkPacket(0x41, [0, 0, 0, 0]).bytes);
const WORKOUT_SERIES_REQUEST = formatHex(createBulkPacket(0x43, parseHex('07 66 5c 9c 6a')).bytes);

async function connectRingAt76Bpm(options = {}) {
  const session = await connectRing({ now: WORKOUT_START, sendsNotifications: false, ...options });
  session.wearer.override({ start: WORKOUT_START, end: WORKOUT_START + MS_PER_DAY, heartRate: 76 });
  return session;
}

describe('spot check', () => {
  it('sends warm-up frames, then values from 20 s, and stops at 30 s', async () => {
    const { sendRequest, receivePackets } = await connectRingAt76Bpm();

    await sendRequest('69 01 00');

    expect(await receivePackets(60_000)).toEqual([
      ...Array(39).fill('69 01'),
      ...Array(21).fill('69 01 00 4c'),
    ]);
  });

  it('ends with error code 1 on poor contact', async () => {
    const { ring, sendRequest, receivePackets } = await connectRingAt76Bpm();
    ring.setPoorContact(true);

    await sendRequest('69 01 00');

    expect(await receivePackets(60_000)).toEqual([...Array(6).fill('69 01'), '69 01 01']);
  });

  it('answers the stop request with the last value', async () => {
    const { sendRequest, receivePackets } = await connectRingAt76Bpm();
    await sendRequest('69 01 00');
    await receivePackets(25_000);

    expect(await sendRequest('6a 01')).toEqual(['6a 01 4c']);
  });
});

describe('workout', () => {
  it('answers the start with the ring timestamp', async () => {
    const { sendRequest } = await connectRingAt76Bpm();

    expect(await sendRequest('77 01 07')).toEqual(['77 01 00 66 5c 9c 6a']);
  });

  it('sends the tenth second twice, and a heart rate after the warm-up', async () => {
    const { sendRequest, receivePackets } = await connectRingAt76Bpm();
    await sendRequest('77 01 07');

    const frames = await receivePackets(11_000);

    expect(frames.slice(-3)).toEqual(['78 07 01 00 0a', '78 07 01 00 0a', '78 07 01 00 0b 4c']);
  });

  it('holds the elapsed time while paused', async () => {
    const { sendRequest, receivePackets } = await connectRingAt76Bpm();
    await sendRequest('77 01 07');
    await receivePackets(15_000);

    await sendRequest('77 02 07');

    expect(await receivePackets(2000)).toEqual(['78 07 02 00 0f 4c', '78 07 02 00 0f 4c']);
  });

  it('continues across a disconnect', async () => {
    const session = await connectRingAt76Bpm();
    await session.sendRequest('77 01 07');
    session.radio.dropLink();
    await session.clock.advance(60_000);

    const { sendRequest, receivePackets } = await connectRing({}, session);
    await sendRequest('77 03 07');

    expect(await receivePackets(1000)).toEqual(['78 07 01 00 3d 4c']);
  });

  it('reports an end on the ring with state 3', async () => {
    const { ring, sendRequest, receivePackets } = await connectRingAt76Bpm();
    await sendRequest('77 01 07');
    await receivePackets(15_000);

    ring.endWorkout();

    expect(await receivePackets(5000)).toEqual(['78 07 03 00 0f 4c', '73 07']);
  });
});

describe('stored workout', () => {
  async function recordWorkout(durationMs) {
    const session = await connectRingAt76Bpm({ model: 'R10' });
    await session.sendRequest('77 01 07');
    await session.receivePackets(durationMs);
    await session.sendRequest('77 04 07');
    return session;
  }

  it('is listed with its sport type, start and duration', async () => {
    const { sendRequest } = await recordWorkout(75_000);

    const [list] = await sendRequest(WORKOUT_LIST_REQUEST);

    expect(list).toContain('07 06 01 66 5c 9c 6a 04 02 4b 00');
  });

  it('has a heart rate series without the warm-up', async () => {
    const { sendRequest } = await recordWorkout(75_000);

    expect(await sendRequest(WORKOUT_SERIES_REQUEST)).toEqual([
      'bc 44 06 00 ad 87 00 01 00 01 01 11',
      expect.stringMatching(/^bc 45 43 00 .. .. 01 00( 4c){65}$/),
    ]);
  });

  it('is absent after only 20 s', async () => {
    const { sendRequest } = await recordWorkout(20_000);

    expect(await sendRequest(WORKOUT_LIST_REQUEST)).toEqual(['bc 42 01 00 bf 40 00']);
  });
});

describe('pulse stream', () => {
  it('sends only the zero frame on an R10', async () => {
    const { sendRequest, receivePackets } = await connectRingAt76Bpm({ model: 'R10' });

    const frames = [...(await sendRequest('69 0d 0a 00')), ...(await receivePackets(10_000))];

    expect(frames).toEqual(['69 0d']);
  });

  it('reports status 0 until the sensor has settled', async () => {
    const { sendRequest, receivePackets } = await connectRingAt76Bpm();
    await sendRequest('69 0d 0a 00');

    const statuses = (await receivePackets(10_000)).map((frame) => parseHex(frame)[4]);

    expect([...new Set(statuses)]).toEqual([0x00, 0x61]);
  });

  it('loses about 4.5% of the 3048 frames of a 120 s request', async () => {
    const { sendRequest, receivePackets } = await connectRingAt76Bpm();
    await sendRequest('69 0d 78 00');

    const frames = await receivePackets(180_000);

    expect(frames.length).toBeGreaterThan(2880);
    expect(frames.length).toBeLessThan(2940);
  });

  it.each([
    ['6a 0d', true],
    ['69 06 04', false],
  ])('after %s continues: %s', async (request, expected) => {
    const { sendRequest, receivePackets } = await connectRingAt76Bpm();
    await sendRequest('69 0d 0a 00');

    await sendRequest(request);

    expect((await receivePackets(1000)).length > 0).toBe(expected);
  });

  it('costs 2% of the battery in 6 minutes', async () => {
    const { ring, sendRequest, receivePackets } = await connectRingAt76Bpm();
    ring.setBattery({ percent: 80, drainPercentPerHour: 0 });

    await sendRequest('69 0d 68 01');
    await receivePackets(MS_PER_HOUR);

    expect(ring.getBattery().percent).toBe(78);
  });
});
