/** @file Feeds recorded tracks and their pauses to the workout recorder, and compares its distance with the device's. */

import { max, mean } from 'd3-array';
import { z } from 'zod';

import { createVirtualClock } from '../../dev/clock/virtualClock';
import { roundToDecimals } from '../../src/domain/math/arithmetic';
import { MS_PER_SECOND } from '../../src/domain/time/units';
import { createScriptedRecorder, START_TS } from '../bench/workout/scriptedRecorder';
import { readDataFiles } from './support/dataset';

/** Most watches record no accuracy, and the recorder drops a fix without one. This is typical under open sky. */
const ASSUMED_ACCURACY_M = 5;

const optionalNumber = z.number().nullable();
const trackSchema = z.object({
  trackId: z.string(),
  type: z.enum(['run', 'walk', 'cycle']),
  expected: z.object({ deviceDistanceM: z.number() }),
  pausesSec: z.array(z.tuple([z.number(), z.number()])).nullable(),
  points: z.array(
    z.tuple([
      z.number(),
      optionalNumber,
      optionalNumber,
      optionalNumber,
      optionalNumber,
      optionalNumber,
    ]),
  ),
});

async function recordDistanceM({
  type,
  pausesSec,
  points,
}: z.infer<typeof trackSchema>): Promise<number> {
  const clock = createVirtualClock(START_TS);
  const { recorder, emitFixes, saveWorkout } = await createScriptedRecorder(clock);
  await recorder.start();
  const actions = [
    ...(pausesSec ?? []).flatMap(([startSec, endSec]) => [
      { timeSec: startSec, run: recorder.pause },
      { timeSec: endSec, run: recorder.resume },
    ]),
    ...points.map(([timeSec, lat, lon, , accuracyM]) => ({
      timeSec,
      run(): void {
        if (lat === null || lon === null) return;
        emitFixes([{ ts: clock.getNow(), lat, lon, accuracyM: accuracyM ?? ASSUMED_ACCURACY_M }]);
      },
    })),
  ].sort((a, b) => a.timeSec - b.timeSec);

  await recorder.begin(type);
  for (const { timeSec, run } of actions) {
    await clock.advance(
      Math.max(0, Math.round(START_TS + timeSec * MS_PER_SECOND) - clock.getNow()),
    );
    run();
  }
  return (await saveWorkout()).workout.distanceM ?? 0;
}

const errorsPct: number[] = [];
for (const track of readDataFiles('datasets/gps/*.json', trackSchema)) {
  const errorPct = 100 * ((await recordDistanceM(track)) / track.expected.deviceDistanceM - 1);
  console.log(`${track.trackId}: ${errorPct.toFixed(2)}%`);
  errorsPct.push(Math.abs(errorPct));
}

console.log(
  JSON.stringify({
    trackCount: errorsPct.length,
    meanErrorPct: roundToDecimals(mean(errorsPct) ?? NaN, 2),
    maxErrorPct: roundToDecimals(max(errorsPct) ?? NaN, 2),
  }),
);
