/** @file What the modules of the breathing service depend on. */

import type { HistoryService } from '../history/historyService';
import type { RingService } from '../ring/RingService';
import type { UserContext } from '../UserContext';

export type BreathingContext = Pick<UserContext, 'platform' | 'store'> & {
  ring: Pick<RingService, 'state' | 'liveTotals' | 'client' | 'onSyncCompleted'>;
  history: Pick<HistoryService, 'importRingHistory'>;
  hasStorageConsent: () => boolean;
};
