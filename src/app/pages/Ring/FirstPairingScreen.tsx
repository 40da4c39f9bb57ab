/** @file Offers pairing once, after consent. */

import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';

import { useUserServices } from '../../context/ServicesContext';
import { PairingFlow } from './PairingFlow';

export function FirstPairingScreen(): ReactElement {
  const completion = useMutation({ mutationFn: useUserServices().onboarding.complete });
  return <PairingFlow isOnboarding onDone={() => completion.mutate()} />;
}
