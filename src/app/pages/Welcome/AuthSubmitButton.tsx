/** @file The submit button of an authentication form, with its progress, error and retry states. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAuthErrorCode } from '../../../services/auth/authErrors';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';

type Props = { label: string; isBusy: boolean; error: Error | null; onPress: () => void };

export function AuthSubmitButton({ label, isBusy, error, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const errorCode = error && getAuthErrorCode(error);
  return (
    <>
      {errorCode && <ErrorText message={t(`welcome.errors.${errorCode}`)} />}
      <Button
        label={errorCode === 'timeout' ? t('common.tryAgain') : label}
        isBusy={isBusy}
        onPress={onPress}
      />
    </>
  );
}
