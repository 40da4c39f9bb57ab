/** @file Hooks on the workout recorder. */

import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { MS_PER_SECOND } from '../../../domain/time/units';
import { getActiveMs } from '../../../domain/workout/pauses';
import type { WorkoutState } from '../../../services/workout/WorkoutRecorder';
import type { Unsubscribe } from '../../../types/subscription';
import { useUserServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';

const ignoreChanges = (): Unsubscribe => () => undefined;

/** Does not render in the background, where the recorder keeps updating for hours. */
export function useWorkoutState<Selection>(select: (state: WorkoutState) => Selection): Selection {
  const { workout, platform } = useUserServices();
  const isForeground = useStore(platform.appState, (appState) => appState.isForeground);
  return useSyncExternalStore(isForeground ? workout.state.subscribe : ignoreChanges, () =>
    select(workout.state.getState()),
  );
}

/** The active time of the workout in progress. */
export function useElapsedSec(): number {
  const now = useNow(MS_PER_SECOND);
  return useWorkoutState(({ snapshot }) =>
    snapshot
      ? Math.floor(
          getActiveMs({ start: snapshot.workout.start, end: now }, snapshot.pauses) / MS_PER_SECOND,
        )
      : 0,
  );
}
