/** @file What a tab shows when there is neither a ring nor stored history. */

import type { ReactElement, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SkyName } from '../../../config/tokens';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/screen/Screen';
import { formatPairingInvitation } from './ringStatus';
import { StorageOffNotice } from './StorageOffNotice';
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

type Props = { title: string; sky?: SkyName; children?: ReactNode };

export function NoRingScreen({ title, sky, children }: Props): ReactElement {
  return (
    <Screen isRoot hasBrandRing title={title} sky={sky}>
      <PairingInvitation />
      <StorageOffNotice />
      {children}
    </Screen>
  );
}
