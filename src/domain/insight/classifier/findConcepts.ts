/** @file Finds the concepts that a text expresses, in any of the three languages. */

import type { Locale } from '../../account/locale';
import { enSafety } from './lexicons/enSafety';
import { enTopics } from './lexicons/enTopics';
import { esSafety } from './lexicons/esSafety';
import { esTopics } from './lexicons/esTopics';
import type { Concept, Lexicon } from './lexicons/Lexicon';
import { ROUTINE_WORDS } from './lexicons/routineWords';
import { zhSafety } from './lexicons/zhSafety';
import { zhTopics } from './lexicons/zhTopics';
import { normalizeText } from './normalizeText';
import { correctWord, listUnknownWords, listVocabulary, type VocabularyEntry } from './spelling';

const LEXICONS: Record<Locale, Lexicon> = {
  en: { ...enSafety, ...enTopics },
  es: { ...esSafety, ...esTopics },
  zh: { ...zhSafety, ...zhTopics },
};

const CONCEPTS = Object.keys(LEXICONS.en) as Concept[];

/** Lists of unrelated single words, with which correction would read "noise" as "noose". */
const UNCORRECTED_CONCEPTS: readonly Concept[] = [
  'distress',
  'discomfort',
  'bodyPart',
  'impairment',
  'severity',
  'otherPerson',
  'wearerSleep',
  'statement',
  'sensation',
  'interrogative',
  'present',
  'intake',
  'excess',
  'nextStep',
  'unrelated',
  'task',
  'smallTalk',
  'idiom',
  'longTerm',
  'mildness',
  'device',
];

type Matcher = {
  concept: Concept;
  pattern: RegExp;
  vocabulary: Record<'en' | 'es', VocabularyEntry[]>;
};

// Compiled on first use, to keep the work out of the app's launch.
let matchers: Matcher[] | undefined;
let fullVocabulary: VocabularyEntry[] | undefined;

function joinTerms(terms: string): string {
  return terms.trim().split(/,\s*/).join('|');
}

function compilePattern(concept: Concept): RegExp {
  const words = joinTerms(`${LEXICONS.en[concept]}, ${LEXICONS.es[concept]}`)
    .replace(/([a-z])\*/g, '$1[a-z]*')
    .replaceAll(' ~ ', '(?: \\w+){0,3} ');
  const characters = joinTerms(LEXICONS.zh[concept]).replaceAll('~', '.{0,4}');
  return new RegExp(`\\b(?:${words})\\b|${characters}`);
}

function createMatcher(concept: Concept): Matcher {
  return {
    concept,
    pattern: compilePattern(concept),
    vocabulary: {
      en: listVocabulary(LEXICONS.en[concept]),
      es: listVocabulary(LEXICONS.es[concept]),
    },
  };
}

/** Returns normalized `text` without the terms of `concepts`. */
export function removeConcepts(text: string, concepts: readonly Concept[]): string {
  matchers ??= CONCEPTS.map(createMatcher);
  return matchers
    .filter(({ concept }) => concepts.includes(concept))
    .reduce((rest, { pattern }) => rest.replace(new RegExp(pattern, 'g'), ''), normalizeText(text));
}

/** Each concept reads an unknown word as its own nearest term in the language of `locale`. */
export function findConcepts(text: string, locale: Locale): Set<Concept> {
  matchers ??= CONCEPTS.map(createMatcher);
  fullVocabulary ??= [
    ...listVocabulary(`${ROUTINE_WORDS.en} ${ROUTINE_WORDS.es}`),
    ...matchers.flatMap(({ vocabulary }) => [...vocabulary.en, ...vocabulary.es]),
  ];
  const typedText = normalizeText(text);
  const unknownWords = listUnknownWords(typedText, fullVocabulary);

  function isMatch({ concept, pattern, vocabulary }: Matcher): boolean {
    if (pattern.test(typedText)) return true;
    if (UNCORRECTED_CONCEPTS.includes(concept)) return false;
    const entries = locale === 'es' ? vocabulary.es : vocabulary.en;
    const correctedText = typedText.replace(/[a-z]+/g, (word) =>
      unknownWords.includes(word) ? correctWord(word, entries) : word,
    );
    return pattern.test(correctedText);
  }

  return new Set(matchers.filter(isMatch).map(({ concept }) => concept));
}
