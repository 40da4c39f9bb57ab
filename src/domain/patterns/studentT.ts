/** @file Critical values of Student's t distribution, which simple-statistics lacks. */

import { probit } from 'simple-statistics';

/** With fewer, the expansion in `getCriticalT` underestimates the critical value. */
export const MIN_DEGREES_OF_FREEDOM = 10;

/**
 * The value that |t| exceeds with probability `errorRate`, by the Cornish-Fisher expansion of the
 * normal quantile.
 */
export function getCriticalT(errorRate: number, degreesOfFreedom: number): number {
  const z = probit(1 - errorRate / 2);
  return (
    z +
    (z ** 3 + z) / (4 * degreesOfFreedom) +
    (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * degreesOfFreedom ** 2) +
    (3 * z ** 7 + 19 * z ** 5 + 17 * z ** 3 - 15 * z) / (384 * degreesOfFreedom ** 3)
  );
}
