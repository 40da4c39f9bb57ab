/** @file A white text input with a leading icon, bound to a react-hook-form field. */

import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { XStack, YStack } from '@tamagui/stacks';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { fontFaces } from '../../config/fonts';
import { colors, radii, sizes, typography } from '../../config/tokens';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { IconButton } from './Button';
import { ErrorText } from './ErrorText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  icon: IconName;
  /** Shown while the field is invalid. It states what the field accepts. */
  errorMessage: string;
  unit?: string;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  errorMessage,
  unit,
  secureTextEntry,
  placeholder,
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasLargeText = useHasLargeText();
  // The label is the placeholder of an empty field, unless it is enlarged: a placeholder cannot wrap.
  const isLabelRaised = value !== '' || placeholder !== undefined || hasLargeText;
  const validBorderColor = isFocused ? colors.accent : colors.field;

  return (
    <YStack gap={6}>
      <XStack
        alignItems="center"
        gap={10}
        paddingLeft={14}
        paddingRight={secureTextEntry ? 2 : 14}
        borderRadius={radii.field}
        borderWidth={2}
        borderColor={fieldState.invalid ? colors.error : validBorderColor}
        backgroundColor={colors.field}
      >
        <Icon name={icon} color={colors.placeholder} />
        <YStack flex={1}>
          {isLabelRaised && (
            <Text
              aria-hidden
              variant="caption"
              color={colors.placeholder}
              marginTop={5}
              marginBottom={-21}
            >
              {label}
            </Text>
          )}
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={fieldState.invalid ? errorMessage : unit}
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur();
            }}
            placeholder={isLabelRaised ? placeholder : label}
            placeholderTextColor={colors.placeholder}
            secureTextEntry={secureTextEntry && !isRevealed}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={2}
            style={[styles.input, isLabelRaised && styles.inputBelowLabel]}
            {...inputProps}
          />
        </YStack>
        {unit ? <Text color={colors.placeholder}>{unit}</Text> : null}
        {secureTextEntry && (
          <IconButton
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color={colors.placeholder}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </XStack>
      {fieldState.invalid && <ErrorText message={errorMessage} />}
    </YStack>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.control - 4,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.textOnLight,
    fontFamily: fontFaces[400].normal,
    fontSize: typography.body.fontSize,
  },
  inputBelowLabel: { paddingTop: 19, paddingBottom: 3 },
});
