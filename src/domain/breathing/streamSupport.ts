/** @file Whether a ring sends the pulse stream. No capability bit reports it, so it is probed. */

import { z } from 'zod';

import { isR09, type PairedRing } from '../ring/ring';

export const streamProbeSchema = z.object({
  firmware: z.string(),
  hasStream: z.boolean(),
  probedAt: z.number(),
});

export type StreamProbe = z.infer<typeof streamProbeSchema>;
export type StreamSupport = 'supported' | 'unknown' | 'unsupportedModel' | 'probeFailed';

export function getStreamSupport(
  ring: Pick<PairedRing, 'name' | 'firmware'> | null,
  probe: StreamProbe | null,
): StreamSupport {
  if (!ring) return 'unknown';
  // Other models are never probed: stopping the stream can hang an R10.
  if (!isR09(ring)) return 'unsupportedModel';
  if (probe?.firmware !== ring.firmware) return 'unknown';
  return probe.hasStream ? 'supported' : 'probeFailed';
}

export function isStreamMissing(
  support: StreamSupport,
): support is 'unsupportedModel' | 'probeFailed' {
  return support === 'unsupportedModel' || support === 'probeFailed';
}
