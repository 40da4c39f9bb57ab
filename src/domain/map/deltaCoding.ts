/** @file Delta coding of rows of integers, which makes paths and series compress well. */

/** `values` holds consecutive rows of `columnCount` integers. */
export function encodeDeltas(values: readonly number[], columnCount: number): number[] {
  return values.map((value, index) => value - (values[index - columnCount] ?? 0));
}

export function decodeDeltas(deltas: readonly number[], columnCount: number): number[] {
  const values = [...deltas];
  for (let index = columnCount; index < values.length; index += 1) {
    values[index] = (values[index] ?? 0) + (values[index - columnCount] ?? 0);
  }
  return values;
}
