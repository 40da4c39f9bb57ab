/** @file Connects to a simulated ring and exchanges packets as hexadecimal text. */

import { createVirtualClock } from '../../clock/virtualClock';
import { createCommandPacket } from '../packets';
import { NOTIFY_CHARACTERISTICS, WRITE_CHARACTERISTICS } from '../ringModels';
import { createRingSimulator } from '../ringSimulator';

export const MIDNIGHT = Date.parse('2026-07-02T00:00:00+02:00');
export const NOW = Date.parse('2026-07-02T09:30:00+02:00');

export function parseHex(text) {
  return text.split(' ').map((byte) => parseInt(byte, 16));
}

export function formatHex(bytes) {
  return [...bytes].map((byte) => byte.toString(16).padStart(2, '0')).join(' ');
}

export function createSimulation(options = {}) {
  const clock = createVirtualClock(options.now ?? NOW, 'Europe/Madrid');
  return { clock, ...createRingSimulator({ clock, ...options }) };
}

/** Command frames are written and reported without their zero padding and checksum. */
export async function connectRing(options = {}, simulation = createSimulation(options)) {
  const connection = await simulation.transport.connect(simulation.bleId, {});
  const received = [];
  await connection.subscribe(NOTIFY_CHARACTERISTICS.command, (bytes) =>
    received.push(formatHex(bytes.subarray(0, 15)).replace(/( 00)+$/, '')),
  );
  await connection.subscribe(NOTIFY_CHARACTERISTICS.bulk, (bytes) =>
    received.push(formatHex(bytes)),
  );

  async function receivePackets(durationMs) {
    await simulation.clock.advance(durationMs);
    return received.splice(0);
  }

  async function sendRequest(hex) {
    const bytes = parseHex(hex);
    const packet = hex.startsWith('bc')
      ? { channel: 'bulk', bytes: Uint8Array.from(bytes) }
      : createCommandPacket(...bytes);
    await connection.write(WRITE_CHARACTERISTICS[packet.channel], packet.bytes);
    return receivePackets(0);
  }

  return { ...simulation, connection, sendRequest, receivePackets };
}
