import type { BleTransport } from '../../src/platform/BleTransport';
import type { Clock } from '../../src/platform/Clock';

export type RingSimulator = { transport: BleTransport };

export function createRingSimulator(_options: { clock: Clock }): RingSimulator {
  return { transport: {} as BleTransport };
}
