/** @file Each language's name in that language. */

import type { Locale } from '../domain/account/locale';

export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', zh: '中文', es: 'Español' };
