/** @file The languages of the app. */

import { z } from 'zod';

export const LOCALES = ['en', 'zh', 'es'] as const;
export const localeSchema = z.enum(LOCALES);

export type Locale = z.infer<typeof localeSchema>;

/** The first supported language among the BCP 47 `languageTags`, or English. */
export function selectLocale(languageTags: readonly string[]): Locale {
  const locales = languageTags.map((tag) => localeSchema.safeParse(tag.split('-')[0]).data);
  return locales.find((locale) => locale !== undefined) ?? 'en';
}

/** The tag that formats dates and numbers: `locale` with the region that the phone prefers for it. */
export function selectLanguageTag(locale: Locale, languageTags: readonly string[]): string {
  if (locale === 'zh') return 'zh-CN';
  return languageTags.find((tag) => tag.startsWith(`${locale}-`)) ?? locale;
}
