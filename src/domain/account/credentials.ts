/** @file Validation of the sign-in, sign-up and password reset forms. */

import { z } from 'zod';

import { normalizeToken } from '../input/typedInput';

export const PASSWORD_LENGTH = { min: 8, max: 256 };
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .max(MAX_EMAIL_LENGTH)
  .transform((text) => normalizeToken(text).toLowerCase())
  .pipe(z.email());

export const passwordResetSchema = z.object({ email: emailSchema });
export const signInSchema = passwordResetSchema.extend({ password: z.string().min(1) });
export const signUpSchema = passwordResetSchema.extend({
  password: z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max),
});

export type Credentials = z.infer<typeof signInSchema>;
