/** @file Requests a password reset email. */

import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { passwordResetSchema } from '../../../domain/account/credentials';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/screen/Screen';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { AuthSubmitButton } from './AuthSubmitButton';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

type Props = StaticScreenProps<{ email: string } | undefined>;

export function PasswordResetScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const request = useMutation({
    mutationFn: auth.sendPasswordReset,
    meta: { hasOwnErrorMessage: true },
  });

  function submitForm(): void {
    if (!request.isPending) void handleSubmit(({ email }) => request.mutate(email))();
  }

  if (request.isSuccess) {
    return (
      <Screen hasBrandRing title={t('welcome.reset.title')}>
        <Headline
          title={t('welcome.reset.sentTitle')}
          message={t('welcome.reset.sentMessage', { email: request.variables })}
        />
        <Button label={t('welcome.reset.backToSignIn')} onPress={() => navigation.goBack()} />
      </Screen>
    );
  }

  return (
    <Screen title={t('welcome.reset.title')}>
      <Headline title={t('welcome.forgotPassword')} message={t('welcome.reset.message')} />
      <Card>
        <TextField
          {...EMAIL_INPUT_PROPS}
          control={control}
          label={t('welcome.email')}
          errorMessage={t('welcome.errors.invalidEmail')}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        <AuthSubmitButton
          label={t('welcome.reset.submit')}
          isBusy={request.isPending}
          error={request.error}
          onPress={submitForm}
        />
      </Card>
    </Screen>
  );
}
