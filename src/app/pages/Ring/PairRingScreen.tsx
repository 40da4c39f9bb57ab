/** @file Pairs a ring from inside the app. */

import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { PairingFlow } from './PairingFlow';

export function PairRingScreen(): ReactElement {
  const navigation = useNavigation();
  return <PairingFlow onDone={() => navigation.goBack()} />;
}
