/** @file Formats exported values as CSV and JSON text. */

import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

const CSV_LINE_BREAK = '\r\n';
/** Papa Parse's own pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
/** The years 1973 to 2286. No stored quantity is this large, so such a number is an instant. */
const INSTANT_RANGE = { min: 1e11, max: 1e13 };

function convertInstant(value: unknown): unknown {
  const isInstant =
    typeof value === 'number' && value >= INSTANT_RANGE.min && value < INSTANT_RANGE.max;
  return isInstant ? new Date(value).toISOString() : value;
}

export function formatJson(value: unknown): string {
  return JSON.stringify(value, (_key, nestedValue) => convertInstant(nestedValue));
}

function formatCell(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? formatJson(value) : convertInstant(value);
}

/** Each row ends with a line break. Text that a spreadsheet would evaluate gets an apostrophe. */
export function formatCsvRows(rows: readonly (readonly unknown[])[]): string {
  const cells = rows.map((row) => row.map(formatCell));
  const options = { newline: CSV_LINE_BREAK, escapeFormulae: FORMULA_PATTERN };
  return Papa.unparse(cells, options) + CSV_LINE_BREAK;
}
