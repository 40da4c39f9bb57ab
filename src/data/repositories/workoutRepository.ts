/** @file Stores and reads saved workouts together with their tracks. */

import { addDays, getUtcDate } from '../../domain/time/localDate';
import { hasOverlap } from '../../domain/time/ranges';
import type { TimeRange } from '../../domain/time/timeZone';
import { decodeTrack, encodeTrack, type WorkoutDetail } from '../../domain/workout/trackCodec';
import type { Workout } from '../../domain/workout/workout';
import { workoutCollection, workoutTrackCollection } from '../collections/workouts';
import type { LocalStore } from '../store/localStore';

export type WorkoutRepository = {
  save: (detail: WorkoutDetail) => Promise<void>;
  remove: (id: string) => Promise<void>;
  get: (id: string) => Promise<Workout | null>;
  /** The track is empty until it has been downloaded to this phone. */
  getDetail: (id: string) => Promise<WorkoutDetail | null>;
  /** Newest first. */
  listRecent: (limit: number) => Promise<Workout[]>;
  /** The workouts that overlap `range`, oldest first. */
  listOverlapping: (range: TimeRange) => Promise<Workout[]>;
};

/** Ids start with the local start date, which a UTC offset and a long duration move away from `range`. */
const LOOKBACK_DAY_COUNT = 3;

export function createWorkoutRepository(store: LocalStore): WorkoutRepository {
  const workouts = store.getRepository(workoutCollection);
  const tracks = store.getRepository(workoutTrackCollection);

  // The workout record changes last, so that an interrupted save or removal can be repeated.
  return {
    async save({ workout, track }) {
      await tracks.put([encodeTrack(workout.id, track)]);
      await workouts.put([workout]);
    },

    async remove(id) {
      await tracks.remove(id);
      await workouts.remove(id);
    },

    get: workouts.get,

    async getDetail(id) {
      const [workout, encodedTrack] = await Promise.all([workouts.get(id), tracks.get(id)]);
      if (!workout) return null;
      return {
        workout,
        track: encodedTrack ? decodeTrack(encodedTrack) : { route: [], heartRates: [], pauses: [] },
      };
    },

    listRecent: (limit) => workouts.list({ order: 'descending', limit }),

    async listOverlapping(range) {
      const candidates = await workouts.list({
        from: addDays(getUtcDate(range.start), -LOOKBACK_DAY_COUNT),
        to: addDays(getUtcDate(range.end), 1),
      });
      return candidates.filter((workout) => hasOverlap(workout, range));
    },
  };
}
