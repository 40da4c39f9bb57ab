/** @file The query dependency that reloads Today's cards together as time passes. */

import { MS_PER_MINUTE } from '../../../domain/time/units';
import { useIntervalIndex } from '../../hooks/useNow';

/** Cards appear and expire without a write. Every full local hour is a multiple of this. */
const RELOAD_INTERVAL_MS = 15 * MS_PER_MINUTE;

export function useReloadIndex(): number {
  return useIntervalIndex(RELOAD_INTERVAL_MS);
}
