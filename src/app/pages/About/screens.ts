/** @file The stack screens of this feature, by route name. */

import { AboutScreen } from './AboutScreen';
import { LicensesScreen } from './LicensesScreen';

export const aboutScreens = { About: AboutScreen, Licenses: LicensesScreen };
