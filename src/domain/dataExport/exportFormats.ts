/** @file Formats exported values as CSV and JSON text. */

import Papa from 'papaparse';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

const CSV_LINE_BREAK = '\r\n';
/** Papa Parse's own pattern misses multi-line text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const PLAIN_WORD_PATTERN = /^\w*$/;
const LIST_SEPARATOR = ', ';
/** The years 1973 to 2286. No stored quantity is this large, so such a number is an instant. */
const INSTANT_RANGE = { min: 1e11, max: 1e13 };

function convertInstant(value: number): number | string {
  const isInstant = value >= INSTANT_RANGE.min && value < INSTANT_RANGE.max;
  return isInstant ? new Date(value).toISOString() : value;
}

export function formatJson(value: unknown): string {
  return JSON.stringify(value, (_key, nestedValue: unknown) =>
    typeof nestedValue === 'number' ? convertInstant(nestedValue) : nestedValue,
  );
}

function escapeText(text: string): string {
  if (PLAIN_WORD_PATTERN.test(text)) return text;
  return Papa.unparse([[text]], { escapeFormulae: FORMULA_PATTERN });
}

function formatText(value: unknown): string {
  if (typeof value === 'string') return value;
  return Array.isArray(value) ? value.map(formatText).join(LIST_SEPARATOR) : formatJson(value);
}

// Nearly all cells are numbers or empty. They bypass Papa Parse, which takes three times as long.
function formatCell(value: unknown): number | string {
  if (value === null || value === undefined) return '';
  return typeof value === 'number' ? convertInstant(value) : escapeText(formatText(value));
}

/** Each row ends with a line break. Text that a spreadsheet would evaluate gets an apostrophe. */
export function formatCsvRows(rows: readonly (readonly unknown[])[]): string {
  return rows.map((row) => row.map(formatCell).join(',')).join(CSV_LINE_BREAK) + CSV_LINE_BREAK;
}
