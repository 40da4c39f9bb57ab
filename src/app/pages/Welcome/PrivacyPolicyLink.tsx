/** @file Opens the privacy policy before sign-in and before consent. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

export function PrivacyPolicyLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('PrivacyPolicy')}
      style={{ marginTop: -12 }}
    >
      <Text variant="caption" textAlign="center" textDecorationLine="underline">
        {t('privacy.policy.title')}
      </Text>
    </Touchable>
  );
}
