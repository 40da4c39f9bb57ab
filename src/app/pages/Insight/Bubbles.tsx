/** @file The speech bubbles of the conversation. */

import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { colors, radii, sizes } from '../../../config/tokens';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';

const TAIL_RADIUS = 6;

export function ReplyBubble({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.reply}>{children}</Card>;
}

/** A question is plain text, never Markdown. */
export function QuestionBubble({ question }: { question: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('insight.askedLabel', { question })} style={styles.question}>
      <Text color={colors.textOnLight}>{question}</Text>
    </View>
  );
}

export function ProgressBubble({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <Card style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="secondary" flexShrink={1}>
          {label}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { marginRight: sizes.screenMargin, paddingBottom: 2, borderBottomLeftRadius: TAIL_RADIUS },
  progress: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomLeftRadius: TAIL_RADIUS,
  },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 11,
    borderRadius: radii.card,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.accent,
  },
});
