/** @file Asks for consent after sign-in, unless the account already holds an answer. */

import { useState, type ReactElement } from 'react';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { colors, MAX_COMPACT_FONT_SCALE, sizes } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useUserServices } from '../../context/ServicesContext';
import { LaunchScreen } from '../Startup/LaunchScreen';
import { PrivacyPolicyLink } from '../Welcome/PrivacyPolicyLink';
import { AccountUnreachableScreen } from './AccountUnreachableScreen';
import { ConsentToggles } from './ConsentToggles';

const ASSURANCES = [
  { key: 'neverSold', icon: 'shield-checkmark-outline' },
  { key: 'cycleOnPhone', icon: 'phone-portrait-outline' },
  { key: 'withdrawAnyTime', icon: 'trash-outline' },
] as const;

export function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const { consent } = useUserServices();
  const { refreshStatus } = useStore(consent.state);
  const [isFormShown, setIsFormShown] = useState(false);
  const [choice, setChoice] = useState({ storeHealthData: false, aiInsights: false });
  const request = useMutation({ mutationFn: consent.save, meta: { hasOwnErrorMessage: true } });

  // Once the account is known to hold no answer, a failed refresh does not replace the form.
  if (!isFormShown && refreshStatus === 'succeeded') setIsFormShown(true);
  if (!isFormShown)
    return refreshStatus === 'failed' ? <AccountUnreachableScreen /> : <LaunchScreen />;

  return (
    <Screen
      isRoot
      title={t('consent.title')}
      footer={
        <>
          <Text variant="caption" textAlign="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('common.disclaimer')}
          </Text>
          {request.isError && <ErrorText message={t('consent.saveFailed')} />}
          <Button
            label={t('common.continue')}
            isBusy={request.isPending}
            onPress={() => request.mutate(choice)}
          />
        </>
      }
    >
      <ConsentToggles choice={choice} isDisabled={request.isPending} onChange={setChoice} />
      <YStack gap={10} paddingHorizontal={sizes.cardPadding} paddingVertical={4}>
        {ASSURANCES.map(({ key, icon }) => (
          <IconText key={key} icon={icon} iconColor={colors.positive} color={colors.text}>
            {t(`consent.assurances.${key}`)}
          </IconText>
        ))}
      </YStack>
      <PrivacyPolicyLink />
    </Screen>
  );
}
