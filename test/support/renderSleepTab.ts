/** @file Opens the Sleep tab after syncing a ring whose last night ran from 23:00 to 06:00. */

import { openTab, renderApp } from './renderApp';
import { pairRing } from './ring';
import { SEVEN_HOUR_STAGES } from './sleep';

/** `prepareSimulator` runs before pairing. Other options go to `renderApp`. */
export async function renderSleepTab({
  prepareSimulator = undefined,
  shouldImport = true,
  ...options
} = {}) {
  const app = await renderApp({
    ...options,
    async prepare(preparedApp) {
      const { simulator } = preparedApp.controls;
      simulator.wearer.setSleep({
        start: Date.parse('2027-01-07T23:00+01:00'),
        stages: SEVEN_HOUR_STAGES,
      });
      prepareSimulator?.(simulator);
      await pairRing(preparedApp, { shouldImport });
    },
  });
  await openTab('Sleep');
  return app;
}
