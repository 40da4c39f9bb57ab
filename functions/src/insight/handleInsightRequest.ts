/**
 * @file Handles a validated request. A model can take 20 s, so the update that stores its text
 * checks the consent, the request id and the limit again.
 */

import { HttpsError } from 'firebase-functions/v2/https';

import { buildInsightContext } from '../../../src/domain/insight/buildInsightContext';
import {
  countRemainingQuestions,
  findAnswer,
  isSummaryCurrent,
  MAX_QUESTION_COUNT,
  type Insight,
} from '../../../src/domain/insight/insight';
import { textFormatSchema, type InsightRequest } from '../../../src/domain/insight/insightRequest';
import { composeAnswer, composeSummary, type Reply, type ReplyInput } from './composeReply';
import { readInsight, updateInsight } from './insightDocument';
import type { ModelSettings } from './model/modelSettings';
import { readNightRecords } from './readNightRecords';

type InsightResponse = Reply & { remainingQuestionCount: number };

function createResponse({ text, source }: Reply, insight: Insight | null): InsightResponse {
  return { text, source, remainingQuestionCount: countRemainingQuestions(insight) };
}

function assertQuestionAvailable(insight: Insight | null): void {
  if (countRemainingQuestions(insight) <= 0) {
    throw new HttpsError('resource-exhausted', `questionCount has reached ${MAX_QUESTION_COUNT}`);
  }
}

function replaceSummary(
  stored: Insight | null,
  summary: Reply,
  { context, format }: ReplyInput,
  { sleepSessionId, requestId }: InsightRequest,
): Insight {
  if (stored && isSummaryCurrent(stored, context, format)) return stored;
  return {
    id: sleepSessionId,
    sleepSessionId,
    summary: summary.text,
    summaryId: `summary-${requestId}`,
    summarySource: summary.source,
    context,
    format,
    messages: stored?.messages ?? [],
    questionCount: stored?.questionCount ?? 0,
  };
}

function getSummary({ summary, summarySource }: Insight): Reply {
  return { text: summary, source: summarySource };
}

async function readReplyInput(userId: string, request: InsightRequest): Promise<ReplyInput> {
  const records = await readNightRecords(userId, request.sleepSessionId);
  return {
    context: buildInsightContext(records, request.timeZone),
    format: textFormatSchema.parse(request),
  };
}

async function summarizeNight(
  userId: string,
  request: InsightRequest,
  model: ModelSettings | null,
): Promise<InsightResponse> {
  const snapshot = await readInsight(userId, request.sleepSessionId);
  const { insight } = snapshot;
  const input = await readReplyInput(userId, request);
  if (insight && isSummaryCurrent(insight, input.context, input.format)) {
    return createResponse(getSummary(insight), insight);
  }
  const summary = await composeSummary(input, model);
  const updated = await updateInsight(snapshot, (stored) =>
    replaceSummary(stored, summary, input, request),
  );
  return createResponse(getSummary(updated), updated);
}

async function answerQuestion(
  userId: string,
  request: InsightRequest & { question: string },
  model: ModelSettings | null,
): Promise<InsightResponse> {
  const { requestId, question } = request;
  const snapshot = await readInsight(userId, request.sleepSessionId);
  const { insight } = snapshot;
  const storedAnswer = findAnswer(insight, requestId);
  if (storedAnswer) return createResponse(storedAnswer, insight);
  assertQuestionAvailable(insight);

  const input = await readReplyInput(userId, request);
  const answer = await composeAnswer(question, insight, input, model);
  // The explainer replaces a missing or outdated summary, so a request makes one model call at most.
  const summary = await composeSummary(input, null);
  const updated = await updateInsight(snapshot, (stored) => {
    if (stored && findAnswer(stored, requestId)) return stored;
    assertQuestionAvailable(stored);
    const { messages, questionCount, ...fields } = replaceSummary(stored, summary, input, request);
    const ts = Date.now();
    return {
      ...fields,
      questionCount: questionCount + 1,
      messages: [
        ...messages,
        { role: 'user', requestId, ts, text: question },
        { role: 'assistant', requestId, ts, ...answer },
      ],
    };
  });
  return createResponse(findAnswer(updated, requestId) ?? answer, updated);
}

export function handleInsightRequest(
  userId: string,
  request: InsightRequest,
  model: ModelSettings | null,
): Promise<InsightResponse> {
  const { question } = request;
  return question === null
    ? summarizeNight(userId, request, model)
    : answerQuestion(userId, { ...request, question }, model);
}
