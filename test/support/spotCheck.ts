/** @file Runs a heart rate spot check through the screens of a rendered app with a paired ring. */

import { act, screen } from '@testing-library/react-native';

import { SPOT_CHECK_DURATION_MS } from '../../src/domain/spotCheck/spotCheck';
import { MS_PER_HOUR } from '../../src/domain/time/units';
import { openTab, pressControl } from './renderApp';

export async function startSpotCheck() {
  await openTab('Heart');
  await pressControl('Spot check');
  await pressControl('Start');
  await screen.findByText('Warming up');
}

/** Ends on the result. */
export async function completeSpotCheck({ controls: { clock, simulator } }, heartRate) {
  await startSpotCheck();
  const start = clock.getNow();
  simulator.wearer.override({ start, end: start + MS_PER_HOUR, heartRate });
  await act(() => clock.advance(SPOT_CHECK_DURATION_MS));
  await screen.findByRole('button', { name: 'Measure again' });
}
