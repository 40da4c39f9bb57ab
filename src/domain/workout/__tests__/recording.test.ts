import { range } from 'd3-array';

import {
  BODY,
  createFix,
  createHeartRateEvents,
  createRunFixes,
  recordWorkout,
} from '../../../../test/support/workout';
import { createRecording } from '../recording';
import { createWorkoutHeader } from '../workout';

const createPause = (second) => ({ kind: 'pause', ts: second * 1000 });
const createResume = (second) => ({ kind: 'resume', ts: second * 1000 });
const createStepTotal = (second, steps) => ({ kind: 'stepTotal', ts: second * 1000, steps });

describe('pauses', () => {
  it('counts the paused time', () => {
    expect(recordWorkout([createPause(10), createResume(40)], 100).workout.pausedSec).toBe(30);
  });

  it('ends a paused workout at the start of the pause', () => {
    expect(recordWorkout([createPause(10)], 100).workout).toMatchObject({
      end: 10_000,
      pausedSec: 0,
    });
  });

  it('adds no distance for movement during a pause', () => {
    const events = [
      ...createRunFixes(0, 50),
      createPause(50),
      ...createRunFixes(51, 99),
      createResume(100),
      ...createRunFixes(100, 150),
    ];

    expect(recordWorkout(events, 150).workout.distanceM).toBeCloseTo(300);
  });

  it('filters a late batch of fixes by their timestamps', () => {
    const events = [createPause(50), createResume(100), ...createRunFixes(0, 150)];

    expect(recordWorkout(events, 150).workout.distanceM).toBeCloseTo(300);
  });

  it('leaves the heart rates of a pause out of the totals', () => {
    const events = [
      ...createHeartRateEvents(0, 60, 150),
      createPause(60),
      ...createHeartRateEvents(61, 90, 190),
      createResume(90),
    ];

    expect(recordWorkout(events, 90).workout).toMatchObject({ maxHr: 150, heartRateSec: 60 });
  });
});

describe('heart rate', () => {
  it('sums the seconds of each zone, and none under 50%', () => {
    const events = [
      ...createHeartRateEvents(0, 10, 90),
      ...createHeartRateEvents(10, 40, 130),
      ...createHeartRateEvents(40, 100, 185),
    ];

    expect(recordWorkout(events, 100).workout.zoneSec).toEqual([0, 30, 0, 0, 60]);
  });

  it('estimates calories from the heart rate', () => {
    expect(recordWorkout(createHeartRateEvents(0, 600, 150), 600).workout.calories).toBe(137);
  });

  it('does not extend a reading through a gap', () => {
    expect(recordWorkout(createHeartRateEvents(0, 1, 150), 600).workout.heartRateSec).toBe(10);
  });

  it('reports null instead of zero without readings', () => {
    expect(recordWorkout([], 600).workout).toMatchObject({
      avgHr: null,
      maxHr: null,
      calories: null,
      distanceM: null,
    });
  });
});

describe('distance without a route', () => {
  it.each([
    ['run', 1300],
    ['walk', 830],
    ['cycle', null],
    ['strength', null],
  ])('of a %s of 1,000 steps is %s m', (type, expectedM) => {
    const events = [createStepTotal(0, 4000), createStepTotal(600, 5000)];

    expect(recordWorkout(events, 600, { type }).workout.distanceM).toBe(expectedM);
  });

  it('continues when the daily total restarts at midnight', () => {
    const events = [createStepTotal(0, 9000), createStepTotal(60, 9150), createStepTotal(70, 20)];

    expect(recordWorkout(events, 70).workout.steps).toBe(170);
  });

  it('leaves out the steps of a pause', () => {
    const events = [
      createStepTotal(0, 0),
      createPause(60),
      createStepTotal(60, 100),
      createResume(120),
      createStepTotal(120, 400),
    ];

    expect(recordWorkout(events, 120).workout.steps).toBe(100);
  });
});

describe('distance during a GPS signal gap', () => {
  // 2 steps of 1.3 m a second, against 3 m/s on the route.
  const stepTotals = [createStepTotal(0, 0), createStepTotal(300, 600)];
  const delayFixes = (fixes, delaySec) =>
    fixes.map((fix) => ({ ...fix, ts: fix.ts + delaySec * 1000 }));
  const measureDistanceM = (events, type = 'run') =>
    Math.round(recordWorkout([...events, ...stepTotals], 300, { type }).workout.distanceM);

  it('adds the steps before the first fix', () => {
    expect(measureDistanceM(createRunFixes(200, 300))).toBe(820);
  });

  it('adds the steps after the last fix', () => {
    expect(measureDistanceM(createRunFixes(0, 100))).toBe(820);
  });

  it('adds the steps of a loop that returns to the last fix', () => {
    const fixes = [...createRunFixes(0, 100), ...delayFixes(createRunFixes(100, 200), 100)];

    expect(measureDistanceM(fixes)).toBe(860);
  });

  it('keeps a straight line that is longer than the steps', () => {
    expect(measureDistanceM([...createRunFixes(0, 100), ...createRunFixes(200, 300)])).toBe(900);
  });

  it('leaves out the steps of a pause', () => {
    expect(measureDistanceM([...createRunFixes(0, 100), createPause(150), createResume(250)])).toBe(
      560,
    );
  });

  it('adds no steps to a ride', () => {
    expect(measureDistanceM(createRunFixes(0, 100), 'cycle')).toBe(300);
  });
});

it('saves a batch of fixes that arrives after a later batch', () => {
  const outAndBack = range(201).map((second) =>
    createFix(second, 3 * Math.min(second, 200 - second)),
  );
  const events = [
    ...outAndBack.slice(0, 50),
    ...outAndBack.slice(150),
    ...outAndBack.slice(50, 150),
  ];

  expect(recordWorkout(events, 200).workout.distanceM).toBeCloseTo(600);
});

it('prefers the route to the steps', () => {
  const events = [createStepTotal(0, 0), ...createRunFixes(0, 100), createStepTotal(100, 999)];

  expect(recordWorkout(events, 100).workout.distanceSource).toBe('gps');
});

it('ignores a cached fix from before the start', () => {
  expect(
    recordWorkout([createFix(-600, -500), ...createRunFixes(0, 100)], 100).workout.distanceM,
  ).toBeCloseTo(300);
});

it('bounds the live preview of a long route', () => {
  const recording = createRecording(createWorkoutHeader('run', 0, 'UTC'), BODY);

  const pointCounts = createRunFixes(0, 6000).map((fix) => {
    recording.applyEvent(fix);
    return recording.getSnapshot(fix.ts).routePreview.length;
  });

  expect(Math.max(...pointCounts)).toBeLessThanOrEqual(602);
});
