import { screen, waitFor } from '@testing-library/react-native';

import { fillField, openScreen, openTab, pressControl, renderApp } from '../support/renderApp';
import { repeatDay, storeMedication, storeSleeps, storeSummaries } from '../support/reports';
import { createSleepRecord } from '../support/sleep';

function renderWithHistory(lastNight = {}) {
  return renderApp({
    async prepare({ userServices }) {
      await storeSummaries(userServices, '2027-01-08', [...repeatDay(16), lastNight]);
      await storeSleeps(userServices, [
        createSleepRecord('2026-12-28T22:00+01:00'),
        createSleepRecord('2026-12-31T02:00+01:00', [['light', 200]]),
        createSleepRecord('2027-01-07T23:00+01:00'),
      ]);
      await storeMedication(userServices, '2027-01-01T09:00+01:00');
      await userServices.accountSync.syncNow();
    },
  });
}

it('names the body signals on Today', async () => {
  await renderWithHistory({ restingHr: 64, tempC: 37.1 });

  expect(await screen.findByText('9 bpm above usual')).toBeOnTheScreen();
  expect(screen.getByText('0.8 °C above usual')).toBeOnTheScreen();
});

it('tags a night from the Sleep tab in two presses', async () => {
  await renderWithHistory();
  await openTab('Sleep');

  await pressControl('Tag the evening before, No tags');
  await pressControl('Alcohol', 'checkbox');

  expect(await screen.findByRole('checkbox', { name: 'Alcohol', checked: true })).toBeOnTheScreen();
});

it('says what would help a new custom tag', async () => {
  await renderWithHistory();
  await openScreen('Patterns');
  await pressControl('Tag yesterday evening, No tags');
  await pressControl('New tag');

  await fillField('Tag name', 'Sauna');
  await pressControl('Add tag');
  await pressControl('Done');

  expect(await screen.findByText(/^It takes 5 more nights with this tag/)).toBeOnTheScreen();
});

it('opens an earlier week', async () => {
  await renderWithHistory();
  await openScreen('WeeklyReport');

  await pressControl('Previous week');

  expect(await screen.findByText('You slept 7h 20m a night, over 4 nights.')).toBeOnTheScreen();
});

it('opens the best night of the week on the Sleep tab', async () => {
  await renderWithHistory();
  await openTab('Sleep');
  await openScreen('WeeklyReport');

  await pressControl(/^Best night, Tuesday/);

  const name = 'Sleep stages from 22:00 to 05:00';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

it('opens the comparison of a medication start, which claims no cause', async () => {
  await renderWithHistory();
  await openScreen('MedicationChanges');

  await pressControl(/^Iron, 14 mg/);

  expect(await screen.findByText('This doesn’t show a cause')).toBeOnTheScreen();
});

it('shares a PDF with the chosen period and sections', async () => {
  const { controls } = await renderWithHistory();
  await openScreen('ProfessionalReport');
  await pressControl('90 days', 'radio');
  await pressControl('Medication adherence', 'switch');

  await pressControl('Share PDF');

  await waitFor(() => expect(controls.calls.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', { name: 'Share PDF', busy: false });
  expect(controls.calls.sharedFiles).toMatchObject([
    { name: 'dawnring-2026-10-11-to-2027-01-08.pdf', content: expect.stringContaining('Iron') },
  ]);
});

it.each(['WeeklyReport', 'ProfessionalReport', 'MedicationChanges'])(
  'says that %s needs storage while consent is off',
  async (routeName) => {
    await renderApp({ consent: { storeHealthData: false, aiInsights: false } });

    await openScreen(routeName);

    expect(await screen.findByText('Reports come from your history')).toBeOnTheScreen();
  },
);
