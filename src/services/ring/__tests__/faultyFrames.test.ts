import fc from 'fast-check';

import { createCommandPacket } from '../../../../dev/simulator/packets';
import { createRingFixture } from './ringFixture';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 25 };
const LOG_OPCODES = [0x15, 0x37, 0x39, 0x43];

/** Each fault maps one packet to the packets sent in its place. `earlierPackets` were sent before it. */
const FAULTS = {
  corrupt: ({ channel, bytes }, random) => [
    {
      channel,
      bytes: bytes.map((byte, index) =>
        index === random % bytes.length ? byte ^ (1 + (random % 255)) : byte,
      ),
    },
  ],
  truncated: ({ channel, bytes }, random) => [
    { channel, bytes: bytes.slice(0, random % bytes.length) },
  ],
  duplicated: (packet) => [packet, packet],
  unsolicited(packet, random) {
    const opcode = LOG_OPCODES.includes(random % 256) ? 0x73 : random % 256;
    return [createCommandPacket(opcode, (random >> 8) % 256, (random >> 16) % 256), packet];
  },
  stale(packet, random, earlierPackets) {
    const otherPackets = earlierPackets.filter(
      ({ channel, bytes }) => channel === 'command' && bytes[0] !== packet.bytes[0],
    );
    return [otherPackets[random % otherPackets.length] ?? packet, packet];
  },
};

/** Syncs two unsynced days with `faults` applied, then once without. Returns every distinct imported record. */
async function collectImportedRecords(faults) {
  const records = new Set();
  const importRingHistory = async ({ samples, sleepRecords }) =>
    [...samples, ...sleepRecords].forEach((record) => records.add(JSON.stringify(record)));
  const fixture = await createRingFixture({
    bulkPacketSize: 20,
    isFactoryNew: true,
    history: { importRingHistory },
  });
  await fixture.pairAndSync(false);
  await fixture.advanceTo('2027-01-09T12:00:01+01:00');
  // A constant log makes the result independent of the time that retries take.
  fixture.simulator.wearer.override({
    start: fixture.clock.getNow() - 60_000,
    end: Infinity,
    isWorn: false,
    stepsPerMinute: 0,
  });

  const earlierPackets = [];
  fixture.radio.setInterceptor((_request, replies) =>
    replies.flatMap((packet) => {
      const fault = faults.find(({ packetIndex }) => packetIndex === earlierPackets.length);
      const packets = fault ? FAULTS[fault.kind](packet, fault.random, earlierPackets) : [packet];
      earlierPackets.push(packet);
      return packets;
    }),
  );
  await fixture.syncRing();
  fixture.radio.setInterceptor(null);
  await fixture.syncRing();
  await fixture.ring.dispose();
  return { records: [...records].sort(), packetCount: earlierPackets.length };
}

const FAULT_KINDS = Object.keys(FAULTS);

it.each([...FAULT_KINDS.map((kind) => [[kind]]), [FAULT_KINDS]])(
  'imports exactly the true records despite %j packets',
  async (kinds) => {
    const expected = await collectImportedRecords([]);
    const faultArbitrary = fc.record({
      kind: fc.constantFrom(...kinds),
      packetIndex: fc.noBias(fc.nat(expected.packetCount - 1)),
      random: fc.noBias(fc.nat()),
    });
    expect(expected.records.length).toBeGreaterThan(400);

    await fc.assert(
      fc.asyncProperty(
        fc.array(faultArbitrary, { minLength: 1, maxLength: 20, size: 'max' }),
        async (faults) => {
          expect((await collectImportedRecords(faults)).records).toEqual(expected.records);
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);
