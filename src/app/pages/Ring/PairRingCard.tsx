/** @file Invites the user to pair, above other content. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { formatPairingInvitation } from './ringStatus';
import { useRingState } from './useRing';

export function PairRingCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useRingState((state) => formatPairingInvitation(state, t));
  return (
    <Notice
      icon="ellipse-outline"
      title={t('ring.pair.title')}
      message={message}
      action={{ label: t('ring.pair.action'), onPress: () => navigation.navigate('PairRing') }}
    />
  );
}
