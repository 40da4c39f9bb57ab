import { range } from 'd3-array';

import { BODY, createHeartRateEvents, recordWorkout } from '../../../../test/support/workout';
import { backfillWorkout } from '../savedBackfill';

const DETAIL_WITH_GAP = recordWorkout(
  [...createHeartRateEvents(0, 91, 130), ...createHeartRateEvents(500, 600, 130)],
  600,
);
const STORED_SERIES = range(0, 900, 4).map((second) => ({
  ts: second * 1000,
  bpm: 165,
  source: 'stream',
}));
const LOG = [0, 300, 600].map((second) => ({ ts: second * 1000, bpm: 150, source: 'log' }));

function backfillReadings(detail, readings) {
  return backfillWorkout(detail, { readings, stepsPerSec: null }, BODY);
}

it('fills only the gap from the stored series', () => {
  expect(backfillReadings(DETAIL_WITH_GAP, STORED_SERIES).workout.zoneSec).toEqual([
    0, 200, 0, 400, 0,
  ]);
});

it('fills from a log reading until the next live reading', () => {
  expect(backfillReadings(DETAIL_WITH_GAP, LOG).workout.zoneSec).toEqual([0, 200, 200, 0, 0]);
});

it('replaces log readings when the stored series arrives later', () => {
  const detail = backfillReadings(backfillReadings(DETAIL_WITH_GAP, LOG), STORED_SERIES);

  expect(detail.workout.zoneSec).toEqual([0, 200, 0, 400, 0]);
});

it('is idempotent', () => {
  const detail = backfillReadings(DETAIL_WITH_GAP, [...STORED_SERIES, ...LOG]);

  expect(backfillReadings(detail, [...STORED_SERIES, ...LOG])).toEqual(detail);
});

it('takes missing steps from the stored cadence', () => {
  const { workout } = backfillWorkout(DETAIL_WITH_GAP, { readings: [], stepsPerSec: 2.5 }, BODY);

  expect(workout).toMatchObject({ steps: 1500, distanceM: 1950, distanceSource: 'steps' });
});
