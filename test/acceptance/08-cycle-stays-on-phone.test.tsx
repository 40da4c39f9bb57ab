import { act, screen } from '@testing-library/react-native';

import { EXPORT_TYPES } from '../../src/domain/healthStore/dataTypes';
import { readLastNight } from '../../src/services/sleep/sleepReader';
import { interceptRequests } from '../support/accountPhones';
import { readSharedArchive } from '../support/exportArchive';
import { listUserDocuments } from '../support/firestore';
import { openScreen, pressControl, renderApp } from '../support/renderApp';
import { pairRing } from '../support/ring';

/** The field names, values and dates of `logCycleData`. The ring holds nothing from December. */
const CYCLE_DATA_PATTERN =
  /cycleEntr|cycleRemoved|"period"|"flow"|symptoms"|importedFrom|heavy"|cramps|2026-12-1\d/;

async function logCycleData({ controls }) {
  controls.healthStore.state.periodRecords = [
    { from: '2026-12-12', to: '2026-12-13', flow: 'heavy' },
  ];
  await openScreen('Cycle');
  await pressControl('Previous month');
  await pressControl('Dec 11, 2026');
  await pressControl('Heavy', 'radio');
  await pressControl('Cramps', 'checkbox');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Dec 11, 2026, Period' });
  await pressControl('Import from health store');
  await screen.findByRole('button', { name: 'Dec 13, 2026, Period' });
}

/** A new grant of consent uploads the records that the phone already holds. */
async function runEveryOutgoingPath(app) {
  const { consent, healthStore, healthExport, insight, accountSync, dataExport, store } =
    app.userServices;
  for (const type of [...EXPORT_TYPES, 'period']) await healthStore.enableType(type);
  await consent.save({ storeHealthData: true, aiInsights: true });
  await app.userServices.cycle.saveEntry({ id: '2026-12-14', flow: 'heavy', symptoms: ['cramps'] });
  app.controls.push.getState().permission = 'granted';
  await pairRing(app);
  await app.userServices.reminders.requestPermission();
  await insight.requestSummary((await readLastNight(store, app.controls.clock.getNow())).id);
  await dataExport.exportData({ signal: new AbortController().signal, onProgress: jest.fn() });
  await healthExport.exportNow();
  await accountSync.syncNow();
}

it('puts no cycle data in any document, request, export, health record, notification or log', async () => {
  const requests = interceptRequests();
  const app = await renderApp({ consent: { storeHealthData: false, aiInsights: false } });
  const { userServices, controls } = app;
  await logCycleData(app);
  await screen.unmount();

  await runEveryOutgoingPath(app);

  const outputs = {
    requests: requests.map(({ url, body }) => `${url} ${body}`).join('\n'),
    documents: JSON.stringify(await listUserDocuments(userServices.user.id)),
    archive: Object.entries(readSharedArchive(controls)).flat().join('\n'),
    healthRecords: JSON.stringify(controls.healthStore.state.exportedRecords),
    notifications: JSON.stringify(controls.push.getState()),
    errorLog: JSON.stringify(controls.calls.loggedErrors),
  };
  expect(outputs).toMatchObject({
    requests: expect.stringMatching(/syncSettings[^]*aiInsight/),
    documents: expect.stringContaining('syncSettings/current'),
    archive: expect.stringContaining('sleepSessions'),
    healthRecords: expect.stringContaining('dawnring/steps'),
    notifications: expect.stringContaining('fireAt'),
  });
  expect(Object.keys(outputs).filter((name) => CYCLE_DATA_PATTERN.test(outputs[name]))).toEqual([]);
});

it('changes no document of the account when period days are logged', async () => {
  const app = await renderApp({
    prepare: ({ userServices }) => userServices.accountSync.syncNow(),
  });
  const { user, accountSync } = app.userServices;
  const initialDocuments = await act(() => listUserDocuments(user.id));

  await logCycleData(app);
  await act(() => accountSync.syncNow());

  expect(await act(() => listUserDocuments(user.id))).toEqual(initialDocuments);
});
