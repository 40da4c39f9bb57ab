import { act, screen } from '@testing-library/react-native';

import { breathingStudyCollection } from '../../src/data/collections/breathingStudies';
import { applyNightResults, createStudy } from '../../src/domain/breathing/studyProgress';
import { listUserDocuments } from '../support/firestore';
import { openScreen, pressControl, renderApp, restartApp } from '../support/renderApp';
import { pairRing } from '../support/ring';

async function openActiveStudy() {
  const app = await renderApp({
    async prepare(phone) {
      await pairRing(phone, { shouldImport: false });
      await phone.userServices.breathing.startStudy();
      await phone.userServices.accountSync.syncNow();
    },
  });
  await openScreen('Breathing');
  return app;
}

it('offers pairing instead of the start button without a ring', async () => {
  await renderApp();

  await openScreen('Breathing');

  await screen.findByRole('heading', { name: 'How steady is your breathing?' });
  expect(screen.getByRole('button', { name: 'Pair ring' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start 3-night session' })).not.toBeOnTheScreen();
});

it('says that a study needs storage when consent is off', async () => {
  await renderApp({ consent: { storeHealthData: false, aiInsights: false } });

  await openScreen('Breathing');

  expect(await screen.findByText(/needs storage to save your three nights/)).toBeOnTheScreen();
});

it('shows until when it monitors after the wearer goes to bed', async () => {
  await openActiveStudy();

  await pressControl('I’m going to bed now');

  expect(await screen.findByText(/^Monitoring until 17:3\d/)).toBeOnTheScreen();
});

it('qualifies a normal result that covers a quarter of the sleep', async () => {
  const results = ['2027-01-05', '2027-01-06', '2027-01-07'].map((date) => ({
    night: { date, outcome: 'counted', sleepMin: 480, usableMin: 120, eventCount: 0 },
    eventTimes: [],
    hasRecording: true,
  }));
  const study = applyNightResults(createStudy(Date.parse('2027-01-04'), 'UTC'), results);
  await renderApp({
    prepare: ({ userServices }) =>
      userServices.store.getRepository(breathingStudyCollection).put([study]),
  });

  await openScreen('Breathing');

  await screen.findByRole('heading', { name: 'Normal in the part analyzed' });
  expect(screen.getByText('Only 25% of your sleep was analyzed')).toBeOnTheScreen();
});

it('lists a cancelled study without a result', async () => {
  await openActiveStudy();

  await pressControl('End session early');
  await pressControl('End session');
  await pressControl('Past sessions');
  await pressControl('Jan 8, 2027, Ended after 0 of 3 nights');

  expect(await screen.findByRole('heading', { name: 'No result' })).toBeOnTheScreen();
});

it('keeps the overnight breathing rate off after a restart', async () => {
  const app = await renderApp();
  await openScreen('Breathing');
  await pressControl('Overnight breathing rate', 'switch');
  await screen.findByRole('switch', { checked: false });

  await restartApp(app);
  await openScreen('Breathing');

  expect(await screen.findByRole('switch', { name: 'Overnight breathing rate' })).not.toBeChecked();
});

it('uploads the study to the account of its owner', async () => {
  const { userServices } = await openActiveStudy();

  const documents = await act(() => listUserDocuments(userServices.user.id));

  expect(documents.filter(({ path }) => path.includes('breathingStudies/'))).toMatchObject([
    { data: { state: 'active' } },
  ]);
});
