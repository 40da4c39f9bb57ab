/** @file The stack screens of this feature, by route name. */

import { LanguageScreen } from './LanguageScreen';

export const moreScreens = { Language: LanguageScreen };
