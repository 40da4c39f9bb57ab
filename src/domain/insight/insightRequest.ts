/** @file The request of the `aiInsight` function. The composer and the server validate with it. */

import { z } from 'zod';

import { localeSchema } from '../account/locale';
import { profileSchema } from '../account/profile';

export const MAX_QUESTION_LENGTH = 500;
export const INSIGHT_TIMEOUT_MS = 30_000;

/** Runs only on the server, because Hermes rejects some names that the system reports. */
function isSupportedByIntl(languageTag: string, timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat(languageTag, { timeZone });
    return true;
  } catch {
    return false;
  }
}

const intlNameSchema = z.string().max(64, { abort: true });

export const questionSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

/** Makes the numbers of a text read as they do on the phone's other screens. */
export const textFormatSchema = z.object({
  locale: localeSchema,
  /** Null selects the default region of `locale`. */
  languageTag: intlNameSchema.nullable().default(null),
  uses24HourClock: z.boolean().default(true),
  unitSystem: profileSchema.shape.unitSystem.unwrap().default('metric'),
});

/** An unknown `languageTag` or `timeZone` gets its default, because the wearer cannot correct it. */
export const insightRequestSchema = textFormatSchema.extend({
  languageTag: intlNameSchema
    .refine((tag) => isSupportedByIntl(tag, 'UTC'))
    .nullable()
    .catch(null),
  sleepSessionId: z.string().regex(/^[\w:-]{1,64}$/),
  /** Absent or null in a request for the summary. */
  question: questionSchema.nullable().default(null),
  /** A retry repeats it. */
  requestId: z.string().regex(/^[\w-]{1,64}$/),
  /** Gives the clock times of a night with a daylight saving change. It is not stored. */
  timeZone: intlNameSchema.refine((timeZone) => isSupportedByIntl('en', timeZone)).catch('UTC'),
});

export type TextFormat = z.infer<typeof textFormatSchema>;
export type InsightRequest = z.infer<typeof insightRequestSchema>;
