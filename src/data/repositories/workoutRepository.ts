/** @file Stores and reads saved workouts together with their tracks. */

import { addDays, getUtcDate } from '../../domain/time/localDate';
import { hasOverlap } from '../../domain/time/ranges';
import type { TimeRange } from '../../domain/time/timeZone';
import {
  decodeTrackInSteps,
  encodeTrackInSteps,
  type Track,
  type WorkoutDetail,
} from '../../domain/workout/trackCodec';
import type { EncodedTrack, Workout } from '../../domain/workout/workout';
import type { Clock } from '../../platform/Clock';
import { runInTimeSlices } from '../../utils/timeSlicing';
import { workoutCollection, workoutTrackCollection } from '../collections/workouts';
import type { LocalStore } from '../store/localStore';

export type WorkoutRepository = {
  save: (detail: WorkoutDetail) => Promise<void>;
  /** Has no effect on a workout that has been removed. */
  replace: (detail: WorkoutDetail) => Promise<void>;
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

export function createWorkoutRepository(store: LocalStore, clock: Clock): WorkoutRepository {
  const workouts = store.getRepository(workoutCollection);
  const tracks = store.getRepository(workoutTrackCollection);

  function encodeTrack(id: string, track: Track): Promise<EncodedTrack> {
    return runInTimeSlices(encodeTrackInSteps(id, track), clock);
  }

  // The workout record changes last, so that an interrupted save or removal can be repeated.
  async function writeRecords(workout: Workout, encodedTrack: EncodedTrack): Promise<void> {
    await tracks.put([encodedTrack]);
    await workouts.put([workout]);
  }

  return {
    save: async ({ workout, track }) => writeRecords(workout, await encodeTrack(workout.id, track)),

    async replace({ workout, track }) {
      const encodedTrack = await encodeTrack(workout.id, track);
      if (await workouts.get(workout.id)) await writeRecords(workout, encodedTrack);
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
        track: encodedTrack
          ? await runInTimeSlices(decodeTrackInSteps(encodedTrack), clock)
          : { route: [], heartRates: [], pauses: [] },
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
