import { BODY } from '../../../../test/support/workout';
import { DEFAULT_PROFILE } from '../../account/profile';
import { getBody, getKcalPerMinute, getMaxHr, getZoneIndex } from '../body';

it.each([
  [null, 185],
  [1977, 170],
])('predicts the maximum heart rate for birthYear=%s', (birthYear, expectedMaxHr) => {
  expect(getMaxHr(getBody({ ...DEFAULT_PROFILE, birthYear }, '2027-01-08'))).toBe(expectedMaxHr);
});

it.each([
  [99, null],
  [100, 0],
  [119, 0],
  [120, 1],
  [140, 2],
  [160, 3],
  [180, 4],
  [215, 4],
])('puts %s bpm of a maximum of 200 in zone index %s', (bpm, expectedIndex) => {
  expect(getZoneIndex(bpm, 200)).toBe(expectedIndex);
});

it.each([
  ['male', 13.74],
  ['female', 9.4],
  [null, 11.57],
])('estimates the energy at 150 bpm for sex=%s', (sex, expectedKcal) => {
  expect(getKcalPerMinute(150, { ...BODY, sex })).toBeCloseTo(expectedKcal);
});

it('estimates at least the resting energy', () => {
  expect(getKcalPerMinute(45, { ...BODY, weightKg: 60 })).toBe(1);
});
