/** @file The first screen: language picker and sign-in. */

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors } from '../../../config/tokens';
import { LOCALES } from '../../../domain/account/locale';
import { LANGUAGE_NAMES } from '../../../locales/languageNames';
import { Card } from '../../components/Card';
import { Screen } from '../../components/screen/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { CredentialsForm } from './CredentialsForm';
import { PrivacyPolicyLink } from './PrivacyPolicyLink';

/** In a shorter window, the tagline and brand ring would push the sign-up link out of view. */
const FULL_HEADER_MIN_WINDOW_HEIGHT = 760;

const LANGUAGE_OPTIONS = LOCALES.map((locale) => ({
  value: locale,
  label: LANGUAGE_NAMES[locale],
}));

function WelcomeHeader({ hasTagline }: { hasTagline?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { language } = useServices();
  const { locale } = useStore(language.state);
  const { mutate: setLocale } = useMutation({ mutationFn: language.setLocale });

  return (
    <YStack alignItems="center" gap={hasTagline ? 28 : 12}>
      <YStack minWidth={240}>
        <SegmentedControl
          label={t('more.language')}
          options={LANGUAGE_OPTIONS}
          value={locale}
          onChange={setLocale}
        />
      </YStack>
      <YStack alignItems="center" gap={2}>
        <Text role="heading" variant="title" fontSize={44} lineHeight={54} letterSpacing={-1.2}>
          {t('common.appName')}
        </Text>
        {hasTagline && <Text textAlign="center">{t('welcome.tagline')}</Text>}
      </YStack>
    </YStack>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const headerProps =
    height >= FULL_HEADER_MIN_WINDOW_HEIGHT
      ? { hasBrandRing: true, hero: <WelcomeHeader hasTagline /> }
      : { skyText: <WelcomeHeader /> };

  return (
    <Screen isRoot {...headerProps}>
      <Card style={{ marginTop: 'auto', paddingBottom: 6 }}>
        <CredentialsForm action="signIn" />
      </Card>
      <Touchable
        aria-label={t('welcome.signUp.title')}
        onPress={() => navigation.navigate('CreateAccount')}
      >
        <Text textAlign="center">
          {t('welcome.newHere')}{' '}
          <Text variant="bodyStrong" color={colors.accent}>
            {t('welcome.signUp.title')}
          </Text>
        </Text>
      </Touchable>
      <PrivacyPolicyLink />
    </Screen>
  );
}
