import { createRunFixes } from '../../../../test/support/workout';
import { beginWorkout, launchRecorder } from '../../../../test/support/workoutRecorder';

function beginRunWithLocation(settings) {
  return beginWorkout('run', {
    prepare: ({ controls }) => controls.location.settings.setState(settings),
  });
}

it('does not request location for an indoor workout', async () => {
  const { controls } = await beginWorkout('strength');

  expect(controls.location.getPromptCount()).toBe(0);
});

it('requests location only on the first outdoor workout', async () => {
  const { controls, recorder } = await beginWorkout('run');

  await recorder.discard();
  await recorder.begin('walk');

  expect(controls.location.getPromptCount()).toBe(1);
});

it.each(['denied', 'approximate', 'disabled'])(
  'takes the distance from steps when access is %s',
  async (promptAnswer) => {
    const { recorder, workouts, advanceSeconds } = await beginRunWithLocation({ promptAnswer });

    await advanceSeconds(120);

    expect(await workouts.get(await recorder.finish())).toMatchObject({
      distanceSource: 'steps',
      steps: 328,
      distanceM: 362,
    });
  },
);

it('starts the route when access is granted in the system settings', async () => {
  const { controls, advanceSeconds, getLiveWorkout } = await beginRunWithLocation({
    promptAnswer: 'denied',
  });

  controls.setForeground(false);
  controls.location.settings.setState({ access: 'precise' });
  controls.setForeground(true);
  await advanceSeconds(30);

  expect(getLiveWorkout().distanceSource).toBe('gps');
});

it('records without a route when the updates fail to start', async () => {
  const { recorder } = await beginWorkout('run', {
    prepare: ({ context }) =>
      jest.spyOn(context.platform.location, 'startUpdates').mockRejectedValue(new Error('refused')),
  });

  expect(recorder.state.getState()).toMatchObject({
    status: 'recording',
    locationStatus: 'failed',
  });
});

it('keeps recording in the background', async () => {
  const { controls, recorder, workouts, advanceSeconds } = await beginWorkout('run');

  controls.setForeground(false);
  await advanceSeconds(301);

  expect(await workouts.get(await recorder.finish())).toMatchObject({
    distanceM: expect.closeTo(900, -1),
    heartRateSec: 290,
  });
});

it('sorts an unordered batch of fixes', async () => {
  const { controls, recorder, workouts, advanceSeconds, getLiveWorkout } =
    await beginRunWithLocation({ routeName: null });
  const fixes = createRunFixes(0, 30).map((fix) => ({
    ...fix,
    ts: getLiveWorkout().start + fix.ts,
  }));
  await advanceSeconds(30);

  controls.location.emitFixes(fixes.toReversed());

  expect((await workouts.get(await recorder.finish())).distanceM).toBeCloseTo(90);
});

it('keeps the updates running during a pause', async () => {
  const { controls, recorder, advanceSeconds } = await beginWorkout('run');

  recorder.pause();
  await advanceSeconds(10);

  expect(controls.location.isUpdating()).toBe(true);
});

it('stops the updates at the finish', async () => {
  const { controls, recorder } = await beginWorkout('run');

  await recorder.finish();

  expect(controls.location.isUpdating()).toBe(false);
});

it('stops the updates that a terminated process left running', async () => {
  const run = await beginWorkout('run');

  await launchRecorder(run);

  expect(run.controls.location.isUpdating()).toBe(false);
});

it('starts the updates when location services are turned on during the workout', async () => {
  const { controls, advanceSeconds } = await beginRunWithLocation({ access: 'disabled' });

  controls.location.settings.setState({ access: 'precise' });
  await advanceSeconds(5);

  expect(controls.location.isUpdating()).toBe(true);
});
