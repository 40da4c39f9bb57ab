/** @file The collections of saved workouts and of their route and heart rate series. */

import {
  encodedTrackSchema,
  workoutSchema,
  type EncodedTrack,
  type Workout,
} from '../../domain/workout/workout';
import { getMonthShardKey, getRecordShardKey, type Collection } from '../store/collection';

export const workoutCollection: Collection<Workout> = {
  name: 'workouts',
  schema: workoutSchema,
  requiresConsent: true,
  getShardKey: getMonthShardKey,
};

export const workoutTrackCollection: Collection<EncodedTrack> = {
  name: 'workoutTracks',
  schema: encodedTrackSchema,
  requiresConsent: true,
  getShardKey: getRecordShardKey,
};
