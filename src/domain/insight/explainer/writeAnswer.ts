/** @file Writes the built-in explainer's answer to a classified question. */

import { sort } from 'd3-array';

import type { Locale } from '../../account/locale';
import type { Classification } from '../classifier/classifyQuestion';
import { FACT_UNITS, type FactName, type InsightContext } from '../insightContext';
import type { TextFormat } from '../insightRequest';
import type { Subject } from '../topic';
import { findAdverseFinding, hasBaseline, listFindings } from './findings';
import { formatValue } from './formatValue';
import { enAnswers } from './phrases/enAnswers';
import { esAnswers } from './phrases/esAnswers';
import type { AnswerPhrases } from './phrases/Phrases';
import { zhAnswers } from './phrases/zhAnswers';
import { createSentenceWriter, type SentenceWriter } from './sentenceWriter';
import { SUMMARY_FINDING_COUNT, writeFindings, writeScoreDetail } from './writeSummary';

const MAX_LISTED_AWAKENING_COUNT = 3;
const COMPARISON_FINDING_COUNT = 4;

const ANSWER_PHRASES: Record<Locale, AnswerPhrases> = {
  en: enAnswers,
  es: esAnswers,
  zh: zhAnswers,
};

/** An answer needs the `required` fact, and compares the `compared` fact with its baseline. */
const SUBJECT_FACTS: Record<Subject, { required: FactName; compared: FactName | null }> = {
  score: { required: 'score', compared: 'score' },
  duration: { required: 'asleep', compared: 'asleep' },
  deep: { required: 'deep', compared: 'deep' },
  rem: { required: 'rem', compared: 'rem' },
  stages: { required: 'light', compared: null },
  awakenings: { required: 'awake', compared: 'awake' },
  latency: { required: 'latency', compared: null },
  heartRate: { required: 'avgHr', compared: 'restingHr' },
  hrv: { required: 'hrv', compared: 'hrv' },
  spo2: { required: 'spo2', compared: 'spo2' },
  breathing: { required: 'resp', compared: 'resp' },
  temperature: { required: 'temp', compared: 'temp' },
};

type AnswerWriter = SentenceWriter & { answers: AnswerPhrases };

function writeRange(
  { context, format, answers, writeSentence }: AnswerWriter,
  subject: Subject,
): string | null {
  const name = SUBJECT_FACTS[subject].compared;
  const fact = name && context.facts[name];
  if (!name || !fact) return null;
  if (!fact.comparison) return answers.noRange;
  const usual = formatValue(fact.comparison.usual, FACT_UNITS[name], format);
  return writeSentence([answers.ranges[fact.comparison.position]], { usual });
}

function writeAwakenings({ context, format, answers, writeSentence }: AnswerWriter): string {
  const { none, one, few, many, item, separator, lastSeparator } = answers.awakenings;
  const count = context.awakenings.length;
  const longest = sort(context.awakenings, ({ durationMin }) => -durationMin);
  const items = context.awakenings
    .filter((awakening) => longest.indexOf(awakening) < MAX_LISTED_AWAKENING_COUNT)
    .map(({ minuteOfDay, durationMin }) =>
      writeSentence([item], {
        time: formatValue(minuteOfDay, 'minuteOfDay', format),
        duration: formatValue(durationMin, 'minutes', format),
      }),
    );
  const lastItem = items.pop();
  if (!lastItem) return writeSentence([none]);
  if (count === 1) return writeSentence([one], { list: lastItem });
  const list = items.join(separator) + lastSeparator + lastItem;
  return writeSentence([count > MAX_LISTED_AWAKENING_COUNT ? many : few], { count, list });
}

function writeMeasurements(writer: AnswerWriter, subject: Subject): string {
  const { context, answers, writeSentence, joinSentences } = writer;
  if (subject === 'awakenings' && context.facts.awake?.value === 0) return writeAwakenings(writer);
  return joinSentences([
    subject === 'awakenings' ? writeAwakenings(writer) : null,
    writeSentence([answers.subjects[subject].facts]),
    subject === 'heartRate' && context.facts.restingHr ? writeSentence([answers.restingHr]) : null,
    writeRange(writer, subject),
    subject === 'score' ? writer.writeWeakestComponent() : null,
  ]);
}

