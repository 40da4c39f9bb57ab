/** @file The stack screens of this feature, by route name. */

import { ProfileScreen } from './ProfileScreen';

export const profileScreens = { Profile: ProfileScreen };
