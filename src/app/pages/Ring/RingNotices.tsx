/** @file The notices that every tab shows above its content. Each renders only while it applies. */

import type { ReactElement } from 'react';

import { ImportChoiceCard } from './ImportChoiceCard';
import { PairRingCard } from './PairRingCard';
import { StorageOffNotice } from './StorageOffNotice';
import { SyncProblemNotice } from './SyncProblemNotice';
import { useIsRingPaired } from './useRing';

export function RingNotices(): ReactElement {
  const isPaired = useIsRingPaired();
  return (
    <>
      {isPaired ? <SyncProblemNotice /> : <PairRingCard />}
      <ImportChoiceCard />
      <StorageOffNotice />
    </>
  );
}
