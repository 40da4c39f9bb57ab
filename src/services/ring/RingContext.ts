/** @file What the modules of the ring service share. */

import type { StoreApi } from 'zustand/vanilla';

import type { RingClient } from '../../ring/RingClient';
import type { RingConnection } from '../../ring/ringConnection';
import type { HistoryService } from '../history/historyService';
import type { UserContext } from '../UserContext';
import type { PairingStore } from './pairingStore';
import type { RingState } from './RingService';

export type RingContext = Pick<UserContext, 'platform' | 'store' | 'samples'> & {
  state: StoreApi<RingState>;
  client: RingClient;
  connection: RingConnection;
  pairingStore: PairingStore;
  history: Pick<HistoryService, 'importRingHistory'>;
  /** Null without storage consent. */
  getConsentVersion: () => number | null;
};
