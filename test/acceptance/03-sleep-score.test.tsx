import { processColor } from 'react-native';
import { screen } from '@testing-library/react-native';

import { renderSleepTab } from '../support/renderSleepTab';

function getComponentPoints(name) {
  const label = screen.getByLabelText(new RegExp(`^${name}: `)).props['aria-label'];
  return Number(/(\d+) out of 100/.exec(label)[1]);
}

it('draws the hypnogram of a 7 hour night in four stage colours', async () => {
  await renderSleepTab();

  const hypnogram = await screen.findByRole('img', { name: /^Sleep stages from/ });

  const bars = hypnogram.queryAll(({ type }) => type === 'RNSVGRect');
  expect(new Set(bars.map(({ props }) => props.fill.payload))).toEqual(
    new Set(['#FFD9A8', '#F59AC8', '#9DB4FF', '#7C6BFF'].map(processColor)),
  );
});

it('shows the score that the formula gives for the displayed components', async () => {
  await renderSleepTab();
  await screen.findByRole('heading', { name: 'What made your score' });

  const score =
    0.35 * getComponentPoints('Duration') +
    0.15 * getComponentPoints('Efficiency') +
    0.15 * getComponentPoints('Deep sleep') +
    0.15 * getComponentPoints('REM sleep') +
    0.1 * getComponentPoints('Time to fall asleep') +
    0.1 * getComponentPoints('Restfulness');

  expect(Math.round(score)).toBe(86);
  expect(screen.getByRole('button', { name: '86 Sleep score' })).toBeOnTheScreen();
});
