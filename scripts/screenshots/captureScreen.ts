/** @file Saves the visible screen, at its full height, in each language and width. */

import type { Page } from '@playwright/test';

import { LOCALES, type Locale } from '../../src/domain/account/locale';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const MAX_HEIGHT = 4000;
const LAYOUT_DELAY_MS = 200;

/** Limits the output, as in `SCREENSHOT_VARIANTS=en-390,es-320`. */
const selectedVariants = (process.env.SCREENSHOT_VARIANTS as string | undefined)?.split(',');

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
  for (const locale of LOCALES) {
    for (const { width, height } of [LARGE_PHONE, SMALL_PHONE]) {
      const variant = `${locale}-${width}`;
      if (selectedVariants && !selectedVariants.includes(variant)) continue;
      await setLocale(page, locale);
      await waitForContent?.(page);
      await resizeViewport(page, width, height);
      await resizeViewport(
        page,
        width,
        Math.min(height + (await measureOverflow(page)), MAX_HEIGHT),
      );
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variant}.png` });
    }
  }
  await setLocale(page, 'en');
  await page.setViewportSize(LARGE_PHONE);
}
