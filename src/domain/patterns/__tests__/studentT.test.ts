import { getCriticalT } from '../studentT';

it.each([
  [0.05, 10, 2.228],
  [0.01, 20, 2.845],
  [0.001, 15, 4.073],
  [0.001, 60, 3.46],
  [0.0002, 10, 5.694],
])(
  'is within 1 percent of the table at errorRate=%d and degreesOfFreedom=%d',
  (errorRate, degreesOfFreedom, expected) => {
    expect(Math.abs(getCriticalT(errorRate, degreesOfFreedom) / expected - 1)).toBeLessThan(0.01);
  },
);
