/** @file Corrects words that misspell a term of a lexicon. */

import { greatest } from 'd3-array';

/** In a shorter word, a replaced or missing letter usually gives another valid word. */
const MIN_ANY_EDIT_LENGTH = 5;
const MIN_STEM_LENGTH = 6;
const MIN_WORD_LENGTH = 3;

export type VocabularyEntry = { text: string; phoneticKey: string; isStem: boolean };

/** Equal for spellings that sound alike, such as "ahogo" and "aogo" or "sleep" and "slep". */
function getPhoneticKey(word: string): string {
  return word
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/qu|c(?!h)/g, 'k')
    .replace(/(^|[aeiou])h/g, '$1')
    .replace(/v/g, 'b')
    .replace(/(.)\1+/g, '$1');
}

/** One edit apart, with the same first letter. */
function isTypingError(typed: string, expected: string): boolean {
  const index = [...expected].findIndex((letter, position) => letter !== typed[position]);
  if (index === 0) return false;

  const prefixLength = index === -1 ? expected.length : index;
  const typedRest = typed.slice(prefixLength);
  const expectedRest = expected.slice(prefixLength);
  const isTransposition =
    typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2) === expectedRest;
  const isSubstitution = typedRest.slice(1) === expectedRest.slice(1);
  const isInsertion = typedRest.slice(1) === expectedRest;
  const isOmission = typedRest === expectedRest.slice(1);
  return (
    isTransposition ||
    (expected.length >= MIN_ANY_EDIT_LENGTH && (isSubstitution || isInsertion || isOmission))
  );
}

function isMisspelling(word: string, { text, isStem }: VocabularyEntry): boolean {
  if (!isStem || text.length < MIN_STEM_LENGTH) return isTypingError(word, text);
  return [0, 1].some((extraLength) =>
    isTypingError(word.slice(0, text.length + extraLength), text),
  );
}

export function listVocabulary(terms: string): VocabularyEntry[] {
  return [...new Set(terms.match(/[a-z]{3,}\*?/g))].map((word) => ({
    text: word.replace('*', ''),
    phoneticKey: getPhoneticKey(word.replace('*', '')),
    isStem: word.endsWith('*'),
  }));
}

export function listUnknownWords(text: string, vocabulary: readonly VocabularyEntry[]): string[] {
  const isKnown = (word: string): boolean =>
    vocabulary.some((entry) =>
      entry.isStem && entry.text.length >= MIN_ANY_EDIT_LENGTH
        ? word.startsWith(entry.text)
        : word === entry.text,
    );
  return (text.match(/[a-z]+/g) ?? []).filter(
    (word) => word.length >= MIN_WORD_LENGTH && !isKnown(word),
  );
}

/** Returns the longest of `entries` that `word` can be a misspelling of, or else `word`. */
export function correctWord(word: string, entries: readonly VocabularyEntry[]): string {
  const key = getPhoneticKey(word);
  const isPhoneticMatch = ({ phoneticKey, isStem }: VocabularyEntry): boolean =>
    isStem && phoneticKey.length >= MIN_ANY_EDIT_LENGTH
      ? key.startsWith(phoneticKey)
      : key === phoneticKey;
  const candidates = entries.filter(
    (entry) => isPhoneticMatch(entry) || isMisspelling(word, entry),
  );
  return greatest(candidates, ({ text }) => text.length)?.text ?? word;
}
