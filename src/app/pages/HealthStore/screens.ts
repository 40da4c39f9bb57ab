/** @file The stack screens of this feature, by route name. */

import { HealthStoreScreen } from './HealthStoreScreen';

export const healthStoreScreens = { HealthStoreSync: HealthStoreScreen };
