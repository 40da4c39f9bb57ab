/** @file The stack screens of this feature, by route name. */

import { SpotCheckHistoryScreen } from './SpotCheckHistoryScreen';
import { SpotCheckScreen } from './SpotCheckScreen';

export const heartScreens = {
  SpotCheck: SpotCheckScreen,
  SpotCheckHistory: SpotCheckHistoryScreen,
};
