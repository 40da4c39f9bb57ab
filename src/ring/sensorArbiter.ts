/** @file Grants exclusive use of the ring's optical sensor. */

import type { LogError } from '../platform/Platform';
import type { RingClient, SensorClaim } from './RingClient';
import { RingError } from './RingError';

export function createSensorArbiter(logError: LogError): Pick<RingClient, 'acquireSensor'> {
  let holder: SensorClaim | null = null;

  return {
    async acquireSensor(claim) {
      const previousHolder = holder;
      if (
        previousHolder &&
        (previousHolder.priority === 'user' || claim.priority === 'background')
      ) {
        throw new RingError(
          'sensor-busy',
          `priority=${claim.priority} cannot preempt a lease with priority=${previousHolder.priority}`,
        );
      }
      // The copy gives each lease its own identity, even if a caller reuses `claim`.
      const nextHolder = { ...claim };
      holder = nextHolder;
      if (previousHolder?.priority === 'background') {
        await previousHolder.onPreempt().catch((error) => logError('preempt sensor lease', error));
      }
      return {
        release() {
          if (holder === nextHolder) holder = null;
        },
      };
    },
  };
}
