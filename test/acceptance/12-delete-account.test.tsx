import { act, screen } from '@testing-library/react-native';

import { hasAuthUser, listUserDocuments } from '../support/firestore';
import { onboardUser } from '../support/phone';
import { fillField, openScreen, pressControl, renderApp } from '../support/renderApp';
import { pairRing } from '../support/ring';

function logPeriodDay({ userServices }) {
  return userServices.cycle.saveEntry({ id: '2027-01-08', flow: 'medium', symptoms: [] });
}

async function uploadRingHistory(app) {
  await pairRing(app);
  await logPeriodDay(app);
  await app.userServices.accountSync.syncNow();
}

async function submitDeletion(confirmation) {
  await openScreen('Privacy');
  await pressControl('Delete account and all data');
  await fillField('Type DELETE to confirm', confirmation);
  await pressControl('Delete everything');
}

async function deleteAccountAndWaitForSignOut() {
  await submitDeletion(' delete ');
  await screen.findByRole('button', { name: 'Sign in' });
}

it('signs the user out and leaves no document or auth user on the server', async () => {
  const { userServices } = await renderApp({ prepare: uploadRingHistory });
  const userId = userServices.user.id;
  const uploadedPaths = (await act(() => listUserDocuments(userId))).map(({ path }) => path);
  expect(uploadedPaths).toContain(`users/${userId}/samples/2027-01-07`);

  await deleteAccountAndWaitForSignOut();

  expect(await act(() => listUserDocuments(userId))).toEqual([]);
  expect(await act(() => hasAuthUser(userId))).toBe(false);
});

it('leaves no stored key of the user and no ring connection on the phone', async () => {
  const { services, userServices, controls } = await renderApp({ prepare: uploadRingHistory });

  await deleteAccountAndWaitForSignOut();

  const keys = await services.platform.keyValueStore.getAllKeys();
  expect(keys.filter((key) => key.includes(userServices.user.id))).toEqual([]);
  expect(controls.simulator.radio.isConnected()).toBe(false);
});

it('leaves the Cycle screen empty', async () => {
  const { services } = await renderApp({ prepare: logPeriodDay });
  await openScreen('Cycle');
  await screen.findByRole('heading', { name: 'Period day 1' });
  await deleteAccountAndWaitForSignOut();

  await act(() => onboardUser(services));
  await openScreen('Cycle');

  expect(await screen.findByRole('heading', { name: 'Log your last period' })).toBeOnTheScreen();
});

it('keeps the account when the typed confirmation is incorrect', async () => {
  const { userServices } = await renderApp();

  await submitDeletion('yes');

  expect(await screen.findByRole('alert')).toHaveTextContent('Type the word DELETE to continue.');
  expect(userServices.accountDeletion.state.getState().status).toBe('idle');
});
