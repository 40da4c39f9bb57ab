/** @file Probes whether the paired ring sends the pulse stream, and stores the answer. */

import { streamProbeValue } from '../../data/collections/breathingValues';
import { getStreamSupport, type StreamSupport } from '../../domain/breathing/streamSupport';
import { isDue } from '../ring/ringMaintenance';
import type { BreathingContext } from './BreathingContext';
import { requestPulseFrames } from './pulseRequest';
import { runSensorTask } from './sensorTask';

const PROBE_DURATION_SEC = 10;

/** Repeats a failed probe after `retryIntervalMs`. An interrupted probe changes nothing. */
export async function probeStreamSupport(
  context: BreathingContext,
  controller: AbortController,
  retryIntervalMs: number,
): Promise<StreamSupport> {
  const { ring, connection } = context.ring.state.getState();
  const storedProbe = context.store.getValue(streamProbeValue);
  const lastProbe = await storedProbe.read();
  const support = getStreamSupport(ring, lastProbe);
  const now = context.platform.clock.getNow();
  const isRetryDue =
    support === 'probeFailed' && isDue(lastProbe?.probedAt ?? null, retryIntervalMs, now);
  const isProbeDue = support === 'unknown' || isRetryDue;
  if (!ring || connection !== 'connected' || !isProbeDue) return support;

  const frames = await runSensorTask(context, controller, () =>
    requestPulseFrames(context, {
      durationSec: PROBE_DURATION_SEC,
      signal: controller.signal,
      shouldStop: () => true,
    }),
  );
  if (!frames || controller.signal.aborted) return support;
  const probe = { firmware: ring.firmware, hasStream: frames.length > 0, probedAt: now };
  await storedProbe.write(probe);
  return getStreamSupport(ring, probe);
}
