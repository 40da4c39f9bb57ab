import { act, screen, waitFor } from '@testing-library/react-native';

import { createVirtualClock } from '../../dev/clock/virtualClock';
import { createWorkoutRepository } from '../../src/data/repositories/workoutRepository';
import { MS_PER_DAY } from '../../src/domain/time/units';
import { openScreen, openTab, pressControl, renderApp, restartApp } from '../support/renderApp';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/time';
import { createHeartRateEvents, createRunFixes, recordWorkout } from '../support/workout';
import {
  advanceSeconds,
  finishWorkout,
  renderActivityTab,
  startWorkout,
} from '../support/workoutScreens';

async function runForOneMinute() {
  const app = await renderActivityTab();
  await startWorkout('Run');
  await advanceSeconds(app, 60);
  return app;
}

async function openSavedRun() {
  const events = [...createRunFixes(0, 800), ...createHeartRateEvents(0, 800, 150)];
  const run = recordWorkout(events, 800, { start: Date.parse('2027-01-07T17:00:00Z') });
  const app = await renderActivityTab(({ userServices }) =>
    createWorkoutRepository(userServices.store, userServices.platform.clock).save(run),
  );
  await pressControl(/Run\s*2\.40\skm\s*Yesterday\s*13:20/);
  await screen.findByRole('img', { name: 'Map of your route, 2.40 km' });
  return app;
}

it('shows no heart rate after the ring disconnects', async () => {
  const { controls } = await runForOneMinute();
  await screen.findByLabelText(/^Heart rate: \d+ bpm$/);

  await act(() => controls.simulator.radio.setInRange(false));

  expect(await screen.findByLabelText('Heart rate: Not measured')).toHaveTextContent('— bpm');
});

it('returns to a paused workout through the bar of another screen', async () => {
  await runForOneMinute();
  await pressControl('Pause');
  await pressControl('Back');
  await openScreen('Language');

  await pressControl('Run, Paused');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('offers to save a workout after process termination', async () => {
  await restartApp(await runForOneMinute());

  await pressControl('Save workout');

  expect(await screen.findByLabelText('Duration 1:00')).toBeOnTheScreen();
});

it('stops the location updates while an account deletion waits for a connection', async () => {
  const { controls, userServices } = await renderApp({
    consent: { storeHealthData: false, aiInsights: false },
  });
  await act(() => userServices.workout.begin('run'));
  await waitFor(() => expect(controls.location.isUpdating()).toBe(true));
  await act(() => controls.setOnline(false));

  await act(() => expect(userServices.accountDeletion.deleteAccount()).rejects.toThrow('pending'));

  expect(controls.location.isUpdating()).toBe(false);
});

it('explains the missing distance of a ride without location', async () => {
  const app = await renderActivityTab(({ controls }) =>
    controls.location.settings.setState({ promptAnswer: 'denied' }),
  );
  await startWorkout('Cycle');
  await advanceSeconds(app, 30);

  await finishWorkout();

  expect(screen.getByText('There was no GPS during this ride.')).toBeOnTheScreen();
});

it('changes the scale bar when the map is zoomed', async () => {
  await openSavedRun();
  await screen.findByText('500 m');

  await pressControl('Zoom in');

  expect(await screen.findByText('200 m')).toBeOnTheScreen();
});

it('shares a route as GPX', async () => {
  const { controls } = await openSavedRun();

  await pressControl('Share as GPX');

  await waitFor(() =>
    expect(controls.calls.sharedFiles).toEqual([
      {
        name: 'dawnring-run-2027-01-07.gpx',
        mimeType: 'application/gpx+xml',
        content: expect.stringContaining('<trkpt'),
      },
    ]),
  );
});

it('invites a first workout after the only one is deleted', async () => {
  const app = await openSavedRun();

  await pressControl('Delete workout');
  await pressControl('Delete');
  await advanceSeconds(app, 1);

  expect(await screen.findByText('Start your first workout')).toBeOnTheScreen();
});

it('says that an open workout is gone after a deletion elsewhere', async () => {
  const app = await openSavedRun();
  const workouts = createWorkoutRepository(app.userServices.store, app.services.platform.clock);

  await act(async () => workouts.remove((await workouts.listRecent(1))[0].id));
  await advanceSeconds(app, 1);

  expect(await screen.findByText('This workout is no longer here')).toBeOnTheScreen();
});

it('updates the relative date of a listed workout after midnight', async () => {
  const { controls } = await openSavedRun();
  await pressControl('Back');
  await act(() => controls.setForeground(false));
  await act(() => controls.simulator.radio.setInRange(false));
  await act(() => controls.clock.advance(MS_PER_DAY));

  await act(() => controls.setForeground(true));

  expect(await screen.findByRole('button', { name: /Run.*Thu, Jan 7/ })).toBeOnTheScreen();
});

describe('while a workout is recording', () => {
  async function renderWithWorkout(storeHealthData) {
    const { userServices } = await renderApp({
      clock: createVirtualClock(Date.parse(DEFAULT_NOW), DEFAULT_TIME_ZONE),
      consent: { storeHealthData, aiInsights: false },
    });
    await act(() => userServices.workout.begin('strength'));
  }

  it.each([
    [true, /You can resume or save it when you next sign in/],
    [false, 'Your workout in progress will be discarded.'],
  ])('warns before sign-out with storeHealthData=%s', async (storeHealthData, expectedWarning) => {
    await renderWithWorkout(storeHealthData);
    await openTab('More');

    await pressControl('Sign out');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedWarning);
  });

  it('warns that a withdrawal discards the workout', async () => {
    await renderWithWorkout(true);
    await openScreen('Privacy');

    await pressControl('Store health data', 'switch');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Your workout in progress will be discarded.',
    );
  });
});
