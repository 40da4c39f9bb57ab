/** @file What breathing monitoring lacks: a ring, its pulse stream, or storage consent. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/tokens';
import { isStreamMissing, type StreamSupport } from '../../../domain/breathing/streamSupport';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/Toast';
import { useUserServices } from '../../context/ServicesContext';
import { PairRingCard } from '../Ring/PairRingCard';
import { StorageOffNotice } from '../Ring/StorageOffNotice';
import { useIsRingPaired } from '../Ring/useRing';

type Props = { support: StreamSupport };

export function RequirementNotices({ support }: Props): ReactElement {
  const { t } = useTranslation();
  const isPaired = useIsRingPaired();
  const probe = useMutation({
    mutationFn: useUserServices().breathing.checkStreamSupport,
    onSuccess(result) {
      if (result !== 'supported') showToast('error', t('breathing.support.stillMissing'));
    },
  });
  const retryAction = {
    label: t('breathing.support.checkAgain'),
    isBusy: probe.isPending,
    onPress: () => probe.mutate(),
  };

  return (
    <>
      {!isPaired && <PairRingCard />}
      {isStreamMissing(support) && (
        <Notice
          icon="alert-circle-outline"
          iconColor={colors.warning}
          title={t(`breathing.support.${support}.title`)}
          message={t(`breathing.support.${support}.message`)}
          action={support === 'probeFailed' ? retryAction : undefined}
        />
      )}
      <StorageOffNotice />
    </>
  );
}
