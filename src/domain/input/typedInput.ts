/** @file Normalizes text and numbers as people type them. */

import { z } from 'zod';

/** Soft hyphens, zero-width spaces and direction marks of pasted text. Emoji need U+200D. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069]/g;

export const VISIBLE_CHARACTER_PATTERN = /[\p{L}\p{N}\p{S}]/u;

export function normalizeWhiteSpace(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Also converts full-width characters to their standard form. */
export function normalizeText(text: string): string {
  return normalizeWhiteSpace(text.normalize('NFKC'));
}

/** For values that never contain a space. A Chinese keyboard types `。` for a full stop. */
export function normalizeToken(text: string): string {
  return normalizeText(text).replace(/ /g, '').replace(/。/g, '.');
}

/**
 * Accepts a comma or a point as the decimal or grouping separator. No field of the app has three
 * decimals, so a separator before exactly three digits is a grouping separator.
 * Returns null when `text` is not a non-negative number.
 */
export function parseTypedNumber(text: string): number | null {
  const token = normalizeToken(text);
  if (/^[1-9]\d{0,2}([.,]\d{3})+$/.test(token)) return Number(token.replace(/[.,]/g, ''));
  if (/^(\d+([.,]\d*)?|[.,]\d+)$/.test(token)) return Number(token.replace(',', '.'));
  return null;
}

type NumberLimits = { min: number; max: number; isInteger?: boolean };

/** A form field that parses typed text into a number within `limits`. */
export function createTypedNumberSchema(limits: NumberLimits): z.ZodType<number, string> {
  const numberSchema = limits.isInteger ? z.int() : z.number();
  return z.string().transform(parseTypedNumber).pipe(numberSchema.min(limits.min).max(limits.max));
}
