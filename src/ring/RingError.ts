/** @file The error of a ring operation. Screens map its code to translated text. */

export type RingErrorCode =
  | 'disconnected'
  | 'timeout'
  | 'rejected'
  | 'invalid-reply'
  | 'unsupported-ring'
  | 'sensor-busy'
  | 'clock-reset'
  | 'cancelled';

export class RingError extends Error {
  readonly name = 'RingError';
  readonly code: RingErrorCode;

  constructor(code: RingErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function isRingError(error: unknown, code: RingErrorCode): boolean {
  return error instanceof RingError && error.code === code;
}

/** Whether `error` ends a sequence of requests, rather than failing one of them. */
export function isInterruption(error: unknown): boolean {
  return isRingError(error, 'disconnected') || isRingError(error, 'cancelled');
}
