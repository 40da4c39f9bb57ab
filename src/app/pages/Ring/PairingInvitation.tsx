/** @file Invites the user to pair, as a screen's main content. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { formatPairingInvitation } from './ringStatus';
import { useRingState } from './useRing';

export function PairingInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useRingState((state) => formatPairingInvitation(state, t));
  return (
    <>
      <Headline title={t('ring.pair.title')} message={message} />
      <Button
        label={t('ring.pair.action')}
        icon="bluetooth"
        onPress={() => navigation.navigate('PairRing')}
      />
    </>
  );
}
