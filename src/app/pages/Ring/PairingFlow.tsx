/** @file The pairing screen, from the scan to the paired ring. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';
import { Screen } from '../../components/screen/Screen';
import { PairingHelp } from './PairingHelp';
import { PairingSuccess } from './PairingSuccess';
import { ScanResults } from './ScanResults';
import { usePairing } from './usePairing';
import { useRingState } from './useRing';

type Props = {
  /** During onboarding there is no screen to go back to, so the header offers "Not now". */
  isOnboarding?: boolean;
  onDone: () => void;
};

export function PairingFlow({ isOnboarding, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const pairing = usePairing();
  const ring = useRingState((state) => state.ring);

  if (ring && !pairing.pendingRing)
    return <PairingSuccess ring={ring} isRoot={isOnboarding} onDone={onDone} />;
  return (
    <Screen
      isRoot={isOnboarding}
      hasBrandRing
      sky="night"
      title={t('ring.pair.title')}
      headerAction={isOnboarding && <Pill label={t('common.notNow')} onPress={onDone} />}
    >
      <ScanResults {...pairing} />
      <PairingHelp />
    </Screen>
  );
}
