import { act, screen } from '@testing-library/react-native';

import { listUserDocuments } from '../support/firestore';
import {
  advanceSeconds,
  finishWorkout,
  renderActivityTab,
  startWorkout,
} from '../support/workoutScreens';

/** The simulated wearer runs 164 steps a minute, and the default step length is 1.105 m. */
async function recordRunWithLocationDenied() {
  const app = await renderActivityTab(({ controls }) =>
    controls.location.settings.setState({ promptAnswer: 'denied' }),
  );
  await startWorkout('Run');
  await screen.findByText('Recording without a route');
  await advanceSeconds(app, 120);
  await finishWorkout();
  return app;
}

it('shows the distance from steps in place of a map', async () => {
  await recordRunWithLocationDenied();

  expect(screen.getByText('Distance from steps')).toBeOnTheScreen();
  expect(screen.getByText('0.36 km')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^Map of your route/ })).not.toBeOnTheScreen();
});

it('saves the workout to the account', async () => {
  const { userServices } = await recordRunWithLocationDenied();

  await act(() => userServices.accountSync.syncNow());

  const documents = await act(() => listUserDocuments(userServices.user.id));
  expect(documents.filter(({ path }) => path.includes('/workouts/'))).toMatchObject([
    { data: { type: 'run', steps: 328, distanceM: 362, distanceSource: 'steps' } },
  ]);
});
