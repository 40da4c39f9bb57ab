import { createCommandPacket } from '../../../../dev/simulator/packets';
import { beginWorkout } from '../../../../test/support/workoutRecorder';
import { getActiveSec } from '../../../domain/workout/workout';
import { RingError } from '../../../ring/RingError';

/** The simulated sensor warms up for 10 s. */
const MAX_UNCOVERED_SEC = 12;

const getUncoveredSec = (workout) => getActiveSec(workout) - workout.heartRateSec;
const listRingStatuses = ({ simulator }) =>
  simulator.ring.getState().workouts.map(({ status }) => status);

async function beginRunWithGap(options = undefined) {
  const run = await beginWorkout('run', options);
  await run.advanceSeconds(60);
  run.radio.setInRange(false);
  await run.advanceSeconds(480);
  return run;
}

describe('field faults', () => {
  it('gets heart rate through command 77 on firmware that rejects 1e', async () => {
    const { recorder, advanceSeconds } = await beginWorkout('run', {
      prepare: ({ controls }) =>
        controls.simulator.radio.setInterceptor((request, replies) =>
          request.bytes[0] === 0x1e ? [createCommandPacket(0x9e, 0xee)] : replies,
        ),
    });

    await advanceSeconds(15);

    expect(recorder.state.getState().bpm).toBeGreaterThan(50);
  });

  it('records one heart rate a second for five minutes after the warm-up', async () => {
    const { recorder, workouts, advanceSeconds } = await beginWorkout('other');

    await advanceSeconds(300);

    expect((await workouts.getDetail(await recorder.finish())).track.heartRates).toHaveLength(290);
  });
});

describe('a disconnect', () => {
  it('clears the live heart rate', async () => {
    const { recorder } = await beginRunWithGap();

    expect(recorder.state.getState().bpm).toBeNull();
  });

  it('does not stop the timer or the route', async () => {
    const { recorder, workouts } = await beginRunWithGap();

    const workout = await workouts.get(await recorder.finish());

    expect([getActiveSec(workout), workout.distanceM]).toEqual([540, expect.closeTo(1617, -1)]);
  });

  it('is followed by a resume, which keeps the workout on the ring', async () => {
    const { controls, reconnectRing } = await beginRunWithGap();
    const [ringWorkout] = controls.simulator.ring.getState().workouts;

    await reconnectRing();

    expect(controls.simulator.ring.getState().workouts).toEqual([
      { ...ringWorkout, status: 'running' },
    ]);
  });

  it.each([true, false])(
    'is back-filled from the log on reconnect with storeHealthData=%s',
    async (storeHealthData) => {
      const { getLiveWorkout, reconnectRing } = await beginRunWithGap({ storeHealthData });

      await reconnectRing();

      expect(getLiveWorkout().zoneSec.reduce((total, seconds) => total + seconds)).toBeGreaterThan(
        240,
      );
    },
  );

  it('is back-filled completely from the stored workout after the finish', async () => {
    const { recorder, workouts, advanceSeconds, reconnectRing } = await beginRunWithGap();
    await reconnectRing();

    const id = await recorder.finish();
    await advanceSeconds(3);

    expect(getUncoveredSec(await workouts.get(id))).toBeLessThanOrEqual(MAX_UNCOVERED_SEC);
  });

  it('that continues after the workout is back-filled at the next connection', async () => {
    const { recorder, workouts, advanceSeconds, reconnectRing } = await beginRunWithGap();
    const id = await recorder.finish();
    await advanceSeconds(600);

    await reconnectRing();

    expect(getUncoveredSec(await workouts.get(id))).toBeLessThanOrEqual(MAX_UNCOVERED_SEC);
  });

  it('is back-filled when the ring refuses to end a workout that has already ended', async () => {
    const { recorder, ring, workouts, reconnectRing } = await beginRunWithGap();
    const id = await recorder.finish();
    const { send } = ring.client;
    jest.spyOn(ring.client, 'send').mockImplementation(async (request) => {
      const reply = await send(request);
      if (request.bytes[0] === 0x77) throw new RingError('rejected', 'no workout is open');
      return reply;
    });

    await reconnectRing();

    expect(getUncoveredSec(await workouts.get(id))).toBeLessThanOrEqual(MAX_UNCOVERED_SEC);
  });

  it('does not restore a workout that was deleted before its back-fill', async () => {
    const { recorder, workouts, reconnectRing } = await beginRunWithGap();
    await workouts.remove(await recorder.finish());

    await reconnectRing();

    expect(await workouts.listRecent(1)).toEqual([]);
  });
});

it('restarts the stream when the ring ends its workout', async () => {
  const { controls, advanceSeconds } = await beginWorkout('cycle');
  await advanceSeconds(90);

  controls.simulator.ring.endWorkout();
  await advanceSeconds(10);

  expect(listRingStatuses(controls)).toEqual(['running', 'ended']);
});

it.each(['finish', 'discard'])('ends the workout on the ring on %s', async (action) => {
  const { controls, recorder, advanceSeconds } = await beginWorkout('walk');
  await advanceSeconds(20);

  await recorder[action]();
  await advanceSeconds(30);

  expect(listRingStatuses(controls)).toEqual(['ended']);
});

it('holds the optical sensor', async () => {
  const { ring } = await beginWorkout('strength');

  await expect(ring.client.acquireSensor({ priority: 'user' })).rejects.toMatchObject({
    code: 'sensor-busy',
  });
});

it('releases the optical sensor at the finish', async () => {
  const { ring, recorder } = await beginWorkout('strength');

  await recorder.finish();

  await expect(ring.client.acquireSensor({ priority: 'user' })).resolves.toHaveProperty('release');
});

it('starts the stream once a spot check has released the sensor', async () => {
  let spotCheckLease;
  const { controls, advanceSeconds } = await beginWorkout('strength', {
    prepare: async ({ ring }) =>
      (spotCheckLease = await ring.client.acquireSensor({ priority: 'user' })),
  });

  spotCheckLease.release();
  await advanceSeconds(4);

  expect(listRingStatuses(controls)).toEqual(['running']);
});
