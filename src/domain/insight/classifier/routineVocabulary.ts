/**
 * @file Detects words outside the vocabulary of routine questions about sleep. That vocabulary is
 * small, whereas that of emergencies is unbounded.
 */

import { sort } from 'd3-array';

import { enTopics } from './lexicons/enTopics';
import { esTopics } from './lexicons/esTopics';
import { ROUTINE_WORDS } from './lexicons/routineWords';
import { zhTopics } from './lexicons/zhTopics';
import { normalizeText } from './normalizeText';
import { listUnknownWords, listVocabulary, type VocabularyEntry } from './spelling';

const NON_ROUTINE_CONCEPTS = ['unrelated', 'task', 'smallTalk', 'commonWord'];

type RoutineVocabulary = { entries: VocabularyEntry[]; chinesePattern: RegExp };

/** Compiled on first use, to keep the work out of the app's launch. */
let vocabulary: RoutineVocabulary | undefined;

function compileVocabulary(): RoutineVocabulary {
  const topicTerms = [enTopics, esTopics, zhTopics]
    .flatMap((lexicon) => Object.entries(lexicon))
    .filter(([concept]) => !NON_ROUTINE_CONCEPTS.includes(concept))
    .map(([, terms]) => terms);
  const terms = [...topicTerms, ...Object.values(ROUTINE_WORDS)].join(' ');
  const chineseWords = sort(new Set(terms.match(/[\u4e00-\u9fff]+/g)), (word) => -word.length);
  return {
    entries: listVocabulary(terms),
    chinesePattern: new RegExp(chineseWords.join('|'), 'g'),
  };
}

export function hasNonRoutineWord(text: string): boolean {
  vocabulary ??= compileVocabulary();
  const remainder = normalizeText(text).replace(vocabulary.chinesePattern, ' ');
  return (
    /[\u4e00-\u9fff]/.test(remainder) || listUnknownWords(remainder, vocabulary.entries).length > 0
  );
}