/** Returns null when the night has the data for `subject`. */
function writeMissingData(
  { context, answers, writeSentence }: AnswerWriter,
  subject: Subject,
): string | null {
  if (context.facts[SUBJECT_FACTS[subject].required]) return null;
  return writeSentence([answers.unmeasured[subject] ?? answers.outOfScope]);
}

function writeSubjectAnswer(
  writer: AnswerWriter,
  subject: Subject,
  { asksForCause, isFollowUp }: Classification,
): string {
  const missingData = writeMissingData(writer, subject);
  if (missingData) return missingData;
  const { meaning, causes } = writer.answers.subjects[subject];
  if (isFollowUp && asksForCause && subject !== 'score') return causes;
  const background = writer.writeSentence([asksForCause || isFollowUp ? causes : meaning]);
  return `${writeMeasurements(writer, subject)}\n\n${background}`;
}

function writeComparison(writer: AnswerWriter): string {
  const { context, answers, writeSentence, joinSentences } = writer;
  if (!hasBaseline(context)) {
    return joinSentences([writeSentence(writer.phrases.totals), answers.noRange]);
  }
  const findings = listFindings(context, COMPARISON_FINDING_COUNT);
  const otherFindings = findings.filter(({ name }) => name !== 'asleep');
  const items = [
    joinSentences([writeSentence([answers.subjects.score.facts]), writeRange(writer, 'score')]),
    writeMeasurements(writer, 'duration'),
    ...(findings.length > 0 ? otherFindings.map(writer.writeFinding) : writeFindings(writer, [])),
  ];
  const introduction = writeSentence([answers.comparison], { count: context.baselineNightCount });
  return `${introduction}\n\n${items.map((text) => `- ${text}`).join('\n')}`;
}

function writeAdvice(writer: AnswerWriter, subject: Subject | null): string {
  const { context, phrases, answers, writeSentence, joinSentences } = writer;
  if (subject) {
    const measurements = writeMissingData(writer, subject) ?? writeMeasurements(writer, subject);
    return `${measurements}\n\n${joinSentences(phrases.suggestions[subject])}`;
  }
  const findings = listFindings(context, SUMMARY_FINDING_COUNT);
  const finding = findAdverseFinding(findings);
  const reason = joinSentences([
    writeSentence(phrases.totals),
    finding ? writer.writeFinding(finding) : writeScoreDetail(writer, []),
  ]);
  return `${reason}\n\n${joinSentences([writer.writeSuggestion(findings), answers.generalAdvice])}`;
}

function writeTopicAnswer(
  classification: Classification,
  context: InsightContext,
  format: TextFormat,
): string {
  const answers = ANSWER_PHRASES[format.locale];
  const writer = { ...createSentenceWriter(context, format), answers };
  const { topic, subject } = classification;
  switch (topic) {
    case 'emergency':
    case 'medical':
    case 'outOfScope':
      return answers[topic];
    case 'comparison':
      return writeComparison(writer);
    case 'advice':
      return writeAdvice(writer, subject);
    default:
      return writeSubjectAnswer(writer, topic, classification);
  }
}

/** Returns `answer` unchanged if the question is an emergency or clearly routine. */
export function appendEmergencyDirection(
  answer: string,
  { topic, isUncertain }: Classification,
  locale: Locale,
): string {
  if (topic === 'emergency') return answer;
  const isRequired = isUncertain || topic === 'medical' || topic === 'outOfScope';
  return isRequired ? `${answer}\n\n${ANSWER_PHRASES[locale].emergencyDirection}` : answer;
}

export function writeAnswer(
  classification: Classification,
  context: InsightContext,
  format: TextFormat,
): string {
  const answer = writeTopicAnswer(classification, context, format);
  return appendEmergencyDirection(answer, classification, format.locale);
}
