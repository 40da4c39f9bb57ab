/** @file Pairs the simulated ring and starts a first sync that does not finish. */

import type { Page } from '@playwright/test';

export async function startStalledSync(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const { simulator } = dawnring.controls;
    // Unanswered bulk requests keep the sync running.
    simulator.radio.setInterceptor(({ channel }, replies) => (channel === 'bulk' ? [] : replies));
    const services = await dawnring.services.resolveSession();
    await services?.ring.pair(simulator);
    void services?.ring.answerImportChoice(true);
  });
}
