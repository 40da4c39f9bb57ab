import { range } from 'd3-array';

import { createTestContext } from '../../../../test/support/userContext';
import { createRunFixes, recordWorkout } from '../../../../test/support/workout';
import { MS_PER_DAY } from '../../../domain/time/units';
import { workoutCollection, workoutTrackCollection } from '../../collections/workouts';
import { createWorkoutRepository } from '../workoutRepository';

const START = Date.parse('2027-01-07T23:55:00Z');
const RUN = recordWorkout(createRunFixes(0, 600), 600, { start: START });

async function createRepository(options = {}) {
  const { context } = await createTestContext(options);
  return { ...context, workouts: createWorkoutRepository(context.store, context.platform.clock) };
}

it.each([30, 3000])(
  'reads the same keys for the first page of %s workouts',
  async (workoutCount) => {
    const { store, platform } = await createRepository();
    await store
      .getRepository(workoutCollection)
      .put(
        range(workoutCount).map(
          (daysAgo) => recordWorkout([], 60, { start: START - daysAgo * MS_PER_DAY }).workout,
        ),
      );
    const { workouts } = await createRepository({ keyValueStore: platform.keyValueStore });
    const getItem = jest.spyOn(platform.keyValueStore, 'getItem');

    await workouts.listRecent(20);

    expect(getItem.mock.calls.map(([key]) => key.split('/health/')[1])).toEqual([
      'workouts/index',
      'workouts/index/2027',
      'workouts/shard/2027-01',
      'workouts/index/2026',
      'workouts/shard/2026-12',
    ]);
  },
);

it.each([
  ['2027-01-08T00:00:00Z', 1],
  ['2027-01-08T00:05:00Z', 0],
])('finds a workout across midnight in a range from %s: %s', async (rangeStart, expectedCount) => {
  const { workouts } = await createRepository();
  await workouts.save(RUN);

  const start = Date.parse(rangeStart);

  expect(await workouts.listOverlapping({ start, end: start + MS_PER_DAY })).toHaveLength(
    expectedCount,
  );
});

it('removes the track with its workout', async () => {
  const { store, workouts } = await createRepository();
  await workouts.save(RUN);

  await workouts.remove(RUN.workout.id);

  expect(await store.getRepository(workoutTrackCollection).list()).toEqual([]);
});

it('does not restore a removed workout by replacing it', async () => {
  const { workouts } = await createRepository();
  await workouts.save(RUN);
  await workouts.remove(RUN.workout.id);

  await workouts.replace(RUN);

  expect(await workouts.getDetail(RUN.workout.id)).toBeNull();
});
