/** @file Renders the whole app on stand-ins and the Firebase emulators. */

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';

import { StepperTimePicker } from '../../dev/StepperTimePicker';
import { App } from '../../src/app';
import { navigationRef } from '../../src/app/navigation/navigationRef';
import { createMemoryKeyValueStore } from '../../src/data/store/memoryKeyValueStore';
import { readBasemap } from './basemap';
import { onboardUser, startPhone, stopPhone } from './phone';

const TAB_TIMER_COUNT = 3;
const TAB_TIMER_DELAY_MS = 40;

/**
 * The tab navigator updates its state through chained timers after it mounts and after each switch.
 * One long delay would end before them when a render blocks the event loop.
 */
export function waitForTabTransition() {
  return act(async () => {
    for (let index = 0; index < TAB_TIMER_COUNT; index += 1) {
      await setTimeout(TAB_TIMER_DELAY_MS);
    }
  });
}

/**
 * Signs a new user in with `consent`, unless `isSignedOut` is set. `prepare` receives the app before
 * the first render, to pair a ring or store data. Other options go to `startPhone`.
 */
export async function renderApp({
  isSignedOut = false,
  consent = undefined,
  prepare = undefined,
  ...options
} = {}) {
  const phoneOptions = {
    appName: randomUUID(),
    authPersistence: getReactNativePersistence(createMemoryKeyValueStore()),
    readBasemap,
    ...options,
    platformOverrides: { TimePicker: StepperTimePicker, ...options.platformOverrides },
  };
  const phone = await startPhone(phoneOptions);
  const app = { ...phone, ...(isSignedOut ? {} : await onboardUser(phone.services, consent)) };
  await prepare?.(app);
  await render(<App services={app.services} />);
  await waitForTabTransition();
  return app;
}

/** Ends the process of `app` and launches it again on the same platform. */
export async function restartApp(app) {
  await screen.unmount();
  await stopPhone(app);
  const { services, userServices } = await startPhone({ platformOverrides: app.services.platform });
  await render(<App services={services} />);
  await waitForTabTransition();
  return { ...app, services, userServices };
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function openTab(name) {
  const tab = await screen.findByRole('tab', { name });
  await fireEvent.press(tab);
  await waitForTabTransition();
}

export async function openScreen(routeName, params = undefined) {
  await screen.findByRole('tab', { name: 'Today', includeHiddenElements: true });
  await act(() => navigationRef.navigate(routeName, params));
  await waitForTabTransition();
}
