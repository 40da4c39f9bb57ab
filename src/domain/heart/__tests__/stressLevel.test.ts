import { getStressLevel } from '../stressLevel';

it.each([
  [29, 'relaxed'],
  [30, 'moderate'],
  [59, 'moderate'],
  [60, 'high'],
])('classifies a stress of %i as %s', (stress, expectedLevel) => {
  expect(getStressLevel(stress)).toBe(expectedLevel);
});
