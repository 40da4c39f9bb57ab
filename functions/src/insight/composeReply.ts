/** @file Chooses between the operator's model and the built-in explainer. */

import * as logger from 'firebase-functions/logger';

import { classifyQuestion } from '../../../src/domain/insight/classifier/classifyQuestion';
import {
  appendEmergencyDirection,
  writeAnswer,
} from '../../../src/domain/insight/explainer/writeAnswer';
import { writeSummary } from '../../../src/domain/insight/explainer/writeSummary';
import {
  listAnswers,
  MAX_ANSWER_LENGTH,
  type AnswerMessage,
  type Insight,
} from '../../../src/domain/insight/insight';
import { SAFETY_TOPICS } from '../../../src/domain/insight/topic';
import { requestCompletion, type ChatMessage } from './model/modelClient';
import type { ModelSettings } from './model/modelSettings';
import { createSystemPrompt, listFactLines, SUMMARY_REQUEST } from './model/prompt';
import { findAnswerDefect } from './model/validateAnswer';

export type Reply = Pick<AnswerMessage, 'text' | 'source'>;
export type ReplyInput = Pick<Insight, 'context' | 'format'>;

/** Resolves to null on any failure. The log omits messages, which can hold health data. */
async function requestModelReply(
  model: ModelSettings,
  { context, format }: ReplyInput,
  conversation: ChatMessage[],
): Promise<Reply | null> {
  const factLines = listFactLines(context, format);
  const instructions = createSystemPrompt(factLines, format.locale);
  try {
    const text = await requestCompletion(model, [
      { role: 'system', content: instructions },
      ...conversation,
    ]);
    const defect = findAnswerDefect(text, factLines, format.locale);
    if (!defect) return { text, source: 'model' };
    logger.warn('model answer rejected', { defect });
  } catch (error) {
    const errorType = error instanceof Error ? error.constructor.name : typeof error;
    logger.warn('model request failed', { errorType });
  }
  return null;
}

function listHistory(insight: Insight | null): ChatMessage[] {
  const sharedRequestIds = listAnswers(insight)
    .filter(({ topic }) => !SAFETY_TOPICS.includes(topic))
    .map(({ requestId }) => requestId);
  return (insight?.messages ?? [])
    .filter(({ requestId }) => sharedRequestIds.includes(requestId))
    .map(({ role, text }) => ({ role, content: text }));
}

export async function composeSummary(
  input: ReplyInput,
  model: ModelSettings | null,
): Promise<Reply> {
  const reply =
    model && (await requestModelReply(model, input, [{ role: 'user', content: SUMMARY_REQUEST }]));
  return reply ?? { text: writeSummary(input.context, input.format), source: 'explainer' };
}

export async function composeAnswer(
  question: string,
  insight: Insight | null,
  input: ReplyInput,
  model: ModelSettings | null,
): Promise<Reply & Pick<AnswerMessage, 'topic' | 'subject'>> {
  const { context, format } = input;
  const classification = classifyQuestion(question, format.locale, listAnswers(insight).at(-1));
  const { topic, subject } = classification;
  if (model && !SAFETY_TOPICS.includes(topic)) {
    const reply = await requestModelReply(model, input, [
      ...listHistory(insight),
      { role: 'user', content: question },
    ]);
    const text = reply && appendEmergencyDirection(reply.text, classification, format.locale);
    if (text && text.length <= MAX_ANSWER_LENGTH) return { text, source: 'model', topic, subject };
  }
  return {
    text: writeAnswer(classification, context, format),
    source: 'explainer',
    topic,
    subject,
  };
}
