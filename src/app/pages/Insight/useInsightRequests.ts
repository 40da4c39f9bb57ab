/** @file Requests a missing summary, sends questions, and reports their progress and failures. */

import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getInsightFailure, type InsightFailure } from '../../../data/firebase/insightFunction';
import { countRemainingQuestions, findAnswer } from '../../../domain/insight/insight';
import type { InsightChat } from '../../../services/insight/insightChat';
import type { QuestionRequest } from '../../../services/insight/insightService';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useUserServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';

export type InsightRequests = {
  isSummaryVisible: boolean;
  isSummaryPending: boolean;
  isAnswerPending: boolean;
  /** The last question, while it is pending or after it failed. */
  unansweredQuestion: string | null;
  /** The last request, once its answer is stored. Account sync can deliver that after a timeout. */
  answeredRequest: QuestionRequest | null;
  failure: InsightFailure | null;
  canAsk: boolean;
  askQuestion: (question: string) => void;
  retryRequest: () => void;
};

export function useInsightRequests(
  sleepSessionId: string,
  chat: InsightChat | null,
): InsightRequests {
  const { i18n } = useTranslation();
  const { insight: service, consent, platform } = useUserServices();
  const hasConsent = useStore(consent.state, (state) => state.consent?.aiInsights === true);
  const isOnline = useIsOnline();
  const canRequest = hasConsent && isOnline && chat !== null;
  const insight = chat?.insight ?? null;
  const hasQuestionsLeft = countRemainingQuestions(insight) > 0;

  const summary = useQuery({
    queryKey: ['insightSummary', sleepSessionId, i18n.language],
    queryFn: () => service.requestSummary(sleepSessionId).then(() => null),
    enabled: canRequest && !chat.hasCurrentSummary,
    // The summary can become outdated again, so a completed request is never reused.
    staleTime: 0,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  const answer = useMutation({
    mutationFn: service.askQuestion,
    meta: { hasOwnErrorMessage: true },
    onSuccess: () => platform.playHaptic('success'),
  });

  const isSummaryVisible = chat?.hasCurrentSummary || (summary.isSuccess && !summary.isFetching);
  const lastRequest = answer.variables;
  const answerText = lastRequest && findAnswer(insight, lastRequest.requestId)?.text;
  const unansweredRequest = lastRequest && !answerText ? lastRequest : null;
  const isAnswerPending = unansweredRequest !== null && !answer.isError;
  const answerError = unansweredRequest && answer.error;

  useAnnouncement(answerText?.replaceAll('*', '') ?? null);

  function getFailure(): InsightFailure | null {
    if (!hasConsent) return 'consentOff';
    if (!isOnline) return 'offline';
    if (answerError) return getInsightFailure(answerError);
    if (summary.error && !isSummaryVisible) return getInsightFailure(summary.error);
    return hasQuestionsLeft ? null : 'limitReached';
  }

  return {
    isSummaryVisible,
    isSummaryPending: summary.isFetching && !isSummaryVisible,
    isAnswerPending,
    unansweredQuestion: unansweredRequest?.question ?? null,
    answeredRequest: answerText ? lastRequest : null,
    failure: getFailure(),
    canAsk: canRequest && hasQuestionsLeft && !isAnswerPending,

    askQuestion(question) {
      const isRetry = answer.isError && lastRequest?.question === question;
      answer.mutate(
        isRetry ? lastRequest : { sleepSessionId, question, requestId: platform.createId() },
      );
    },

    retryRequest() {
      if (answerError) answer.mutate(unansweredRequest);
      else void summary.refetch();
    },
  };
}
