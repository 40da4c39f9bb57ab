import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/time/units';
import { createBulkPacket, createCommandPacket } from '../packets';
import { connectRing, formatHex, NOW, parseHex } from './connectRing';

describe('framing', () => {
  it('pads a command frame and appends the sum modulo 256', () => {
    expect(formatHex(createCommandPacket(0x2f, 0xf4).bytes)).toBe(
      '2f f4 00 00 00 00 00 00 00 00 00 00 00 00 00 23',
    );
  });

  it.each([
    ['00', 'bf 40'],
    ['ff 01', '81 80'],
    ['31 32 33 34 35 36 37 38 39', '37 4b'],
  ])('gives bulk body %s the CRC %s', (body, crc) => {
    expect(formatHex(createBulkPacket(0x27, parseHex(body)).bytes.subarray(4, 6))).toBe(crc);
  });
});

describe('a factory-new R09', () => {
  it.each([
    [
      'set time',
      '01 26 07 02 09 30 00 01',
      ['2f f4', '01 01 00 00 02 00 00 00 00 01 00 20 00 00 30'],
    ],
    ['device support', '3c', ['3c 00 ac 27']],
    ['the heart rate setting', '16 01', ['16 01 02 1e 05']],
    ['the SpO2 setting', '2c 01', ['2c 01 00 1e']],
    ['a setting write', '16 02 01 05', ['16 02 01']],
    ['the heart rate log', '15 00 aa 45 6a', ['15 ff']],
    ['the steps log', '43 00 0f 00 5f 01', ['43 ff 00 01']],
    ['the stress log', '37 00', ['37 ff']],
    ['the HRV log', '39 00', ['39 ff']],
    ['the sleep log', 'bc 27 02 00 c3 d0 06 01', ['bc 3e 01 00 bf 40 00', 'bc 27 01 00 bf 40 00']],
    ['the SpO2 log', 'bc 2a 01 00 ff 00 ff', ['bc 2a 00 00 ff ff']],
    ['the temperature log', 'bc 25 01 00 3f 42 06', ['bc 25 02 00 81 b8 00 1e']],
    ['the legacy heart rate stream', '1e 01', ['9e ee']],
    ['find ring', '50 55 aa', []],
    ['an unknown opcode', '5d', []],
    ['a request with a wrong CRC', 'bc 27 02 00 00 00 06 01', []],
  ])('answers %s', async (_name, request, expected) => {
    const { sendRequest } = await connectRing({ isFactoryNew: true });

    expect(await sendRequest(request)).toEqual(expected);
  });

  it.each([
    ['16 02 01 05', '16 01', '16 01 01 05 05'],
    ['36 02 01', '36 01', '36 01 01'],
    ['3a 03 02 01', '3a 03 01', '3a 03 01 01'],
  ])('applies the setting write %s', async (write, read, expected) => {
    const { sendRequest } = await connectRing({ isFactoryNew: true });

    await sendRequest(write);

    expect(await sendRequest(read)).toEqual([expected]);
  });

  it('keeps the old setting after an ignored write', async () => {
    const { ring, sendRequest } = await connectRing({ isFactoryNew: true });
    ring.ignoreNextSettingWrites(1);

    await sendRequest('16 02 01 05');

    expect(await sendRequest('16 01')).toEqual(['16 01 02 1e 05']);
  });

  it('restores its clock from a serialized state', async () => {
    const { ring, sendRequest } = await connectRing({ isFactoryNew: true });
    await sendRequest('01 26 07 02 02 30 00 01');

    const restored = await connectRing({ ringState: JSON.parse(JSON.stringify(ring.getState())) });

    expect(restored.ring.getClockOffsetMs()).toBe(-5 * MS_PER_HOUR);
  });
});

describe('other models', () => {
  it.each([
    ['R10', 'bc 27 02 00 c3 d0 06 01', ['bc 27 01 00 bf 40 00']],
    ['R02', '39 00', []],
    ['R02', 'bc 25 01 00 3f 42 06', []],
  ])('%s omits what it lacks from the reply to %s', async (model, request, expected) => {
    const { sendRequest } = await connectRing({ model, isFactoryNew: true });

    expect(await sendRequest(request)).toEqual(expected);
  });
});

describe('battery', () => {
  it('drains at the configured rate', async () => {
    const { ring, receivePackets, sendRequest } = await connectRing();
    ring.setBattery({ percent: 40, drainPercentPerHour: 1 });

    await receivePackets(8 * MS_PER_HOUR);

    expect(await sendRequest('03')).toEqual(['03 20']);
  });

  it('charges while the wearer has the ring on the charger', async () => {
    const charge = (await connectRing()).wearer.findLastCharge(NOW);

    const { ring } = await connectRing({ now: charge.start + MS_PER_MINUTE });

    expect(ring.getBattery().isCharging).toBe(true);
  });

  it('reports a changed level at the next five-minute measurement', async () => {
    const { ring, receivePackets } = await connectRing();

    ring.setBattery({ percent: 94 });

    expect(await receivePackets(5 * MS_PER_MINUTE)).toEqual([
      expect.stringMatching(/^73 12 /),
      '73 0c 5e',
      '73 01',
    ]);
  });
});
