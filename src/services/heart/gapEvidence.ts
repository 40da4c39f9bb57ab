/** @file Loads the stored records that can explain a gap in a chart. */

import { batteryLogValue, ringGapCollection } from '../../data/collections/ring';
import { getEvidenceRange, type GapEvidence } from '../../domain/gaps/gaps';
import type { TimeRange } from '../../domain/time/timeZone';
import type { RingService } from '../ring/RingService';

export const GAP_EVIDENCE_SOURCES = [batteryLogValue, ringGapCollection];

export async function loadGapEvidence(
  ring: Pick<RingService, 'listBatteryReadings' | 'listGaps'>,
  range: TimeRange,
): Promise<Omit<GapEvidence, 'lastSyncAt'>> {
  const [readings, lostPeriods] = await Promise.all([
    ring.listBatteryReadings(),
    ring.listGaps(range),
  ]);
  const { start, end } = getEvidenceRange(range);
  return { batteryReadings: readings.filter(({ ts }) => ts >= start && ts <= end), lostPeriods };
}
