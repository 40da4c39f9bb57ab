/** @file A workout recorder with the production ring service, the simulated ring and a virtual clock. */

import { createWorkoutRepository } from '../../src/data/repositories/workoutRepository';
import { RingError } from '../../src/ring/RingError';
import { createWorkoutRecorder } from '../../src/services/workout/createWorkoutRecorder';
import { startPairedRing } from './ring';
import { createTestContext } from './userContext';

export async function launchRecorder({ context, ring }) {
  const recorder = createWorkoutRecorder(context, { ring });
  await recorder.start();
  return recorder;
}

/** Stops the recorder as the end of the process would: it writes nothing and sends the ring nothing. */
export async function terminateRecorder({ recorder, ring }) {
  const send = jest
    .spyOn(ring.client, 'send')
    .mockRejectedValue(new RingError('disconnected', 'the process has ended'));
  await recorder.dispose();
  send.mockRestore();
}

export async function beginWorkout(type, { storeHealthData = true, prepare = undefined } = {}) {
  const { context, controls, clock } = await createTestContext({ storeHealthData });
  const ring = await startPairedRing({ context, clock }, { storeHealthData, shouldImport: false });
  const recorder = await launchRecorder({ context, ring });
  await prepare?.({ context, controls, ring });
  await recorder.begin(type);
  await clock.advance(0);
  return {
    context,
    controls,
    ring,
    recorder,
    radio: controls.simulator.radio,
    workouts: createWorkoutRepository(context.store, context.platform.clock),
    advanceSeconds: (seconds) => clock.advance(seconds * 1000),
    getLiveWorkout: () => recorder.state.getState().snapshot.workout,
    async reconnectRing() {
      controls.simulator.radio.setInRange(true);
      await clock.runUntilSettled(ring.sync());
      await clock.advance(3000);
    },
  };
}
