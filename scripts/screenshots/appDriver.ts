/** @file Opens the development entry in a browser, at a fixed time and with a phone's safe areas. */

import type { Page } from '@playwright/test';

import type { DeviceLocale } from '../../src/platform/DeviceLocale';

const START_TS = Date.parse('2027-01-08T16:40:00+01:00');

export async function openApp(
  page: Page,
  startTs = START_TS,
  { hidesPanel = true, deviceLocale }: { hidesPanel?: boolean; deviceLocale?: DeviceLocale } = {},
): Promise<void> {
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(message.text());
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 40, bottom: 24 } });
  // Without Metro's socket, a file change does not reload the page during a run.
  await page.routeWebSocket(/./, () => undefined);
  await page.addInitScript((ts) => (globalThis.dawnringStartTs = ts), startTs);
  await page.addInitScript((isHidden) => (globalThis.dawnringHidesPanel = isHidden), hidesPanel);
  await page.addInitScript((locale) => (globalThis.dawnringDeviceLocale = locale), deviceLocale);
  await page.goto('/');
  await page.waitForFunction(() => 'dawnring' in globalThis);
}

/** Presses the last match, which is the one in the front sheet when a sheet is open. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
