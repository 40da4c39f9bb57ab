import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/time/units';
import { connectRing, MIDNIGHT, parseHex } from './connectRing';

const TODAY = { start: MIDNIGHT, end: MIDNIGHT + MS_PER_DAY };
const TODAY_HEART_RATE_REQUEST = '15 00 aa 45 6a';
const TODAY_SLEEP_REQUEST = 'bc 27 02 00 c0 70 00 01';

const getBulkBody = (message) => message.slice('bc 00 00 00 00 00 '.length);

async function connectRingWith300StepsAt0100() {
  const session = await connectRing();
  const start = MIDNIGHT + MS_PER_HOUR;
  session.wearer.override({ ...TODAY, stepsPerMinute: 0 });
  session.wearer.override({ start, end: start + 3 * MS_PER_MINUTE, stepsPerMinute: 100 });
  return session;
}

it('starts the heart rate log with its header and the echoed timestamp', async () => {
  const { wearer, sendRequest } = await connectRing();
  wearer.override({ ...TODAY, heartRate: 60 });

  const frames = await sendRequest(TODAY_HEART_RATE_REQUEST);

  expect(frames.slice(0, 2)).toEqual([
    '15 00 18 05',
    '15 01 00 aa 45 6a 3c 3c 3c 3c 3c 3c 3c 3c 3c',
  ]);
});

it('returns the whole of today, with empty slots after 09:30', async () => {
  const { wearer, sendRequest } = await connectRing();
  wearer.override({ ...TODAY, heartRate: 60 });

  const frames = await sendRequest(TODAY_HEART_RATE_REQUEST);

  expect([frames[10], frames.at(-1)]).toEqual(['15 0a 3c 3c', '15 17']);
});

it('leaves the slots that a clock change skips empty', async () => {
  const { wearer, receivePackets, sendRequest } = await connectRing();
  wearer.override({ ...TODAY, heartRate: 60 });
  await receivePackets(MS_PER_MINUTE);

  await sendRequest('01 26 07 02 10 00 00 01');

  expect((await sendRequest(TODAY_HEART_RATE_REQUEST))[10]).toBe('15 0a 3c 3c 00 00 00 00 00 3c');
});

it('fills only the full hours of the HRV log', async () => {
  const { wearer, sendRequest } = await connectRing();
  wearer.override({ ...TODAY, hrv: 43 });

  const frames = await sendRequest('39 00');

  expect(frames.slice(0, 2)).toEqual(['39 00 05 1e', '39 01 00 2b 00 2b 00 2b 00 2b 00 2b 00 2b']);
});

it('drops the eighth day', async () => {
  const { sendRequest } = await connectRing();

  expect((await sendRequest('37 06'))[0]).toBe('37 00 05 1e');
  expect(await sendRequest('37 07')).toEqual(['37 ff']);
});

it('sends one steps row for each hour with steps', async () => {
  const { sendRequest } = await connectRingWith300StepsAt0100();

  expect(await sendRequest('43 00 0f 00 5f 01')).toEqual([
    '43 f0 01 01',
    '43 26 07 02 04 00 01 b0 04 2c 01 e4',
  ]);
});

it("sends today's totals in big-endian order", async () => {
  const { sendRequest } = await connectRingWith300StepsAt0100();

  expect(await sendRequest('48')).toEqual(['48 00 01 2c 00 00 00 00 2e e0 00 00 e4 00 05']);
});

it('logs a night from 22:23 to 09:02 under its wake date, in segments of at most 255 minutes', async () => {
  const { wearer, sendRequest } = await connectRing();
  wearer.setSleep({
    start: MIDNIGHT - 97 * MS_PER_MINUTE,
    stages: [
      ['light', 300],
      ['deep', 160],
      ['rem', 160],
      ['awake', 19],
    ],
  });

  const [, nights] = await sendRequest(TODAY_SLEEP_REQUEST);

  expect(getBulkBody(nights)).toBe('01 00 0e 3f 05 1e 02 02 ff 02 2d 03 a0 04 a0 05 13');
});

it('ends a night in progress at the current minute', async () => {
  const { wearer, sendRequest } = await connectRing({ now: MIDNIGHT + MS_PER_HOUR });
  wearer.setSleep({ start: MIDNIGHT, stages: [['light', 400]] });

  const [, nights] = await sendRequest(TODAY_SLEEP_REQUEST);

  expect(getBulkBody(nights)).toBe('01 00 06 00 00 3c 00 02 3c');
});

it('logs no sleep while the ring is not worn', async () => {
  const { wearer, sendRequest } = await connectRing();
  wearer.setSleep({ start: MIDNIGHT, stages: [['light', 400]] });
  wearer.override({ ...TODAY, isWorn: false });

  const messages = await sendRequest(TODAY_SLEEP_REQUEST);

  expect(messages.map(getBulkBody)).toEqual(['00', '00']);
});

it('reports a sleep of 180 minutes as a nap', async () => {
  const { wearer, sendRequest } = await connectRing();
  wearer.setSleep({ start: MIDNIGHT, stages: [['light', 180]] });

  const messages = await sendRequest(TODAY_SLEEP_REQUEST);

  expect(messages.map(getBulkBody)).toEqual(['01 00 06 00 00 b4 00 02 b4', '00']);
});

it('sends one temperature message per day, oldest first', async () => {
  const { sendRequest } = await connectRing();

  const messages = await sendRequest('bc 25 01 00 3f 42 06');

  expect(messages.map((message) => parseHex(getBulkBody(message))[0])).toEqual([
    6, 5, 4, 3, 2, 1, 0,
  ]);
});

it('encodes 36.7 °C as a7', async () => {
  const { wearer, sendRequest } = await connectRing();
  wearer.override({ ...TODAY, temperatureC: 36.7 });

  const [message] = await sendRequest('bc 25 01 00 bf 40 00');

  expect(getBulkBody(message)).toMatch(/^00 1e a7 a7 /);
});

it('fragments the seven SpO2 blocks at bulkPacketSize', async () => {
  const { sendRequest } = await connectRing({ bulkPacketSize: 182 });

  const fragments = await sendRequest('bc 2a 01 00 ff 00 ff');

  expect(fragments.map((fragment) => parseHex(fragment).length)).toEqual([182, 167]);
});
