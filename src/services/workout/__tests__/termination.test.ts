import {
  beginWorkout,
  launchRecorder,
  terminateRecorder,
} from '../../../../test/support/workoutRecorder';
import { createLocalStore } from '../../../data/store/localStore';
import { getActiveSec } from '../../../domain/workout/workout';
import { isWorkoutActive } from '../WorkoutRecorder';

async function terminateAndRelaunch(run, downtimeSec = 0) {
  await terminateRecorder(run);
  await run.advanceSeconds(downtimeSec);
  return launchRecorder(run);
}

async function listCheckpointKeys({ platform }) {
  return (await platform.keyValueStore.getAllKeys()).filter((key) =>
    key.includes('workoutCheckpoint'),
  );
}

it('restores a terminated workout as interrupted', async () => {
  const recorder = await terminateAndRelaunch(await beginWorkout('run'));

  expect(recorder.state.getState().status).toBe('interrupted');
});

it('saves an interrupted workout up to its last checkpoint', async () => {
  const run = await beginWorkout('run');
  await run.advanceSeconds(304);
  const recorder = await terminateAndRelaunch(run, 120);

  const workout = await run.workouts.get(await recorder.finish());

  expect([getActiveSec(workout), workout.distanceM]).toEqual([300, expect.closeTo(895, -1)]);
});

it('counts the downtime of a resumed workout as a pause', async () => {
  const run = await beginWorkout('run');
  await run.advanceSeconds(100);
  const recorder = await terminateAndRelaunch(run, 120);

  recorder.resume();
  await run.advanceSeconds(50);

  expect((await run.workouts.get(await recorder.finish())).pausedSec).toBe(120);
});

it('keeps both parts after a second termination', async () => {
  const run = await beginWorkout('run');
  await run.advanceSeconds(100);
  const resumedRecorder = await terminateAndRelaunch(run, 30);
  resumedRecorder.resume();
  await run.advanceSeconds(100);

  const recorder = await terminateAndRelaunch({ ...run, recorder: resumedRecorder }, 30);

  expect((await run.workouts.get(await recorder.finish())).distanceM).toBeCloseTo(590, -1);
});

it('skips an unreadable chunk', async () => {
  const run = await beginWorkout('run');
  await run.advanceSeconds(300);
  await run.context.platform.keyValueStore.setItem('user/user-1/health/workoutCheckpoint/1', '{');

  const recorder = await terminateAndRelaunch(run);

  expect(getActiveSec(recorder.state.getState().snapshot.workout)).toBe(300);
});

it('writes the events of failed checkpoints once storage works again', async () => {
  const run = await beginWorkout('run');
  const setItem = jest
    .spyOn(run.context.platform.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await run.advanceSeconds(195);
  setItem.mockRestore();
  await run.advanceSeconds(5);

  const recorder = await terminateAndRelaunch(run);

  expect(recorder.state.getState().snapshot.workout.heartRateSec).toBe(189);
});

it('keeps the workout paused when saving fails', async () => {
  const { context, recorder } = await beginWorkout('run');
  jest.spyOn(context.platform.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(recorder.finish()).rejects.toThrow();

  expect(recorder.state.getState().status).toBe('paused');
});

it('does not offer a workout that was saved before its checkpoint could be removed', async () => {
  const run = await beginWorkout('run');
  jest
    .spyOn(run.context.platform.keyValueStore, 'removeItem')
    .mockRejectedValueOnce(new Error('terminated'));
  await run.recorder.finish();

  const recorder = await terminateAndRelaunch(run);

  expect(recorder.state.getState().status).toBe('idle');
});

it.each(['finish', 'discard'])('removes the checkpoint on %s', async (action) => {
  const { context, recorder, advanceSeconds } = await beginWorkout('run');
  await advanceSeconds(300);

  await recorder[action]();
  await advanceSeconds(10);

  expect(await listCheckpointKeys(context)).toEqual([]);
});

it('writes no checkpoint to disk without storage consent', async () => {
  const { context, advanceSeconds } = await beginWorkout('run', { storeHealthData: false });

  await advanceSeconds(30);

  expect(await listCheckpointKeys(context)).toEqual([]);
});

it('checkpoints the whole workout when consent is granted during it', async () => {
  const run = await beginWorkout('run', { storeHealthData: false });
  await run.advanceSeconds(195);
  await run.context.store.setHealthStorageEnabled(true);
  await run.advanceSeconds(5);

  const recorder = await terminateAndRelaunch(run);

  expect(recorder.state.getState().snapshot.workout.heartRateSec).toBe(189);
});

it('ends the workout on the ring after a termination without storage consent', async () => {
  const run = await beginWorkout('run', { storeHealthData: false });
  await terminateRecorder(run);

  await launchRecorder({
    ...run,
    context: { ...run.context, store: createLocalStore('user-1', run.context.platform) },
  });
  await run.advanceSeconds(1);

  expect(run.controls.simulator.ring.getState().workouts).toMatchObject([{ status: 'ended' }]);
});

it('treats an interrupted workout as active only once it resumes', async () => {
  const recorder = await terminateAndRelaunch(await beginWorkout('run'));
  const interruptedState = recorder.state.getState();

  recorder.resume();

  expect([interruptedState, recorder.state.getState()].map(isWorkoutActive)).toEqual([false, true]);
});
