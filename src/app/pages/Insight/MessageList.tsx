/** @file The summary, the questions and answers so far, and the state of the current request. */

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InsightChat } from '../../../services/insight/insightChat';
import { AnswerBubble } from './AnswerBubble';
import { ProgressBubble, QuestionBubble } from './Bubbles';
import { FactsSheet } from './FactsSheet';
import { EmergencyNotice, FailureNotice } from './InsightNotices';
import { SummaryBubble } from './SummaryBubble';
import type { InsightRequests } from './useInsightRequests';

type Props = { chat: InsightChat | null; requests: InsightRequests };

export function MessageList({ chat, requests }: Props): ReactElement {
  const { t } = useTranslation();
  const [isFactsSheetOpen, setIsFactsSheetOpen] = useState(false);
  const { unansweredQuestion, isAnswerPending, failure, retryRequest } = requests;
  if (!chat) return <FailureNotice failure={failure ?? 'nightMissing'} onRetry={retryRequest} />;

  const { insight } = chat;
  return (
    <>
      {requests.isSummaryPending && <ProgressBubble label={t('insight.progress.summary')} />}
      {requests.isSummaryVisible && insight && (
        <SummaryBubble
          chat={chat}
          insight={insight}
          onOpenFacts={() => setIsFactsSheetOpen(true)}
        />
      )}
      {insight && (
        <FactsSheet
          insight={insight}
          isOpen={isFactsSheetOpen}
          onClose={() => setIsFactsSheetOpen(false)}
        />
      )}
      {insight?.messages.map((message, index) =>
        message.role === 'user' ? (
          <QuestionBubble key={index} question={message.text} />
        ) : (
          <AnswerBubble key={index} chat={chat} message={message} />
        ),
      )}
      {unansweredQuestion !== null && (
        <>
          <QuestionBubble question={unansweredQuestion} />
          <EmergencyNotice question={unansweredQuestion} />
        </>
      )}
      {isAnswerPending && <ProgressBubble label={t('insight.progress.answer')} />}
      {failure && <FailureNotice failure={failure} onRetry={retryRequest} />}
    </>
  );
}
