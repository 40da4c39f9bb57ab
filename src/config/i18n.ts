/** @file Creates the i18next instance and types its keys against English. */

// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Locale } from '../domain/account/locale';
import * as en from '../locales/en';
import * as es from '../locales/es';
import * as zh from '../locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Locale, { translation: typeof en }> = {
  en: { translation: en },
  zh: { translation: zh },
  es: { translation: es },
};

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  // React renders text without interpreting it. Code that builds HTML escapes its own output.
  void i18n.init({
    resources,
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
