/** @file The stack screens of this feature, by route name. */

import { PairRingScreen } from './PairRingScreen';
import { RingScreen } from './RingScreen';

export const ringScreens = { PairRing: PairRingScreen, Ring: RingScreen };
