/** @file Writes the sentences about one night that summaries and answers share. */

import { sum } from 'd3-array';

import { getScoreBand } from '../../sleep/sleepScore';
import { FACT_NAMES, FACT_UNITS, type InsightContext } from '../insightContext';
import type { TextFormat } from '../insightRequest';
import {
  COMPONENT_SUBJECTS,
  findAdverseFinding,
  findWeakestComponent,
  getFindingSubject,
  type Finding,
} from './findings';
import { fillTemplate, formatDifference, formatValue, SUMMARY_PHRASES } from './formatValue';
import type { SummaryPhrases, Variants } from './phrases/Phrases';

// The parameters of the Park-Miller random number generator.
const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

export type SentenceWriter = {
  context: InsightContext;
  format: TextFormat;
  phrases: SummaryPhrases;
  isExcellent: boolean;
  /** Selects one of `variants` and inserts the night's facts and `extraValues`. */
  writeSentence: (variants: Variants, extraValues?: Record<string, string | number>) => string;
  writeVerdict: () => string | null;
  writeFinding: (finding: Finding) => string;
  writeWeakestComponent: () => string | null;
  /** Addresses the worst of `findings`, or else the weakest score component. */
  writeSuggestion: (findings: readonly Finding[]) => string;
  joinSentences: (sentences: readonly (string | null)[]) => string;
};

/** The facts seed the choice of wording, so it varies between nights and is stable for one night. */
export function createSentenceWriter(context: InsightContext, format: TextFormat): SentenceWriter {
  const { facts } = context;
  const phrases = SUMMARY_PHRASES[format.locale];
  const band = facts.score && getScoreBand(facts.score.value);
  const isExcellent = band === 'excellent';
  const factValues = Object.fromEntries(
    FACT_NAMES.flatMap((name) => {
      const fact = facts[name];
      return fact ? [[name, formatValue(fact.value, FACT_UNITS[name], format)] as const] : [];
    }),
  );
  let randomState = Math.round(sum(FACT_NAMES, (name) => facts[name]?.value)) * MULTIPLIER;

  const writeSentence: SentenceWriter['writeSentence'] = (variants, extraValues) => {
    randomState = (randomState * MULTIPLIER) % MODULUS;
    const template = variants[randomState % variants.length] ?? variants[0];
    const sentence = fillTemplate(template, { ...factValues, ...extraValues });
    return phrases.correctGrammar?.(sentence) ?? sentence;
  };

  return {
    context,
    format,
    phrases,
    isExcellent,
    writeSentence,
    writeVerdict: () => band && writeSentence(phrases.verdicts[band]),

    writeFinding: ({ name, position, value, usual, difference }) =>
      writeSentence(phrases.findings[name][position], {
        value: formatValue(value, FACT_UNITS[name], format),
        usual: formatValue(usual, FACT_UNITS[name], format),
        difference: formatDifference(difference, FACT_UNITS[name], format),
      }),

    writeWeakestComponent() {
      const component = findWeakestComponent(context);
      return component ? writeSentence(phrases.weakestComponents[component]) : null;
    },

    writeSuggestion(findings) {
      const finding = findAdverseFinding(findings);
      const component = findWeakestComponent(context);
      if (finding) return writeSentence(phrases.suggestions[getFindingSubject(finding)]);
      if (!component || isExcellent) return writeSentence(phrases.suggestions.keepRoutine);
      return writeSentence(phrases.suggestions[COMPONENT_SUBJECTS[component]]);
    },

    joinSentences: (sentences) => sentences.filter(Boolean).join(phrases.sentenceSeparator),
  };
}
