/** @file The connection failures that a retry cannot resolve. */

import { BleTransportError } from '../platform/BleTransport';
import { RingError } from './RingError';

const CONNECTION_PROBLEMS = [
  'permission-denied',
  'powered-off',
  'location-off',
  'unsupported',
  'bond-lost',
  'unsupported-ring',
] as const;

export type ConnectionProblem = (typeof CONNECTION_PROBLEMS)[number];

/** Null if `error` may be temporary. */
export function getConnectionProblem(error: unknown): ConnectionProblem | null {
  if (!(error instanceof BleTransportError || error instanceof RingError)) return null;
  return CONNECTION_PROBLEMS.find((problem) => problem === error.code) ?? null;
}
