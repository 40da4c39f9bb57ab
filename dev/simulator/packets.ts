/** @file Builds the ring's command frames and bulk messages. */

export type Channel = 'command' | 'bulk';
export type Packet = { channel: Channel; bytes: Uint8Array };

const FRAME_LENGTH = 16;
const BULK_MARKER = 0xbc;
const BULK_HEADER_LENGTH = 6;

export function encodeLittleEndian(value: number, byteCount: number): number[] {
  const bytes = [];
  for (let index = 0; index < byteCount; index += 1) bytes.push((value >> (8 * index)) & 0xff);
  return bytes;
}

export function encodeBigEndian(value: number, byteCount: number): number[] {
  return encodeLittleEndian(value, byteCount).reverse();
}

export function encodeBcd(value: number): number {
  return Math.floor(value / 10) * 16 + (value % 10);
}

export function decodeBcd(byte: number): number {
  return (byte >> 4) * 10 + (byte & 0x0f);
}

export function splitIntoChunks(bytes: readonly number[], chunkLength: number): number[][] {
  return Array.from({ length: Math.ceil(bytes.length / chunkLength) }, (_, index) =>
    bytes.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** CRC-16/MODBUS, written out so that it checks the driver's use of the `crc` package. */
function calculateCrc(body: readonly number[]): number {
  let crc = 0xffff;
  for (const byte of body) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  }
  return crc;
}

export function createCommandPacket(opcode: number, ...payload: number[]): Packet {
  const bytes = new Uint8Array(FRAME_LENGTH);
  bytes[0] = opcode;
  bytes.set(payload, 1);
  bytes[FRAME_LENGTH - 1] = payload.reduce((sum, byte) => sum + byte, opcode) & 0xff;
  return { channel: 'command', bytes };
}

export function createBulkPacket(type: number, body: readonly number[]): Packet {
  const length = encodeLittleEndian(body.length, 2);
  const crc = encodeLittleEndian(calculateCrc(body), 2);
  return {
    channel: 'bulk',
    bytes: Uint8Array.from([BULK_MARKER, type, ...length, ...crc, ...body]),
  };
}

export function fragmentPacket({ channel, bytes }: Packet, packetSize: number): Packet[] {
  return splitIntoChunks([...bytes], packetSize).map((chunk) => ({
    channel,
    bytes: Uint8Array.from(chunk),
  }));
}

/** `type` is the opcode or the bulk type. Returns null if the length, checksum or CRC is wrong. */
export function parseRequest({
  channel,
  bytes,
}: Packet): { type: number; payload: DataView } | null {
  const isCommand = channel === 'command';
  const type = bytes[isCommand ? 0 : 1] ?? 0;
  const payload = isCommand
    ? [...bytes.subarray(1, FRAME_LENGTH - 1)]
    : [...bytes.subarray(BULK_HEADER_LENGTH)];
  const expected = isCommand
    ? createCommandPacket(type, ...payload)
    : createBulkPacket(type, payload);
  if (expected.bytes.join() !== bytes.join()) return null;
  return { type, payload: new DataView(Uint8Array.from(payload).buffer) };
}
