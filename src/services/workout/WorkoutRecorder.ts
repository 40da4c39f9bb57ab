/** @file The interface and state of the workout recorder. */

import type { RecordingSnapshot } from '../../domain/workout/recording';
import type { WorkoutType } from '../../domain/workout/workout';
import type { LocationAccess } from '../../platform/LocationTracking';
import type { ObservableState } from '../../types/observableState';
import type { RingService } from '../ring/RingService';
import type { Lifecycle, UserContext } from '../UserContext';

export type WorkoutContext = Pick<UserContext, 'platform' | 'store' | 'profile' | 'language'>;

export type WorkoutRing = Pick<RingService, 'client' | 'refreshTotals'>;

/** `failed` means that access is precise but the updates did not start. */
export type LocationStatus = LocationAccess | 'failed';

export type WorkoutState = {
  /** An `interrupted` workout was restored from its checkpoint, and waits for resume, finish or discard. */
  status: 'idle' | 'recording' | 'paused' | 'interrupted';
  /** Null exactly while `status` is `idle`. */
  snapshot: RecordingSnapshot | null;
  /** Null while the ring delivers none. */
  bpm: number | null;
  /** Null for an indoor workout, and until the access is known. */
  locationStatus: LocationStatus | null;
};

export type WorkoutRecorder = Required<Lifecycle> & {
  state: ObservableState<WorkoutState>;
  /** Requests the location permission if `type` needs it. It has no effect unless `status` is `idle`. */
  begin: (type: WorkoutType) => Promise<void>;
  pause: () => void;
  resume: () => void;
  /** Saves the workout and returns its id. If saving fails, the workout stays paused. */
  finish: () => Promise<string>;
  discard: () => Promise<void>;
};

export function isWorkoutActive({ status }: WorkoutState): boolean {
  return status === 'recording' || status === 'paused';
}
