/** @file What a tab shows when there is neither a ring nor stored history. */

import type { ReactElement, ReactNode } from 'react';

import type { SkyName } from '../../../config/tokens';
import { Screen } from '../../components/screen/Screen';
import { PairingInvitation } from './PairingInvitation';
import { StorageOffNotice } from './StorageOffNotice';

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
