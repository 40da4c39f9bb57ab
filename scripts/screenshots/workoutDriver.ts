/** @file Starts a workout through the Activity tab and advances it. */

import type { Page } from '@playwright/test';

import { openTab, pressButton } from './appDriver';

export async function startWorkout(page: Page, typeName: string): Promise<void> {
  await openTab(page, 'Activity');
  await pressButton(page, 'Start workout');
  await pressButton(page, new RegExp(`^${typeName}, (Route|Time)`));
  await page.getByRole('button', { name: 'Pause' }).waitFor();
}

/** Heart rates are timed on arrival, so the clock moves in short steps. */
export function advanceWorkout(page: Page, durationSec: number): Promise<void> {
  return page.evaluate(async (stepCount) => {
    for (let step = 0; step < stepCount; step += 1) await dawnring.controls.clock.advance(8000);
  }, durationSec / 8);
}
