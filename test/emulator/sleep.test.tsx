import { act, screen } from '@testing-library/react-native';

import { MS_PER_HOUR } from '../../src/domain/time/units';
import { openScreen, openTab, pressControl, waitForTabTransition } from '../support/renderApp';
import { renderSleepTab } from '../support/renderSleepTab';
import { createSleepRecord } from '../support/sleep';

function findHypnogram(timeRange) {
  return screen.findByRole('img', { name: `Sleep stages from ${timeRange}` });
}

function setEarlierNight({ wearer }) {
  wearer.setSleep({ start: Date.parse('2027-01-06T22:10+01:00'), stages: [['light', 240]] });
}

async function renderWithNap() {
  const { userServices } = await renderSleepTab();
  const nap = createSleepRecord('2027-01-08T08:00+01:00', [['light', 40]]);
  await act(() => userServices.history.importRingHistory({ samples: [], sleepRecords: [nap] }));
}

it('asks for a first night when none is recorded', async () => {
  await renderSleepTab({ shouldImport: false });

  expect(await screen.findByText('Wear your ring tonight')).toBeOnTheScreen();
});

it('asks for a sync when the ring has been out of range since just after midnight', async () => {
  const { controls } = await renderSleepTab({
    now: '2027-01-08T00:30:00+01:00',
    shouldImport: false,
  });

  await act(async () => {
    controls.simulator.radio.setInRange(false);
    await controls.clock.advance(7 * MS_PER_HOUR);
  });

  expect(await screen.findByText('Your sleep hasn’t synced yet')).toBeOnTheScreen();
});

it('opens the night that is selected in the calendar', async () => {
  await renderSleepTab({ prepareSimulator: setEarlierNight });

  await pressControl('Pick a night, Last night');
  await pressControl('Jan 7, 2027, Sleep recorded');

  expect(await findHypnogram('22:10 to 02:10')).toBeOnTheScreen();
});

it('opens the night of the date parameter', async () => {
  await renderSleepTab({ prepareSimulator: setEarlierNight });

  await openScreen('Tabs', { screen: 'Sleep', params: { date: '2027-01-07' } });

  expect(await findHypnogram('22:10 to 02:10')).toBeOnTheScreen();
});

it('opens the trend of an earlier score at its own date', async () => {
  await renderSleepTab({ prepareSimulator: setEarlierNight });
  await pressControl('Previous day');
  await findHypnogram('22:10 to 02:10');

  await pressControl(/^\d+ Sleep score$/);

  expect(await screen.findByRole('img', { name: '47 Yesterday' })).toBeOnTheScreen();
});

it('shows a nap without a score', async () => {
  await renderWithNap();

  await pressControl('Nap · 40m, 08:00 – 08:40');

  await findHypnogram('08:00 to 08:40');
  expect(screen.queryByText('What made your score')).not.toBeOnTheScreen();
});

it('opens the main sleep from the morning brief after a nap was selected', async () => {
  await renderWithNap();
  await pressControl('Nap · 40m, 08:00 – 08:40');
  await openTab('Today');

  await pressControl(/Morning brief/);
  await waitForTabTransition();

  expect(await findHypnogram('23:00 to 06:00')).toBeOnTheScreen();
});

it('keeps a corrected start after the next sync', async () => {
  const { userServices } = await renderSleepTab();
  await pressControl(/^Edit sleep/);
  await pressControl('Fell asleep, 23:00');
  await pressControl('+1h');
  await pressControl('Save');
  await screen.findByText('You edited these times');

  await act(() => userServices.ring.sync());

  await pressControl('Previous day');
  await pressControl('Next day');
  expect(await findHypnogram('00:00 to 06:00')).toBeOnTheScreen();
});

it('rejects an end in the future', async () => {
  await renderSleepTab({ now: '2027-01-08T06:45:00+01:00' });
  await pressControl(/^Edit sleep/);

  await pressControl('Woke up, 06:00');
  await pressControl('+1h');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Pick a time that has already passed.',
  );
});

it('restores a deleted sleep', async () => {
  await renderSleepTab();
  await pressControl(/^Edit sleep/);
  await pressControl('I wasn’t asleep');
  await pressControl('Delete sleep');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: '86 Sleep score' })).toBeOnTheScreen();
});
