import { act, screen } from '@testing-library/react-native';

import { nightRecordingsValue } from '../../src/data/collections/breathingValues';
import { MS_PER_DAY } from '../../src/domain/time/units';
import { BEDTIME, createNightRecording } from '../support/breathing';
import { openTab, pressControl, renderApp } from '../support/renderApp';
import { pairRing } from '../support/ring';

const EVENT_COUNTS = [14, 19, 15];

/**
 * The sleeps come from the ring. Checkpoints replace 18 hours of pulse frames, whose processing
 * src/services/breathing/__tests__/simulatedNight.test.ts covers.
 */
async function recordThreeNights({ controls, userServices }) {
  const recordings = EVENT_COUNTS.map((eventCount, dayIndex) =>
    createNightRecording({ start: BEDTIME + dayIndex * MS_PER_DAY, recordedMin: 360, eventCount }),
  );
  for (const { start } of recordings)
    controls.simulator.wearer.setSleep({ start, stages: [['light', 360]] });
  await userServices.store.getValue(nightRecordingsValue).write(recordings);
  await controls.clock.advance(3 * MS_PER_DAY);
  await userServices.ring.sync();
}

it('shows 2.7 events per hour and the normal band for 48 events in 3 nights of 6 hours', async () => {
  const app = await renderApp({ prepare: (phone) => pairRing(phone, { shouldImport: false }) });
  await openTab('More');
  await pressControl('Breathing monitoring');
  await pressControl('Start 3-night session');
  await screen.findByRole('heading', { name: 'Night 1/3' });

  await act(() => recordThreeNights(app));

  expect(await screen.findByRole('img', { name: '2.7 events per hour' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Normal' })).toBeOnTheScreen();
  expect(screen.getByText('48 disturbances · 18h analyzed')).toBeOnTheScreen();
});
