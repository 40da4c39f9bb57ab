/** @file Keeps a record on screen after its deletion, while that screen closes. */

import { useState } from 'react';

/** Returns `value`, or the last one that was neither null nor undefined. */
export function useLastDefined<Value extends object>(
  value: Value | null | undefined,
): Value | null {
  const [lastValue, setLastValue] = useState(value ?? null);
  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
