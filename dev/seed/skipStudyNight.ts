/**
 * @file Moves the clock through a study's next night. A clock jump streams no frames, so the
 * wearer's pulse signal goes to the production signal processing directly.
 */

import { range } from 'd3-array';

import { SEGMENT_DURATION_MS, type Segment } from '../../src/domain/breathing/nightRecording';
import { openNight } from '../../src/domain/breathing/nightSchedule';
import { analyzeSegment } from '../../src/domain/breathing/signal/cyclicVariation';
import { listPulseRates } from '../../src/domain/breathing/signal/pulseRate';
import { buildPulseWave } from '../../src/domain/breathing/signal/pulseWave';
import { findCleanBeats } from '../../src/domain/breathing/signal/signalQuality';
import { getLocalDate } from '../../src/domain/time/timeZone';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '../../src/domain/time/units';
import { updateNight, updateNights } from '../../src/services/breathing/checkpointWriter';
import type { Services } from '../../src/services/createServices';
import type { DevControls } from '../createDevPlatform';
import { createPulseGenerator, PULSE_SAMPLE_RATE_HZ } from '../simulator/wearer/pulseWave';
import { createRandom } from '../simulator/wearer/random';
import type { Wearer } from '../simulator/wearer/wearer';

const MIN_NIGHT_DURATION_MS = 4 * MS_PER_HOUR;

function generateSegment(wearer: Wearer, start: number): Segment {
  const end = start + SEGMENT_DURATION_MS;
  const generateSample = createPulseGenerator(createRandom(start));
  let state = wearer.getState(start);
  const frames = range(start, end, MS_PER_SECOND / PULSE_SAMPLE_RATE_HZ).map((ts, index) => {
    if (index % Math.round(PULSE_SAMPLE_RATE_HZ) === 0) state = wearer.getState(ts);
    const { opticalA, acceleration } = generateSample(state);
    const [x = 0, y = 0, z = 0] = acceleration;
    const frame = {
      sequence: index % 256,
      status: 0x61,
      opticalA,
      acceleration: [x, y, z] as const,
    };
    return { frame, receivedAt: ts };
  });
  const wave = buildPulseWave(frames);
  const pulseRates = wave ? listPulseRates(wave.start, findCleanBeats(wave)) : [];
  return { start, end, batteryUsedPct: 0, ...analyzeSegment(pulseRates) };
}

export async function skipStudyNight(
  { services, controls: { clock, simulator } }: { services: Services; controls: DevControls },
  disturbancesPerHour: number,
  segmentPeriodMs = SEGMENT_DURATION_MS,
): Promise<void> {
  const userServices = await services.resolveSession();
  if (!userServices) throw new Error('skipStudyNight requires a signed-in user');
  const now = clock.getNow();
  const sleep = simulator.wearer
    .listSleeps({ start: now, end: now + 2 * MS_PER_DAY })
    .find(({ start, end }) => start >= now && end - start >= MIN_NIGHT_DURATION_MS);
  if (!sleep) throw new Error(`the wearer has no night within 2 days of now=${now}`);

  const { start, end } = sleep;
  const { store, ring } = userServices;
  const timeZone = clock.getTimeZone();
  simulator.wearer.override({ start, end, disturbancesPerHour });
  const segments = range(start, end, segmentPeriodMs).map((segmentStart) =>
    generateSegment(simulator.wearer, segmentStart),
  );
  await updateNights(store, (nights) => openNight(nights, { start, end }, timeZone));
  await updateNight(store, getLocalDate(end, timeZone), () => ({ segments }));
  await clock.advance(end + MS_PER_HOUR - now);
  await ring.sync();
}
