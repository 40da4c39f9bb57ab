/** @file The interface of the ring service. */

import type { BatteryReading } from '../../domain/ring/batteryLog';
import type { PairedRing, RingConnectionState } from '../../domain/ring/ring';
import type { RingGap } from '../../domain/ring/ringGap';
import type { RingLogType } from '../../domain/ring/ringLog';
import type { LocalDate } from '../../domain/time/localDate';
import type { TimeRange } from '../../domain/time/timeZone';
import type { ConnectionProblem } from '../../ring/connectionProblem';
import type { RingClient } from '../../ring/RingClient';
import type { DiscoveredRing, RingScanner } from '../../ring/scanner';
import type { ObservableState } from '../../types/observableState';
import type { Unsubscribe } from '../../types/subscription';
import type { Lifecycle } from '../UserContext';

export type SyncProgress = { completedDayCount: number; totalDayCount: number };

export type RingState = {
  connection: RingConnectionState;
  /** Why the app has stopped reconnecting. */
  connectionProblem: ConnectionProblem | null;
  ring: PairedRing | null;
  battery: BatteryReading | null;
  lastSyncAt: number | null;
  /** Null unless a sync of all logs is running. */
  syncProgress: SyncProgress | null;
  /** The logs whose latest read failed. */
  failedLogTypes: RingLogType[];
  /** The periodic measurements that the ring did not switch on. */
  disabledLogTypes: RingLogType[];
  isImportChoicePending: boolean;
  /** Whether the account's latest pairing belongs to another phone. */
  isPairedElsewhere: boolean;
};

/** The ring's running totals of `date`, received at `ts`. Only `refreshTotals` updates `activeMin`. */
export type LiveTotals = {
  date: LocalDate;
  ts: number;
  steps: number;
  distanceM: number;
  activeKcal: number;
  activeMin: number | null;
};

export type SyncResult = {
  status: 'completed' | 'partial' | 'interrupted' | 'unreachable';
  /** The requested logs. A new-data notification requests only its own. */
  logTypes: readonly RingLogType[];
  failedLogTypes: RingLogType[];
};

export type RingService = Required<Lifecycle> & {
  state: ObservableState<RingState>;
  liveTotals: ObservableState<{ totals: LiveTotals | null }>;
  client: RingClient;
  scanner: RingScanner;
  /** Resolves once the ring has answered and the pairing is stored. The first sync follows. */
  pair: (ring: Pick<DiscoveredRing, 'bleId' | 'name'>) => Promise<void>;
  unpair: () => Promise<void>;
  /** Answers whether to import the days that the ring recorded before pairing or consent. */
  answerImportChoice: (shouldImport: boolean) => Promise<void>;
  /** Connects if necessary and never rejects. Concurrent calls share one run. */
  sync: () => Promise<SyncResult>;
  /** `listener` runs after each sync whose status is `completed` or `partial`. */
  onSyncCompleted: (listener: (result: SyncResult) => void) => Unsubscribe;
  refreshTotals: () => Promise<LiveTotals>;
  findRing: () => Promise<void>;
  /** The last 30 days, oldest first. */
  listBatteryReadings: () => Promise<BatteryReading[]>;
  listGaps: (range: TimeRange) => Promise<RingGap[]>;
};
