import {
  beginWorkout,
  launchRecorder,
  terminateRecorder,
} from '../../../../test/support/workoutRecorder';

async function withdrawConsent({ context, advanceSeconds }) {
  await context.store.setHealthStorageEnabled(false);
  await context.store.deleteHealthData();
  await advanceSeconds(1);
}

describe.each([
  ['a sign-out', ({ recorder }) => recorder.dispose()],
  ['a withdrawal of consent', withdrawConsent],
])('%s during a workout', (_, endSession) => {
  it('stops the location updates', async () => {
    const run = await beginWorkout('run');

    await endSession(run);

    expect(run.controls.location.isUpdating()).toBe(false);
  });

  it('ends the workout on the ring', async () => {
    const run = await beginWorkout('run');

    await endSession(run);

    expect(run.controls.simulator.ring.getState().workouts).toMatchObject([{ status: 'ended' }]);
  });
});

it('offers the workout again at the sign-in after a sign-out', async () => {
  const run = await beginWorkout('run');
  await run.recorder.dispose();

  const recorder = await launchRecorder(run);

  expect(recorder.state.getState().status).toBe('interrupted');
});

it('discards an interrupted workout on a withdrawal of consent', async () => {
  const run = await beginWorkout('run');
  await terminateRecorder(run);
  const recorder = await launchRecorder(run);

  await withdrawConsent(run);

  expect(recorder.state.getState()).toMatchObject({ status: 'idle', snapshot: null });
});
