import { act, screen, waitFor } from '@testing-library/react-native';

import { readSharedArchive } from '../support/exportArchive';
import { readUserDocument } from '../support/firestore';
import { fillField, openScreen, openTab, pressControl, renderApp } from '../support/renderApp';

const NO_CONSENT = { storeHealthData: false, aiInsights: false };

async function uploadOldSample({ userServices }) {
  const ts = Date.parse('2025-03-01T10:00Z');
  await userServices.samples.put([{ type: 'hr', source: 'ring', ts, value: 61 }]);
  await userServices.accountSync.syncNow();
}

async function disconnectNetwork({ controls, userServices }) {
  await userServices.accountSync.syncDueChanges();
  controls.setOnline(false);
}

async function openWithdrawalSheet() {
  await openScreen('Privacy');
  await pressControl('Store health data', 'switch');
}

describe('consent', () => {
  it('saves a later grant in the account', async () => {
    const { userServices } = await renderApp({ consent: NO_CONSENT });
    await openScreen('Privacy');

    await pressControl('Store health data', 'switch');

    await screen.findByRole('switch', { name: 'AI sleep insights', disabled: false });
    const consent = await act(() => readUserDocument(userServices.user.id, 'consent/current'));
    expect(consent.storeHealthData).toBe(true);
  });

  it('refuses a grant while offline', async () => {
    await renderApp({ consent: NO_CONSENT, prepare: disconnectNetwork });
    await openScreen('Privacy');

    await pressControl('Store health data', 'switch');

    expect(await screen.findByRole('alert')).toHaveTextContent('Needs a connection');
    expect(screen.getByRole('switch', { name: 'Store health data' })).not.toBeChecked();
  });

  it('shows an offline withdrawal as pending until the server has deleted the data', async () => {
    const { controls, userServices } = await renderApp({ prepare: uploadOldSample });
    await act(() => controls.setOnline(false));
    await openWithdrawalSheet();
    await pressControl('Turn off and delete');
    await screen.findByText('Deletion pending');

    await act(() => controls.setOnline(true));

    await waitFor(() => expect(screen.queryByText('Deletion pending')).not.toBeOnTheScreen());
    expect(
      await act(() => readUserDocument(userServices.user.id, 'samples/2025-03-01')),
    ).toBeNull();
  });

  it('exports samples older than 90 days from the withdrawal sheet', async () => {
    const { controls } = await renderApp({ prepare: uploadOldSample });
    await openWithdrawalSheet();

    await pressControl('Export my data first');
    await pressControl('Create export');

    await screen.findByText('Export created');
    expect(readSharedArchive(controls)['csv/samples/2025.csv']).toContain(
      '2025-03-01T10:00:00.000Z,ring,61',
    );
  });
});

it('says what an export lacks while offline', async () => {
  await renderApp({ prepare: disconnectNetwork });

  await openScreen('DataExport');

  expect(await screen.findByText(/lacks detailed readings older than 90 days/)).toBeOnTheScreen();
});

it('shows the offline notice on Today', async () => {
  await renderApp({ prepare: disconnectNetwork });

  expect(await screen.findByText('Saved here. It uploads when you’re back.')).toBeOnTheScreen();
});

it('lists an upload in the upload log', async () => {
  await renderApp({ prepare: uploadOldSample });

  await openScreen('UploadLog');

  expect(await screen.findByText('Ring readings, by day')).toBeOnTheScreen();
});

it('opens the privacy policy before sign-in', async () => {
  await renderApp({ isSignedOut: true });

  await pressControl('Privacy policy', 'link');

  expect(await screen.findByRole('heading', { name: 'With storage off' })).toBeOnTheScreen();
});

it('warns about a pending upload before sign-out', async () => {
  const { userServices } = await renderApp({ prepare: disconnectNetwork });
  await act(() => userServices.profile.update({ weightKg: 70 }));
  await openTab('More');

  await pressControl('Sign out');

  expect(await screen.findByText(/1 change isn’t in your account yet/)).toBeOnTheScreen();
});

describe('profile', () => {
  it('stores imperial entries in metric units', async () => {
    const { userServices } = await renderApp({ consent: NO_CONSENT });
    await openScreen('Profile');
    await pressControl('Imperial', 'radio');
    await fillField('Height (feet)', '5');
    await fillField('Height (inches)', '10');

    await pressControl('Save');

    await screen.findByText('Saved');
    expect(await userServices.profile.read()).toMatchObject({
      heightCm: 177.8,
      unitSystem: 'imperial',
      goals: { distanceM: 6000 },
    });
  });

  it('shows the accepted range beside an invalid field', async () => {
    await renderApp({ consent: NO_CONSENT });
    await openScreen('Profile');
    await fillField('Weight', '7000');

    await pressControl('Save');

    expect(await screen.findByText('Enter a number from 25 to 300.')).toBeOnTheScreen();
  });

  it('asks before discarding a changed unit system', async () => {
    await renderApp({ consent: NO_CONSENT });
    await openScreen('Profile');
    await pressControl('Imperial', 'radio');

    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});
