import { screen, waitFor } from '@testing-library/react-native';

import { createFakeHealthStore } from '../fakes/fakeHealthStore';
import { openScreen, pressControl, renderApp } from '../support/renderApp';
import { pairRing } from '../support/ring';

const NO_CONSENT = { storeHealthData: false, aiInsights: false };

describe('Cycle, without a ring or consent', () => {
  async function openCycle(periodDates) {
    await renderApp({
      consent: NO_CONSENT,
      async prepare({ userServices: { cycle } }) {
        for (const id of periodDates)
          await cycle.saveEntry({ id, flow: 'light', symptoms: ['acne'] });
      },
    });
    await openScreen('Cycle');
    await screen.findByText('Stored on this phone only');
  }

  it('shows a first estimate after the first entry', async () => {
    await openCycle([]);

    await pressControl('Log today');
    await pressControl('Medium', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Next one most likely Jan 30 – Feb 11')).toBeOnTheScreen();
    expect(screen.getByText('A first estimate')).toBeOnTheScreen();
  });

  it('opens a logged date with its flow and symptoms', async () => {
    await openCycle(['2027-01-02']);

    await pressControl('Jan 2, 2027, Period');

    expect(await screen.findByRole('radio', { name: 'Light' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Acne' })).toBeChecked();
  });

  it('reports a late period after the latest entry is removed', async () => {
    await openCycle(['2026-11-05', '2026-12-03', '2027-01-02']);

    await pressControl('Jan 2, 2027, Period');
    await pressControl('Remove entry');

    expect(await screen.findByText('8 days later than predicted')).toBeOnTheScreen();
  });

  it('is empty after a confirmed deletion', async () => {
    await openCycle(['2027-01-02']);

    await pressControl('Delete cycle data');
    await pressControl('Delete all entries');

    expect(await screen.findByText('Log your last period')).toBeOnTheScreen();
  });

  it('explains an import that finds no records', async () => {
    await openCycle([]);

    await pressControl('Import from health store');

    expect(await screen.findByText('No period records found')).toBeOnTheScreen();
  });
});

describe('Health store sync', () => {
  async function openSettings(storeState, options = {}) {
    const healthStore = createFakeHealthStore(storeState);
    await renderApp({ healthStore, ...options });
    await openScreen('HealthStoreSync');
    return healthStore;
  }

  it('shows the export that follows a ring sync', async () => {
    async function syncWithExportEnabled(app) {
      await app.userServices.healthStore.enableType('hr');
      await pairRing(app);
    }

    const healthStore = await openSettings({}, { prepare: syncWithExportEnabled });

    expect(await screen.findByText(/^Today, 09:3\d$/)).toBeOnTheScreen();
    expect(healthStore.listRecords('hr').at(-1).end).toBe(Date.parse('2027-01-08T08:00Z'));
  });

  it('links to the store after a denied request', async () => {
    const { state } = await openSettings({ grantsRequests: false });

    await pressControl('Sleep', 'switch');
    await pressControl('Open Health Connect');

    await waitFor(() => expect(state.settingsOpenCount).toBe(1));
  });

  it('explains a revoked permission', async () => {
    async function revokeStepsPermission({ userServices, controls }) {
      await userServices.healthStore.enableType('steps');
      controls.healthStore.state.grantedTypes = [];
    }

    await openSettings({}, { prepare: revokeStepsPermission });

    expect(await screen.findByText(/^Access was removed in Health Connect/)).toBeOnTheScreen();
  });

  it.each([
    ['unavailable', 'Health Connect isn’t available'],
    ['updateRequired', 'Health Connect needs an update'],
  ])('explains the availability %s', async (availability, expectedTitle) => {
    await openSettings({ availability });

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('says that the export needs storage consent', async () => {
    await openSettings({}, { consent: NO_CONSENT });

    expect(await screen.findByText('Turn on storage to export')).toBeOnTheScreen();
  });
});
