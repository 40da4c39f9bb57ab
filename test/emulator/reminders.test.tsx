import { act, screen, waitFor } from '@testing-library/react-native';

import { MS_PER_HOUR } from '../../src/domain/time/units';
import { loadReminderSettings } from '../../src/services/reminders/reminderSettings';
import { listUserDocuments } from '../support/firestore';
import { stopPhone } from '../support/phone';
import { IRON } from '../support/reminders';
import {
  fillField,
  openScreen,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  waitForTabTransition,
} from '../support/renderApp';
import { pairRing } from '../support/ring';

const NO_CONSENT = { storeHealthData: false, aiInsights: false };

/** Adds a dose at 10:00 and moves the clock from 09:30 on. */
async function addIron({ userServices, controls }, elapsedHours = 1) {
  await userServices.medications.add(IRON);
  await userServices.reminders.requestPermission();
  await controls.clock.advance(elapsedHours * MS_PER_HOUR);
}

async function startBackgroundActivity(app) {
  await addIron(app);
  await pairRing(app, { shouldImport: false });
  await app.userServices.background.setKeepsRingConnected(true);
}

describe('medications', () => {
  it('adds the first one without a ring or consent, and requests the permission then', async () => {
    const { controls } = await renderApp({ consent: NO_CONSENT });
    await openTab('More');
    await pressControl('Medications');
    await pressControl('Add medication');
    await fillField('Name', ' Vitamin  D ');
    await pressControl('Add a time');
    expect(controls.push.getState().permissionRequestCount).toBe(0);

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Vitamin D, at 20:00' })).toBeOnTheScreen();
    expect(controls.push.getState().permissionRequestCount).toBe(1);
  });

  it('keeps the typed dose when the name is missing', async () => {
    await renderApp({ consent: NO_CONSENT });
    await openScreen('AddMedication');
    await fillField('Dose (optional)', '25 mg');

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a name of up to 80 characters.',
    );
    expect(screen.getByLabelText('Dose (optional)')).toHaveDisplayValue('25 mg');
  });

  it('marks a due dose on Today and undoes it in the log', async () => {
    await renderApp({ consent: NO_CONSENT, prepare: addIron });
    await pressControl('Taken');
    await openScreen('Medications');

    await pressControl('Undo, Iron');

    expect(await screen.findByText('25 mg · due at 10:00')).toBeOnTheScreen();
  });

  it('warns on Today while two doses of a medication are due', async () => {
    await renderApp({
      consent: NO_CONSENT,
      async prepare({ userServices, controls }) {
        await userServices.medications.add({ ...IRON, times: ['10:00', '14:00'] });
        await controls.clock.advance(5 * MS_PER_HOUR);
      },
    });

    expect(await screen.findByText(/Check when you last took it/)).toBeOnTheScreen();
  });

  it('corrects an automatic skip in the history', async () => {
    await renderApp({ consent: NO_CONSENT, prepare: (app) => addIron(app, 13) });
    await openScreen('DoseHistory');

    await pressControl('Iron, 25 mg · 10:00 dose skipped automatically');
    await pressControl('Taken');

    expect(await screen.findByRole('heading', { name: '1 of 1 dose taken' })).toBeOnTheScreen();
  });

  it('returns to the empty list after a deletion', async () => {
    await renderApp({ consent: NO_CONSENT, prepare: addIron });
    await openScreen('Medications');
    await pressControl(/25 mg · 10:00/);

    await pressControl('Delete medication');
    await pressControl('Delete');

    expect(
      await screen.findByRole('heading', { name: 'Keep track of every dose' }),
    ).toBeOnTheScreen();
  });

  it('uploads a dose that was marked from its notification', async () => {
    const { controls, userServices } = await renderApp({ prepare: addIron });

    const documents = await act(async () => {
      await controls.push.press(controls.push.getState().displayed[0].id, 'taken');
      await userServices.accountSync.syncNow();
      return listUserDocuments(userServices.user.id);
    });

    expect(documents.filter(({ path }) => path.includes('/doseLogs/'))).toMatchObject([
      { data: { status: 'taken' } },
    ]);
  });

  it('opens from a notification that launches the app', async () => {
    const app = await renderApp({ consent: NO_CONSENT, prepare: addIron });
    const { push } = app.controls;
    await act(() => stopPhone(app));
    await push.press(push.getState().displayed[0].id);

    await restartApp(app);

    expect(await screen.findByRole('heading', { name: 'Your medications' })).toBeOnTheScreen();
  });
});

it('returns from a stack screen to the tab of a pressed notification', async () => {
  const { controls, userServices } = await renderApp({ consent: NO_CONSENT, prepare: addIron });
  await openScreen('Medications');
  await act(() => userServices.reminders.notify({ kind: 'move' }));

  await act(() => controls.push.press('move'));
  await waitForTabTransition();

  expect(await screen.findByRole('tab', { name: 'Activity', selected: true })).toBeOnTheScreen();
});

describe('reminder settings', () => {
  it('saves a limit typed with full-width digits', async () => {
    const { userServices } = await renderApp({ consent: NO_CONSENT });
    await openScreen('Reminders');

    await fillField('Alert above', '１３５');
    await pressControl('Save');

    await screen.findByText('Saved');
    expect(await act(() => loadReminderSettings(userServices.store))).toMatchObject({
      hrHigh: 135,
    });
  });

  it('shows the accepted range beside an invalid limit', async () => {
    await renderApp({ consent: NO_CONSENT });
    await openScreen('Reminders');

    await fillField('Alert below', '400');
    await pressControl('Save');

    expect(await screen.findByText('Enter a whole number from 30 to 70.')).toBeOnTheScreen();
  });

  it('links to the system settings after a denied request', async () => {
    const { controls } = await renderApp({ consent: NO_CONSENT });
    controls.push.getState().permission = 'denied';
    await openScreen('Reminders');

    await pressControl('Move reminders', 'switch');
    await pressControl('Open settings');

    await waitFor(() =>
      expect(controls.push.getState().openedSettingsPages).toEqual(['notifications']),
    );
  });
});

it.each([
  ['sign-out', ({ auth }) => auth.signOut()],
  ['account deletion', ({ accountDeletion }) => accountDeletion.deleteAccount()],
])('ends notifications and the foreground service at %s', async (_event, endSession) => {
  const { controls, userServices } = await renderApp({
    consent: NO_CONSENT,
    prepare: startBackgroundActivity,
  });
  expect(controls.foregroundService.getNotification()).not.toBeNull();

  await act(() => endSession(userServices));

  await waitFor(() => expect(controls.foregroundService.getNotification()).toBeNull());
  expect(controls.push.getState()).toMatchObject({ pending: [], displayed: [] });
});
