/** @file Calls the `aiInsight` function and classifies its failures. */

import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';

import { INSIGHT_TIMEOUT_MS, type InsightRequest } from '../../domain/insight/insightRequest';
import { OfflineError } from '../../utils/retryingTask';
import { TimeoutError } from '../../utils/timers';

export type InsightFailure =
  'offline' | 'timeout' | 'limitReached' | 'consentOff' | 'nightMissing' | 'unknown';

const FAILURES_BY_CODE: Record<string, InsightFailure> = {
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'limitReached',
  'functions/permission-denied': 'consentOff',
  'functions/not-found': 'nightMissing',
};

export async function callInsightFunction(
  functions: Functions,
  userId: string,
  request: InsightRequest,
): Promise<void> {
  const sendRequest = httpsCallable(functions, 'aiInsight', { timeout: INSIGHT_TIMEOUT_MS });
  await sendRequest({ ...request, userId });
}

export function getInsightFailure(error: unknown): InsightFailure {
  if (error instanceof OfflineError) return 'offline';
  if (error instanceof TimeoutError) return 'timeout';
  return (error instanceof FunctionsError && FAILURES_BY_CODE[error.code]) || 'unknown';
}
