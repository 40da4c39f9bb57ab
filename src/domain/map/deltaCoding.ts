/** @file Delta coding of rows of integers, which makes paths and series compress well. */

/** `values` holds consecutive rows of `columnCount` integers. */
export function encodeDeltas(values: readonly number[], columnCount: number): number[] {
  return values.map((value, index) => value - (values[index - columnCount] ?? 0));
}

export function decodeDeltas(deltas: readonly number[], columnCount: number): number[] {
  const values: number[] = [];
  for (const delta of deltas) values.push(delta + (values[values.length - columnCount] ?? 0));
  return values;
}
