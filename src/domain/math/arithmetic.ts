/** @file Arithmetic that several calculations share. */

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0. JSON does the same, so a stored result equals a recomputed one.
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount + 0;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getDotProduct(a: readonly number[], b: readonly number[]): number {
  return a.reduce((total, value, index) => total + value * (b[index] ?? 0), 0);
}
