/** @file Checks the visible screen and saves it at its full height, in each language, width and text size. */

import { expect, type Page } from '@playwright/test';

import { LOCALES, type Locale } from '../../src/domain/account/locale';
import { findScreenDefects } from './findScreenDefects';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LARGE_PHONE = { width: 430, height: 932 };
const MEDIUM_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const MAX_HEIGHT = 7000;
const LAYOUT_DELAY_MS = 200;

const DEFAULT_VARIANTS = LOCALES.flatMap((locale) => [
  { id: `${locale}-390`, locale, viewport: MEDIUM_PHONE, fontScale: 1 },
  { id: `${locale}-320`, locale, viewport: SMALL_PHONE, fontScale: 1 },
  { id: `${locale}-390-large`, locale, viewport: MEDIUM_PHONE, fontScale: 2 },
]);
const OPTIONAL_VARIANTS = LOCALES.map((locale) => ({
  id: `${locale}-430`,
  locale,
  viewport: LARGE_PHONE,
  fontScale: 1,
}));

/** Selects the output, as in `SCREENSHOT_VARIANTS=en-430,es-390-large`. */
const selectedIds = (process.env.SCREENSHOT_VARIANTS as string | undefined)?.split(',');
const variants = selectedIds
  ? [...DEFAULT_VARIANTS, ...OPTIONAL_VARIANTS].filter(({ id }) => selectedIds.includes(id))
  : DEFAULT_VARIANTS;

function setLocale(page: Page, locale: Locale): Promise<void> {
  return page.evaluate((nextLocale) => dawnring.services.language.setLocale(nextLocale), locale);
}

async function resizeViewport(page: Page, width: number, height: number): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** The height that the front screen or sheet hides by scrolling. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

/** `waitForContent` runs after each change of language, for text that the server writes. */
export async function captureScreen(
  page: Page,
  name: string,
  waitForContent?: (page: Page) => Promise<void>,
): Promise<void> {
  for (const { id, locale, viewport, fontScale } of variants) {
    const { width, height } = viewport;
    await setLocale(page, locale);
    await page.evaluate((scale) => setFontScale(scale), fontScale);
    await waitForContent?.(page);
    await resizeViewport(page, width, height);
    await resizeViewport(page, width, Math.min(height + (await measureOverflow(page)), MAX_HEIGHT));
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${id}.png` });
    expect.soft(await findScreenDefects(page), `${name}.${id}`).toEqual([]);
  }
  await setLocale(page, 'en');
  await page.evaluate(() => setFontScale(1));
  await page.setViewportSize(MEDIUM_PHONE);
}
