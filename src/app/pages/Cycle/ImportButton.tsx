/** @file Imports period records once, and explains an import that found none or was not possible. */

import { useState, type ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';
import { useHealthStoreName, useOpenHealthStore } from '../HealthStore/useHealthStore';

const PROBLEMS = {
  noRecords: { textKey: 'cycle.import.noRecords', actionKey: 'healthStore.open' },
  denied: { textKey: 'cycle.import.denied', actionKey: 'healthStore.open' },
  updateRequired: {
    textKey: 'healthStore.updateRequired',
    actionKey: 'healthStore.updateRequired.action',
  },
  unavailable: { textKey: 'healthStore.unavailable', actionKey: null },
} as const;

export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const { cycle } = useUserServices();
  const store = useHealthStoreName();
  const openHealthStore = useOpenHealthStore();
  const [problem, setProblem] = useState<keyof typeof PROBLEMS>('noRecords');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { textKey, actionKey } = PROBLEMS[problem];
  const closeSheet = (): void => setIsSheetOpen(false);

  const periodImport = useMutation({
    mutationFn: () => cycle.importPeriods(),
    onSuccess(result) {
      if (result.status === 'imported') {
        showToast('success', t('cycle.import.imported', { count: result.dayCount }));
      } else if (result.status === 'upToDate') {
        showToast('success', t('cycle.import.upToDate'));
      } else {
        setProblem(result.status);
        setIsSheetOpen(true);
      }
    },
  });

  function handleOpenPress(): void {
    closeSheet();
    openHealthStore();
  }

  return (
    <>
      <Button
        label={t('cycle.import.action')}
        variant="secondary"
        isBusy={periodImport.isPending}
        onPress={periodImport.mutate}
      />
      <Sheet title={t(`${textKey}.title`, { store })} isOpen={isSheetOpen} onClose={closeSheet}>
        <Text color={colors.textSecondary} marginBottom={8}>
          {t(`${textKey}.message`, { store })}
        </Text>
        {actionKey && <Button label={t(actionKey, { store })} onPress={handleOpenPress} />}
        <Button
          label={t(actionKey ? 'common.notNow' : 'common.done')}
          variant="secondary"
          onPress={closeSheet}
        />
      </Sheet>
    </>
  );
}
