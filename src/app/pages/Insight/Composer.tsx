/** @file The question field and its send button. */

import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';

import { fontFaces } from '../../../config/fonts';
import { colors, MAX_COMPACT_FONT_SCALE, radii, sizes, typography } from '../../../config/tokens';
import { MAX_QUESTION_LENGTH, questionSchema } from '../../../domain/insight/insightRequest';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';

type Props = {
  text: string;
  isEnabled: boolean;
  onChangeText: (text: string) => void;
  onSend: (question: string) => void;
};

export function Composer({ text, isEnabled, onChangeText, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: question, error } = questionSchema.safeParse(text);
  const isTooLong = error?.issues.some(({ code }) => code === 'too_big');

  const canSend = isEnabled && question !== undefined;

  function sendQuestion(): void {
    if (canSend) onSend(question);
  }

  return (
    <>
      <XStack alignItems="center" gap={10}>
        <TextInput
          aria-label={t('insight.composer.label')}
          placeholder={t('insight.composer.label')}
          placeholderTextColor={isEnabled ? colors.placeholder : colors.textSecondary}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={sendQuestion}
          editable={isEnabled}
          enterKeyHint="send"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[styles.input, !isEnabled && styles.disabledInput]}
        />
        <Touchable
          aria-label={t('insight.composer.send')}
          disabled={!canSend}
          onPress={sendQuestion}
        >
          <LinearGradient
            colors={canSend ? [colors.accent, colors.accentDeep] : [colors.muted, colors.muted]}
            start={[0, 0.5]}
            end={[1, 0.5]}
            style={styles.sendButton}
          >
            <Icon name="arrow-up" color={canSend ? colors.textOnLight : colors.text} size={22} />
          </LinearGradient>
        </Touchable>
      </XStack>
      {isTooLong && (
        <ErrorText message={t('insight.composer.tooLong', { maxLength: MAX_QUESTION_LENGTH })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: 18,
    outlineColor: colors.accent,
    borderRadius: radii.round,
    backgroundColor: colors.field,
    color: colors.textOnLight,
    fontFamily: fontFaces[400].normal,
    fontSize: typography.body.fontSize,
  },
  disabledInput: { backgroundColor: colors.cardTop, color: colors.textSecondary },
  sendButton: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.control / 2,
  },
});
