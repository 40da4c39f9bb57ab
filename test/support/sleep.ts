/** @file Builds sleep records and sample series for tests. */

import { mergeSleepRecords } from '../../src/domain/sleep/mergeSleepRecords';
import { resolveSleeps } from '../../src/domain/sleep/resolveSleeps';
import { MS_PER_MINUTE } from '../../src/domain/time/units';

/** 420 minutes: 230 light, 80 deep, 100 REM and 10 awake. Its score is 86. */
export const SEVEN_HOUR_STAGES = [
  ['light', 60],
  ['deep', 80],
  ['light', 70],
  ['rem', 30],
  ['awake', 10],
  ['light', 100],
  ['rem', 70],
];

/** `runs` holds `[stage, minutes]` pairs; the stage `gap` leaves its minutes unstaged. */
export function createSleepRecord(startTime, runs = SEVEN_HOUR_STAGES, utcOffsetMin = 60) {
  const start = Date.parse(startTime);
  let end = start;
  const stages = runs.map(([stage, minutes]) => {
    const segmentStart = end;
    end += minutes * MS_PER_MINUTE;
    return { stage, start: segmentStart, end };
  });
  return { start, end, utcOffsetMin, stages: stages.filter(({ stage }) => stage !== 'gap') };
}

export function createSleeps(records) {
  return resolveSleeps(mergeSleepRecords([], records), []);
}

export function createSampleSeries(type, startTime, intervalMin, values) {
  return values.map((value, index) => ({
    type,
    source: 'ring',
    ts: Date.parse(startTime) + index * intervalMin * MS_PER_MINUTE,
    value,
  }));
}
