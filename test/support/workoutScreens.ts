/** @file Drives a workout through the screens. The clock is virtual, so that nothing renders between steps. */

import { act, screen } from '@testing-library/react-native';

import { createVirtualClock } from '../../dev/clock/virtualClock';
import { openTab, pressControl, renderApp } from './renderApp';
import { pairRing } from './ring';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from './time';

export async function renderActivityTab(prepare = undefined) {
  const clock = createVirtualClock(Date.parse(DEFAULT_NOW), DEFAULT_TIME_ZONE);
  const app = await renderApp({
    clock,
    async prepare(preparedApp) {
      await clock.runUntilSettled(pairRing(preparedApp));
      await prepare?.(preparedApp);
    },
  });
  await openTab('Activity');
  return app;
}

export async function startWorkout(typeName) {
  await pressControl('Start workout');
  await pressControl(new RegExp(`^${typeName}, (Route|Time)`));
  await screen.findByRole('button', { name: 'Pause' });
}

export function advanceSeconds({ controls }, seconds) {
  return act(() => controls.clock.advance(seconds * 1000));
}

export async function finishWorkout() {
  await pressControl('Stop');
  await pressControl('Save workout');
  await screen.findByRole('button', { name: 'Delete workout' });
}
