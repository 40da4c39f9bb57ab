import { calculateBaseline, getBaseline, getRangePosition } from '../baseline';

function getRestingHrBaseline(valuesByDate) {
  const summaries = Object.entries(valuesByDate).map(([id, restingHr]) => ({ id, restingHr }));
  return getBaseline(summaries, 'restingHr', '2027-01-16');
}

it('is the median of the previous 14 days', () => {
  const baseline = getRestingHrBaseline({
    '2027-01-01': 90,
    '2027-01-02': 50,
    '2027-01-10': 52,
    '2027-01-15': 60,
    '2027-01-16': 90,
  });

  expect(baseline.median).toBe(52);
});

it('needs three measured days', () => {
  expect(
    getRestingHrBaseline({ '2027-01-13': 50, '2027-01-14': null, '2027-01-15': 52 }),
  ).toBeNull();
});

it('gives a constant series the minimum usual range', () => {
  expect(calculateBaseline([50, 50, 50], 2)).toEqual({ median: 50, spread: 2, low: 47, high: 53 });
});

it('is not widened by one outlier', () => {
  expect(calculateBaseline([46, 48, 50, 52, 120], 2).spread).toBeCloseTo(2.97);
});

it.each([
  [46, 'below'],
  [47, 'usual'],
  [53, 'usual'],
  [54, 'above'],
])('classifies %i as %s for a usual range of 47 to 53', (value, expected) => {
  expect(getRangePosition(value, { low: 47, high: 53 })).toBe(expected);
});
