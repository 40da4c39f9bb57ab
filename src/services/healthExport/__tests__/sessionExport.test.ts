import { startHealthServices } from '../../../../test/support/healthStore';
import { createSampleSeries, createSleepRecord } from '../../../../test/support/sleep';
import { recordWorkout } from '../../../../test/support/workout';
import { createWorkoutRepository } from '../../../data/repositories/workoutRepository';
import { MS_PER_DAY } from '../../../domain/time/units';

const NIGHT_ID = '2027-01-07T22:00';
const NIGHT = {
  sleepRecords: [createSleepRecord('2027-01-07T22:00Z')],
  samples: createSampleSeries('hr', '2027-01-07T22:00Z', 5, [46, ...Array(83).fill(52)]),
};

let phone;

beforeEach(async () => {
  phone = await startHealthServices();
  await phone.enableTypes('sleep', 'restingHr', 'workouts');
});

function listRanges(type) {
  const formatTime = (ts) => new Date(ts).toISOString().slice(11, 16);
  return phone.systemStore
    .listRecords(type)
    .map(({ start, end }) => `${formatTime(start)}-${formatTime(end)}`);
}

describe('sleep', () => {
  it('is exported with its stages', async () => {
    await phone.syncRing(NIGHT);

    expect(phone.systemStore.listRecords('sleep')).toMatchObject([
      { stages: NIGHT.sleepRecords[0].stages },
    ]);
  });

  it('is omitted within an hour of its end', async () => {
    await phone.syncRing({ sleepRecords: [createSleepRecord('2027-01-08T01:00Z')] });

    expect(listRanges('sleep')).toEqual([]);
  });

  it("yields the day's resting heart rate", async () => {
    await phone.syncRing(NIGHT);

    expect(phone.systemStore.listRecords('restingHr')).toMatchObject([
      { value: 51, start: Date.parse('2027-01-08T05:00Z') },
    ]);
  });

  it('is replaced after an edit', async () => {
    await phone.syncRing(NIGHT);

    await phone.history.correctSleep(NIGHT_ID, {
      start: Date.parse('2027-01-08T00:00Z'),
      end: Date.parse('2027-01-08T04:00Z'),
    });
    await phone.waitUntilIdle();

    expect(listRanges('sleep')).toEqual(['00:00-04:00']);
  });

  it('replaces both parts that a late recording joins across a month boundary', async () => {
    const createPart = (startTime) => createSleepRecord(startTime, [['light', 120]]);
    await phone.syncRing({
      sleepRecords: ['2026-12-31T21:00Z', '2027-01-01T01:00Z'].map(createPart),
    });

    await phone.syncRing({ sleepRecords: [createPart('2026-12-31T23:00Z')] });

    expect(listRanges('sleep')).toEqual(['21:00-03:00']);
  });

  it.each([0, 700])('is deleted with its resting heart rate after %i days', async (dayCount) => {
    await phone.syncRing(NIGHT);
    await phone.clock.advance(dayCount * MS_PER_DAY);
    await phone.syncRing();

    await phone.history.deleteSleep(NIGHT_ID);
    await phone.waitUntilIdle();

    expect(phone.systemStore.state.exportedRecords).toEqual({});
  });

  it('is exported again when its deletion is undone', async () => {
    await phone.syncRing(NIGHT);
    await phone.history.deleteSleep(NIGHT_ID);
    await phone.waitUntilIdle();

    await phone.history.restoreSleep(NIGHT_ID);
    await phone.waitUntilIdle();

    expect(listRanges('sleep')).toEqual(['22:00-05:00']);
  });

  it('stays in the store when the health data on the phone is deleted', async () => {
    await phone.syncRing(NIGHT);

    await Promise.all([phone.healthExport.exportNow(), phone.store.deleteHealthData()]);
    await phone.waitUntilIdle();

    expect(listRanges('sleep')).toEqual(['22:00-05:00']);
  });
});

describe('a workout', () => {
  const detail = recordWorkout([], 1800, { start: Date.parse('2027-01-08T07:00Z') });
  const removeWorkout = () =>
    createWorkoutRepository(phone.store, phone.clock).remove(detail.workout.id);

  beforeEach(async () => {
    await createWorkoutRepository(phone.store, phone.clock).save(detail);
    await phone.waitUntilIdle();
  });

  it('is exported without a ring sync', () => {
    expect(listRanges('workouts')).toEqual(['07:00-07:30']);
  });

  it('is exported without its paused time', async () => {
    const workout = { ...detail.workout, pausedSec: 600 };

    await createWorkoutRepository(phone.store, phone.clock).save({ ...detail, workout });
    await phone.waitUntilIdle();

    expect(listRanges('workouts')).toEqual(['07:00-07:20']);
  });

  it('is deleted from the store', async () => {
    await removeWorkout();
    await phone.waitUntilIdle();

    expect(listRanges('workouts')).toEqual([]);
  });

  it('is deleted by the audit when the process ended after its removal', async () => {
    await phone.clock.advance(100 * MS_PER_DAY);
    await phone.syncRing();
    await phone.healthExport.dispose();
    await removeWorkout();
    phone = await phone.restart();

    for (let monthIndex = 0; monthIndex < 4; monthIndex += 1) await phone.returnToForeground();

    expect(listRanges('workouts')).toEqual([]);
  });
});
