/** @file A scrolling row of questions about the topics that the conversation has not covered. */

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../../config/tokens';
import { listAnswers, type Insight } from '../../../domain/insight/insight';
import { Pill } from '../../components/Pill';

const SUGGESTED_TOPICS = [
  'awakenings',
  'hrv',
  'advice',
  'comparison',
  'deep',
  'score',
  'heartRate',
] as const;

type Props = { insight: Insight | null; onSelect: (question: string) => void };

export function SuggestedQuestions({ insight, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const answeredTopics = listAnswers(insight).map(({ topic }) => topic);
  const questions = SUGGESTED_TOPICS.filter((topic) => !answeredTopics.includes(topic)).map(
    (topic) => t(`insight.suggestions.${topic}`),
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {questions.map((question) => (
        <Pill key={question} label={question} onPress={() => onSelect(question)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -sizes.screenMargin, marginVertical: -4 },
  content: { gap: 8, paddingHorizontal: sizes.screenMargin },
});
