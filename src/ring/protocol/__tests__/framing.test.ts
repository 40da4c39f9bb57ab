import fc from 'fast-check';

import { createBulkAssembler, encodeBulkMessage } from '../bulkMessage';
import { encodeFrame, isValidFrame } from '../frame';

const PROPERTY_OPTIONS = { seed: 20270108 };
const byteArbitrary = fc.nat(255);

it('sums the checksum modulo 256', () => {
  expect(encodeFrame([0x2f, 0xf4])[15]).toBe(0x23);
});

it('rejects a frame with any one byte changed', () => {
  fc.assert(
    fc.property(
      fc.array(byteArbitrary, { maxLength: 15 }),
      fc.nat(15),
      fc.integer({ min: 1, max: 255 }),
      (bytes, index, mask) => {
        const frame = encodeFrame(bytes);
        frame[index] ^= mask;

        expect(isValidFrame(frame)).toBe(false);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('writes the CRC-16/MODBUS check value little-endian', () => {
  expect([...encodeBulkMessage(0x27, [...Buffer.from('123456789')]).subarray(0, 6)]).toEqual([
    0xbc, 0x27, 9, 0, 0x37, 0x4b,
  ]);
});

it('reassembles consecutive bulk messages from packets of any size', () => {
  const bodiesArbitrary = fc.array(fc.array(byteArbitrary, { maxLength: 300, size: 'max' }), {
    maxLength: 3,
  });
  fc.assert(
    fc.property(bodiesArbitrary, fc.integer({ min: 1, max: 244 }), (bodies, packetSize) => {
      const expectedMessages = bodies.map((body) => encodeBulkMessage(0x25, body));
      const stream = Buffer.concat(expectedMessages);
      const assembler = createBulkAssembler();
      const messages = [];

      for (let offset = 0; offset < stream.length; offset += packetSize) {
        messages.push(...assembler.addPacket(stream.subarray(offset, offset + packetSize)));
      }

      expect(messages).toEqual(expectedMessages);
    }),
    PROPERTY_OPTIONS,
  );
});

it('discards a bulk message with a wrong CRC and accepts the next one', () => {
  const message = encodeBulkMessage(0x27, [1, 2, 3]);

  expect([message.with(7, 9), message].flatMap(createBulkAssembler().addPacket)).toEqual([message]);
});
