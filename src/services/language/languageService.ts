/** @file The selected language, which applies to every account on the phone. */

import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { createI18n } from '../../config/i18n';
import type { JsonStore } from '../../data/store/jsonStore';
import {
  localeSchema,
  selectLanguageTag,
  selectLocale,
  type Locale,
} from '../../domain/account/locale';
import type { Platform } from '../../platform/Platform';
import type { ObservableState } from '../../types/observableState';
import { createFormatter, type Formatter } from './formatter';

const LOCALE_KEY = 'locale';

type LanguageState = { locale: Locale; formatter: Formatter };

export type LanguageService = {
  i18n: I18n;
  state: ObservableState<LanguageState>;
  getLanguageTag: () => string;
  /** Applies the stored choice. Until then, and without one, the phone's language applies. */
  restoreLocale: () => Promise<void>;
  setLocale: (locale: Locale) => Promise<void>;
};

export function createLanguageService(
  { clock, getDeviceLocale }: Pick<Platform, 'clock' | 'getDeviceLocale'>,
  deviceStore: JsonStore,
): LanguageService {
  const { languageTags, uses24HourClock } = getDeviceLocale();
  const initialLocale = selectLocale(languageTags);
  const i18n = createI18n(initialLocale);

  function createState(locale: Locale): LanguageState {
    const languageTag = selectLanguageTag(locale, languageTags);
    const t = i18n.getFixedT(locale);
    return {
      locale,
      formatter: createFormatter({ locale, languageTag, uses24HourClock, clock, t }),
    };
  }

  const state = createStore(() => createState(initialLocale));

  async function applyLocale(locale: Locale): Promise<void> {
    await i18n.changeLanguage(locale);
    state.setState(createState(locale));
  }

  return {
    i18n,
    state,
    getLanguageTag: () => selectLanguageTag(state.getState().locale, languageTags),

    async restoreLocale() {
      const locale = await deviceStore.read(LOCALE_KEY, localeSchema);
      if (locale) await applyLocale(locale);
    },

    async setLocale(locale) {
      await applyLocale(locale);
      await deviceStore.write(LOCALE_KEY, locale);
    },
  };
}
