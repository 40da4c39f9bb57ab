/** @file Creates an account. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PASSWORD_LENGTH } from '../../../domain/account/credentials';
import { Card } from '../../components/Card';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/screen/Screen';
import { CredentialsForm } from './CredentialsForm';
import { PrivacyPolicyLink } from './PrivacyPolicyLink';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('welcome.signUp.title')}>
      <Headline
        title={t('welcome.signUp.headline')}
        message={t('welcome.signUp.message', PASSWORD_LENGTH)}
      />
      <Card>
        <CredentialsForm action="signUp" />
      </Card>
      <PrivacyPolicyLink />
    </Screen>
  );
}
