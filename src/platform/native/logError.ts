/** @file Writes failures to the system log without their messages, which can hold health data. */

import { z } from 'zod';

const errorIdentitySchema = z.object({
  name: z.string(),
  code: z.union([z.string(), z.number()]).optional(),
});

export function logError(operation: string, error: unknown): void {
  const { name = 'unknown', code = 'none' } = errorIdentitySchema.safeParse(error).data ?? {};
  // eslint-disable-next-line no-console -- This is the app's only log statement.
  console.warn(`Failed to ${operation}: name=${name} code=${code}`);
}
