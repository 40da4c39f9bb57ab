/** @file Runs one timed request of the pulse stream. The ring ends it even if the phone is lost. */

import type { ReceivedFrame } from '../../domain/breathing/signal/pulseWave';
import { MS_PER_SECOND } from '../../domain/time/units';
import {
  createPulseStreamStartRequest,
  createPulseStreamStopRequest,
  decodePulseFrame,
} from '../../ring/protocol/pulseStream';
import { isInterruption } from '../../ring/RingError';
import type { BreathingContext } from './BreathingContext';

const SILENCE_TIMEOUT_MS = 10_000;
/**
 * The stream has no final frame and a suspended app has no timers, so a frame this close to the expiry
 * ends the request. The margin allows for a ring that counts whole seconds and stops up to 1 s early.
 */
const EXPIRY_MARGIN_MS = 1500;

type Options = {
  durationSec: number;
  signal: AbortSignal;
  /** Called after each frame. */
  shouldStop?: (frames: readonly ReceivedFrame[]) => boolean;
};

function collectFrames(
  { ring: { client }, platform: { clock } }: BreathingContext,
  { durationSec, signal, shouldStop }: Options,
  expiresAt: number,
): Promise<ReceivedFrame[]> {
  return new Promise((resolve, reject) => {
    const frames: ReceivedFrame[] = [];
    const requestedAt = clock.getNow();
    let cancelTimer = clock.setTimer(checkTimeout, SILENCE_TIMEOUT_MS);
    const subscriptions = [
      client.onFrame(decodePulseFrame, (frame) => {
        const receivedAt = clock.getNow();
        frames.push({ frame, receivedAt });
        if (receivedAt >= expiresAt || shouldStop?.(frames)) finishRequest();
      }),
      // Android suspends timers in the background, while notifications still arrive.
      client.onNotification(checkTimeout),
    ];
    signal.addEventListener('abort', finishRequest);

    function checkTimeout(): void {
      const silenceDeadline = (frames.at(-1)?.receivedAt ?? requestedAt) + SILENCE_TIMEOUT_MS;
      const remainingMs = Math.min(silenceDeadline, expiresAt + MS_PER_SECOND) - clock.getNow();
      cancelTimer();
      if (remainingMs > 0) cancelTimer = clock.setTimer(checkTimeout, remainingMs);
      else finishRequest();
    }

    function finishRequest(): void {
      cancelTimer();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      signal.removeEventListener('abort', finishRequest);
      resolve(frames);
    }

    client.send(createPulseStreamStartRequest(durationSec)).catch((error: Error) => {
      if (!isInterruption(error)) reject(error);
      finishRequest();
    });
  });
}

/** Resolves to the frames received until expiry, silence, `shouldStop` or the abort of `signal`. */
export async function requestPulseFrames(
  context: BreathingContext,
  options: Options,
): Promise<ReceivedFrame[]> {
  if (options.signal.aborted) return [];
  const { clock, logError } = context.platform;
  const expiresAt = clock.getNow() + options.durationSec * MS_PER_SECOND - EXPIRY_MARGIN_MS;
  const frames = await collectFrames(context, options, expiresAt);
  if (clock.getNow() < expiresAt) {
    await context.ring.client.send(createPulseStreamStopRequest()).catch((error) => {
      if (!isInterruption(error)) logError('stop pulse stream', error);
    });
  }
  return frames;
}
