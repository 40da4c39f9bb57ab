/** @file The gaps between samples, up to the present, with their causes. */

import { findGaps, type Gap } from '../../../domain/gaps/gaps';
import type { Sample } from '../../../domain/samples/sample';
import type { TimeRange } from '../../../domain/time/timeZone';
import { getGapEvidenceQuery } from '../../../services/queries/chartQueries';
import { useNow } from '../../hooks/useNow';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useRingState } from '../Ring/useRing';

export function useGaps(
  samples: readonly Sample[],
  { start, end }: TimeRange,
  maxIntervalMs: number,
): Gap[] {
  const now = useNow();
  const lastSyncAt = useRingState((state) => state.lastSyncAt);
  const { data: evidence, isPlaceholderData } = useStoreQuery(getGapEvidenceQuery({ start, end }));
  if (!evidence || isPlaceholderData) return [];

  const timestamps = samples.map(({ ts }) => ts);
  const elapsedRange = { start, end: Math.min(end, now) };
  return findGaps(timestamps, elapsedRange, maxIntervalMs, { ...evidence, lastSyncAt });
}
