/** @file Error handling for the ring requests of a workout, none of which may stop the recording. */

import type { LogError } from '../../platform/Platform';
import { isRingError } from '../../ring/RingError';

/** A disconnect and a running spot check are expected, so they are not logged. */
export function createRingErrorHandler(
  logError: LogError,
  operation: string,
): (error: unknown) => void {
  return (error) => {
    if (!isRingError(error, 'disconnected') && !isRingError(error, 'sensor-busy'))
      logError(operation, error);
  };
}
