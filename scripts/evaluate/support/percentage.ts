/** @file The share of items that match a predicate. */

import { roundToDecimals } from '../../../src/domain/math/arithmetic';

export function calculatePercentage<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  return roundToDecimals((100 * items.filter(isMatch).length) / items.length, 1);
}
