/** @file Reads the address of the operator's own model server. There is no default. */

import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

const MODEL_TIMEOUT_MS = 20_000;

const environmentSchema = z.object({
  /** Health data must be encrypted in transit unless it stays on the machine. */
  INSIGHT_MODEL_URL: z.union([
    z.url({ protocol: /^https$/ }),
    z.url({ protocol: /^http$/, hostname: /^(127\.0\.0\.1|localhost)$/ }),
  ]),
  INSIGHT_MODEL_NAME: z.string().min(1),
  INSIGHT_MODEL_API_KEY: z.string().optional(),
});

export type ModelSettings = { url: string; name: string; apiKey: string | null; timeoutMs: number };

/** Returns null, which selects the built-in explainer, for absent or invalid settings. */
export function readModelSettings(environment: Record<string, unknown>): ModelSettings | null {
  if (!environment.INSIGHT_MODEL_URL) return null;
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    logger.warn('model settings ignored', { problem: z.prettifyError(error) });
    return null;
  }
  return {
    url: data.INSIGHT_MODEL_URL,
    name: data.INSIGHT_MODEL_NAME,
    apiKey: data.INSIGHT_MODEL_API_KEY || null,
    timeoutMs: MODEL_TIMEOUT_MS,
  };
}
