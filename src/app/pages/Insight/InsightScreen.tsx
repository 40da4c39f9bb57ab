/** @file The chat about one night. */

import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes } from '../../../config/tokens';
import { countRemainingQuestions } from '../../../domain/insight/insight';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/screen/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { ChatFootnote } from './ChatFootnote';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { SuggestedQuestions } from './SuggestedQuestions';
import { useDraft } from './useDraft';
import { useInsightChat } from './useInsightChat';
import { useInsightRequests } from './useInsightRequests';

type Props = StaticScreenProps<{ sleepSessionId: string }>;

export function InsightScreen({ route }: Props): ReactElement {
  const { sleepSessionId } = route.params;
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const chatQuery = useInsightChat(sleepSessionId);
  const requests = useInsightRequests(sleepSessionId, chatQuery.data ?? null);
  const [draft, setDraft] = useDraft(requests.answeredRequest);
  const insight = chatQuery.data?.insight ?? null;
  const isDraftSent = requests.isAnswerPending && requests.unansweredQuestion === draft.trim();
  const isEmpty = !insight && !requests.unansweredQuestion && requests.failure !== null;

  function scrollToLatestMessage(): void {
    const hasOnlySummary =
      !insight?.questionCount && !requests.unansweredQuestion && !requests.failure;
    if (!hasOnlySummary) scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  // The keyboard shortens the scroll view, which would hide the latest message.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    );
    return () => subscription.remove();
  }, [isMotionReduced]);

  const footer = (
    <>
      {requests.canAsk && draft === '' && (
        <SuggestedQuestions insight={insight} onSelect={requests.askQuestion} />
      )}
      <Composer
        text={isDraftSent ? '' : draft}
        isEnabled={requests.canAsk}
        onChangeText={setDraft}
        onSend={requests.askQuestion}
      />
      <ChatFootnote remainingCount={countRemainingQuestions(insight)} />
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
