/** @file The schema of the conversation about one night. Only the server writes it. */

import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { insightContextSchema, type InsightContext } from './insightContext';
import { textFormatSchema, type TextFormat } from './insightRequest';
import { SUBJECTS, TOPICS } from './topic';

export const MAX_QUESTION_COUNT = 10;
export const MAX_ANSWER_LENGTH = 1500;

export const answerSourceSchema = z.enum(['explainer', 'model']);

/** A question and its answer share `requestId`. */
const messageSchema = z.object({ requestId: z.string(), text: z.string(), ts: z.number() });

const answerMessageSchema = messageSchema.extend({
  role: z.literal('assistant'),
  source: answerSourceSchema,
  topic: z.enum(TOPICS),
  /** What a follow-up such as "why?" refers to. */
  subject: z.enum(SUBJECTS).nullable(),
});

export const insightSchema = z.object({
  /** Equals `sleepSessionId`. */
  id: z.string(),
  sleepSessionId: z.string(),
  summary: z.string(),
  /** Changes with each new summary, so that a report names one version. */
  summaryId: z.string(),
  summarySource: answerSourceSchema,
  /** The inputs of `summary`. */
  context: insightContextSchema,
  format: textFormatSchema,
  messages: z.array(
    z.discriminatedUnion('role', [
      messageSchema.extend({ role: z.literal('user') }),
      answerMessageSchema,
    ]),
  ),
  questionCount: z.int(),
});

export type AnswerMessage = z.infer<typeof answerMessageSchema>;
export type Insight = z.infer<typeof insightSchema>;

export function isSummaryCurrent(
  insight: Insight,
  context: InsightContext,
  format: TextFormat,
): boolean {
  return isEqual(insight.context, context) && isEqual(insight.format, format);
}

export function listAnswers(insight: Insight | null): AnswerMessage[] {
  return insight?.messages.filter((message) => message.role === 'assistant') ?? [];
}

export function findAnswer(insight: Insight | null, requestId: string): AnswerMessage | undefined {
  return listAnswers(insight).find((answer) => answer.requestId === requestId);
}

export function countRemainingQuestions(insight: Insight | null): number {
  return MAX_QUESTION_COUNT - (insight?.questionCount ?? 0);
}
