/** @file Loads the stored records that can explain a gap in a chart. */

import {
  batteryLogValue,
  ringGapCollection,
  syncCheckpointValue,
} from '../../data/collections/ring';
import type { LocalStore } from '../../data/store/localStore';
import { getEvidenceRange, type GapEvidence } from '../../domain/gaps/gaps';
import type { TimeRange } from '../../domain/time/timeZone';
import type { RingService } from '../ring/RingService';

export const GAP_EVIDENCE_SOURCES = [batteryLogValue, ringGapCollection, syncCheckpointValue];

export async function loadGapEvidence(
  {
    store,
    ring,
  }: { store: LocalStore; ring: Pick<RingService, 'listBatteryReadings' | 'listGaps'> },
  range: TimeRange,
): Promise<Omit<GapEvidence, 'lastSyncAt'>> {
  const [readings, lostPeriods, checkpoint] = await Promise.all([
    ring.listBatteryReadings(),
    ring.listGaps(range),
    store.getValue(syncCheckpointValue).read(),
  ]);
  const { start, end } = getEvidenceRange(range);
  return {
    batteryReadings: readings.filter(({ ts }) => ts >= start && ts <= end),
    lostPeriods,
    historyStartAt: checkpoint?.historyStartAt ?? null,
  };
}
