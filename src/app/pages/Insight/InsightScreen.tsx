/** @file The chat about one night. */

import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes } from '../../../config/tokens';
import { countRemainingQuestions, MAX_QUESTION_COUNT } from '../../../domain/insight/insight';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { SuggestedQuestions } from './SuggestedQuestions';
import { useInsightChat } from './useInsightChat';
import { useInsightRequests } from './useInsightRequests';

type Props = StaticScreenProps<{ sleepSessionId: string }>;

export function InsightScreen({ route }: Props): ReactElement {
  const { sleepSessionId } = route.params;
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // The draft is cleared only by its answer, so that a failure keeps it.
  const [draft, setDraft] = useState('');
  const chatQuery = useInsightChat(sleepSessionId);
  const requests = useInsightRequests({
    sleepSessionId,
    chat: chatQuery.data ?? null,
    onAnswered: (question) => setDraft((text) => (text.trim() === question ? '' : text)),
  });
  const insight = chatQuery.data?.insight ?? null;
  const remainingCount = countRemainingQuestions(insight);
  const isDraftSent = requests.isAnswerPending && requests.unansweredQuestion === draft.trim();
  const isEmpty = !insight && !requests.unansweredQuestion && requests.failure !== null;

  function scrollToLatestMessage(): void {
    const hasOnlySummary =
      !insight?.questionCount && !requests.unansweredQuestion && !requests.failure;
    if (!hasOnlySummary) scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  const footer = (
    <>
      {requests.canAsk && <SuggestedQuestions insight={insight} onSelect={requests.askQuestion} />}
      <Composer
        text={isDraftSent ? '' : draft}
        isEnabled={requests.canAsk}
        onChangeText={setDraft}
        onSend={requests.askQuestion}
      />
      <Text variant="caption" textAlign="center">
        {t('insight.questionsLeft', { remainingCount, maxCount: MAX_QUESTION_COUNT })} ·{' '}
        {t('insight.disclaimer')}
      </Text>
    </>
  );

  return (
    <Screen
      sky="night"
      title={t('insight.title')}
      scrollRef={scrollRef}
      hasBrandRing={isEmpty}
      footer={footer}
    >
      <View onLayout={scrollToLatestMessage} style={{ gap: sizes.cardGap }}>
        <QueryContent query={chatQuery}>
          {(chat) => <MessageList chat={chat} requests={requests} />}
        </QueryContent>
      </View>
      <UnsavedChangesGuard hasUnsavedChanges={draft.trim() !== '' && !isDraftSent} />
    </Screen>
  );
}
