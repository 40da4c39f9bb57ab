/** @file The date-fns locale of each language. */

import type { Locale as DateLocale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Locale } from '../domain/account/locale';

export const DATE_LOCALES: Record<Locale, DateLocale> = { en: enUS, zh: zhCN, es };
