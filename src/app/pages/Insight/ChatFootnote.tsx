/** @file The questions left, the disclaimer and the direction to emergency help, shown in every state. */

import type { ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { MAX_QUESTION_COUNT } from '../../../domain/insight/insight';
import { Text } from '../../components/Text';

/** The footer does not scroll, so larger text would push the composer off a small screen. */
const MAX_FONT_SCALE = 1.3;

export function ChatFootnote({ remainingCount }: { remainingCount: number }): ReactElement {
  const { t } = useTranslation();
  const questionsLeft = t('insight.questionsLeft', {
    remainingCount,
    maxCount: MAX_QUESTION_COUNT,
  });
  return (
    <YStack gap={2}>
      <Text variant="caption" textAlign="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`${questionsLeft} · ${t('insight.disclaimer')}`}
      </Text>
      <Text
        variant="caption"
        textAlign="center"
        color={colors.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {t('insight.emergency.footer')}
      </Text>
    </YStack>
  );
}
