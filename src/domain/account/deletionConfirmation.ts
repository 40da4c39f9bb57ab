/** @file The typed confirmation that account deletion requires. */

import { z } from 'zod';

import { normalizeToken } from '../input/typedInput';

type Confirmation = { confirmation: string };

function normalizeWord(text: string): string {
  return normalizeToken(text).toLowerCase();
}

/** Ignores letter case, white space and character width. */
export function createConfirmationSchema(
  expectedWord: string,
): z.ZodType<Confirmation, Confirmation> {
  return z.object({
    confirmation: z.string().refine((text) => normalizeWord(text) === normalizeWord(expectedWord)),
  });
}
