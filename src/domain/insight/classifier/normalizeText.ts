/** @file Reduces a question to lower-case words without accents and simplified Chinese characters. */

import { simplifyCharacter } from './traditionalCharacters';

export function normalizeText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]|['’`]/g, '')
      // A letter repeated for emphasis, as in "helppp".
      .replace(/([a-y])\1{2,}/g, '$1')
      .replace(/[\u4e00-\u9fff]/g, simplifyCharacter)
      .replace(/[^a-z0-9\u4e00-\u9fff]+/g, ' ')
      // Chinese has no spaces between words, so a typed one must not split a term.
      .replace(/([\u4e00-\u9fff]) (?=[\u4e00-\u9fff0-9])|([0-9]) (?=[\u4e00-\u9fff])/g, '$1$2')
      .trim()
  );
}
