/** @file Generates what ring syncs would have imported over a period longer than the ring's seven days. */

import { roundToDecimals } from '../../src/domain/math/arithmetic';
import type { Sample, SampleType } from '../../src/domain/samples/sample';
import type { SleepRecord } from '../../src/domain/sleep/sleepSession';
import { getUtcOffsetMin, type TimeRange } from '../../src/domain/time/timeZone';
import { MINUTES_PER_HOUR, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time/units';
import { MEASUREMENT_INTERVAL_MINUTES } from '../simulator/firmware/measurementLogs';
import { listRecordedSleeps } from '../simulator/firmware/sleepLog';
import { getStepTotals } from '../simulator/firmware/stepsLog';
import type { Wearer } from '../simulator/wearer/wearer';

const SLOT_MS = MEASUREMENT_INTERVAL_MINUTES.heartRate * MS_PER_MINUTE;
const SMALL_CALORIES_PER_KCAL = 1000;

export function generateRingHistory(
  wearer: Wearer,
  range: TimeRange,
  timeZone: string,
): { samples: Sample[]; sleepRecords: SleepRecord[] } {
  const samples: Sample[] = [];
  for (let ts = Math.ceil(range.start / SLOT_MS) * SLOT_MS; ts < range.end; ts += SLOT_MS) {
    const wallMinute = ts / MS_PER_MINUTE + getUtcOffsetMin(ts, timeZone);
    const addSample = (type: SampleType, value: number, intervalMin = MINUTES_PER_HOUR): void => {
      if (value > 0 && wallMinute % intervalMin === 0)
        samples.push({ type, source: 'ring', ts, value });
    };

    if (wallMinute % MINUTES_PER_HOUR === 0) {
      const hour = { start: ts, end: Math.min(ts + MS_PER_HOUR, range.end) };
      const { steps, distanceM, smallCalories } = getStepTotals(wearer.countSteps(hour));
      addSample('steps', steps);
      addSample('distance', distanceM);
      addSample('calories', smallCalories / SMALL_CALORIES_PER_KCAL);
    }

    const state = wearer.getState(ts);
    if (!state.isWorn) continue;
    addSample('hr', Math.round(state.heartRate), MEASUREMENT_INTERVAL_MINUTES.heartRate);
    addSample('hrv', Math.round(state.hrv), MEASUREMENT_INTERVAL_MINUTES.hrv);
    addSample('spo2', Math.round(state.spo2), MEASUREMENT_INTERVAL_MINUTES.spo2);
    addSample('stress', Math.round(state.stress), MEASUREMENT_INTERVAL_MINUTES.stress);
    addSample(
      'temp',
      roundToDecimals(state.temperatureC, 1),
      MEASUREMENT_INTERVAL_MINUTES.temperature,
    );
    // The app estimates this from one pulse recording per hour of sleep.
    if (!state.isMoving) addSample('resp', roundToDecimals(state.breathsPerMinute, 1));
  }

  const sleepRecords = listRecordedSleeps(wearer, range).map(({ start, end, stages }) => ({
    start,
    end,
    stages,
    utcOffsetMin: getUtcOffsetMin(end, timeZone),
  }));
  return { samples, sleepRecords };
}
