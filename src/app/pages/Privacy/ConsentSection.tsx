/** @file Grants and withdraws consent. Withdrawal asks first and offers an export. */

import { useState, type ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ConsentChoice } from '../../../domain/account/consent';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConsentToggles } from '../Consent/ConsentToggles';
import { ImportChoiceCard } from '../Ring/ImportChoiceCard';
import { ActiveWorkoutWarning } from '../Workout/ActiveWorkoutWarning';
import { WithdrawalPendingNotice } from './WithdrawalPendingNotice';

const NO_CONSENT: ConsentChoice = { storeHealthData: false, aiInsights: false };

export function ConsentSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { consent } = useUserServices();
  const isOnline = useIsOnline();
  const savedChoice = useStore(consent.state, (state) => state.consent ?? NO_CONSENT);
  const [isConfirming, setIsConfirming] = useState(false);
  const save = useMutation({
    mutationFn: consent.save,
    onError: () => showToast('error', t('consent.saveFailed')),
    meta: { hasOwnErrorMessage: true },
  });
  const withdrawal = useMutation({
    mutationFn: consent.withdraw,
    onSuccess: () => setIsConfirming(false),
  });

  function changeChoice(choice: ConsentChoice): void {
    const isGrant = choice.aiInsights || !savedChoice.storeHealthData;
    if (!choice.storeHealthData) setIsConfirming(true);
    else if (isGrant && !isOnline) showToast('error', t('common.needsConnection'));
    else save.mutate(choice);
  }

  function openExport(): void {
    setIsConfirming(false);
    navigation.navigate('DataExport');
  }

  return (
    <>
      <WithdrawalPendingNotice />
      <ConsentToggles
        choice={save.isPending ? save.variables : savedChoice}
        isDisabled={save.isPending}
        onChange={changeChoice}
      />
      <ImportChoiceCard />
      <ConfirmSheet
        title={t('privacy.withdrawal.title')}
        message={t('privacy.withdrawal.message')}
        confirmLabel={t('privacy.withdrawal.confirm')}
        isOpen={isConfirming}
        isBusy={withdrawal.isPending}
        onConfirm={withdrawal.mutate}
        onClose={() => setIsConfirming(false)}
      >
        <ActiveWorkoutWarning outcome="discarded" />
        <Button
          icon="download-outline"
          label={t('privacy.export.exportFirst')}
          onPress={openExport}
        />
      </ConfirmSheet>
    </>
  );
}
