/** @file The email and password fields that sign in or create an account. */

import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PASSWORD_LENGTH, signInSchema, signUpSchema } from '../../../domain/account/credentials';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { AuthSubmitButton } from './AuthSubmitButton';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

type Props = { action: 'signIn' | 'signUp' };

export function CredentialsForm({ action }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useServices();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(action === 'signIn' ? signInSchema : signUpSchema),
    defaultValues: { email: '', password: '' },
  });
  const request = useMutation({ mutationFn: auth[action], meta: { hasOwnErrorMessage: true } });

  function submitForm(): void {
    if (!request.isPending) void handleSubmit((credentials) => request.mutate(credentials))();
  }

  return (
    <>
      <TextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        label={t('welcome.email')}
        errorMessage={t('welcome.errors.invalidEmail')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        icon="lock-closed-outline"
        label={t('welcome.password')}
        errorMessage={t(`welcome.${action}.invalidPassword`, PASSWORD_LENGTH)}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={action === 'signIn' ? 'current-password' : 'new-password'}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <AuthSubmitButton
        label={t(`welcome.${action}.submit`)}
        isBusy={request.isPending}
        error={request.error}
        onPress={submitForm}
      />
      {action === 'signIn' && (
        <Touchable
          onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
          style={{ marginTop: -8 }}
        >
          <Text variant="secondary" textAlign="center">
            {t('welcome.forgotPassword')}
          </Text>
        </Touchable>
      )}
    </>
  );
}
